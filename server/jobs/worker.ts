import { Logger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";
import type { Context } from "../context";
import { enqueue, type Job, type Sweep } from "./job";

const CRON_PATTERN = { minute: "* * * * *", hour: "0 * * * *" };

/** Runs queued jobs and sweeps inside this process. The queue gives each to one server only. */
export async function startWorker(
  ctx: Context,
  jobs: Job<never>[],
  sweeps: Sweep[],
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const task of [...jobs, ...sweeps]) {
    taskList[task.name] = async (payload) => {
      try {
        await task.run(ctx, payload as never);
      } catch (err) {
        ctx.log.warn({ err }, `${task.name} failed and will run again`);
        // eslint-disable-next-line preserve-caught-error -- the queue stores it, and the cause may quote an address
        throw new Error("See the server's log");
      }
    };
  }

  // A server that was down at the hour need not wait for the next.
  for (const sweep of sweeps) await enqueue(ctx.db, sweep, {}, "due");

  return run({
    pgPool: ctx.pool,
    taskList,
    // Most of the pool stays free for requests.
    concurrency: Math.ceil(ctx.settings.database.poolSize / 4),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => ctx.log.debug({ queueLevel: level }, message)),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, every }) => ({
        task: name,
        match: CRON_PATTERN[every],
        options: { backfillPeriod: 0, jobKey: `${name}:due` },
      })),
    ),
  });
}

/** No job runs this long, so its server has died. The queue, which keeps its own time, would wait four hours. */
export async function freeOrphanedJobs({ pool }: Context): Promise<void> {
  await pool.query(`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '5 minutes'`);
}
