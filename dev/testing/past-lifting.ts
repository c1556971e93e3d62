import { randomUUID } from "node:crypto";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { sessionMembers, sessions, setLogs } from "@samebar/server/db/tables/session";
import { rebuildMember } from "@samebar/server/records/rebuild";
import { insertWorkout } from "@samebar/server/workouts/store";
import type { World } from "./world";

export interface PastSession {
  daysAgo: number;
  sets: [kg: number, reps: number][];
}

/** Stores finished sessions of one exercise in bulk, and derives the member's records from them. */
export async function addPastLifting(
  { db, clock }: World,
  userId: string,
  exerciseId: string,
  past: PastSession[],
  importId?: string,
): Promise<string[]> {
  const now = clock.now();
  const workout = { split: "push" as const, muscleGroups: [], equipment: [], createdAt: now };
  const workoutId = await insertWorkout(db, workout, []);
  const held = past.map(({ daysAgo, sets }) => {
    const startedAt = now - daysAgo * DAY;
    return { id: randomUUID(), workoutId, importId, status: "ended" as const, startedAt, sets };
  });
  const logged = held.flatMap(({ id, startedAt, sets }) =>
    sets.map(([actualKg, reps], index) => ({
      ...{ sessionId: id, itemId: id, userId, exerciseId, actualKg, reps, bodyweightKg: 80 },
      ...{ setNo: index + 1, doneAt: startedAt + index * MINUTE, settled: true },
    })),
  );
  await db.transaction(async (tx) => {
    await tx.insert(sessions).values(held);
    await tx
      .insert(sessionMembers)
      .values(
        held.map(({ id, startedAt }) => ({
          sessionId: id,
          userId,
          presence: "present" as const,
          joinedAt: startedAt,
        })),
      );
    await tx.insert(setLogs).values(logged);
    await rebuildMember(tx, userId);
  });
  return held.map(({ id }) => id);
}
