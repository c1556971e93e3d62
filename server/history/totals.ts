import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";

export interface MemberInSession {
  userId: string;
  sessionId: string;
}

function asTable(pairs: readonly MemberInSession[]) {
  const sessionIds = sql.param(pairs.map((pair) => pair.sessionId));
  const userIds = sql.param(pairs.map((pair) => pair.userId));
  return sql`(select distinct * from unnest(${sessionIds}::uuid[], ${userIds}::uuid[])) as pair (session_id, user_id)`;
}

/**
 * Derives these members' totals from their sets and records. An open session has none, and nor
 * has a member with no set left in it. `tx` keeps other rebuilds of the same members waiting.
 */
export async function rebuildTotals(tx: Db, pairs: readonly MemberInSession[]): Promise<void> {
  if (pairs.length === 0) return;
  await tx.execute(sql`
    delete from session_totals as total using ${asTable(pairs)}
    where (total.session_id, total.user_id) = (pair.session_id, pair.user_id)`);
  await tx.execute(sql`
    with lift as (
      select pair.*, sessions.crew_id, sessions.started_at, sessions.status, workouts.split, lifted.*
      from ${asTable(pairs)}
      join sessions on sessions.id = pair.session_id
      join workouts on workouts.id = sessions.workout_id
      cross join lateral (
        select
          exercise_id,
          min(done_at) as first_done_at,
          count(*) filter (where not warm_up) as sets,
          sum(greatest(actual_kg, 0) * reps) filter (where not warm_up) as volume_kg,
          (array_agg(actual_kg order by warm_up, actual_kg desc, reps desc))[1] as top_kg,
          (array_agg(reps order by warm_up, actual_kg desc, reps desc))[1] as top_reps
        from set_logs
        where session_id = pair.session_id and user_id = pair.user_id and not undone
        group by exercise_id
      ) as lifted
      where sessions.status in ('ended', 'abandoned') and sessions.started_at is not null
    ), whole_session as (
      insert into session_totals
        (session_id, user_id, crew_id, split, started_at, ranked, volume_kg, sets, records)
      select
        session_id, user_id, crew_id, split, started_at,
        status = 'ended' and sum(sets) > 0, coalesce(sum(volume_kg), 0), sum(sets),
        (select count(distinct set_log_id) from personal_records as record
          where record.session_id = lift.session_id and record.user_id = lift.user_id)
      from lift
      group by session_id, user_id, crew_id, split, started_at, status
    )
    insert into exercise_totals
      (session_id, user_id, exercise_id, started_at, first_done_at, sets, top_kg, top_reps)
    select session_id, user_id, exercise_id, started_at, first_done_at, sets, top_kg, top_reps
    from lift`);
}

/** Once new totals are committed, has these members and their crews read History and leaderboards again. */
export async function announceTotals(
  ctx: Context,
  pairs: readonly MemberInSession[],
): Promise<void> {
  if (pairs.length === 0) return;
  const { rows } = await ctx.db.execute<{ userId: string }>(sql`
    select distinct crew_members.user_id as "userId"
    from ${asTable(pairs)}
    join sessions on sessions.id = pair.session_id
    join crew_members using (crew_id)`);
  const userIds = new Set([...pairs, ...rows].map(({ userId }) => userId));
  ctx.realtime.refresh([...userIds], ["history"]);
}
