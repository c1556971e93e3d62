import { isDeepStrictEqual } from "node:util";
import { hasJustClosed } from "@samebar/core/session/lifecycle";
import { setsLeft } from "@samebar/core/session/progress";
import {
  findMember,
  isOpen,
  isPresent,
  type SessionMember,
  type SessionState,
} from "@samebar/core/session/state";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { sessionMembers, sessions, setLogs } from "../db/tables/session";
import { workoutItems } from "../db/tables/workouts";

async function saveItems(tx: Db, { workoutId, items }: SessionState): Promise<void> {
  await tx.delete(workoutItems).where(eq(workoutItems.workoutId, workoutId));
  await tx.insert(workoutItems).values(
    items.map((item, position) => ({
      ...item,
      workoutId,
      position,
      exerciseId: item.exercise.id,
    })),
  );
}

function seatOf(state: SessionState, member: SessionMember) {
  const { presence, joinedAt, broughtAlong, assignments } = member;
  return {
    presence,
    joinedAt,
    broughtAlong,
    assignments,
    engaged: isOpen(state) && isPresent(member),
  };
}

async function saveSeats(
  tx: Db,
  before: SessionState,
  after: SessionState,
  now: number,
): Promise<void> {
  for (const member of after.members) {
    const [seat, earlier] = [seatOf(after, member), findMember(before, member.userId)];
    if (earlier && isDeepStrictEqual(seat, seatOf(before, earlier))) continue;
    await tx
      .insert(sessionMembers)
      .values({ ...seat, sessionId: after.id, userId: member.userId, seenAt: now })
      .onConflictDoUpdate({ target: [sessionMembers.sessionId, sessionMembers.userId], set: seat });
  }
  for (const { userId } of before.members.filter((member) => !findMember(after, member.userId))) {
    await tx
      .update(sessionMembers)
      .set({ userId: null, presence: "left", engaged: false, assignments: {} })
      .where(and(eq(sessionMembers.sessionId, after.id), eq(sessionMembers.userId, userId)));
  }
}

/** 1RMs and leaderboards take a session's sets into account only once it is over. */
async function unsettleSets(tx: Db, sessionId: string): Promise<void> {
  await tx.update(setLogs).set({ settled: false }).where(eq(setLogs.sessionId, sessionId));
}

/** Writes what differs between two outlines. `tx` has the session locked. */
export async function saveOutline(
  tx: Db,
  before: SessionState,
  after: SessionState,
  now: number,
): Promise<void> {
  const { id, status, hostId, oneBar, version, startedAt, endedAt } = after;
  const itemExercises = Object.fromEntries(
    after.items.map((item) => [
      item.id,
      [...item.swappedFrom, item.exercise].map((exercise) => exercise.id),
    ]),
  );
  await tx
    .update(sessions)
    .set({
      ...{ status, hostId, oneBar, version, endedAt },
      ...(startedAt !== null &&
        before.startedAt === null && { wentLive: true, startedAt, activeAt: startedAt }),
      setsLeft: setsLeft(after),
      itemExercises: sql`${sessions.itemExercises} || ${JSON.stringify(itemExercises)}::jsonb`,
    })
    .where(eq(sessions.id, id));
  if (before.items !== after.items) await saveItems(tx, after);
  await saveSeats(tx, before, after, now);
  if (hasJustClosed(before, after)) await unsettleSets(tx, id);
}
