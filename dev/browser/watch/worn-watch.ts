import { SECOND } from "@samebar/core/time/durations";
import { createStore } from "zustand/vanilla";
import { createWrist, faceOf, type WristMemory } from "../../app/wrist";
import { radioOf } from "./radio";

/** A watch with a pulse under it, which can be carried out of its phone's reach. */
export function wearWatch(phoneName: string) {
  const { stateKey, memoryKey, messages } = radioOf(phoneName);
  const wearer = createStore(() => ({ inReach: true, bpm: 118 }));
  const stored = localStorage.getItem(memoryKey);
  const wrist = createWrist(
    { now: () => Date.now() },
    (text) => wearer.getState().inReach && messages.postMessage(text),
    stored ? (JSON.parse(stored) as WristMemory) : undefined,
  );
  wrist.memory.subscribe((memory) => localStorage.setItem(memoryKey, JSON.stringify(memory)));

  function listen(): void {
    const state = localStorage.getItem(stateKey);
    if (state && wearer.getState().inReach) wrist.receive(state);
  }
  addEventListener("storage", ({ key }) => key === stateKey && listen());
  wearer.subscribe(listen);
  listen();

  setInterval(() => {
    const { readsHeartRate } = faceOf(wrist.memory.getState(), Date.now());
    if (readsHeartRate) wrist.reportHeartRate(wearer.getState().bpm);
  }, SECOND);

  return { wrist, wearer };
}
