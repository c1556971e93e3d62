import { findSet, setKey, type LoggedSet, type SetRef } from "./set";
import {
  assignmentOf,
  findMember,
  type Assignment,
  type SessionChange,
  type SessionMember,
  type SessionState,
} from "./state";

export function withSet(state: SessionState, set: LoggedSet): SessionState {
  const earlier = findSet(state.sets, set);
  const sets = earlier
    ? state.sets.map((other) => (other === earlier ? set : other))
    : [...state.sets, set];
  return { ...state, sets };
}

export function withMember(
  state: SessionState,
  userId: string,
  change: (member: SessionMember) => SessionMember,
): SessionState {
  const members = state.members.map((each) => (each.userId === userId ? change(each) : each));
  return { ...state, members };
}

export function withAssignment(
  member: SessionMember,
  itemId: string,
  change: Partial<Assignment>,
): SessionMember {
  const assignment = { ...assignmentOf(member, itemId), ...change };
  return { ...member, assignments: { ...member.assignments, [itemId]: assignment } };
}

export function withRecordSets(state: SessionState, recordSets: SetRef[]): SessionState {
  const members = state.members.map((member) => ({
    ...member,
    recordSets: recordSets.filter(({ userId }) => userId === member.userId).map(setKey),
  }));
  return { ...state, members };
}

export function applyChange(state: SessionState, change: SessionChange): SessionState {
  const { version } = change;
  if ("set" in change) return { ...withSet(state, change.set), version };
  if ("recordSets" in change) return { ...withRecordSets(state, change.recordSets), version };
  // A member who deletes their account takes their sets with them.
  const sets = state.sets.filter((set) => findMember(change.outline, set.userId));
  return { ...change.outline, sets, version };
}
