import { latestSet } from "../session/focus";
import { findMember, type SessionState } from "../session/state";
import { MINUTE, SECOND } from "../time/durations";

const FRESH_FOR_MS = 15 * SECOND;

export interface HeartReading {
  bpm: number;
  at: number;
}

/** An older reading says nothing of the set just lifted. */
export function freshBpm(reading: HeartReading | null, now: number): number | null {
  return reading && Math.abs(now - reading.at) <= FRESH_FOR_MS ? reading.bpm : null;
}

export interface HealthWorkout {
  /** Saving it again with a later end replaces it. */
  id: string;
  title: string;
  startedAt: number;
  endedAt: number;
}

/** A member's own part in a session: from their arrival to their last set. Null without a set. */
export function healthWorkout(session: SessionState, userId: string): HealthWorkout | null {
  const last = latestSet(session.sets.filter((set) => set.userId === userId));
  if (!last) return null;
  const arrivedAt = Math.max(session.startedAt ?? 0, findMember(session, userId)?.joinedAt ?? 0);
  // The two times come from different clocks, and a health store refuses an end before the start.
  const startedAt = Math.min(arrivedAt, last.doneAt - MINUTE);
  return { id: session.id, title: session.title, startedAt, endedAt: last.doneAt };
}
