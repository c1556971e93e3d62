import type { Clock } from "@samebar/core/time/clock";
import { WATCH_PROTOCOL, type WatchMessage, type WatchState } from "@samebar/core/watch/protocol";
import { createStore } from "zustand/vanilla";

interface KeptPress {
  id: string;
  key: string;
  restEndsAt: number | null;
  text: string;
}

/** What a watch stores. */
export interface WristMemory {
  state: WatchState | null;
  presses: KeptPress[];
}

const NO_PHONE = { title: "Samebar", body: "Open Samebar on your phone." };

export function faceOf({ state: last, presses }: WristMemory, now: number) {
  const state = last && now < last.expiresAt ? last : null;
  const sets = state?.sets ?? [];
  const waiting = presses.filter((press) => sets.some(({ key }) => key === press.key));
  return {
    set: sets.find(({ key }) => !waiting.some((press) => press.key === key)),
    notice: state?.notice ?? NO_PHONE,
    restEndsAt: (waiting.at(-1) ?? state)?.restEndsAt ?? null,
    readsHeartRate: state?.readsHeartRate ?? false,
    settleMs: state?.settleMs ?? 0,
    waiting: waiting.length,
  };
}

export type Wrist = ReturnType<typeof createWrist>;

/** The watch's side of the protocol, as `Wrist.swift` and `Wrist.kt` have it. */
export function createWrist(
  clock: Clock,
  send: (text: string) => void,
  stored: WristMemory = { state: null, presses: [] },
) {
  const memory = createStore(() => stored);
  const stamp = () => ({ version: WATCH_PROTOCOL, at: clock.now() }) as const;
  const write = (message: WatchMessage) => JSON.stringify(message);

  return {
    memory,
    receive: (text: string): void => {
      const state = JSON.parse(text) as WatchState;
      const presses = memory.getState().presses.filter(({ id }) => !state.received.includes(id));
      memory.setState({ state, presses });
      for (const press of presses) send(press.text);
    },
    pressDone: (bpm: number | null): void => {
      const { set } = faceOf(memory.getState(), clock.now());
      if (!set?.ticket) return;
      const id = crypto.randomUUID();
      const pressed = stamp();
      const text = write({ ...pressed, kind: "done", id, ticket: set.ticket, bpm });
      const restEndsAt = set.restMs > 0 ? pressed.at + set.restMs : null;
      const press = { id, key: set.key, restEndsAt, text };
      memory.setState(({ presses }) => ({ presses: [...presses, press] }));
      send(text);
    },
    reportHeartRate: (bpm: number): void => send(write({ ...stamp(), kind: "heartRate", bpm })),
  };
}
