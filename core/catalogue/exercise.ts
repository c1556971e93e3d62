import * as z from "zod";

export const muscle = z.enum([
  "chest",
  "back",
  "shoulders",
  "biceps",
  "triceps",
  "forearms",
  "traps",
  "quads",
  "hamstrings",
  "glutes",
  "calves",
  "core",
]);
export type Muscle = z.infer<typeof muscle>;

export const equipment = z.enum([
  "barbell",
  "dumbbell",
  "kettlebell",
  "machine",
  "cable",
  "bodyweight",
]);
export type Equipment = z.infer<typeof equipment>;

/**
 * What a set's weight means.
 * - `bar`: the member's bar with its plates.
 * - `each`: one hand's weight.
 * - `single`: one stack or implement.
 * - `bodyweight`: weight added to the member's own, or assistance when negative.
 */
export const loading = z.enum(["bar", "each", "single", "bodyweight"]);
export type Loading = z.infer<typeof loading>;

/** A catalogue slug such as `barbell-bench-press`, or the uuid of a member's own exercise. */
export const exerciseId = z.string().regex(/^[a-z0-9-]{1,64}$/, "Choose an exercise.");

export const exercise = z.object({
  id: exerciseId,
  name: z.string(),
  primaryMuscle: muscle,
  secondaryMuscles: z.array(muscle),
  equipment,
  loading,
  isCompound: z.boolean(),
  /** A bodyweight lift that a band or machine can lighten. */
  assistable: z.literal(true).optional(),
});
export type Exercise = z.infer<typeof exercise>;
