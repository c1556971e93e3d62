import { DAY, HOUR, MINUTE } from "@samebar/core/time/durations";
import { expect, test } from "vitest";
import { formatAgo, formatCountdown, formatDay, formatDuration } from "./dates";

const NOW = new Date(2027, 0, 8, 9, 0).getTime();

test.for([
  [-MINUTE, "Today", "just now"],
  [59 * MINUTE, "Today", "59 min ago"],
  [9 * HOUR, "Today", "9 h ago"],
  [9 * HOUR + 1, "Yesterday", "yesterday"],
  [4 * DAY, "Mon 4 Jan", "4 days ago"],
  [31 * DAY, "8 Dec 2026", "8 Dec 2026"],
])("%i ms ago is %s, or %s", ([elapsed, day, ago]) => {
  expect([formatDay(NOW - elapsed, NOW), formatAgo(NOW - elapsed, NOW)]).toEqual([day, ago]);
});

test("a duration never reads 60 min, nor 0 min for something that took time", () => {
  expect([0, 5000, 59.6 * MINUTE, 72 * MINUTE].map(formatDuration)).toEqual([
    "0 min",
    "1 min",
    "1 h",
    "1 h 12 min",
  ]);
});

test("a countdown reads 0:00 only once it is over", () => {
  expect([90_000, 59_001, 1, 0, -5000].map(formatCountdown)).toEqual([
    "1:30",
    "1:00",
    "0:01",
    "0:00",
    "0:00",
  ]);
});
