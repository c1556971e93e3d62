import { DAY } from "@samebar/core/time/durations";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { eachYearOfInterval } from "date-fns/eachYearOfInterval";
import { format } from "date-fns/format";

const VALUE_BANDS = 4;

/** Round, evenly spaced values that enclose `low` and `high`, lowest first. */
export function valueTicks(low: number, high: number): number[] {
  const rough = Math.max((high - low) / VALUE_BANDS, high / 100, 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((size) => size * magnitude >= rough) ?? 10);
  const first = Math.max(Math.ceil(low / step) - 1, 0);
  const last = Math.floor(high / step) + 1;
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

function calendarMarks(start: number, end: number) {
  const days = (end - start) / DAY;
  if (days > 800) return { dates: eachYearOfInterval({ start, end }), pattern: "yyyy" };
  if (days <= 80) return { dates: eachDayOfInterval({ start, end }), pattern: "d MMM" };
  return { dates: eachMonthOfInterval({ start, end }), pattern: days > 200 ? "MMM ’yy" : "MMM" };
}

/** Up to `most` starts of days, months or years between two times, the latest among them. */
export function timeTicks(start: number, end: number, most: number) {
  const { dates, pattern } = calendarMarks(start, end);
  const inside = dates.filter((date) => date.getTime() >= start);
  const every = Math.ceil(inside.length / most);
  return inside
    .filter((_, index) => (inside.length - 1 - index) % every === 0)
    .map((date) => ({ at: date.getTime(), label: format(date, pattern) }));
}

/** Maps `from` onto `to` in proportion. */
export function scale(from: [number, number], to: [number, number]) {
  return (value: number) => to[0] + ((value - from[0]) / (from[1] - from[0])) * (to[1] - to[0]);
}
