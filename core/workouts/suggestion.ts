import * as z from "zod";
import { muscle, type Muscle } from "../catalogue/exercise";
import { id, instant } from "../contract/fields";
import { DAY } from "../time/durations";
import type { FixedSplit } from "./splits";
import type { Split } from "./workout";

/** Longer than this counts as fully rested. */
export const REST_HORIZON_MS = 28 * DAY;

/** When a member last trained a muscle with this crew. */
export const lastTrained = z.object({ userId: id, muscle, at: instant });
export type LastTrained = z.infer<typeof lastTrained>;

/** Rest is judged by the large muscles: a few curls don't make a pull day. */
const LARGE_MUSCLES: Record<FixedSplit, readonly Muscle[]> = {
  push: ["chest", "shoulders"],
  pull: ["back"],
  legs: ["quads", "hamstrings", "glutes"],
  upper: ["chest", "shoulders", "back"],
  lower: ["quads", "hamstrings", "glutes"],
  full: ["chest", "shoulders", "back", "quads", "hamstrings", "glutes"],
};

/** Splits overlap, so ties are common. They go to the kind of programme that the crew is on. */
function inOrderOfHabit(lastSplit: Split | null): FixedSplit[] {
  const thirds = ["push", "pull", "legs"] as const;
  if (lastSplit === "full") return ["full", ...thirds];
  return lastSplit === "upper" || lastSplit === "lower"
    ? ["upper", "lower", ...thirds]
    : [...thirds];
}

export interface Suggestion {
  split: FixedSplit;
  /** When any of the attendees last trained it, or null if none has lately. */
  lastTrainedAt: number | null;
}

/** The split that the attendees have rested longest, or null if none of them has trained lately. */
export function suggestSplit(
  crew: { trained: readonly LastTrained[]; lastSplit: Split | null },
  attendeeIds: readonly string[],
  now: number,
): Suggestion | null {
  const horizon = now - REST_HORIZON_MS;
  const recent = crew.trained.filter(
    ({ userId, at }) => attendeeIds.includes(userId) && at > horizon,
  );
  if (recent.length === 0) return null;

  // A split is only as rested as the attendee who trained it last.
  const suggestions = inOrderOfHabit(crew.lastSplit).map((split) => {
    const times = recent
      .filter((entry) => LARGE_MUSCLES[split].includes(entry.muscle))
      .map(({ at }) => at);
    return { split, lastTrainedAt: times.length > 0 ? Math.max(...times) : null };
  });
  return suggestions.reduce((best, other) =>
    (other.lastTrainedAt ?? 0) < (best.lastTrainedAt ?? 0) ? other : best,
  );
}
