import { nextChanges, withNextWeight } from "@samebar/core/one-bar/next-changes";
import { findExercise } from "@samebar/core/session/focus";
import type { SetRef } from "@samebar/core/session/set";
import type { ExerciseView } from "@samebar/core/session/view";
import type { Shown } from "../session/shown";

const plans = new WeakMap<
  ExerciseView,
  { connected: boolean; changes: ReturnType<typeof nextChanges> }
>();

/** `nextChanges`, planned once for each state of an exercise however many parts show it. */
export function plannedChanges(exercise: ExerciseView, connected: boolean) {
  const known = plans.get(exercise);
  if (known?.connected === connected) return known.changes;
  const changes = nextChanges(exercise, connected);
  plans.set(exercise, { connected, changes });
  return changes;
}

/** The plates to note with a set of `weightKg`, so that crewmates' phones know what is on the bar. */
export function platesFor(
  shown: Shown,
  sessionId: string,
  set: SetRef,
  weightKg: number,
): number[] | null {
  const session = shown.sessions[sessionId];
  const exercise = session?.state.oneBar && findExercise(session.view, set.itemId);
  if (!exercise) return null;
  const change = plannedChanges(withNextWeight(exercise, set.userId, weightKg), shown.connected)[
    set.userId
  ];
  return change ? [...change.keep, ...change.add] : null;
}
