import { MAX_SETS_PER_EXERCISE, type LoggedSet } from "./set";
import {
  assignmentOf,
  isPresent,
  type SessionItem,
  type SessionMember,
  type SessionState,
} from "./state";

/** A member's sets of one item that stand, warm-ups included, by set number. */
export function setsOf(state: SessionState, userId: string, itemId: string): LoggedSet[] {
  return state.sets
    .filter((set) => set.userId === userId && set.itemId === itemId && !set.undone)
    .sort((a, b) => a.setNo - b.setNo);
}

export function plannedSets(member: SessionMember, item: SessionItem): number {
  const { extraSets } = assignmentOf(member, item.id).adjustment;
  return Math.min(item.sets + extraSets, MAX_SETS_PER_EXERCISE);
}

/** The numbers of the working sets that a member has still to do. */
export function setNosLeft(state: SessionState, member: SessionMember, item: SessionItem) {
  if (assignmentOf(member, item.id).adjustment.skipped) return [];
  const done = setsOf(state, member.userId, item.id).filter((set) => !set.warmUp);
  return Array.from({ length: plannedSets(member, item) }, (_, index) => index + 1).filter(
    (setNo) => !done.some((set) => set.setNo === setNo),
  );
}

/** The first exercise that one of `members` has not finished. */
export function currentItem(
  state: SessionState,
  members = state.members.filter(isPresent),
): SessionItem | undefined {
  return state.items.find((item) =>
    members.some((member) => setNosLeft(state, member, item).length > 0),
  );
}

/** How many working sets those present have still to do. */
export function setsLeft(state: SessionState): number {
  return state.members
    .filter(isPresent)
    .flatMap((member) => state.items.flatMap((item) => setNosLeft(state, member, item))).length;
}
