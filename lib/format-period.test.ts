import { daysBetween } from "@samebar/core/history/month";
import { expect, test } from "vitest";
import { formatPeriod } from "./format-period";

const noonOn = (date: string) => new Date(`${date}T12:00`).getTime();

test.each([
  ["2027-01-04", "2027-01-04", "4 Jan"],
  ["2027-01-04", "2027-01-10", "4–10 Jan"],
  ["2027-03-29", "2027-04-04", "29 Mar – 4 Apr"],
  ["2027-02-01", "2027-02-28", "February 2027"],
  ["2026-12-21", "2026-12-27", "21–27 Dec 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan"],
])("%s to %s reads %s", (first, last, text) => {
  expect(formatPeriod(daysBetween(noonOn(first), noonOn(last)), noonOn("2027-06-01"))).toBe(text);
});
