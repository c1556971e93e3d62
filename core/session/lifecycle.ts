import { requireHost } from "./guards";
import { currentItem } from "./progress";
import { ABANDONED_AFTER_MS, type SessionState } from "./state";

const standingSets = (state: SessionState) => state.sets.filter((set) => !set.undone);

function lastLiftAt(state: SessionState): number {
  return Math.max(state.startedAt ?? 0, ...standingSets(state).map((set) => set.doneAt));
}

/** A phone's guess, from its own clock, that the server has closed a session meanwhile. */
export function seemsAbandoned(state: SessionState, now: number): boolean {
  return state.status === "live" && now - lastLiftAt(state) >= ABANDONED_AFTER_MS;
}

export function start(state: SessionState, senderId: string, now: number): SessionState {
  requireHost(state, senderId);
  return state.status === "lobby" ? { ...state, status: "live", startedAt: now } : state;
}

/** A lobby that is called off was never trained, so it is not an ended session. */
export function end(state: SessionState, senderId: string, endedAt: number): SessionState {
  requireHost(state, senderId);
  if (state.status === "lobby") return abandon(state);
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
