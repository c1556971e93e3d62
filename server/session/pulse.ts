import { standInHostId, type Sighting } from "@samebar/core/session/host";
import type { Context } from "../context";
import type { Sent } from "./change";
import { noSuchSession } from "./load";
import { epochMs, jsonRows } from "./stored-session";

// With `engaged` in the condition, statistics from a quiet hour would have every lifter's seat read.
const SIGHTINGS = jsonRows(`
  select user_id as "userId", engaged, presence, brought_along as "broughtAlong", ${epochMs(`greatest(
    seen_at, case user_id when $2 then $3 when host_id then host_logged_at end)`)} as "seenAt"
  from session_members where session_id = $1 order by joined_at`);

const PULSE = `
  with allowed as (
    select version, host_id, host_logged_at
    from sessions join crew_members using (crew_id) where id = $1 and user_id = $2
  ), seen as (
    update session_members set seen_at = $3 from allowed where session_id = $1 and user_id = $2
  )
  select version, host_id as "hostId", ${SIGHTINGS} as sightings,
    -- The next pulse replaces a sighting that a crash loses, so none waits for the disk.
    set_config('synchronous_commit', 'off', true)
  from allowed`;

/** Notes that a crewmate's phone is reachable. Refuses anyone else. */
export async function pulse(ctx: Context, { userId, payload }: Sent) {
  const now = ctx.clock.now();
  const { rows } = await ctx.pool.query<{
    version: number;
    hostId: string | null;
    sightings: (Sighting & { engaged: boolean })[];
  }>({
    name: "pulse",
    text: PULSE,
    values: [payload.sessionId, userId, new Date(now)],
  });
  const [session] = rows;
  if (!session) throw noSuchSession();
  const sightings = session.sightings.filter(({ engaged }) => engaged);
  return {
    version: session.version,
    hostId: session.hostId,
    mayTakeOver: standInHostId(session.hostId, sightings, now) === userId,
  };
}
