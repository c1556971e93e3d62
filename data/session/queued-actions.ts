import type { PlannedSet } from "@samebar/core/session/next-set";
import { findSet, setKey, type LoggedSet } from "@samebar/core/session/set";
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

/** What a member does that shows at once and needs no connection. */
export function queuedActions(
  account: Account,
  queue: Queue,
  stateOf: (sessionId: string) => SessionState | undefined,
) {
  const { clock } = account.services;
  // A change must win over what it replaces, even when this phone's clock is behind.
  const after = (earlier = 0, time = clock.now()) => Math.max(Math.round(time), earlier + 1);

  function report(sessionId: string, set: LoggedSet, heartRate: number | null): void {
    const { loggedBy, ...reported } = set;
    queue.add({ kind: "setDone", payload: { ...reported, sessionId, heartRate } });
  }

  function revise(sessionId: string, shown: LoggedSet, change: Partial<LoggedSet>): void {
    const queued = queue.entries
      .getState()
      .flatMap(({ kind, payload }) => (kind === "setDone" ? payload : []))
      .find((payload) => payload.sessionId === sessionId && setKey(payload) === setKey(shown));
    const set = { ...shown, ...findSet(stateOf(sessionId)?.sets ?? [], shown), ...queued };
    report(
      sessionId,
      { ...set, ...change, editedAt: after(set.editedAt) },
      queued?.heartRate ?? null,
    );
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
      report(sessionId, set, heartRate);
      return set;
    },

    correctSet: (sessionId: string, set: LoggedSet, correction: Correction): void => {
      const { actualKg = set.actualKg, reps = set.reps, rpe = set.rpe } = correction;
      // The plates that were noted no longer make a corrected weight.
      const { perSide = actualKg === set.actualKg ? set.perSide : null } = correction;
      revise(sessionId, set, { actualKg, reps, rpe, perSide, undone: false });
    },

    undoSet: (sessionId: string, set: LoggedSet): void => revise(sessionId, set, { undone: true }),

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
      const entry = queue.entries.getState().find((other) => other.key === key);
      if (entry?.refusal) queue.remove(entry);
    },
  };
}
