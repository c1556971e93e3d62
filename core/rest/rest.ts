import * as z from "zod";
import { instant } from "../contract/fields";
import { latestSet } from "../session/focus";
import { currentItem } from "../session/progress";
import { setKey } from "../session/set";
import { findMember, isPresent, type SessionState } from "../session/state";
import { SECOND } from "../time/durations";

export const REST_STEP_MS = 15 * SECOND;
const LONGEST_WARM_UP_REST_SEC = 45;

/** An end time and not a countdown, so that it holds through a lock or a restart. */
const rest = z.object({ startedAt: instant, endsAt: instant });
export type Rest = z.infer<typeof rest>;

/** `afterSet` is the `setKey` of the member's latest set when the timer last looked. */
export const restTimerState = z.object({ afterSet: z.string().nullable(), rest: rest.nullable() });
export type RestTimerState = z.infer<typeof restTimerState>;

export const NOT_RESTING: RestTimerState = { afterSet: null, rest: null };

export function restMsAfter(
  { warmUp }: { warmUp: boolean },
  { restSec }: { restSec: number },
): number {
  return (warmUp ? Math.min(restSec, LONGEST_WARM_UP_REST_SEC) : restSec) * SECOND;
}

export function restLeftMs({ startedAt, endsAt }: Rest, now: number): number {
  return Math.max(endsAt - Math.max(now, startedAt), 0);
}

/** Time added to a rest that is over counts from now. Taking off more than is left ends it. */
export function shiftRest(rest: Rest, byMs: number, now: number): Rest | null {
  const endsAt = Math.max(rest.endsAt, now) + byMs;
  return endsAt > now ? { ...rest, endsAt } : null;
}

/**
 * The timer follows the member's sets, wherever they were logged: a new one starts a rest, and an
 * undo, their last set, leaving or the session's end stops it. Unchanged, it is the same object.
 */
export function followSets(
  timer: RestTimerState,
  session: SessionState | null,
  userId: string,
  now: number,
): RestTimerState {
  const member = session && findMember(session, userId);
  if (session?.status !== "live" || !member || !isPresent(member)) return NOT_RESTING;

  const mine = session.sets.filter((set) => set.userId === userId);
  const latest = latestSet(mine);
  if (!latest) return NOT_RESTING;

  const afterSet = setKey(latest);
  const hasSetsLeft = currentItem(session, [member]) !== undefined;
  if (afterSet === timer.afterSet && (hasSetsLeft || !timer.rest)) return timer;

  const wasUndone = mine.some((set) => set.undone && setKey(set) === timer.afterSet);
  const item = session.items.find(({ id }) => id === latest.itemId);
  if (wasUndone || !hasSetsLeft || !item) return { afterSet, rest: null };

  const startedAt = Math.min(latest.doneAt, now);
  return { afterSet, rest: { startedAt, endsAt: startedAt + restMsAfter(latest, item) } };
}
