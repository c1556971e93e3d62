import { countMoves } from "./change";
import { makeGroup, type Group } from "./group";
import { loadFor, ordinaryStack, sharedRules, type Lift, type Load } from "./lift";
import { cheapestTurns } from "./search";
import { stackWeight, type Stack, type StackingRules } from "./stack";

const keyOf = ({ weight, fixed }: Load) => `${weight}${fixed ? `=${fixed.join()}` : ""};`;

/** Groups every unbroken run of `loads`. Rounds repeat, so most runs have been seen before. */
function groupRuns(loads: Load[], rules: StackingRules): Group | undefined {
  const seen = new Map<string, Group>();
  const keyed = loads.map((load) => ({ load, key: keyOf(load) }));
  const runsFrom: Group[][] = [];

  for (let start = loads.length - 1; start >= 0; start--) {
    const runs: Group[] = [];
    const distinct = new Map<string, Load>();
    let runKey = "";
    for (const { load, key } of keyed.slice(start)) {
      distinct.set(key, load);
      runKey += key;
      let run = seen.get(runKey);
      if (!run) {
        const splits: Group["splits"] = [];
        runs.forEach((head, index) => {
          const tail = runsFrom[start + index + 1]?.[runs.length - index - 1];
          if (tail) splits.push([head, tail]);
        });
        run = makeGroup({ loads: [...distinct.values()], splits, repeats: 1 }, rules);
        seen.set(runKey, run);
      }
      runs.push(run);
    }
    runsFrom[start] = runs;
  }
  return runsFrom[0]?.at(-1);
}

/** The stack for each of `lifts`, taken in that order on one bar, that moves the fewest plates. */
export function planStacks(lifts: Lift[], onBar: Stack = []): Stack[] {
  if (lifts.length === 0) return [];
  const rules = sharedRules(lifts);
  // What is on the bar counts as a lift just made, with no choice of plates.
  const start = { weight: stackWeight(onBar), fixed: onBar };
  const all = groupRuns([start, ...lifts.map((lift) => loadFor(lift, rules))], rules);
  const [, ...planned] = (all ? cheapestTurns(all, rules) : []).map((turn) => turn.stack);

  const ordinary = lifts.map(ordinaryStack);
  return countMoves(planned, onBar) <= countMoves(ordinary, onBar) ? planned : ordinary;
}
