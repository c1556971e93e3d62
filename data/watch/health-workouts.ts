import { healthWorkout, type HealthWorkout } from "@samebar/core/watch/health";
import type { HealthStore } from "@/platform/watch";
import type { Account } from "../account";
import { sessionsOf } from "../session/sessions";
import type { HealthAccess } from "./health-access";

const STORED_PREFIX = "watch:workout:";

/**
 * Saves each workout to the health store once the member is out of its session. Until then it is
 * noted on the phone, because the session may end while the app is closed.
 */
export function keepHealthWorkouts(account: Account, health: HealthStore, access: HealthAccess) {
  const { userId, storage, services, onClose } = account;
  const { store } = sessionsOf(account);
  let lastNoted: string | undefined;

  // What the store refuses stays noted, and is tried again when the app next comes to the front.
  let work = Promise.resolve();
  const inTurn = (task: () => Promise<void>) =>
    void (work = work.then(task).catch(() => undefined));

  async function saveFinished(): Promise<void> {
    for (const [key, json] of await storage.entries(STORED_PREFIX)) {
      if (key === `${STORED_PREFIX}${store.getState().mySessionId}`) continue;
      const workout = JSON.parse(json) as HealthWorkout | null;
      if (workout && access.allowed.getState()) await health.saveWorkout(workout);
      await storage.removeItem(key);
    }
  }

  function note(sessionId: string | null): void {
    const { sessions, mySessionId } = store.getState();
    const state = sessions[sessionId ?? ""]?.state;
    if (!state || !access.allowed.getState()) return;
    const json = JSON.stringify(healthWorkout(state, userId));
    if (json === lastNoted) return;
    lastNoted = json;
    inTurn(() => storage.setItem(STORED_PREFIX + state.id, json));
    if (sessionId !== mySessionId) inTurn(saveFinished);
  }

  const noteMine = () => note(store.getState().mySessionId);
  onClose(access.allowed.subscribe(noteMine));
  onClose(store.subscribe(noteMine));
  onClose(
    store.subscribe((now, then) => now.mySessionId !== then.mySessionId && inTurn(saveFinished)),
  );
  onClose(services.device.onForeground(() => inTurn(saveFinished)));
  noteMine();
  inTurn(saveFinished);

  return { note };
}
