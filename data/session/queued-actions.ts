import type { SetReport } from "@samebar/core/session/events";
import type { PlannedSet } from "@samebar/core/session/next-set";
import { pendingKey, type Pending } from "@samebar/core/session/pending";
import { findSet, type LoggedSet } from "@samebar/core/session/set";
import {
  assignmentOf,
  findMember,
  type Adjustment,
  type SessionState,
} from "@samebar/core/session/state";
import type { Account } from "../account";
import type { Queue } from "./queue";

type Lifted = Pick<LoggedSet, "actualKg" | "reps"> &
  Partial<Pick<LoggedSet, "rpe" | "perSide">> & {
    heartRate?: number | null;
    /** When Done was pressed, if not just now. */
    doneAt?: number;
  };

type Correction = Partial<Pick<LoggedSet, "actualKg" | "reps" | "rpe" | "perSide">>;

function setDone(
  sessionId: string,
  { loggedBy, ...set }: LoggedSet,
  heartRate: number | null = null,
) {
  return { kind: "setDone", payload: { ...set, sessionId, heartRate } } satisfies Pending;
}

/** What a member does that shows at once and needs no connection. */
export function queuedActions(
  account: Account,
  queue: Queue,
  stateOf: (sessionId: string) => SessionState | undefined,
) {
  const { clock } = account.services;
  // A change must win over what it replaces, even when this phone's clock is behind.
  const after = (earlier = 0, time = clock.now()) => Math.max(Math.round(time), earlier + 1);

  /** Starts from the newest copy of the set, since the caller's may be from before a correction. */
  function revise(
    sessionId: string,
    shown: LoggedSet,
    change: (set: SetReport) => Partial<SetReport>,
  ): void {
    const known = setDone(sessionId, findSet(stateOf(sessionId)?.sets ?? [], shown) ?? shown);
    const queued = queue.find(pendingKey(known));
    const set = (queued?.kind === "setDone" ? queued : known).payload;
    queue.add({
      kind: "setDone",
      payload: { ...set, ...change(set), editedAt: after(set.editedAt) },
    });
  }

  return {
    /** Null if the set is logged already, as after a double tap or Done on both watch and phone. */
    logSet: (sessionId: string, planned: PlannedSet, lifted: Lifted): LoggedSet | null => {
      const earlier = findSet(stateOf(sessionId)?.sets ?? [], planned);
      const wasUndoneSince = (lifted.doneAt ?? Infinity) <= (earlier?.editedAt ?? 0);
      if (earlier && (!earlier.undone || wasUndoneSince)) return null;

      const { userId, itemId, setNo, warmUp, exerciseId, targetKg } = planned;
      const { actualKg, reps, rpe = null, perSide = null, heartRate = null } = lifted;
      const set = {
        ...{ userId, itemId, setNo, warmUp, exerciseId, targetKg, actualKg, reps, rpe, perSide },
        doneAt: after(earlier?.doneAt, lifted.doneAt),
        editedAt: after(earlier?.editedAt),
        undone: false,
        loggedBy: account.userId,
      };
      queue.add(setDone(sessionId, set, heartRate));
      return set;
    },

    correctSet: (sessionId: string, shown: LoggedSet, correction: Correction): void =>
      revise(sessionId, shown, (set) => {
        const { actualKg = set.actualKg, reps = set.reps, rpe = set.rpe } = correction;
        // The plates that were noted no longer make a corrected weight.
        const { perSide = actualKg === set.actualKg ? set.perSide : null } = correction;
        return { actualKg, reps, rpe, perSide, undone: false };
      }),

    undoSet: (sessionId: string, shown: LoggedSet): void =>
      revise(sessionId, shown, () => ({ undone: true })),

    adjust: (
      sessionId: string,
      { userId, itemId }: { userId: string; itemId: string },
      change: Partial<Omit<Adjustment, "editedAt">>,
    ): void => {
      const state = stateOf(sessionId);
      const member = state && findMember(state, userId);
      if (!member) return;
      const earlier = assignmentOf(member, itemId).adjustment;
      const adjustment = { ...earlier, ...change, editedAt: after(earlier.editedAt) };
      queue.add({ kind: "adjust", payload: { sessionId, userId, itemId, adjustment } });
    },

    leave: (sessionId: string, userId = account.userId): void =>
      queue.add({ kind: "leave", payload: { sessionId, userId } }),

    end: (sessionId: string): void =>
      queue.add({ kind: "end", payload: { sessionId, endedAt: clock.now() } }),

    /** Gives up a set that the server refused. */
    discard: ({ key }: { key: string }): void => {
      const entry = queue.find(key);
      if (entry?.refusal) queue.remove(entry);
    },
  };
}
