import type { Equipment, Loading, Muscle } from "@samebar/core/catalogue/exercise";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { mentionsUser } from "../references";

export const ONE_NAME_PER_OWNER = "own_exercises_one_name_per_owner";

/** An `exercise_id` as long as a uuid. It keeps the catalogue's many rows out of an index. */
export const mayBeOwnExercise = sql`length(exercise_id) = 36`;

export const ownExercises = pgTable(
  "own_exercises",
  {
    id: primaryId(),
    /** An exercise outlives its owner's account while a crewmate's sets or workouts use it. */
    ownerId: mentionsUser(),
    name: text().notNull(),
    primaryMuscle: text().$type<Muscle>().notNull(),
    equipment: text().$type<Equipment>().notNull(),
    loading: text().$type<Loading>().notNull(),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (exercise) => [
    index().on(exercise.ownerId),
    uniqueIndex(ONE_NAME_PER_OWNER)
      .on(exercise.ownerId, sql`lower(${exercise.name})`)
      .where(sql`not ${exercise.archived}`),
  ],
);
