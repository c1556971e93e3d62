import { changeText, type PlateChange } from "../one-bar/change";
import { restMsAfter } from "../rest/rest";
import { findExercise, findRow } from "../session/focus";
import type { PlannedSet } from "../session/next-set";
import { setKey } from "../session/set";
import { setPlace } from "../session/set-names";
import type { ExerciseView, LifterRow, ViewedSession } from "../session/view";
import { weightParts } from "../weights/format";
import { needsConfirmation } from "../weights/load";
import { plateHintText } from "../weights/plates";
import type { Ticket, WatchSet } from "./protocol";

export interface Mirrored extends ViewedSession {
  /** The exercise on the phone's screen, if the live screen is open. */
  shownItemId: string | null;
  /** One bar's change of plates for the member's next set of an exercise. */
  changeFor: (exercise: ExerciseView) => PlateChange | undefined;
}

interface Turn {
  exercise: ExerciseView;
  row: LifterRow;
  set: PlannedSet;
}

/** The watch can't ask "Is that right?", so a weight that looks like a slip stays on the phone. */
function looksLikeSlip({ exercise: { item }, row }: Turn, weightKg: number): boolean {
  if (!row.targetKg || item.exercise.loading === "bodyweight") return false;
  if (row.sets.some((set) => set.actualKg === weightKg)) return false;
  return needsConfirmation(weightKg, row.targetKg / item.pct1rm);
}

function describeLoad(turn: Turn, sessionId: string, change: PlateChange | undefined) {
  const { exercise, row, set } = turn;
  const { loading } = exercise.item.exercise;
  const { weightKg, reps } = set;
  if (weightKg === null)
    return { figure: "–", suffix: `× ${reps}`, hint: "Enter a weight on your phone", ticket: null };

  const { figure, suffix } = weightParts(weightKg, row.rack.unit, loading);
  const load = { figure, suffix: `${suffix} × ${reps}`.trim() };
  if (looksLikeSlip(turn, weightKg))
    return { ...load, hint: "Confirm it on your phone", ticket: null };
  return {
    ...load,
    hint: change ? changeText(change) : plateHintText(weightKg, loading, row.rack),
    ticket: JSON.stringify({ ...set, sessionId, weightKg } satisfies Ticket),
  };
}

/** Until the member begins their next exercise, crewmates who are finishing the last come first. */
function whoIsUp({ exercise, row }: Turn, shown: ExerciseView | undefined) {
  const underWay = shown?.nextUpId && row.sets.length === 0 ? shown : exercise;
  const up = findRow(underWay, underWay.nextUpId ?? "");
  if (up === row) return { turn: "Your turn", isMyTurn: true };
  return { turn: up ? `${up.name} is up` : null, isMyTurn: false };
}

/** All that the member has still to lift, beginning with the exercise that their phone shows. */
export function watchSets({ state, view, viewer, shownItemId, changeFor }: Mirrored): WatchSet[] {
  const shown = findExercise(view, shownItemId);
  const others = view.exercises.filter((exercise) => exercise !== shown);
  const turns = (shown ? [shown, ...others] : others).flatMap((exercise) => {
    const row = findRow(exercise, viewer.userId);
    return row?.toCome.map((set) => ({ exercise, row, set })) ?? [];
  });

  return turns.map((turn, index) => {
    const { exercise, row, set } = turn;
    // Later sets show only out of reach, when the turn and the state of a shared bar are unknown.
    const isNext = index === 0;
    return {
      key: `${state.id}/${setKey(set)}`,
      exercise: exercise.item.exercise.name,
      place: setPlace(set, row),
      ...describeLoad(turn, state.id, isNext && state.oneBar ? changeFor(exercise) : undefined),
      ...(isNext ? whoIsUp(turn, shown) : { turn: null, isMyTurn: false }),
      restMs: index < turns.length - 1 ? restMsAfter(set, exercise.item) : 0,
    };
  });
}
