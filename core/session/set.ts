import * as z from "zod";
import { exerciseId } from "../catalogue/exercise";
import { id, instant } from "../contract/fields";
import { actualKg, reps } from "../weights/limits";

export const MAX_SETS_PER_EXERCISE = 20;

/** The limits of a set that is logged in the app. An imported one may lie outside them. */
export const typedSet = z.object({
  setNo: z
    .int()
    .max(MAX_SETS_PER_EXERCISE, `Log at most ${MAX_SETS_PER_EXERCISE} sets of an exercise.`),
  actualKg,
  reps,
});

const RPE_MESSAGE = "Enter an RPE of 1–10, in halves.";
export const rpe = z
  .number(RPE_MESSAGE)
  .min(1, RPE_MESSAGE)
  .max(10, RPE_MESSAGE)
  .multipleOf(0.5, RPE_MESSAGE);

/** Names one set within a session. Warm-ups are numbered apart from working sets. */
const setRef = z.object({ userId: id, itemId: id, setNo: z.int(), warmUp: z.boolean() });
export type SetRef = z.infer<typeof setRef>;

/** A set as the whole crew sees it. */
export const loggedSet = setRef.extend({
  /** What was lifted, which after a swap is no longer the item's exercise. */
  exerciseId,
  targetKg: z.number().nullable(),
  actualKg: z.number(),
  reps: z.int(),
  rpe: z.number().nullable(),
  /** The plates that One bar had on the bar, from the inside out, in the lifter's unit. */
  perSide: z.array(z.number()).nullable(),
  doneAt: instant,
  /** Rises with each correction or undo. */
  editedAt: instant,
  /** An undone set is kept, so that a late copy of it can't bring it back. */
  undone: z.boolean(),
  /** Who last wrote it: the lifter, or a crewmate whom they allow. */
  loggedBy: id.nullable(),
});
export type LoggedSet = z.infer<typeof loggedSet>;

export function setKey({ userId, itemId, setNo, warmUp }: SetRef): string {
  return `${userId}/${itemId}/${warmUp ? "warm-up-" : ""}${setNo}`;
}

export function findSet(sets: readonly LoggedSet[], ref: SetRef): LoggedSet | undefined {
  const key = setKey(ref);
  return sets.find((set) => set.setNo === ref.setNo && setKey(set) === key);
}
