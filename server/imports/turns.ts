import { setTimeout as pause } from "node:timers/promises";
import { Refusal } from "@samebar/core/contract/refusal";
import type { Pace } from "@samebar/core/imports/log";
import type { Context } from "../context";
import type { Stride } from "../records/rebuild";

const WORK_MS = 0.5;
const REST_MS = 1;
const REST_AFTER_STEP_MS = 8;
const MOST_AT_ONCE = 4;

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

const underWay = new WeakMap<Context, number>();

/** An import holds a file and a connection, so a server takes only a few. Returns the turn's end. */
export function takeTurn(ctx: Context): () => void {
  const count = () => underWay.get(ctx) ?? 0;
  if (count() >= Math.min(MOST_AT_ONCE, Math.floor(ctx.settings.database.poolSize / 2))) {
    throw new Refusal("try_again", "Samebar is busy with other imports. Try again in a minute.");
  }
  underWay.set(ctx, count() + 1);
  return () => void underWay.set(ctx, count() - 1);
}
