import { catalogueExercise, findInCatalogue } from "@samebar/core/catalogue/catalogue";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import { id } from "@samebar/core/contract/fields";
import { Refusal } from "@samebar/core/contract/refusal";
import { inArray } from "drizzle-orm";
import type { Db } from "../db/database";
import { ownExercises } from "../db/tables/exercises";

export function asExercise(row: typeof ownExercises.$inferSelect): Exercise {
  const { id, name, primaryMuscle, equipment, loading } = row;
  return { id, name, primaryMuscle, equipment, loading, secondaryMuscles: [], isCompound: false };
}

async function ownAmong(db: Db, exerciseIds: Iterable<string>) {
  const ownIds = [...new Set(exerciseIds)].filter(
    (exerciseId) => !findInCatalogue(exerciseId) && id.safeParse(exerciseId).success,
  );
  if (ownIds.length === 0) return [];
  return db.select().from(ownExercises).where(inArray(ownExercises.id, ownIds));
}

/** Resolves ids that are already stored, whether the catalogue's or any member's own. */
export async function lookUpExercises(
  db: Db,
  exerciseIds: Iterable<string>,
): Promise<(exerciseId: string) => Exercise> {
  const own = new Map((await ownAmong(db, exerciseIds)).map((row) => [row.id, asExercise(row)]));
  return (exerciseId) => own.get(exerciseId) ?? catalogueExercise(exerciseId);
}

/** Resolves an id that may name nothing. It doesn't ask whose the exercise is. */
export async function findExercise(db: Db, exerciseId: string): Promise<Exercise | undefined> {
  const [row] = await ownAmong(db, [exerciseId]);
  return row ? asExercise(row) : findInCatalogue(exerciseId);
}

/** An exercise that a member may bring into a workout: the catalogue's, or their own. */
export async function requireUsableExercise(
  db: Db,
  userId: string,
  exerciseId: string,
): Promise<Exercise> {
  const [row] = await ownAmong(db, [exerciseId]);
  const exercise = row?.ownerId === userId ? asExercise(row) : findInCatalogue(exerciseId);
  if (!exercise) throw Refusal.ofField("exerciseId", "There is no such exercise.", "not_found");
  return exercise;
}
