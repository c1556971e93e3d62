import { Refusal } from "../contract/refusal";
import { withAssignment, withMember } from "./changes";
import { requireActingFor, requireOpen } from "./guards";
import { possibleHosts } from "./host";
import { windUp } from "./lifecycle";
import { currentItem, setNosLeft } from "./progress";
import { assignmentOf, isOpen, isPresent, type SessionMember, type SessionState } from "./state";

/** What a session shows of a member's profile. */
export type Attendee = Pick<SessionMember, "userId" | "name" | "rack" | "crewMayLog">;

export function inJoiningOrder(state: SessionState): SessionState {
  const joinedAt = (member: SessionMember) => member.joinedAt ?? Number.MAX_SAFE_INTEGER;
  const members = [...state.members].sort(
    (a, b) => joinedAt(a) - joinedAt(b) || (a.userId < b.userId ? -1 : 1),
  );
  return { ...state, members };
}

export function invite(state: SessionState, attendee: Attendee): SessionState {
  const member: SessionMember = {
    ...attendee,
    presence: "invited",
    joinedAt: null,
    broughtAlong: false,
    assignments: {},
    recordSets: [],
  };
  return { ...state, members: [...state.members, member] };
}

/** A latecomer would pull the crew back to the first exercise, so they skip what it has done. */
function caughtUp(state: SessionState, latecomer: SessionMember): SessionMember {
  const current = currentItem(state);
  const missed =
    state.status === "live" && current ? state.items.slice(0, state.items.indexOf(current)) : [];
  return missed
    .filter((item) => setNosLeft(state, latecomer, item).length > 0)
    .reduce((member, { id }) => {
      const { adjustment } = assignmentOf(member, id);
      return withAssignment(member, id, { adjustment: { ...adjustment, skipped: true } });
    }, latecomer);
}

function arrive(
  state: SessionState,
  userId: string,
  now: number,
  broughtAlong: boolean,
): SessionState {
  // Later than everyone before them, even if two servers' clocks disagree.
  const joinedAt = Math.max(now, ...state.members.map((member) => (member.joinedAt ?? 0) + 1));
  return withMember(state, userId, (member) => ({
    ...caughtUp(state, member),
    presence: "present",
    joinedAt: member.joinedAt ?? joinedAt,
    broughtAlong,
  }));
}

export function join(state: SessionState, userId: string, now: number): SessionState {
  requireOpen(state);
  return arrive(state, userId, now, false);
}

export function bringAlong(
  state: SessionState,
  senderId: string,
  userId: string,
  now: number,
): SessionState {
  return isPresent(requireActingFor(state, senderId, userId))
    ? state
    : arrive(state, userId, now, true);
}

/** Passes the host role on if it was theirs, and closes a session that nobody can host. */
export function depart(state: SessionState, userId: string): SessionState {
  if (!isOpen(state)) return state;
  const remaining = withMember(state, userId, (member) => ({
    ...member,
    presence: "left",
    // Whoever leaves the lobby has taken no part.
    joinedAt: state.status === "live" ? member.joinedAt : null,
  }));
  if (state.hostId !== userId) return remaining;
  const [heir] = possibleHosts(remaining.members);
  return heir ? { ...remaining, hostId: heir.userId } : windUp(remaining);
}

export function leave(state: SessionState, senderId: string, userId = senderId): SessionState {
  if (userId !== senderId && !requireActingFor(state, senderId, userId).broughtAlong) {
    throw new Refusal("forbidden", "They joined on their own phone, so only they can leave.");
  }
  return depart(state, userId);
}

/** Someone without a phone who has withdrawn their permission has nobody left to log for them. */
export function dismissStranded(state: SessionState): SessionState {
  return state.members
    .filter((member) => isPresent(member) && member.broughtAlong && !member.crewMayLog)
    .reduce((earlier, { userId }) => depart(earlier, userId), state);
}

/** The session without a member who is deleting their account. */
export function forget(state: SessionState, userId: string): SessionState {
  const rest = depart(
    { ...state, sets: state.sets.filter((set) => set.userId !== userId) },
    userId,
  );
  const members = rest.members.filter((member) => member.userId !== userId);
  return { ...rest, members, hostId: rest.hostId === userId ? null : rest.hostId };
}
