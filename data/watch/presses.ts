import { pressDoneAt } from "@samebar/core/watch/press";
import type { Press } from "@samebar/core/watch/protocol";
import { MAX_WATCH_SETS } from "@samebar/core/watch/state";
import { createStore } from "zustand/vanilla";
import type { Account } from "../account";
import { platesFor } from "../one-bar/changes";
import { isFinal } from "../session/retry";
import { sessionsOf } from "../session/sessions";
import type { Shown } from "../session/shown";

const RECEIVED_KEY = "watch:received";

/** Puts Done from the watch in the set queue. The watch keeps each press until it is `received`. */
export function createPresses(account: Account) {
  const { userId, storage, services } = account;
  const sessions = sessionsOf(account);
  const received = createStore<string[]>(() => []);
  const underWay = new Set<string>();

  /** Without the session's sets, a press could replace one that was logged on the phone. */
  function untilKnown(sessionId: string): Promise<void> {
    return new Promise((resolve) => {
      function check(shown: Shown): void {
        if (!shown.sessions[sessionId] && !isFinal(shown.errors[sessionId])) return;
        stop();
        resolve();
      }
      const stop = sessions.store.subscribe(check);
      check(sessions.store.getState());
    });
  }

  function log({ ticket, at, bpm }: Press): boolean {
    const { sessionId, weightKg, reps } = ticket;
    const shown = sessions.store.getState();
    const doneAt = pressDoneAt(at, shown.sessions[sessionId]?.state, services.clock.now());
    if (doneAt === null) return false;
    const perSide = platesFor(shown, sessionId, ticket, weightKg);
    const lifted = { actualKg: weightKg, reps, perSide, doneAt, heartRate: bpm };
    return sessions.logSet(sessionId, ticket, lifted) !== null;
  }

  return {
    received,
    ready: storage
      .getItem(RECEIVED_KEY)
      .then((json) => received.setState(JSON.parse(json ?? "[]") as string[], true))
      .catch(() => undefined),

    /** Another account's press is left with the watch, for when its owner signs in again. */
    async take(press: Press, onLogged: (sessionId: string) => void): Promise<void> {
      const { id, ticket } = press;
      if (ticket.userId !== userId || underWay.has(id) || received.getState().includes(id)) return;
      underWay.add(id);
      const release = sessions.follow(ticket.sessionId);
      try {
        await untilKnown(ticket.sessionId);
        if (log(press)) onLogged(ticket.sessionId);
        await sessions.saved();
        if (sessions.store.getState().storageFull) return;
        received.setState((ids) => [...ids, id].slice(-2 * MAX_WATCH_SETS), true);
        await storage.setItem(RECEIVED_KEY, JSON.stringify(received.getState()));
      } finally {
        underWay.delete(id);
        release();
      }
    },
  };
}
