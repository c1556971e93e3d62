import * as z from "zod";
import { equipment, exercise, exerciseId, muscle } from "../catalogue/exercise";
import { id, lineOfText } from "../contract/fields";
import { reps } from "../weights/limits";

export const MAX_WORKOUT_ITEMS = 30;
export const MAX_ROUTINES_PER_CREW = 100;

export const split = z.enum(["push", "pull", "legs", "upper", "lower", "full", "custom"]);
export type Split = z.infer<typeof split>;

export const PRESCRIPTION_LIMITS = {
  sets: { min: 1, max: 10, message: "Enter 1–10 sets." },
  pct1rm: { min: 0.4, max: 0.95, message: "Enter 40–95%." },
  restSec: { min: 15, max: 600, message: "Enter 15–600 seconds." },
};

function limited(
  number: (message: string) => z.ZodNumber,
  field: keyof typeof PRESCRIPTION_LIMITS,
) {
  const { min, max, message } = PRESCRIPTION_LIMITS[field];
  return number(message).min(min, message).max(max, message);
}

export const prescription = z.object({
  sets: limited(z.int, "sets"),
  reps,
  pct1rm: limited(z.number, "pct1rm").overwrite((share) => Math.round(share * 1000) / 1000),
  restSec: limited(z.int, "restSec"),
});
export type Prescription = z.infer<typeof prescription>;

export const workoutItem = prescription.extend({ id, exercise });
export type WorkoutItem = z.infer<typeof workoutItem>;

/** An item as it is stored, or about to be. */
export const plannedItem = prescription.extend({ exerciseId });
export type PlannedItem = z.infer<typeof plannedItem>;

export const routineName = lineOfText(1, 40);

export const workout = z.object({
  id,
  crewId: id,
  /** A workout with a name is a routine, saved for the crew. One without is its maker's draft. */
  name: z.string().nullable(),
  /** Whether the model drafted it. */
  generated: z.boolean(),
  split,
  muscleGroups: z.array(muscle),
  equipment: z.array(equipment),
  items: z.array(
    workoutItem.extend({
      /** Today's weight for each crew member, by user id. Null without a 1RM. */
      targetsKg: z.record(id, z.number().nullable()),
    }),
  ),
});
export type Workout = z.infer<typeof workout>;
