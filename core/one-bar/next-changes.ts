import { isPresent } from "../session/state";
import { turnsToCome } from "../session/turns";
import type { ExerciseView, LifterRow } from "../session/view";
import { plateChange, type PlateChange } from "./change";
import { needsBar, ordinaryStack, sharesBar } from "./lift";
import { planStacks } from "./plan";

export interface NextChange extends PlateChange {
  /** Who lifts just before, or null if the change is to the bar as it stands. */
  after: string | null;
}

/** The latest set on a bar says what is on it. */
function latestLift(rows: LifterRow[], exerciseId: string) {
  const [latest] = rows
    .flatMap((row) => [...row.warmUps, ...row.sets].map((set) => ({ row, set })))
    .map(({ row, set }) => ({ row, set, rack: row.rack, targetKg: set.actualKg }))
    .filter((lift) => lift.set.exerciseId === exerciseId && needsBar(lift))
    .sort((a, b) => b.set.doneAt - a.set.doneAt);
  return latest && { row: latest.row, stack: latest.set.perSide ?? ordinaryStack(latest) };
}

function changesAtBar(rows: LifterRow[], exerciseId: string, connected: boolean) {
  const latest = latestLift(rows, exerciseId);
  // Offline, crewmates' sets don't arrive. Taking their turns as kept keeps all phones on one plan.
  const hasPassed = ({ row, round }: { row: LifterRow; round: number }) =>
    !connected &&
    latest !== undefined &&
    (round + 1 - latest.row.sets.length || rows.indexOf(row) - rows.indexOf(latest.row)) < 0;

  const lifts = turnsToCome(rows.filter(isPresent))
    .filter((turn) => !hasPassed(turn))
    .flatMap(({ row, set }) =>
      set.weightKg === null ? [] : [{ row, rack: row.rack, targetKg: set.weightKg }],
    )
    .filter(needsBar);
  const onBar = latest?.stack ?? [];
  const stacks = planStacks(lifts, onBar);

  const changes: Record<string, NextChange> = {};
  lifts.forEach(({ row }, turn) => {
    changes[row.userId] ??= {
      ...plateChange(stacks[turn - 1] ?? onBar, stacks[turn] ?? []),
      after: lifts[turn - 1]?.row.name ?? null,
    };
  });
  return changes;
}

/** By member, how their shared bar changes for their next set. */
export function nextChanges(
  { item, rows }: ExerciseView,
  connected: boolean,
): Partial<Record<string, NextChange>> {
  if (item.exercise.loading !== "bar") return {};
  return rows
    .map((row) => rows.filter((other) => sharesBar(other.rack, row.rack)))
    .filter((atBar, index) => atBar[0] === rows[index])
    .reduce((all, atBar) => ({ ...all, ...changesAtBar(atBar, item.exercise.id, connected) }), {});
}

/** The exercise as it would be with a member's next set, and those it carries to, at `weightKg`. */
export function withNextWeight(
  exercise: ExerciseView,
  userId: string,
  weightKg: number,
): ExerciseView {
  const lifter = exercise.rows.find((row) => row.userId === userId);
  const next = lifter?.nextSet;
  if (!next || next.weightKg === weightKg) return exercise;

  const toCome = lifter.toCome.map((set, index) =>
    index === 0 || !next.warmUp ? { ...set, weightKg } : set,
  );
  const changed = { ...lifter, toCome, nextSet: { ...next, weightKg } };
  return { ...exercise, rows: exercise.rows.map((row) => (row === lifter ? changed : row)) };
}
