import { tz } from "@date-fns/tz";
import { weekAround } from "@samebar/core/leaderboards/week";
import type { Period } from "@samebar/core/time/period";

export type Week = Period;

export function weekOf(at: number, timeZone: string, weeksAgo = 0): Week {
  return weekAround(at, weeksAgo, { in: tz(timeZone) });
}
