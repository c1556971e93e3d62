import * as z from "zod";
import { instant } from "../contract/fields";
import { DAY } from "../time/durations";

export const trendPoint = z.object({ at: instant, valueKg: z.number() });
export type TrendPoint = z.infer<typeof trendPoint>;

const DETAILED_POINTS = 40;
const BUCKETS = 40;

/**
 * Keeps a chart the same size however long its history: the latest points all stay, and older
 * ones give way to the best of each period. Periods double as the history grows.
 */
export function thinned(points: readonly TrendPoint[]): TrendPoint[] {
  const older = points.slice(0, -DETAILED_POINTS);
  const span = (points.at(-DETAILED_POINTS)?.at ?? 0) - (points[0]?.at ?? 0);
  const period = DAY * 2 ** Math.ceil(Math.log2(Math.max(span / DAY / BUCKETS, 1)));
  const bestOfPeriod = new Map<number, TrendPoint>();
  // The very first point always stays: it is where the member started.
  for (const point of older.slice(1)) {
    const key = Math.floor(point.at / period);
    if (point.valueKg > (bestOfPeriod.get(key)?.valueKg ?? 0)) bestOfPeriod.set(key, point);
  }
  return [...older.slice(0, 1), ...bestOfPeriod.values(), ...points.slice(-DETAILED_POINTS)];
}
