import * as z from "zod";
import { exercise } from "../catalogue/exercise";
import { id } from "../contract/fields";

export const split = z.enum(["push", "pull", "legs", "upper", "lower", "full", "custom"]);
export type Split = z.infer<typeof split>;

export const prescription = z.object({
  sets: z.int().min(1).max(10),
  reps: z.int().min(1).max(50),
  pct1rm: z.number().min(0.4).max(0.95),
  restSec: z.int().min(15).max(600),
});
export type Prescription = z.infer<typeof prescription>;

export const workoutItem = prescription.extend({ id, exercise });
export type WorkoutItem = z.infer<typeof workoutItem>;
