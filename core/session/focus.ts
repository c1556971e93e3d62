import type { LoggedSet } from "./set";
import { isPresent } from "./state";
import type { ExerciseView, LifterRow, SessionView } from "./view";

export function findExercise(view: SessionView, itemId: string | null): ExerciseView | undefined {
  return view.exercises.find((exercise) => exercise.item.id === itemId);
}

export function findRow(exercise: ExerciseView | undefined, userId: string): LifterRow | undefined {
  return exercise?.rows.find((row) => row.userId === userId);
}

/** The most recent of `sets` that stands. */
export function latestSet(sets: LoggedSet[]): LoggedSet | undefined {
  return sets
    .filter((set) => !set.undone)
    .sort((a, b) => a.doneAt - b.doneAt || a.setNo - b.setNo)
    .at(-1);
}

function firstUnfinished(view: SessionView, userId: string): ExerciseView | undefined {
  return view.exercises.find((exercise) => findRow(exercise, userId)?.nextSet);
}

/** Those still at an exercise. Someone who has not got that far is not among them. */
export function stillLifting(view: SessionView, exercise: ExerciseView): LifterRow[] {
  if (exercise.nextUpId === null) return [];
  return exercise.rows
    .filter((row) => isPresent(row) && row.nextSet)
    .filter((row) => row.sets.length > 0 || firstUnfinished(view, row.userId) === exercise);
}

/**
 * The exercise that a member's screen shows: their own first unfinished one, except that it stays
 * on one that they have just finished while crewmates are still at it.
 */
export function focusItemId(view: SessionView, userId: string, shownId: string | null) {
  const shown = findExercise(view, shownId);
  const mine = findRow(shown, userId);
  const hasFinished = mine && !mine.nextSet && !mine.skipped;
  if (shown && hasFinished && stillLifting(view, shown).length > 0) return shownId;
  return view.myItemId ?? view.currentItemId ?? view.exercises.at(-1)?.item.id ?? null;
}
