import type { Stack } from "./stack";

export interface PlateChange {
  keep: Stack;
  /** From the outside in, as they come off. */
  takeOff: Stack;
  add: Stack;
}

/** Plates come off from the outside only, so just the inner ones that match can stay. */
export function plateChange(from: Stack, to: Stack): PlateChange {
  let kept = 0;
  while (kept < to.length && from[kept] === to[kept]) kept++;
  return { keep: to.slice(0, kept), takeOff: from.slice(kept).reverse(), add: to.slice(kept) };
}

/** "Take off 2.5, add 10". */
export function changeText({ keep, takeOff, add }: PlateChange, thenAdd = ", add"): string {
  const [off, on] = [takeOff.join(" + "), add.join(" + ")];
  if (off) return on ? `Take off ${off}${thenAdd} ${on}` : `Take off ${off}`;
  if (on) return `Add ${on}`;
  return keep.length > 0 ? "Same plates" : "Empty bar";
}

/** Plates on or off one side, from `onBar` through every stack and back to an empty bar. */
export function countMoves(stacks: Stack[], onBar: Stack = []): number {
  return [...stacks, []].reduce((moves, stack, index) => {
    const { takeOff, add } = plateChange(stacks[index - 1] ?? onBar, stack);
    return moves + takeOff.length + add.length;
  }, 0);
}
