import { CATALOGUE } from "@samebar/core/catalogue/catalogue";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import { Refusal } from "@samebar/core/contract/refusal";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { MAX_OWN_EXERCISES, type NewExercise } from "@samebar/core/exercises/own-exercise";
import { countOf } from "@samebar/core/text/count";
import { fold } from "@samebar/core/text/fold";
import { DAY } from "@samebar/core/time/durations";
import { and, eq, isNull, ne, not, notExists, sql } from "drizzle-orm";
import { withCrewmates } from "../account/crewmates";
import type { Context } from "../context";
import { onlyRow, type Db } from "../db/database";
import { violatesUnique } from "../db/errors";
import { mayBeOwnExercise, ONE_NAME_PER_OWNER, ownExercises } from "../db/tables/exercises";
import { lifts } from "../db/tables/records";
import { workoutItems } from "../db/tables/workouts";
import { asExercise } from "./lookup";

const NEW_EXERCISES = { name: "own-exercises", times: 200, perMs: DAY, of: "new exercises" };
const ERASED_NAME = "Removed exercise";

const inPickerOf = (userId: string) =>
  and(eq(ownExercises.ownerId, userId), not(ownExercises.archived));

export async function listOwnExercises(db: Db, userId: string): Promise<Exercise[]> {
  const rows = await db
    .select()
    .from(ownExercises)
    .where(inPickerOf(userId))
    .orderBy(sql`lower(${ownExercises.name})`);
  return rows.map(asExercise);
}

/** Two exercises of one name would split a member's records between them. */
async function withUniqueName<Result>(name: string, write: PromiseLike<Result>): Promise<Result> {
  if (CATALOGUE.some((exercise) => fold(exercise.name) === fold(name))) {
    throw Refusal.ofField("name", "Samebar already has an exercise of that name.", "conflict");
  }
  try {
    return await write;
  } catch (thrown) {
    if (!violatesUnique(thrown, ONE_NAME_PER_OWNER)) throw thrown;
    throw Refusal.ofField("name", "You already have an exercise of that name.", "conflict");
  }
}

export async function createOwnExercise(
  ctx: Context,
  userId: string,
  exercise: NewExercise,
): Promise<Exercise> {
  await ctx.limiter.spend(NEW_EXERCISES, userId);
  if ((await ctx.db.$count(ownExercises, inPickerOf(userId))) >= MAX_OWN_EXERCISES) {
    const most = countOf(MAX_OWN_EXERCISES, "exercise");
    throw new Refusal("conflict", `You can have ${most} of your own at most. Remove one first.`);
  }
  const row = { ...exercise, ownerId: userId, createdAt: ctx.clock.now() };
  const created = await withUniqueName(
    row.name,
    ctx.db.insert(ownExercises).values(row).returning(),
  );
  ctx.realtime.refresh([userId], ["exercises"]);
  return asExercise(onlyRow(created));
}

export async function changeOwnExercise(
  ctx: Context,
  userId: string,
  exerciseId: string,
  change: Pick<NewExercise, "name" | "primaryMuscle"> | { archived: true },
): Promise<void> {
  const update = ctx.db
    .update(ownExercises)
    .set(change)
    .where(and(eq(ownExercises.id, exerciseId), inPickerOf(userId)));
  const { rowCount } = await ("name" in change ? withUniqueName(change.name, update) : update);
  if (!rowCount) throw new Refusal("not_found", "That is not one of your exercises.");
  ctx.realtime.refresh(await withCrewmates(ctx.db, userId), exercisesApi.update.changes);
}

/**
 * Takes the names off deleted accounts' exercises, unless a crewmate's workout or record shows
 * them. The rows stay, since a session may remember one and a set of it may still be on a phone.
 */
export async function eraseOrphanedExercises(db: Db): Promise<void> {
  const { id, ownerId, name } = ownExercises;
  const unusedIn = (table: typeof workoutItems | typeof lifts) =>
    notExists(
      db
        .select()
        .from(table)
        .where(and(mayBeOwnExercise, eq(table.exerciseId, sql`${id}::text`))),
    );
  await db
    .update(ownExercises)
    .set({ name: ERASED_NAME })
    .where(and(isNull(ownerId), ne(name, ERASED_NAME), unusedIn(workoutItems), unusedIn(lifts)));
}
