import { estimateKg } from "../weights/estimate";
import { loadKg } from "../weights/load";
import { targetKg } from "../weights/target";
import { warmUpRamp } from "../weights/warm-up";
import { setNosLeft, setsOf } from "./progress";
import type { LoggedSet, SetRef } from "./set";
import { assignmentOf, type SessionItem, type SessionMember, type SessionState } from "./state";

/** A set still to be lifted, filled in so that one tap logs it. */
export interface PlannedSet extends SetRef {
  exerciseId: string;
  targetKg: number | null;
  /** The target, or the weight that the member changed it to. Null until they enter one. */
  weightKg: number | null;
  reps: number;
}

/** The target that a member's first set of this exercise implies, if it gives an estimate. */
export function estimatedTargetKg(
  state: SessionState,
  member: SessionMember,
  item: SessionItem,
  bodyweightKg: number,
): number | null {
  const { id, loading } = item.exercise;
  const oneRepMaxKg = state.sets
    .filter((set) => set.userId === member.userId && set.exerciseId === id)
    .filter((set) => !set.warmUp && !set.undone)
    .sort((a, b) => a.doneAt - b.doneAt || a.setNo - b.setNo || (a.itemId < b.itemId ? -1 : 1))
    .map((set) => estimateKg(loadKg(set.actualKg, loading, bodyweightKg), set.reps))
    .find((estimate) => estimate !== null);
  return targetKg(item, oneRepMaxKg, { ...member.rack, bodyweightKg }, state.equipment);
}

/** `bodyweightKg` is null on a crewmate's phone, which then relies on the server's estimate. */
export function memberTargetKg(
  state: SessionState,
  member: SessionMember,
  item: SessionItem,
  bodyweightKg: number | null,
): number | null {
  const assignment = assignmentOf(member, item.id);
  if (assignment.targetKg !== null) return assignment.targetKg;
  if (item.exercise.loading === "bodyweight" && bodyweightKg === null)
    return assignment.estimatedKg;
  return estimatedTargetKg(state, member, item, bodyweightKg ?? 0);
}

/** A weight that the member changed carries on, and so does one that gave no target. */
function carriedKg(last: LoggedSet | undefined, target: number | null): number | null {
  if (!last) return target;
  const wasChanged = last.targetKg !== null && last.actualKg !== last.targetKg;
  return wasChanged ? last.actualKg : (target ?? last.actualKg);
}

/** What a member has still to lift of an item, in order: any warm-ups, then working sets. */
export function setsToCome(
  state: SessionState,
  member: SessionMember,
  item: SessionItem,
  target: number | null,
): PlannedSet[] {
  const { exercise } = item;
  const { chosen, warmsUp } = assignmentOf(member, item.id).adjustment;
  const done = setsOf(state, member.userId, item.id);
  const last = done.findLast((set) => !set.warmUp && set.exerciseId === exercise.id);
  const hasChosen = chosen?.exerciseId === exercise.id && chosen.setNo > (last?.setNo ?? 0);
  const weightKg = hasChosen ? chosen.weightKg : carriedKg(last, target);

  const shared = { userId: member.userId, itemId: item.id, exerciseId: exercise.id };
  const working = setNosLeft(state, member, item).map((setNo) => ({
    ...shared,
    setNo,
    warmUp: false,
    targetKg: target,
    // Bodyweight alone needs no entering.
    weightKg: weightKg ?? (exercise.loading === "bodyweight" ? 0 : null),
    reps: item.reps,
  }));
  if (!warmsUp || last || weightKg === null || working.length === 0) return working;

  const warmUps = warmUpRamp(weightKg, exercise.loading, member.rack)
    .map(({ kg, reps }, index) => ({ setNo: index + 1, targetKg: kg, weightKg: kg, reps }))
    .filter(({ setNo }) => !done.some((set) => set.warmUp && set.setNo === setNo))
    .map((set) => ({ ...shared, ...set, warmUp: true }));
  return [...warmUps, ...working];
}
