import { withAssignment, withMember } from "./changes";
import { estimatedTargetKg } from "./next-set";
import { assignmentOf, type SessionState } from "./state";

/** What only the server knows of a member. */
interface Strength {
  userId: string;
  bodyweightKg: number;
  /** By item id, for the items that are to get a new target. */
  targetsKg: ReadonlyMap<string, number | null>;
  likesWarmUps: boolean;
}

/** Keeps the targets that crewmates' phones can't work out in step with the member's sets. */
export function withEstimates(
  state: SessionState,
  userId: string,
  bodyweightKg: number,
): SessionState {
  return withMember(state, userId, (lifter) =>
    state.items.reduce((member, item) => {
      const isNeeded =
        item.exercise.loading === "bodyweight" && assignmentOf(member, item.id).targetKg === null;
      const estimatedKg = isNeeded ? estimatedTargetKg(state, member, item, bodyweightKg) : null;
      return withAssignment(member, item.id, { estimatedKg });
    }, lifter),
  );
}

export function withTargets(state: SessionState, strength: Strength): SessionState {
  const { userId, bodyweightKg, targetsKg, likesWarmUps } = strength;
  const items = state.items.filter(({ id }) => targetsKg.has(id));
  const targeted = withMember(state, userId, (lifter) =>
    items.reduce((member, item) => {
      const { adjustment } = assignmentOf(member, item.id);
      const hasDecided = adjustment.editedAt > 0;
      return withAssignment(member, item.id, {
        targetKg: targetsKg.get(item.id) ?? null,
        adjustment: hasDecided
          ? adjustment
          : { ...adjustment, warmsUp: likesWarmUps && item.exercise.isCompound },
      });
    }, lifter),
  );
  return withEstimates(targeted, userId, bodyweightKg);
}
