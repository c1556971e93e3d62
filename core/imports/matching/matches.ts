import type { Exercise } from "../../catalogue/exercise";
import { DAY } from "../../time/durations";
import { MAX_REPS_FOR_ESTIMATE } from "../../weights/estimate";
import { toKg } from "../../weights/units";
import type { Addition } from "../additions";
import type { Match } from "../contract";
import { nameKey } from "../identity";
import type { NamedExercise, Pace } from "../log";
import { matchInCatalogue } from "./match";
import { asOwnExercise } from "./own";

/** Counted back from the last workout that comes in. */
const RECENT = 90 * DAY;

interface Usage {
  named: NamedExercise;
  sets: number;
  hasWeights: boolean;
  /** The latest of each weight and reps. */
  recent: Map<string, Match["recent"][number]>;
}

export interface MemberExercises {
  own: Exercise[];
  /** What the member has made of a name, now or in an earlier import. Null is "my own". */
  chosen: Map<string, Exercise | null>;
}

async function usageIn(additions: Addition[], pace: Pace): Promise<Usage[]> {
  const byName = new Map<string, Usage>();
  const recentFrom = (additions.at(-1)?.startedAt ?? 0) - RECENT;
  for (const { sets, startedAt: at } of additions) {
    for (const { exercise: named, weight, unit, reps, warmUp } of sets) {
      const usage: Usage = byName.get(named.name) ?? {
        named,
        sets: 0,
        hasWeights: false,
        recent: new Map(),
      };
      byName.set(named.name, usage);
      usage.sets += 1;
      usage.hasWeights ||= weight > 0;
      if (at < recentFrom || warmUp || reps > MAX_REPS_FOR_ESTIMATE) continue;
      const weightKg = toKg(weight, unit);
      usage.recent.set(`${weightKg}/${reps}`, { weightKg, reps, at });
    }
    await pace();
  }
  return [...byName.values()].sort((a, b) => b.sets - a.sets);
}

/** What becomes of each name among the new sets, the most used first. */
export async function matchNames(
  additions: Addition[],
  member: MemberExercises,
  pace: Pace,
): Promise<Match[]> {
  const ownByName = new Map(member.own.map((exercise) => [nameKey(exercise.name), exercise]));
  const matches: Match[] = [];
  for (const { named, sets, hasWeights, recent } of await usageIn(additions, pace)) {
    const own = asOwnExercise(named, hasWeights);
    const chosen = member.chosen.get(named.name);
    const inCatalogue = chosen === null ? undefined : matchInCatalogue(named);
    const exercise = chosen ?? ownByName.get(nameKey(own.name)) ?? inCatalogue ?? null;
    matches.push({ name: named.name, sets, exercise, own, recent: [...recent.values()] });
    await pace();
  }
  return matches;
}
