import { DAY } from "@samebar/core/time/durations";
import { addPastSessions } from "./past-sessions";
import type { World } from "./world";

/** One member's past sessions of one exercise, in short. Resolves to their ids. */
export function addPastLifting(
  { db, clock }: World,
  userId: string,
  exerciseId: string,
  past: { daysAgo: number; sets: [kg: number, reps: number][] }[],
): Promise<string[]> {
  const sessions = past.map(({ daysAgo, sets }) => {
    const lifted = sets.map(([actualKg, reps]) => ({ userId, actualKg, reps, bodyweightKg: 80 }));
    return { startedAt: clock.now() - daysAgo * DAY, items: [{ exerciseId, lifted }] };
  });
  return addPastSessions(db, sessions);
}
