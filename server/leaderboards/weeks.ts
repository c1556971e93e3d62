import { tz } from "@date-fns/tz";
import { addWeeks, startOfISOWeek } from "date-fns";

/** From Monday 00:00 up to, and not including, the next Monday 00:00. */
export interface Week {
  from: number;
  to: number;
}

/** The week that holds `at` in this time zone, or one before it. Clock changes alter its length. */
export function weekOf(at: number, timeZone: string, weeksAgo = 0): Week {
  const local = { in: tz(timeZone) };
  const mondayAfter = (weeks: number) =>
    startOfISOWeek(addWeeks(at, weeks, local), local).getTime();
  return { from: mondayAfter(-weeksAgo), to: mondayAfter(1 - weeksAgo) };
}
