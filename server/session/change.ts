import type { Receipt } from "@samebar/core/session/events";
import { endIfAllDone, hasJustClosed } from "@samebar/core/session/lifecycle";
import { withLiftingOrder } from "@samebar/core/session/lifting-order";
import { inJoiningOrder } from "@samebar/core/session/people";
import type { SessionState } from "@samebar/core/session/state";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { sessions } from "../db/tables/session";
import { settleSoon } from "../records/settle";
import { loadSession, requireCrewmate, type LoadedSession } from "./load";
import { broadcast } from "./room";
import { saveOutline } from "./save";

export interface Changing extends LoadedSession {
  tx: Db;
  now: number;
}

export type Change = (session: Changing) => SessionState | Promise<SessionState>;

/** An event about one session, and who sent it. */
export interface Sent<Payload = unknown> {
  userId: string;
  payload: Payload & { sessionId: string };
}

/** Applies `change` to the locked session, with all that follows from it, as its next version. */
export async function writeChange(ctx: Context, tx: Db, sessionId: string, change: Change) {
  await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for("no key update");
  const { state: before, crew } = await loadSession(tx, sessionId);
  const now = ctx.clock.now();
  const changed = inJoiningOrder(await change({ state: before, crew, tx, now }));
  const after = { ...endIfAllDone(withLiftingOrder(before, changed)), version: before.version + 1 };
  await saveOutline(tx, before, after, now);
  return { before, after, crewIds: crew.map(({ attendee }) => attendee.userId) };
}

/** What the list of open sessions shows of one. */
const listing = ({ status, hostId, members }: SessionState) =>
  JSON.stringify([status, hostId, members.map(({ userId, presence }) => [userId, presence])]);

/** Tells everyone of a change that has been committed. */
export function announceChange(
  ctx: Context,
  { before, after, crewIds }: Awaited<ReturnType<typeof writeChange>>,
): void {
  const { sets, version, ...outline } = after;
  broadcast(ctx, { sessionId: after.id, version, outline });
  // Taking part spends an allowance.
  if (listing(before) !== listing(after))
    ctx.realtime.refresh(crewIds, after.status === "live" ? ["sessions", "plan"] : ["sessions"]);
  if (hasJustClosed(before, after)) settleSoon(ctx);
}

export async function changeSession(
  ctx: Context,
  sessionId: string,
  change: Change,
): Promise<SessionState> {
  const written = await ctx.db.transaction((tx) => writeChange(ctx, tx, sessionId, change));
  announceChange(ctx, written);
  return written.after;
}

/** Sends the session out again as it now stands, and ends it if all its sets are done. */
export function reviewSession(ctx: Context, sessionId: string): Promise<SessionState> {
  return changeSession(ctx, sessionId, ({ state }) => state);
}

/** A change that a member asks for. They must be in the session's crew. */
export async function command(
  ctx: Context,
  { userId, payload }: Sent,
  change: Change,
): Promise<Receipt> {
  const { version } = await changeSession(ctx, payload.sessionId, (session) => {
    requireCrewmate(session, userId);
    return change(session);
  });
  return { version };
}
