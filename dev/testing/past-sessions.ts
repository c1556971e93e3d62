import { randomUUID } from "node:crypto";
import { equipment } from "@samebar/core/catalogue/exercise";
import { MINUTE } from "@samebar/core/time/durations";
import type { Split } from "@samebar/core/workouts/workout";
import type { Db } from "@samebar/server/db/database";
import { sessionMembers, sessions, setLogs } from "@samebar/server/db/tables/session";
import { workoutItems, workouts } from "@samebar/server/db/tables/workouts";
import { rebuildMember } from "@samebar/server/records/rebuild";

const SET_EVERY = 3 * MINUTE;

export type PastSet = Partial<typeof setLogs.$inferInsert> & { userId: string; actualKg: number };

export interface PastItem {
  exerciseId: string;
  reps?: number;
  pct1rm?: number;
  /** Each member's sets are numbered and timed in this order. */
  lifted: PastSet[];
}

export interface PastSession {
  startedAt: number;
  items: PastItem[];
  crewId?: string;
  status?: "ended" | "abandoned";
  endedAt?: number;
  split?: Split;
  name?: string;
}

/** Numbers and times a session's sets. Members lift side by side, one round after another. */
function layOut({ startedAt, items }: PastSession) {
  let beginsAt = startedAt;
  return items.map(({ exerciseId, reps = 5, pct1rm = 0.75, lifted }, position) => {
    const id = randomUUID();
    const sets = lifted.map(({ warmUp = false, ...set }, index) => {
      const earlier = lifted.slice(0, index).filter(({ userId }) => userId === set.userId);
      const setNo = 1 + earlier.filter((other) => Boolean(other.warmUp) === warmUp).length;
      const doneAt = beginsAt + (earlier.length + 1) * SET_EVERY;
      return { itemId: id, exerciseId, reps, setNo, warmUp, doneAt, loggedBy: set.userId, ...set };
    });
    beginsAt = Math.max(beginsAt, ...sets.map((set) => set.doneAt));
    const planned = Math.max(1, ...sets.map((set) => (set.warmUp ? 0 : set.setNo)));
    return { item: { id, position, exerciseId, reps, pct1rm, sets: planned, restSec: 120 }, sets };
  });
}

async function insertSession(tx: Db, past: PastSession): Promise<string> {
  const { crewId, name, startedAt, split = "push", status = "ended" } = past;
  const [sessionId, workoutId] = [randomUUID(), randomUUID()];
  const laidOut = layOut(past);
  const sets = laidOut.flatMap(({ sets }) => sets);
  const userIds = [...new Set(sets.map((set) => set.userId))];

  await tx.insert(workouts).values({
    ...{ id: workoutId, crewId, name, split, createdAt: startedAt },
    ...{ muscleGroups: [], equipment: equipment.options },
  });
  await tx.insert(workoutItems).values(laidOut.map(({ item }) => ({ ...item, workoutId })));
  await tx.insert(sessions).values({
    ...{ id: sessionId, workoutId, crewId, status, startedAt, hostId: userIds[0] },
    endedAt: past.endedAt ?? Math.max(...sets.map((set) => set.doneAt)),
    itemExercises: Object.fromEntries(laidOut.map(({ item }) => [item.id, [item.exerciseId]])),
  });
  await tx.insert(sessionMembers).values(
    userIds.map((userId) => ({
      sessionId,
      userId,
      presence: "present" as const,
      joinedAt: startedAt,
    })),
  );
  await tx.insert(setLogs).values(sets.map((set) => ({ ...set, sessionId, settled: true })));
  return sessionId;
}

/** Stores sessions that are already over, with all that follows from their sets. Resolves to their ids. */
export function addPastSessions(db: Db, past: PastSession[]): Promise<string[]> {
  return db.transaction(async (tx) => {
    const sessionIds = [];
    for (const session of past) sessionIds.push(await insertSession(tx, session));
    const lifted = past.flatMap(({ items }) => items.flatMap((item) => item.lifted));
    for (const userId of new Set(lifted.map((set) => set.userId))) await rebuildMember(tx, userId);
    return sessionIds;
  });
}
