import { Refusal } from "../contract/refusal";
import { findMember, isOpen, isPresent, type SessionMember, type SessionState } from "./state";

export function requireOpen(state: SessionState): void {
  if (!isOpen(state)) throw new Refusal("conflict", "This session is over.");
}

export function requirePresent(state: SessionState, userId: string): SessionMember {
  requireOpen(state);
  const member = findMember(state, userId);
  if (!member || !isPresent(member)) throw new Refusal("forbidden", "Join the session first.");
  return member;
}

export function requireHost(state: SessionState, userId: string): void {
  requireOpen(state);
  if (state.hostId !== userId) throw new Refusal("forbidden", "Only the host can do that.");
}

/** Gives the member whom a present `senderId` acts for: themselves, or one who allows it. */
export function requireActingFor(
  state: SessionState,
  senderId: string,
  userId: string,
): SessionMember {
  const sender = requirePresent(state, senderId);
  if (userId === senderId) return sender;
  const member = findMember(state, userId);
  if (!member?.crewMayLog)
    throw new Refusal("forbidden", "They haven't allowed the crew to log for them.");
  return member;
}
