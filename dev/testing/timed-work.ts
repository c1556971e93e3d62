import { setTimeout } from "node:timers/promises";
import type { RunningServer } from "@samebar/server/start";

/** Waits until no background work is running and no job is due. */
export async function finishPendingWork({ ctx }: RunningServer): Promise<void> {
  for (;;) {
    await ctx.background.finished();
    const { rowCount } = await ctx.pool.query(
      "select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1",
    );
    if (rowCount === 0) return ctx.background.finished();
    await setTimeout(20);
  }
}

/** Does now what the server would get round to: every sweep, and every job that waits for a retry. */
export async function runTimedWork(server: RunningServer): Promise<void> {
  const { ctx, features } = server;
  await finishPendingWork(server);
  await ctx.pool.query(
    "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
  );
  for (const sweep of features.flatMap((feature) => feature.sweeps ?? [])) await sweep.run(ctx);
  await finishPendingWork(server);
}
