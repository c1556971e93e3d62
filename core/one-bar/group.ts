import type { Load } from "./lift";
import type { Stack, StackingRules } from "./stack";

/** Every plate, in kg or lb, is a whole number of these. */
const GRAIN = 1.25;
const IMPOSSIBLE = 2 ** 28;
const ONE_PLATE = 2 ** 16;

/** Of two plans that move as many plates, the one that moves less iron costs less. */
export const plateCost = (plate: number) => ONE_PLATE + plate / GRAIN;
export const platesIn = (cost: number) => Math.floor(cost / ONE_PLATE);

/**
 * Lifts that follow one another over the same inner plates. A group is loaded in one of two ways:
 * by adding a plate that stays on for all of it, or by splitting it and loading each part.
 */
export interface Group {
  loads: Load[];
  splits: [Group, Group][];
  /** How often the group comes round, and so how often each of its plates goes on. */
  repeats: number;
  /** The sizes that may go on for it. */
  plates: number[];
  /** By grains already on the bar, the least that loading it would cost if stacks had no limits. */
  least: Int32Array;
}

export function leastCost(group: Group, weightOnBar: number): number {
  return group.least[weightOnBar / GRAIN] ?? IMPOSSIBLE;
}

function comesNext(fixed: Stack, weightOnBar: number, plate: number): boolean {
  let weight = 0;
  for (const next of fixed) {
    if (weight === weightOnBar) return next === plate;
    weight += next;
  }
  return false;
}

export function makeGroup(
  { loads, splits, repeats }: Pick<Group, "loads" | "splits" | "repeats">,
  rules: StackingRules,
): Group {
  const top = Math.min(...loads.map((load) => load.weight)) / GRAIN;
  const least = new Int32Array(top + 1).fill(IMPOSSIBLE);
  if (splits.length === 0) least[top] = 0;

  for (const split of splits) {
    const first = split[0].least;
    const second = split[1].least;
    for (let base = 0; base <= top; base++) {
      const both = (first[base] ?? IMPOSSIBLE) + (second[base] ?? IMPOSSIBLE);
      if (both < (least[base] ?? IMPOSSIBLE)) least[base] = both;
    }
  }

  const fixed = loads.flatMap((load) => (load.fixed ? [load.fixed] : []));
  const plates = fixed[0] ? [...new Set(fixed[0])] : rules.plates;
  for (let base = top - 1; base >= 0; base--) {
    for (const plate of plates) {
      const withPlate = repeats * plateCost(plate) + (least[base + plate / GRAIN] ?? IMPOSSIBLE);
      if (withPlate >= (least[base] ?? IMPOSSIBLE)) continue;
      if (fixed.every((stack) => comesNext(stack, base * GRAIN, plate))) least[base] = withPlate;
    }
  }
  return { loads, splits, repeats, plates, least };
}
