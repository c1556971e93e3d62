import { setKey, type LoggedSet } from "./set";
import {
  assignmentOf,
  type Assignment,
  type SessionChange,
  type SessionMember,
  type SessionState,
} from "./state";

export function withSet(state: SessionState, set: LoggedSet): SessionState {
  const key = setKey(set);
  const others = state.sets.filter((other) => other.setNo !== set.setNo || setKey(other) !== key);
  return { ...state, sets: [...others, set] };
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

export function applyChange(state: SessionState, change: SessionChange): SessionState {
  const changed = "set" in change ? withSet(state, change.set) : { ...state, ...change.outline };
  return { ...changed, version: change.version };
}
