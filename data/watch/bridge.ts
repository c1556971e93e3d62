import { freshBpm, type HeartReading } from "@samebar/core/watch/health";
import { readWatchMessage } from "@samebar/core/watch/protocol";
import {
  SIGNED_OUT,
  watchContent,
  writeWatchState,
  type WatchContent,
} from "@samebar/core/watch/state";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import type { Alerts } from "@/platform/alerts";
import type { Watch } from "@/platform/watch";
import { perAccount } from "../account";
import { plannedChanges } from "../one-bar/changes";
import { restTimerOf } from "../rest/timer";
import { sessionsOf } from "../session/sessions";
import { createHealthAccess } from "./health-access";
import { keepHealthWorkouts } from "./health-workouts";
import { createPresses } from "./presses";

export type WatchBridge = ReturnType<typeof watchBridgeOf>;

/** From first use on, keeps the watch in step with an account's session and takes what it sends. */
export const watchBridgeOf = perAccount((account, watch: Watch, alerts: Alerts) => {
  const { userId, onClose } = account;
  const { clock, device } = account.services;
  const sessions = sessionsOf(account);
  const timer = restTimerOf(account, alerts).store;
  const health = createHealthAccess(account, watch.health);
  const presses = createPresses(account);
  const heart = createStore<HeartReading | null>(() => null);
  const shownItemId = createStore<string | null>(() => null);
  let sent: WatchContent | undefined;
  let closed = false;

  // With no watch paired this fails, and nothing else depends on it.
  const send = (content: WatchContent) =>
    void watch.show(writeWatchState(content, clock.now())).catch(() => undefined);

  function publish(): void {
    const shown = sessions.store.getState();
    const session = shown.sessions[shown.mySessionId ?? ""];
    const content = watchContent({
      session: session && {
        ...session,
        shownItemId: shownItemId.getState(),
        changeFor: (exercise) => plannedChanges(exercise, shown.connected)[userId],
      },
      rest: timer.getState().rest,
      mayUseHealth: health.allowed.getState(),
      received: presses.received.getState(),
    });
    if (replaceEqualDeep(sent, content) === sent) return;
    send(content);
    if (!content.readsHeartRate) heart.setState(null, true);
    else if (!sent?.readsHeartRate) watch.openApp?.().catch(() => undefined);
    sent = content;
  }

  // A set and the rest that it starts reach the watch as one state.
  let publishing: Promise<void> | undefined;
  function publishOnce(): void {
    publishing ??= Promise.resolve().then(() => {
      publishing = undefined;
      if (!closed) publish();
    });
  }

  function start(): void {
    const workouts = keepHealthWorkouts(account, watch.health, health);
    function receive(text: string): void {
      const message = readWatchMessage(text);
      if (message?.kind === "heartRate" && sent?.readsHeartRate) heart.setState(message, true);
      if (message?.kind !== "done") return;
      const bpm = health.allowed.getState() ? message.bpm : null;
      // The watch sends a press again until it has been taken.
      presses.take({ ...message, bpm }, workouts.note).catch(() => undefined);
    }

    for (const source of [sessions.store, timer, health.allowed, presses.received, shownItemId])
      onClose(source.subscribe(publishOnce));
    publish();
    onClose(watch.onMessage(receive));
    // The watch app may have been installed meanwhile.
    onClose(device.onForeground(() => sent && send(sent)));
  }

  void Promise.all([sessions.ready, health.ready, presses.ready]).then(() => closed || start());
  onClose(() => {
    closed = true;
    send(SIGNED_OUT);
  });

  return {
    watch,
    health,
    heart,
    shownItemId,
    /** Null for a crewmate whose set is logged on this phone. */
    heartRateOf: (lifterId: string) =>
      lifterId === userId ? freshBpm(heart.getState(), clock.now()) : null,
  };
});
