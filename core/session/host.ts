import { Refusal } from "../contract/refusal";
import { MINUTE } from "../time/durations";
import { requirePresent } from "./guards";
import { isPresent, type SessionMember, type SessionState } from "./state";

const UNREACHABLE_AFTER_MS = 10 * MINUTE;

type Candidate = Pick<SessionMember, "userId" | "presence" | "broughtAlong">;

/** A member, and when their phone last reached the server or logged a set. */
export type Sighting = Candidate & { seenAt: number };

/** Those present with a phone of their own. `members` are in joining order. */
export function possibleHosts<Member extends Candidate>(members: Member[]): Member[] {
  return members.filter((member) => isPresent(member) && !member.broughtAlong);
}

/** The member who may take the host role now, if anyone may. */
export function standInHostId(
  hostId: string | null,
  sightings: Sighting[],
  now: number,
): string | null {
  const reachable = possibleHosts(sightings).filter(
    ({ seenAt }) => now - seenAt < UNREACHABLE_AFTER_MS,
  );
  return reachable.some(({ userId }) => userId === hostId) ? null : (reachable[0]?.userId ?? null);
}

export function takeOver(
  state: SessionState,
  senderId: string,
  mayTakeOver: boolean,
): SessionState {
  requirePresent(state, senderId);
  if (!mayTakeOver && state.hostId !== senderId) {
    const wait = `${UNREACHABLE_AFTER_MS / MINUTE} minutes`;
    throw new Refusal(
      "forbidden",
      `The next in line can take over once the host has been unreachable for ${wait}.`,
    );
  }
  return { ...state, hostId: senderId };
}
