import type { Equipment } from "@samebar/core/catalogue/exercise";
import { targetKg } from "@samebar/core/weights/target";
import type { WorkoutItem } from "@samebar/core/workouts/workout";
import { inArray } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { oneRepMaxesOf } from "../records/one-rep-maxes";

/** What decides each member's training. It stays on the server. */
export async function liftersOf(db: Db, userIds: string[], exerciseIds?: string[]) {
  const { id, unit, barKg, minPlateKg, bodyweightKg, goal, daysPerWeek } = users;
  const profiles = await db
    .select({ id, unit, barKg, minPlateKg, bodyweightKg, goal, daysPerWeek })
    .from(users)
    .where(inArray(users.id, userIds));
  const oneRepMaxes = await oneRepMaxesOf(db, userIds, exerciseIds);
  return profiles.map((profile) => ({
    ...profile,
    oneRepMaxesKg: oneRepMaxes.get(profile.id) ?? new Map<string, number>(),
  }));
}

export type StrengthProfile = Awaited<ReturnType<typeof liftersOf>>[number];

/** Today's weights by user id, then by item id. Null where the member has no 1RM. */
export async function targetsFor(
  db: Db,
  userIds: string[],
  items: readonly Pick<WorkoutItem, "id" | "exercise" | "pct1rm">[],
  equipment: readonly Equipment[],
): Promise<Map<string, Map<string, number | null>>> {
  const exerciseIds = items.map((item) => item.exercise.id);
  const targetsOf = (lifter: StrengthProfile) =>
    new Map(
      items.map((item) => [
        item.id,
        targetKg(item, lifter.oneRepMaxesKg.get(item.exercise.id), lifter, equipment),
      ]),
    );
  const lifters = await liftersOf(db, userIds, exerciseIds);
  return new Map(lifters.map((lifter) => [lifter.id, targetsOf(lifter)]));
}
