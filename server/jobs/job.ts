import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";

export interface Job<Payload> {
  name: string;
  run: (ctx: Context, payload: Payload) => Promise<unknown>;
}

/** Work that is stored until it has succeeded, and retried with backoff if it throws. */
export function job<Payload>(name: string, run: Job<Payload>["run"]): Job<Payload> {
  return { name, run };
}

/** Queues a job, as part of `db`'s transaction if it is one. A `key` keeps it from waiting twice. */
export async function enqueue<Payload>(
  db: Db,
  { name }: Job<Payload>,
  payload: NoInfer<Payload>,
  key?: string,
): Promise<void> {
  const jobKey = key === undefined ? null : `${name}:${key}`;
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey})`,
  );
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
