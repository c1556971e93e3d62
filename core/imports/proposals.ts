import type { Exercise } from "../catalogue/exercise";
import { groupedBy } from "../lists/grouped-by";
import type { Best } from "../records/lift";
import { DAY } from "../time/durations";
import { estimateKg } from "../weights/estimate";
import { loadKg } from "../weights/load";
import { storedKg } from "./assistance";
import type { Match } from "./contract";
import { targetKey } from "./identity";

const OUTDATED_AFTER = 365 * DAY;

/** A 1RM that an import offers, with the set behind it. */
export interface Proposal extends Best {
  /** The file's name for the exercise. */
  name: string;
  exercise: Pick<Exercise, "name" | "loading">;
  /** The 1RM that the member has now. */
  replacesKg: number | null;
}

interface Member {
  bodyweightKg: number;
  oneRepMaxKg: (exerciseId: string) => number | undefined;
}

function estimatesOf(match: Match, { bodyweightKg, oneRepMaxKg }: Member): Proposal[] {
  const { name, recent } = match;
  const exercise = match.exercise ?? match.own;
  const replacesKg = (match.exercise && oneRepMaxKg(match.exercise.id)) ?? null;
  return recent.flatMap(({ weightKg, reps, at }) => {
    const actualKg = storedKg(weightKg, name, exercise);
    const valueKg = estimateKg(loadKg(actualKg, exercise.loading, bodyweightKg), reps);
    if (valueKg === null) return [];
    return { name, exercise, valueKg, actualKg, reps, at, replacesKg };
  });
}

/** For each exercise, the best estimate among its recent sets. */
export function proposeOneRepMaxes(matches: Match[], member: Member): Proposal[] {
  return [...groupedBy(matches, targetKey).values()].flatMap((sameExercise) => {
    const estimates = sameExercise.flatMap((match) => estimatesOf(match, member));
    const [best] = estimates.sort((a, b) => b.valueKg - a.valueKg);
    return best && best.valueKg !== best.replacesKg ? [best] : [];
  });
}

/** One that would replace a 1RM waits for the member to choose it. */
export const isTakenUnasked = ({ replacesKg }: Proposal) => replacesKg === null;

/** Whether even the latest is so old that the member may have lost that strength. */
export const areOutdated = (proposals: Proposal[], now: number) =>
  proposals.length > 0 && proposals.every(({ at }) => now - at > OUTDATED_AFTER);
