import { leastCost, plateCost, platesIn, type Group } from "./group";
import type { Load } from "./lift";
import { stackWeight, type Stack, type StackingRules } from "./stack";

/** Counted in steps, not time, so that a slow phone and a fast one stop at the same plan. */
const MAX_STEPS = 300;

interface Loading {
  cost: number;
  turns: { load: Load; stack: Stack }[];
}

type Choice = { atBest: number } & ({ plate: number } | { split: [Group, Group] });

function choicesFor(group: Group, weight: number): Choice[] {
  const choices: Choice[] = group.plates.map((plate) => ({
    plate,
    atBest: group.repeats * plateCost(plate) + leastCost(group, weight + plate),
  }));
  let bestSplit: Choice | undefined;
  for (const split of group.splits) {
    const atBest = leastCost(split[0], weight) + leastCost(split[1], weight);
    if (!bestSplit || atBest < bestSplit.atBest) bestSplit = { split, atBest };
  }
  if (bestSplit) choices.push(bestSplit);
  return choices.sort((a, b) => a.atBest - b.atBest);
}

function suitsAll(loads: Load[], stack: Stack, plate: number, rules: StackingRules): boolean {
  return loads.every(({ weight, fixed }) =>
    fixed
      ? fixed[stack.length] === plate
      : rules.mayAdd(stack, plate) && rules.canReach([...stack, plate], weight),
  );
}

/**
 * A stack for each lift of `root`, within the limits. The groups know the cheapest way without
 * limits, so this follows it, and tries the next best only where a limit made that way dearer.
 */
export function cheapestTurns(root: Group, rules: StackingRules): Loading["turns"] {
  const solved = new Map<Group, Map<string, Loading>>();
  let steps = 0;

  function follow(choice: Choice, group: Group, stack: Stack): Loading {
    if ("plate" in choice) {
      const rest = solve(group, [...stack, choice.plate]);
      return { cost: group.repeats * plateCost(choice.plate) + rest.cost, turns: rest.turns };
    }
    const [first, second] = [solve(choice.split[0], stack), solve(choice.split[1], stack)];
    return { cost: first.cost + second.cost, turns: [...first.turns, ...second.turns] };
  }

  function solve(group: Group, stack: Stack): Loading {
    const weight = stackWeight(stack);
    if (group.splits.length === 0 && leastCost(group, weight) === 0) {
      return { cost: 0, turns: group.loads.map((load) => ({ load, stack })) };
    }
    const byStack = solved.get(group) ?? new Map<string, Loading>();
    const known = byStack.get(stack.join());
    if (known) return known;
    solved.set(group, byStack);

    steps++;
    let best: Loading = { cost: Infinity, turns: [] };
    for (const choice of choicesFor(group, weight)) {
      if (platesIn(choice.atBest) >= platesIn(best.cost)) break;
      if ("plate" in choice && !suitsAll(group.loads, stack, choice.plate, rules)) continue;
      const loading = follow(choice, group, stack);
      if (loading.cost < best.cost) best = loading;
      if (steps > MAX_STEPS) break;
    }
    byStack.set(stack.join(), best);
    return best;
  }

  return solve(root, []).turns;
}
