import * as z from "zod";
import { equipment, loading, muscle, type Equipment, type Loading } from "../catalogue/exercise";
import { lineOfText } from "../contract/fields";

export const MAX_OWN_EXERCISES = 1000;
export const MAX_EXERCISE_NAME = 80;

/** The ways in which each kind of equipment can be loaded, the usual one first. */
export const LOADINGS: Record<Equipment, readonly [Loading, ...Loading[]]> = {
  barbell: ["bar", "single"],
  dumbbell: ["each", "single"],
  kettlebell: ["single", "each"],
  machine: ["single", "each"],
  cable: ["single", "each"],
  bodyweight: ["bodyweight"],
};

/** What a member may change later. The rest decides what their logged weights mean. */
export const exerciseDetails = z.object({
  name: lineOfText(1, MAX_EXERCISE_NAME),
  primaryMuscle: z.enum(muscle.options, "Choose the muscle that it works most."),
});

export const newExercise = exerciseDetails
  .extend({ equipment, loading })
  .refine((chosen) => LOADINGS[chosen.equipment].includes(chosen.loading), {
    path: ["loading"],
    message: "That equipment isn't loaded that way.",
  });
export type NewExercise = z.infer<typeof newExercise>;
