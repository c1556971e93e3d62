import type { Exercise } from "@samebar/core/catalogue/exercise";
import { MAX_OWN_EXERCISES } from "@samebar/core/exercises/own-exercise";
import type { Match } from "@samebar/core/imports/contract";
import { targetKey } from "@samebar/core/imports/identity";
import { groupedBy } from "@samebar/core/lists/grouped-by";
import { onlyRow, type Db } from "../db/database";
import { ownExercises } from "../db/tables/exercises";
import { asExercise } from "../exercises/lookup";
import { listOwnExercises } from "../exercises/own-exercises";

/** Gives every name its exercise, making those that the member lacks. */
export async function storeExercises(tx: Db, ownerId: string, matches: Match[], createdAt: number) {
  const room = MAX_OWN_EXERCISES - (await listOwnExercises(tx, ownerId)).length;
  const exercises = new Map<string, Exercise>();
  const createdExerciseIds: string[] = [];

  async function create({ own }: Match): Promise<Exercise> {
    // One past the limit stays out of the picker, and keeps its sets and records.
    const row = { ...own, ownerId, createdAt, archived: createdExerciseIds.length >= room };
    const created = onlyRow(await tx.insert(ownExercises).values(row).returning());
    createdExerciseIds.push(created.id);
    return asExercise(created);
  }

  for (const sameExercise of groupedBy(matches, targetKey).values()) {
    const exercise = sameExercise[0].exercise ?? (await create(sameExercise[0]));
    for (const { name } of sameExercise) exercises.set(name, exercise);
  }
  return { exercises, createdExerciseIds };
}
