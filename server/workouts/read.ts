import type { WorkoutOutline } from "@samebar/core/workouts/contract";
import { workoutTitle } from "@samebar/core/workouts/splits";
import type { Workout } from "@samebar/core/workouts/workout";
import { and, desc, eq, inArray, sql } from "drizzle-orm";
import { crewMemberIds, requireMember } from "../crews/membership";
import type { Db } from "../db/database";
import { workouts } from "../db/tables/workouts";
import { requireWorkout } from "./access";
import { itemsOf, type WorkoutRow } from "./store";
import { targetsFor } from "./targets";

export async function readWorkout(db: Db, userId: string, workoutId: string): Promise<Workout> {
  const workout = await requireWorkout(db, workoutId, userId);
  const items = await itemsOf(db, [workoutId]);
  const memberIds = await crewMemberIds(db, workout.crewId);
  const targets = [...(await targetsFor(db, memberIds, items, workout.equipment))];
  const targetsOf = (itemId: string) =>
    Object.fromEntries(targets.map(([memberId, byItem]) => [memberId, byItem.get(itemId) ?? null]));
  return { ...workout, items: items.map((item) => ({ ...item, targetsKg: targetsOf(item.id) })) };
}

export const routinesOf = (crewId: string) =>
  and(eq(workouts.crewId, crewId), eq(workouts.kind, "routine"));

/** The last workout that the member made, unless they have saved it: one row, or none. */
export async function latestDraft(db: Db, crewId: string, userId: string): Promise<WorkoutRow[]> {
  const latest = await db
    .select()
    .from(workouts)
    .where(
      and(
        eq(workouts.crewId, crewId),
        inArray(workouts.kind, ["draft", "routine"]),
        eq(workouts.createdBy, userId),
      ),
    )
    .orderBy(desc(workouts.createdAt))
    .limit(1);
  return latest.filter(({ kind }) => kind === "draft");
}

export async function listWorkouts(db: Db, userId: string, crewId: string) {
  await requireMember(db, crewId, userId);
  const routines = await db
    .select()
    .from(workouts)
    .where(routinesOf(crewId))
    .orderBy(sql`lower(${workouts.name})`);
  const drafts = await latestDraft(db, crewId, userId);
  const items = await itemsOf(
    db,
    [...routines, ...drafts].map(({ id }) => id),
  );
  const outline = (workout: WorkoutRow): WorkoutOutline => ({
    id: workout.id,
    title: workoutTitle(workout),
    exerciseNames: items
      .filter((item) => item.workoutId === workout.id)
      .map((item) => item.exercise.name),
  });
  return { routines: routines.map(outline), draft: drafts.map(outline)[0] ?? null };
}
