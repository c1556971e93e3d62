import type { Equipment, Muscle } from "@samebar/core/catalogue/exercise";
import type { Split } from "@samebar/core/workouts/workout";
import { sql } from "drizzle-orm";
import { boolean, index, numeric, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { mentionsUser } from "../references";
import { crews } from "./crews";
import { mayBeOwnExercise } from "./exercises";

export const workouts = pgTable(
  "workouts",
  {
    id: primaryId(),
    /** Null for imported history, and once the crew is deleted. */
    crewId: uuid().references(() => crews.id, { onDelete: "set null" }),
    /** A session has a copy of its own, which only the session changes. */
    kind: text({ enum: ["draft", "routine", "session"] })
      .notNull()
      .default("session"),
    name: text(),
    generated: boolean().notNull().default(false),
    split: text().$type<Split>().notNull(),
    muscleGroups: text().array().$type<Muscle[]>().notNull(),
    equipment: text().array().$type<Equipment[]>().notNull(),
    createdBy: mentionsUser(),
    createdAt: instant().notNull(),
  },
  (workout) => [
    index().on(workout.crewId, workout.kind),
    index().on(workout.createdBy),
    index("workouts_outside_sessions")
      .on(workout.createdAt)
      .where(sql`${workout.kind} <> 'session'`),
  ],
);

export const workoutItems = pgTable(
  "workout_items",
  {
    id: primaryId(),
    workoutId: uuid()
      .notNull()
      .references(() => workouts.id, { onDelete: "cascade" }),
    position: smallint().notNull(),
    exerciseId: text().notNull(),
    sets: smallint().notNull(),
    reps: smallint().notNull(),
    pct1rm: numeric("pct_1rm", { precision: 4, scale: 3, mode: "number" }).notNull(),
    restSec: smallint().notNull(),
  },
  (item) => [
    index().on(item.workoutId),
    index("workout_items_of_own_exercises").on(item.exerciseId).where(mayBeOwnExercise),
  ],
);
