import { expect, test } from "vitest";
import { timeTicks, valueTicks } from "./axes";

test("value ticks are round and leave room around the data, even a single point", () => {
  expect(valueTicks(96.7, 131)).toEqual([90, 100, 110, 120, 130, 140]);
  expect(valueTicks(80, 80)).toEqual([79, 80, 81]);
});

test.each([
  ["2027-01-01", ["2 Jan", "4 Jan", "6 Jan", "8 Jan"]],
  ["2026-10-08", ["Nov", "Dec", "Jan"]],
  ["2026-01-08", ["Apr ’26", "Jul ’26", "Oct ’26", "Jan ’27"]],
  ["2017-01-08", ["2018", "2021", "2024", "2027"]],
])("the time axis from %s is marked by the calendar", (start, labels) => {
  const noon = (day: string) => Date.parse(`${day}T12:00`);
  expect(timeTicks(noon(start), noon("2027-01-08"), 4).map((tick) => tick.label)).toEqual(labels);
});
