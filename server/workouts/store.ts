import type { PlannedItem } from "@samebar/core/workouts/workout";
import { inArray } from "drizzle-orm";
import { onlyRow, type Db } from "../db/database";
import { workoutItems, workouts } from "../db/tables/workouts";
import { lookUpExercises } from "../exercises/lookup";

export type WorkoutRow = typeof workouts.$inferSelect;

/** What `workoutTitle` reads. */
export const titleColumns = {
  name: workouts.name,
  split: workouts.split,
  muscleGroups: workouts.muscleGroups,
};

/** The items of these workouts, in order. */
export async function itemsOf(db: Db, workoutIds: string[]) {
  const rows = await db
    .select()
    .from(workoutItems)
    .where(inArray(workoutItems.workoutId, workoutIds))
    .orderBy(workoutItems.position);
  const exerciseOf = await lookUpExercises(
    db,
    rows.map((row) => row.exerciseId),
  );
  return rows.map((row) => ({ ...row, exercise: exerciseOf(row.exerciseId) }));
}

/** Stores a workout with fresh ids for its items, and gives its id. */
export async function insertWorkout(
  tx: Db,
  workout: typeof workouts.$inferInsert,
  items: readonly PlannedItem[],
): Promise<string> {
  const { workoutId } = onlyRow(
    await tx.insert(workouts).values(workout).returning({ workoutId: workouts.id }),
  );
  const rows = items.map(({ exerciseId, sets, reps, pct1rm, restSec }, position) => {
    return { workoutId, position, exerciseId, sets, reps, pct1rm, restSec };
  });
  if (rows.length > 0) await tx.insert(workoutItems).values(rows);
  return workoutId;
}
