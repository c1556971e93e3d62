import type { Context } from "../context";

export interface Job<Payload> {
  name: string;
  run: (ctx: Context, payload: Payload) => Promise<unknown>;
}

/** Work that is stored until it has succeeded, and retried with backoff if it throws. */
export function job<Payload>(name: string, run: Job<Payload>["run"]): Job<Payload> {
  return { name, run };
}

export interface Sweep {
  name: string;
  every: "minute" | "hour";
  run: (ctx: Context) => Promise<unknown>;
}

/**
 * Work that one of the servers does at intervals. It finds whatever is due by the clock,
 * so the first run after downtime catches up.
 */
export function sweep(name: string, every: Sweep["every"], run: Sweep["run"]): Sweep {
  return { name, every, run };
}
