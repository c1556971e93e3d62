import { requireHost } from "./guards";
import { currentItem } from "./progress";
import { ABANDONED_AFTER_MS, isOpen, type SessionState } from "./state";

const standingSets = (state: SessionState) => state.sets.filter((set) => !set.undone);

function lastLiftAt(state: SessionState): number {
  return Math.max(state.startedAt ?? 0, ...standingSets(state).map((set) => set.doneAt));
}

const isOverdue = (state: SessionState, at: number) => at - lastLiftAt(state) >= ABANDONED_AFTER_MS;

/** A phone's guess, from its own clock, that the server has closed a session meanwhile. */
export function seemsAbandoned(state: SessionState, now: number): boolean {
  return state.status === "live" && isOverdue(state, now);
}

export function start(state: SessionState, senderId: string, now: number): SessionState {
  requireHost(state, senderId);
  return state.status === "lobby" ? { ...state, status: "live", startedAt: now } : state;
}

/** The host ended it in time, on a phone that reached the server only after it was abandoned. */
function wasEndedInTime(state: SessionState, senderId: string, pressedAt = Infinity): boolean {
  const wasTrained = state.status === "abandoned" && standingSets(state).length > 0;
  return wasTrained && state.hostId === senderId && !isOverdue(state, pressedAt);
}

/** A lobby that is called off was never trained, so it is not an ended session. */
export function end(
  state: SessionState,
  senderId: string,
  now: number,
  pressedAt?: number,
): SessionState {
  if (!wasEndedInTime(state, senderId, pressedAt)) requireHost(state, senderId);
  if (state.status === "lobby") return abandon(state);
  const endedAt = Math.min(pressedAt ?? now, now);
  return { ...state, status: "ended", endedAt: Math.max(endedAt, lastLiftAt(state)) };
}

export function abandon(state: SessionState): SessionState {
  return { ...state, status: "abandoned", endedAt: state.startedAt && lastLiftAt(state) };
}

/** Closes a session that nobody is left to end. */
export function windUp(state: SessionState): SessionState {
  if (standingSets(state).length === 0) return abandon(state);
  return { ...state, status: "ended", endedAt: lastLiftAt(state) };
}

export function endIfAllDone(state: SessionState): SessionState {
  const allDone = state.status === "live" && !currentItem(state) && standingSets(state).length > 0;
  return allDone ? windUp(state) : state;
}

export function hasJustClosed(before: SessionState, after: SessionState): boolean {
  return !isOpen(after) && after.status !== before.status;
}
