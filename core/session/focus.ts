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

/** Those still at an exercise. A latecomer who has not got that far is not among them. */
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

/** For a latecomer who has logged nothing: where the crew has got to, and what lies before that. */
export function catchUp(view: SessionView, userId: string) {
  const begun = (row: LifterRow) => row.sets.length > 0;
  if (view.exercises.some(({ rows }) => rows.some((row) => row.userId === userId && begun(row)))) {
    return null;
  }
  const lifters = view.exercises.flatMap(({ rows }) => rows.filter(begun).filter(isPresent));
  const crewAt = view.exercises.find((exercise) =>
    lifters.some((row) => findRow(exercise, row.userId)?.nextSet),
  );
  if (!crewAt) return null;
  const missed = view.exercises
    .slice(0, view.exercises.indexOf(crewAt))
    .filter((exercise) => findRow(exercise, userId)?.nextSet);
  return missed.length > 0 ? { crewAt: crewAt.item, missed: missed.map(({ item }) => item) } : null;
}
