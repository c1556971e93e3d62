import type { FastifyInstance } from "fastify";
import type { Context } from "./context";
import type { Route } from "./http/route";
import type { Job, Sweep } from "./jobs/job";
import type { EventHandler } from "./realtime/event-handler";

/** All that one feature adds to the server. */
export interface Feature {
  /** Writes the rows that ship with the server. Runs at every start, maybe on several at once. */
  seed?: (ctx: Context) => Promise<void>;
  routes?: Route[];
  events?: EventHandler[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** Web pages and files outside the API. */
  pages?: (app: FastifyInstance, ctx: Context) => void;
}
