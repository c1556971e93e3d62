import { countMoves } from "./change";
import { makeGroup, type Group } from "./group";
import { loadFor, needsBar, ordinaryStack, sharedRules, sharesBar } from "./lift";
import type { Lift, Load } from "./lift";
import { cheapestTurns } from "./search";
import type { StackingRules } from "./stack";

export function inRounds<T>(round: T[], rounds: number): T[] {
  return Array.from({ length: rounds }, () => round).flat(1);
}

/** Groups every subset of `loads`, by bit mask. A crew of eight has 255. */
function groupSubsets(loads: Load[], rounds: number, rules: StackingRules): Group | undefined {
  const everyone = (1 << loads.length) - 1;
  const groups: Group[] = [];
  for (let subset = 1; subset <= everyone; subset++) {
    const splits: Group["splits"] = [];
    // The earliest listed stays in the first part, so each split is met once and light goes first.
    const others = subset & (subset - 1);
    for (let part = others; part > 0; part = (part - 1) & others) {
      const [first, second] = [groups[subset ^ part], groups[part]];
      if (first && second) splits.push([first, second]);
    }
    const members = loads.filter((_, index) => subset & (1 << index));
    const repeats = subset === everyone ? 1 : rounds;
    groups[subset] = makeGroup({ loads: members, splits, repeats }, rules);
  }
  return groups[everyone];
}

function orderAtBar<T extends Lift>(lifters: T[], rounds: number): T[] {
  const rules = sharedRules(lifters);
  const byLoad = new Map(lifters.map((lifter) => [loadFor(lifter, rules), lifter]));
  const everyone = groupSubsets([...byLoad.keys()], rounds, rules);
  const turns = everyone ? cheapestTurns(everyone, rules) : [];

  const planned = turns.map((turn) => turn.stack);
  const listed = lifters.map(ordinaryStack);
  if (countMoves(inRounds(planned, rounds)) >= countMoves(inRounds(listed, rounds))) return lifters;
  return turns.flatMap((turn) => byLoad.get(turn.load) ?? []);
}

/**
 * The lifting order in which `sets` rounds move the fewest plates. Those who need no bar go first,
 * then each bar's lifters together.
 */
export function oneBarOrder<T extends Lift>(lifters: T[], sets: number): T[] {
  const order = lifters.filter((lifter) => !needsBar(lifter));
  for (const lifter of lifters) {
    if (order.includes(lifter)) continue;
    const atBar = lifters.filter((other) => needsBar(other) && sharesBar(other.rack, lifter.rack));
    order.push(...orderAtBar(atBar, sets));
  }
  return order;
}
