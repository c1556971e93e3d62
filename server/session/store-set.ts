import type { SetReport } from "@samebar/core/session/events";
import type { Context } from "../context";

/** A correction repeats its set's `doneAt`, either as it is stored or as it was first sent. */
const IS_CORRECTION = "($15 = kept.done_at or $16 is not distinct from kept.done_ats_sent[1])";

const STORE_SET = `
  with sent as not materialized (
    select $1::uuid as session_id, $2::uuid as user_id, $3::uuid as item_id, $4::boolean as warm_up,
      $5::smallint as set_no, $6::text as exercise_id, $7::numeric as target_kg,
      $8::numeric as actual_kg, $9::smallint as reps, $10::real as rpe, $11::real[] as per_side,
      $12::smallint as heart_rate, $13::boolean as undone, $14::timestamptz as edited_at,
      $15::timestamptz as done_at, $16::bigint as done_at_ms, $17::uuid as sender_id,
      $18::timestamptz as arrived_at
  ), allowed as (
    -- Whoever has taken part may log, also after the end and after leaving the crew.
    select sent.*, version, lifter.assignments -> item_id::text ->> 'targetKg' is null as lacks_target
    from sent
    join sessions on sessions.id = sent.session_id
    join session_members lifter using (session_id, user_id)
    where went_live and lifter.joined_at is not null
      and (sender_id = user_id or exists (
        select from crew_members them, crew_members sender, session_members seat
        where (them.crew_id, them.user_id) = (sessions.crew_id, sent.user_id) and them.crew_may_log
          and (sender.crew_id, sender.user_id) = (sessions.crew_id, sender_id)
          and (seat.session_id, seat.user_id) = (sessions.id, sender_id) and seat.joined_at is not null))
      and (item_exercises -> item_id::text ? exercise_id or exists (
        select from set_logs kept
        where (kept.session_id, kept.user_id, kept.item_id, kept.exercise_id)
          = (sent.session_id, sent.user_id, sent.item_id, sent.exercise_id)))
    for no key update of sessions
  ), stored as (
    insert into set_logs as kept (session_id, user_id, item_id, warm_up, set_no, exercise_id,
      target_kg, actual_kg, reps, rpe, per_side, heart_rate, undone, edited_at, logged_by,
      done_at, done_ats_sent, bodyweight_kg)
    select session_id, user_id, item_id, warm_up, set_no, exercise_id,
      target_kg, actual_kg, reps, rpe, per_side, heart_rate, undone, edited_at, sender_id,
      least(done_at, arrived_at), array[done_at_ms], (select bodyweight_kg from users where id = user_id)
    from allowed
    on conflict (session_id, user_id, item_id, warm_up, set_no) do update set
      exercise_id = excluded.exercise_id, target_kg = excluded.target_kg,
      actual_kg = excluded.actual_kg, reps = excluded.reps, rpe = excluded.rpe,
      per_side = excluded.per_side, undone = excluded.undone, edited_at = excluded.edited_at,
      logged_by = excluded.logged_by, settled = false,
      (done_at, done_ats_sent, heart_rate) = (
        select kept.done_at, kept.done_ats_sent, kept.heart_rate where ${IS_CORRECTION}
        union all
        select excluded.done_at, $16 || kept.done_ats_sent[:19], excluded.heart_rate where not ${IS_CORRECTION})
    where case when ${IS_CORRECTION} then excluded.edited_at > kept.edited_at
      else $15 > kept.done_at and $16 <> all(kept.done_ats_sent) end
    returning done_at
  ), raised as (
    update sessions set version = version + 1, sets_left = sets_left - 1,
      active_at = case when status = 'live' then arrived_at else active_at end,
      host_logged_at = case when host_id = sender_id then arrived_at else host_logged_at end
    from sent, stored where id = session_id
    returning version, stored.done_at, status = 'live' as is_live, sets_left
  )
  select coalesce(raised.version, allowed.version) as version, raised.done_at as "doneAt",
    is_live and sets_left <= 0 as "mayBeLast", is_live and lacks_target as "lacksTarget"
  from allowed left join raised on true`;

interface Outcome {
  version: number;
  /** As stored. Null when the set changed nothing, being a repeat or older than what is kept. */
  doneAt: Date | null;
  mayBeLast: boolean | null;
  lacksTarget: boolean | null;
}

const timestamp = (ms: number) => new Date(ms).toISOString();

/**
 * Checks access, keeps whichever copy of the set wins and raises the session's version, all in one
 * round trip. Undefined if the sender may not log this set.
 */
export async function storeSet(
  ctx: Context,
  senderId: string,
  set: SetReport,
): Promise<Outcome | undefined> {
  const { rows } = await ctx.pool.query<Outcome>({
    name: "store-set",
    text: STORE_SET,
    values: [
      ...[set.sessionId, set.userId, set.itemId, set.warmUp, set.setNo, set.exerciseId],
      ...[set.targetKg, set.actualKg, set.reps, set.rpe, set.perSide],
      ...[senderId === set.userId ? set.heartRate : null, set.undone, timestamp(set.editedAt)],
      ...[timestamp(set.doneAt), set.doneAt, senderId, timestamp(ctx.clock.now())],
    ],
  });
  return rows[0];
}
