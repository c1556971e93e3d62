import { Refusal } from "@samebar/core/contract/refusal";
import type { Receipt } from "@samebar/core/session/events";
import { start } from "@samebar/core/session/lifecycle";
import { invite, join } from "@samebar/core/session/people";
import { isPresent, type SessionState } from "@samebar/core/session/state";
import { HOUR } from "@samebar/core/time/durations";
import type { Context } from "../context";
import { requireMember, withCrewLocked } from "../crews/membership";
import { sessions } from "../db/tables/session";
import { notify } from "../notifications/notify";
import { countSession } from "../plans/allowances";
import { copyWorkout } from "../workouts/copy";
import { announceChange, command, writeChange, type Changing, type Sent } from "./change";
import { chargeToPlan, refuseIfEngaged } from "./people";
import { retarget } from "./targets";

/** Each one notifies the crew. */
const LOBBIES = { name: "lobbies", times: 60, perMs: HOUR, of: "sessions opened" };

interface Lobby {
  crewId: string;
  workoutId: string;
  attendeeIds: string[];
}

function requireCompany({ crew }: Changing): void {
  if (crew.length < 2)
    throw new Refusal(
      "conflict",
      "A crew needs a second member to start a session. Invite someone first.",
    );
}

function callAttendees(ctx: Context, { id, crewName, title, members }: SessionState): void {
  const [host, ...invited] = members;
  notify(
    ctx,
    invited.map(({ userId }) => userId),
    {
      kind: "session",
      title: `${crewName} is starting`,
      body: `${host?.name} opened a session: ${title}. Tap to join.`,
      path: `/session/${id}`,
    },
  );
}

export async function openLobby(
  ctx: Context,
  hostId: string,
  { crewId, workoutId, attendeeIds }: Lobby,
) {
  await ctx.limiter.spend(LOBBIES, hostId);
  const now = ctx.clock.now();
  const opened = await withCrewLocked(ctx.db, crewId, async (tx) => {
    await requireMember(tx, crewId, hostId);
    const copyId = await copyWorkout(tx, { workoutId, crewId, userId: hostId, now });
    const [lobby] = await tx
      .insert(sessions)
      .values({
        crewId,
        hostId,
        workoutId: copyId,
        status: "lobby",
        wentLive: false,
        startedAt: now,
        activeAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: sessions.id });
    if (!lobby)
      throw new Refusal("conflict", "This crew already has a session open. Join that one.");

    return writeChange(ctx, tx, lobby.id, async (session) => {
      requireCompany(session);
      await chargeToPlan(ctx, session, hostId);
      const invited = session.crew
        .map(({ attendee }) => attendee)
        .filter(({ userId }) => userId === hostId || attendeeIds.includes(userId))
        .reduce(invite, session.state);
      return join(await retarget(session, invited), hostId, now);
    });
  }).catch(refuseIfEngaged());

  announceChange(ctx, opened);
  callAttendees(ctx, opened.after);
  return { sessionId: opened.after.id };
}

export function startSession(ctx: Context, sent: Sent): Promise<Receipt> {
  return command(ctx, sent, async (session) => {
    const live = start(session.state, sent.userId, session.now);
    requireCompany(session);
    await countSession(
      ctx,
      session.tx,
      live.members.filter(isPresent).map(({ userId }) => userId),
      live.id,
    );
    return live;
  });
}
