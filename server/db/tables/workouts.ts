import type { Equipment, Muscle } from "@samebar/core/catalogue/exercise";
import type { Split } from "@samebar/core/workouts/workout";
import { index, numeric, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { mentionsUser } from "../references";
import { crews } from "./crews";

export const workouts = pgTable(
  "workouts",
  {
    id: primaryId(),
    /** Null for imported history, and once the crew is deleted. */
    crewId: uuid().references(() => crews.id, { onDelete: "set null" }),
    name: text(),
    split: text().$type<Split>().notNull(),
    muscleGroups: text().$type<Muscle>().array().notNull(),
    equipment: text().$type<Equipment>().array().notNull(),
    createdBy: mentionsUser(),
    createdAt: instant().notNull(),
  },
  (workout) => [index().on(workout.crewId), index().on(workout.createdBy)],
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
  (item) => [index().on(item.workoutId)],
);
