import type { Exercise } from "@samebar/core/catalogue/exercise";
import { claimedReps, type ClaimedLift } from "@samebar/core/records/contract";
import { assistanceLimit, oneRepMaxLimit, setWeightLimit } from "@samebar/core/weights/limits";
import { parseNumber } from "@samebar/core/weights/parse";
import type { Unit } from "@samebar/core/weights/units";
import * as z from "zod";

const typedClaim = z.object({ weight: z.string(), reps: z.string(), isAssisted: z.boolean() });
export type TypedClaim = z.infer<typeof typedClaim>;

export const BLANK_CLAIM: TypedClaim = { weight: "", reps: "1", isAssisted: false };

export function parseClaim(typed: TypedClaim, exercise: Exercise, unit: Unit) {
  const addedLimit = typed.isAssisted ? assistanceLimit : setWeightLimit;
  const limit = exercise.loading === "bodyweight" ? addedLimit : oneRepMaxLimit;
  return z
    .object({
      weight: limit.typed(unit),
      reps: z
        .string()
        .transform((text) => parseNumber(text.trim() || "1") ?? NaN)
        .pipe(claimedReps),
    })
    .transform(({ weight, reps }): ClaimedLift => ({
      exerciseId: exercise.id,
      actualKg: typed.isAssisted ? -weight : weight,
      reps,
    }))
    .safeParse(typed);
}

/** One weight and reps for each exercise. With `maySkip`, one left without a weight drops out. */
export function claimsForm(exercises: readonly Exercise[], unit: Unit, maySkip: boolean) {
  return z.object({ lifts: z.array(typedClaim) }).transform((form, context) => ({
    lifts: exercises.flatMap((exercise, index) => {
      const typed = form.lifts[index] ?? BLANK_CLAIM;
      if (maySkip && typed.weight.trim() === "") return [];
      const { data, error } = parseClaim(typed, exercise, unit);
      for (const { message, path } of error?.issues ?? []) {
        context.addIssue({ code: "custom", message, path: ["lifts", index, ...path] });
      }
      return data ?? [];
    }),
  }));
}
