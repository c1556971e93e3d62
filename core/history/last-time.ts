import * as z from "zod";
import { exerciseId, type Exercise } from "../catalogue/exercise";
import { instant } from "../contract/fields";
import { DUST_KG } from "../records/bests";
import { effort, type Effort } from "../records/lift";
import { roundKg } from "../weights/units";
import { workingSets, type Block } from "./part";

/** What a member's session is held against. */
export const lastTime = z.object({
  /** Their last finished session of the same kind. */
  session: z.object({ title: z.string(), startedAt: instant, volumeKg: z.number() }).nullable(),
  /** Their heaviest set when they last did each exercise, in whatever session that was. */
  topSets: z.record(exerciseId, effort),
});
export type LastTime = z.infer<typeof lastTime>;

export interface TopSet {
  exercise: Exercise;
  now: Effort;
  before?: Effort;
  /** More weight or, at the same weight, more reps. Both are 0 for a first time. */
  gainedKg: number;
  gainedReps: number;
}

/** The heaviest set of each exercise, beside that of last time. */
export function compareTopSets(blocks: readonly Block[], earlier: LastTime["topSets"]): TopSet[] {
  const heaviestFirst = workingSets(blocks.flatMap((block) => block.sets)).sort(
    (one, other) => other.actualKg - one.actualKg || other.reps - one.reps,
  );
  const exercises = new Map(blocks.map(({ exercise }) => [exercise.id, exercise]));
  return [...exercises.values()].flatMap((exercise) => {
    const now = heaviestFirst.find((set) => set.exerciseId === exercise.id);
    if (!now) return [];
    const before = earlier[exercise.id];
    return { exercise, now, before, ...gain(before ?? now, now) };
  });
}

function gain(before: Effort, now: Effort) {
  const gainedKg = roundKg(now.actualKg - before.actualKg);
  return Math.abs(gainedKg) > DUST_KG
    ? { gainedKg, gainedReps: 0 }
    : { gainedKg: 0, gainedReps: now.reps - before.reps };
}
