import type { ContextOptions } from "date-fns";
import { addWeeks } from "date-fns/addWeeks";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import type { Period } from "../time/period";

/**
 * Monday 00:00 to the next, around `at` or some weeks before it, in the device's time zone unless
 * another is given. A change of the clocks alters its length.
 */
export function weekAround(at: number, weeksAgo = 0, zone?: ContextOptions<Date>): Period {
  const mondayAfter = (weeks: number) => startOfISOWeek(addWeeks(at, weeks, zone), zone).getTime();
  return { from: mondayAfter(-weeksAgo), to: mondayAfter(1 - weeksAgo) };
}
