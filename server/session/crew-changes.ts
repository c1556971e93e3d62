import { sessionWithdrawn } from "@samebar/core/session/events";
import { windUp } from "@samebar/core/session/lifecycle";
import { depart, dismissStranded, forget } from "@samebar/core/session/people";
import { isOpen } from "@samebar/core/session/state";
import { and, eq, inArray, ne, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { sessionMembers, sessions, setLogs } from "../db/tables/session";
import { userRoom } from "../realtime/realtime";
import { changeSession, type Change } from "./change";
import { sessionIsOpen } from "./open-sessions";
import { SESSION_ROOMS } from "./room";
import { retarget } from "./targets";

const sessionIdsOf = (ctx: Context, userId: string) =>
  ctx.db
    .select({ id: sessionMembers.sessionId })
    .from(sessionMembers)
    .where(eq(sessionMembers.userId, userId));

async function changeOpenSessions(ctx: Context, which: SQL, change: Change): Promise<void> {
  const open = await ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sessionIsOpen, which));
  for (const { id } of open) await changeSession(ctx, id, change);
}

/** Call once a change to a member's profile, 1RMs or logging permission is committed. */
export function refreshInSessions(ctx: Context, userId: string): Promise<void> {
  return changeOpenSessions(ctx, inArray(sessions.id, sessionIdsOf(ctx, userId)), (session) =>
    retarget(session, dismissStranded(session.state), { userId }),
  );
}

/** Call once a member is out of a crew. Sets that are still on their phone are accepted later. */
export async function removeFromCrewSessions(
  ctx: Context,
  crewId: string,
  userId: string,
): Promise<void> {
  // On hearing of it, their phones follow again whichever sessions they still may.
  ctx.realtime.takeOutOfRooms(userId, SESSION_ROOMS);
  ctx.realtime.emit(userRoom(userId), sessionWithdrawn, { crewId });
  await changeOpenSessions(ctx, eq(sessions.crewId, crewId), ({ state }) => depart(state, userId));
}

/** Call before deleting a crew. */
export function closeCrewSession(ctx: Context, crewId: string): Promise<void> {
  return changeOpenSessions(ctx, eq(sessions.crewId, crewId), ({ state }) =>
    isOpen(state) ? windUp(state) : state,
  );
}

/** Call before deleting an account, outside its transaction. */
export async function eraseFromSessions(ctx: Context, userId: string): Promise<void> {
  const theirs = sessionIdsOf(ctx, userId);
  await ctx.db
    .update(setLogs)
    .set({ loggedBy: null })
    .where(
      and(
        inArray(setLogs.sessionId, theirs),
        eq(setLogs.loggedBy, userId),
        ne(setLogs.userId, userId),
      ),
    );
  await changeOpenSessions(ctx, inArray(sessions.id, theirs), ({ state }) => forget(state, userId));
  await ctx.db
    .update(sessionMembers)
    .set({ assignments: {}, seenAt: null })
    .where(eq(sessionMembers.userId, userId));
}
