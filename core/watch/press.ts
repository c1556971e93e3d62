import { ABANDONED_AFTER_MS, type SessionState } from "../session/state";

type Span = Pick<SessionState, "startedAt" | "endedAt">;

/**
 * The `doneAt` of a press, held between the session's start and now in case the watch's clock is
 * wrong. Someone out of reach may lift on after the end, but hours later it is a stray tap: null.
 */
export function pressDoneAt(pressedAt: number, session: Span | undefined, now: number) {
  const doneAt = Math.min(Math.max(pressedAt, session?.startedAt ?? 0), now);
  return doneAt > (session?.endedAt ?? now) + ABANDONED_AFTER_MS ? null : doneAt;
}
