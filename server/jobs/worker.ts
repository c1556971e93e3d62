import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from "graphile-worker";
import type { Context } from "../context";
import type { Feature } from "../feature";
import type { Sweep } from "./job";

/** When each kind of sweep comes round, by the queue's own clock. */
export type Timetable = Record<Sweep["every"], CronItem["match"]>;

const USUAL_TIMETABLE: Timetable = { minute: "* * * * *", hour: "0 * * * *" };

/** Runs queued jobs and sweeps inside this process. The queue gives each to one server only. */
export async function startWorker(
  ctx: Context,
  features: Feature[],
  timetable = USUAL_TIMETABLE,
): Promise<Runner> {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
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

  // A server that was down at the hour need not wait for the next. A key waits only once.
  for (const { name } of sweeps)
    await ctx.pool.query("select graphile_worker.add_job($1, job_key => $1)", [name]);

  return run({
    pgPool: ctx.pool,
    taskList,
    // Most of the pool stays free for requests.
    concurrency: Math.ceil(ctx.settings.database.poolSize / 4),
    noHandleSignals: true,
    logger: new Logger(() => (level, message, about) => {
      // A failed task is logged above, with its cause.
      if (["error", "warning"].includes(level) && !about?.failure) ctx.log.warn(message);
    }),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, every }) => ({
        task: name,
        match: timetable[every],
        options: { backfillPeriod: 0, jobKey: name },
      })),
    ),
  });
}
