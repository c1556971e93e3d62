import { Refusal } from "@samebar/core/contract/refusal";
import type { Receipt, SessionSnapshot } from "@samebar/core/session/events";
import { takeOver } from "@samebar/core/session/host";
import { bringAlong, invite, join } from "@samebar/core/session/people";
import { findMember, isOpen, isPresent, type SessionState } from "@samebar/core/session/state";
import type { Socket } from "socket.io";
import type { Context } from "../context";
import { violatesUnique } from "../db/errors";
import { countSession, requireSessionAllowance } from "../plans/allowances";
import { changeSession, command, type Changing, type Sent } from "./change";
import { loadSession, requireCrewmate } from "./load";
import { pulse } from "./pulse";
import { sessionRoom } from "./room";
import { retarget } from "./targets";

/** For a `catch`: the database is what keeps a member to one open session. */
export const refuseIfEngaged =
  (message = "You are in another session. Leave it first.") =>
  (error: unknown): never => {
    throw violatesUnique(error, "session_members_one_session_each")
      ? new Refusal("conflict", message)
      : error;
  };

/** Any crewmate may come, whether or not they were ticked as attending. */
async function seated(session: Changing, userId: string): Promise<SessionState> {
  if (findMember(session.state, userId)) return session.state;
  return retarget(session, invite(session.state, requireCrewmate(session, userId).attendee), {
    userId,
  });
}

/** A lobby only checks the member's plan. The session counts once they take part in it live. */
export async function chargeToPlan(
  ctx: Context,
  { tx, state }: Changing,
  userId: string,
): Promise<void> {
  await requireSessionAllowance(ctx, tx, userId, state.id);
  if (state.status === "live") await countSession(ctx, tx, [userId], state.id);
}

export async function followSession(
  ctx: Context,
  sent: Sent & { socket: Socket },
): Promise<SessionSnapshot> {
  const { mayTakeOver } = await pulse(ctx, sent);
  const { userId, payload, socket } = sent;
  const room = sessionRoom(payload.sessionId);
  // In the room first, so that no change can fall between the state and the broadcasts.
  await socket.join(room);
  try {
    const session = await loadSession(ctx.db, payload.sessionId);
    return {
      state: session.state,
      bodyweightKg: requireCrewmate(session, userId).bodyweightKg,
      mayTakeOver,
    };
  } catch (error) {
    await socket.leave(room);
    throw error;
  }
}

export async function joinSession(
  ctx: Context,
  sent: Sent & { socket: Socket },
): Promise<SessionSnapshot> {
  const snapshot = await followSession(ctx, sent);
  const { userId } = sent;
  const member = findMember(snapshot.state, userId);
  if (!isOpen(snapshot.state) || (isPresent(member) && !member?.broughtAlong)) return snapshot;

  const state = await changeSession(ctx, snapshot.state.id, async (session) => {
    requireCrewmate(session, userId);
    const joined = join(await seated(session, userId), userId, session.now);
    await chargeToPlan(ctx, session, userId);
    return joined;
  }).catch(refuseIfEngaged());
  return { ...snapshot, state };
}

export function bringMemberAlong(ctx: Context, sent: Sent<{ userId: string }>): Promise<Receipt> {
  const { userId } = sent.payload;
  return command(ctx, sent, async (session) => {
    const brought = bringAlong(await seated(session, userId), sent.userId, userId, session.now);
    await chargeToPlan(ctx, session, userId).catch((error: unknown) => {
      // The sender can't upgrade for them, so must not be sent to the plans screen.
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal("conflict", "They have no crew sessions left this month.");
    });
    return brought;
  }).catch(refuseIfEngaged("They are in another session."));
}

export async function takeOverAsHost(ctx: Context, sent: Sent): Promise<Receipt> {
  const { mayTakeOver, hostId } = await pulse(ctx, sent);
  return command(ctx, sent, ({ state }) =>
    takeOver(state, sent.userId, mayTakeOver && state.hostId === hostId),
  );
}
