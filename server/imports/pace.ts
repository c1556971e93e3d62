import { setTimeout as pause } from "node:timers/promises";
import type { Pace } from "@samebar/core/imports/log";
import type { Stride } from "../records/rebuild";

const WORK_MS = 0.5;
const REST_MS = 1;
const REST_AFTER_STEP_MS = 8;

/** Rests after every short stretch of work, so that a live session's set hardly waits for it. */
export function gentlePace(): Pace {
  let restedAt = performance.now();
  const rest = async () => {
    await pause(REST_MS);
    restedAt = performance.now();
  };
  return () => (performance.now() - restedAt > WORK_MS ? rest() : undefined);
}

export const GENTLE_STRIDE: Stride = {
  setsPerStep: 100,
  afterStep: () => pause(REST_AFTER_STEP_MS),
};
