import type { Context } from "../context";

/** No job runs this long, so its server has died. The queue, which keeps its own time, would wait four hours. */
export async function freeOrphanedJobs({ pool }: Context): Promise<void> {
  await pool.query(`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '5 minutes'`);
}

/** The queue would keep for ever what it has given up on, such as each week's recap to a dead address. */
export async function forgetFailedJobs({ pool }: Context): Promise<void> {
  await pool.query(`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where attempts >= max_attempts and locked_at is null`);
}
