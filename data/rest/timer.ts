import {
  followSets,
  NOT_RESTING,
  restTimerState,
  shiftRest,
  type RestTimerState,
} from "@samebar/core/rest/rest";
import { createStore } from "zustand/vanilla";
import type { Alerts } from "@/platform/alerts";
import { perAccount } from "../account";
import { sessionsOf } from "../session/sessions";

const TIMER_KEY = "rest:timer";
const WARNED_KEY = "rest:warned";
const ALERT_ID = "rest";

export interface RestTimerView extends RestTimerState {
  /** True for the one rest in which the member is told that notifications are off. */
  cannotAlert: boolean;
}

/** An account's rest timer. From first use on, it follows their sets and keeps one alert in step. */
export const restTimerOf = perAccount((account, alerts: Alerts) => {
  const {
    userId,
    storage,
    services: { clock },
  } = account;
  const sessions = sessionsOf(account);
  const store = createStore<RestTimerView>(() => ({ ...NOT_RESTING, cannotAlert: false }));
  let closed = false;

  async function syncAlert(): Promise<void> {
    const { rest } = store.getState();
    if (closed || !rest) return alerts.cancel(ALERT_ID);
    if (rest.endsAt <= clock.now()) return;

    const permission = await alerts.permission();
    const answer = permission === "undetermined" ? await alerts.requestPermission() : permission;
    if (answer === "granted") {
      const path = `/session/${sessions.store.getState().mySessionId}`;
      const words = { title: "Rest over", body: "Time for your next set." };
      await alerts.schedule({ id: ALERT_ID, channel: "rest", at: rest.endsAt, path, ...words });
    } else if ((await storage.getItem(WARNED_KEY)) === null) {
      store.setState({ cannotAlert: true });
      await storage.setItem(WARNED_KEY, "true");
    }
  }

  // One at a time, so that a cancel can't overtake the alert that it is meant for. If the phone
  // refuses an alert or a write, the timer on screen still runs.
  let synced = Promise.resolve();
  const sync = () => void (synced = synced.then(syncAlert).catch(() => undefined));

  function change({ afterSet, rest }: RestTimerState): void {
    const before = store.getState();
    if (afterSet === before.afterSet && rest === before.rest) return;
    store.setState({ afterSet, rest, cannotAlert: false });
    storage.setItem(TIMER_KEY, JSON.stringify({ afterSet, rest })).catch(() => undefined);
    sync();
  }

  function follow(): void {
    const shown = sessions.store.getState();
    const session = shown.sessions[shown.mySessionId ?? ""]?.state ?? null;
    change(followSets(store.getState(), session, userId, clock.now()));
  }

  const stored = storage
    .getItem(TIMER_KEY)
    .then((text) => (text === null ? NOT_RESTING : restTimerState.parse(JSON.parse(text))))
    .catch(() => NOT_RESTING);
  void Promise.all([stored, sessions.ready]).then(([timer]) => {
    store.setState(timer);
    account.onClose(sessions.store.subscribe(follow));
    follow();
    sync();
  });
  account.onClose(() => {
    closed = true;
    sync();
  });

  return {
    store,
    shift: (byMs: number): void => {
      const { afterSet, rest } = store.getState();
      change({ afterSet, rest: rest && shiftRest(rest, byMs, clock.now()) });
    },
    skip: (): void => change({ ...store.getState(), rest: null }),
  };
});
