import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { catalogueExercise } from "../catalogue/catalogue";
import type { Exercise, Loading } from "../catalogue/exercise";
import { estimateKg } from "./estimate";
import { formatWeight } from "./format";
import { loadKg } from "./load";
import { plateHint, plateHintText } from "./plates";
import { BARS, SMALLEST_PLATES, usualRack } from "./rack";
import { stepKg } from "./steps";
import { targetKg } from "./target";
import { fromKg, toKg, type Lifter, type Unit } from "./units";
import { warmUpRamp } from "./warm-up";

const lifterWith = (unit: Unit, bar: number, smallestPlate: number): Lifter => ({
  unit,
  barKg: toKg(bar, unit),
  minPlateKg: toKg(smallestPlate, unit),
  bodyweightKg: 80,
});
const metric = lifterWith("kg", 20, 1.25);
const at = (pct1rm: number, loading: Loading = "bar") => ({
  pct1rm,
  exercise: { loading, assistable: true } as Exercise,
});

const workedCases = readFileSync(new URL("fixtures/weights.jsonl", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

test.each(workedCases)("$pct of $oneRm $unit on a $bar bar is $target", (worked) => {
  const lifter = lifterWith(worked.unit, worked.bar, worked.smallestPlate);
  const kg = targetKg(at(worked.pct), toKg(worked.oneRm, worked.unit), lifter);
  expect(fromKg(kg, worked.unit)).toBe(worked.target);
  expect(plateHint(kg, lifter)?.perSide ?? null).toEqual(worked.perSide);
});

describe("any target", () => {
  const anyTarget = fc
    .record({
      unit: fc.constantFrom<Unit>("kg", "lb"),
      barIndex: fc.nat(2),
      plate: fc.constantFrom(...SMALLEST_PLATES),
      halves: fc.integer({ min: 6, max: 1000 }),
      halfPercents: fc.integer({ min: 80, max: 190 }),
    })
    .map(({ unit, barIndex, plate, halves, halfPercents }) => {
      const bar = BARS[unit][barIndex];
      const lifter = lifterWith(unit, bar, plate);
      const kg = targetKg(at(halfPercents / 200), toKg(halves / 2, unit), lifter);
      const wanted = (halves * halfPercents) / 400;
      return { lifter, bar, plate, kg, target: fromKg(kg, unit), wanted };
    });
  const samples = fc.sample(anyTarget, { seed: 1, numRuns: 2000 });

  test("is never above pct × 1RM, and less than one step below it", () => {
    for (const { target, wanted, plate } of samples) {
      expect(target).toBeLessThanOrEqual(wanted);
      expect(target + 2 * plate).toBeGreaterThan(wanted);
    }
  });

  test("is made exactly by its hint, with nothing under the smallest plate", () => {
    for (const { lifter, bar, plate, kg, target } of samples.filter((s) => s.target >= s.bar)) {
      const { perSide, leftOverKg } = plateHint(kg, lifter);
      expect(perSide.reduce((sum, size) => sum + 2 * size, bar)).toBe(target);
      expect(Math.min(...perSide)).toBeGreaterThanOrEqual(plate);
      expect(leftOverKg).toBe(0);
    }
  });

  test("comes back after a step up and a step down", () => {
    for (const { lifter, kg } of samples) {
      expect(stepKg(stepKg(kg, 1, "bar", lifter), -1, "bar", lifter)).toBe(kg);
    }
  });
});

test("without a 1RM the target is blank", () => {
  expect(targetKg(at(0.75), null, metric)).toBeNull();
});

test("100 × 10 gives back 100 at 75%, though its estimate has no end to its decimals", () => {
  expect(targetKg(at(0.75), estimateKg(100, 10), metric)).toBe(100);
});

test("a weighted pull-up is estimated from the whole load, and its targets are added weight", () => {
  const oneRepMaxKg = estimateKg(loadKg(20, "bodyweight", 80), 5);
  expect(oneRepMaxKg).toBe(116.6667);
  const targets = [0.85, 0.7, 0.6].map((pct) =>
    formatWeight(targetKg(at(pct, "bodyweight"), oneRepMaxKg, metric), "kg", "bodyweight"),
  );
  expect(targets).toEqual(["+17.5 kg", "Bodyweight", "10 kg assist"]);
});

test("a lift that can't be assisted asks for no less than bodyweight", () => {
  expect(targetKg({ pct1rm: 0.6, exercise: catalogueExercise("push-up") }, 100, metric)).toBe(0);
});

test("dumbbells rise by their own steps, whatever plates the member has", () => {
  expect(targetKg(at(0.7, "each"), 40, lifterWith("kg", 20, 5))).toBe(27.5);
  expect(plateHintText(30, "each", metric)).toBeNull();
});

test.each([
  ["kg", 10, 9, [8, 9, 10, 12.5]],
  ["lb", 25, 22.5, [20, 22.5, 25, 30]],
] as const)("light dumbbells in %s rise by small steps", (unit, lifted, target, rack) => {
  const lifter = { ...usualRack(unit), bodyweightKg: 60 };
  const oneRepMaxKg = estimateKg(toKg(lifted, unit), 5);
  expect(targetKg(at(0.8, "each"), oneRepMaxKg, lifter)).toBe(toKg(target, unit));

  const step = (direction: 1 | -1) => (weight: number) =>
    fromKg(stepKg(toKg(weight, unit), direction, "each", lifter), unit);
  expect(rack.slice(0, -1).map(step(1))).toEqual(rack.slice(1));
  expect(rack.slice(1).map(step(-1))).toEqual(rack.slice(0, -1));
});

test("a beginner's lightest dumbbells are not rounded down to nothing", () => {
  expect(targetKg(at(0.65, "each"), estimateKg(2, 12), metric)).toBe(1.5);
  const inPounds = targetKg(
    at(0.65, "each"),
    estimateKg(toKg(5, "lb"), 12),
    lifterWith("lb", 45, 2.5),
  );
  expect(fromKg(inPounds, "lb")).toBe(4);
});

test.each([
  [100, "per side: 20 + 20"],
  [80, "per side: 25 + 5"],
  [81, "per side: 25 + 5, 1 kg left over"],
  [21, "empty bar, 1 kg left over"],
  [20, "empty bar"],
  [15, "lighter than your bar"],
])("the hint for %d kg reads %s", (kg, text) => {
  expect(plateHintText(kg, "bar", metric)).toBe(text);
});

test("units: a crewmate's hint names their plates, and never says kg to a reader in lb", () => {
  expect(plateHintText(81, "bar", metric, "lb")).toBe("per side: 25 + 5 metric, 2.2 lb left over");
  expect(plateHintText(20, "bar", metric, "lb")).toBe("empty bar");
  expect(plateHintText(toKg(155, "lb"), "bar", lifterWith("lb", 45, 2.5), "kg")).toBe(
    "per side: 45 + 10 lb",
  );
});

test("a step lands on a loadable weight, meets the bar and stops at the limits", () => {
  expect([stepKg(61, 1, "bar", metric), stepKg(61, -1, "bar", metric)]).toEqual([62.5, 60]);
  expect(stepKg(10, 1, "bar", lifterWith("kg", 15, 5))).toBe(15);
  expect([stepKg(0, -1, "bar", metric), stepKg(500, 1, "bar", metric)]).toEqual([0, 500]);
  expect(stepKg(0, -1, "bodyweight", metric)).toBe(-2.5);
  expect(stepKg(-2.5, 1, "bodyweight", metric)).toBe(0);
});

test("warm-ups ramp to the member's own weight", () => {
  const weights = (kg: number, loading: Loading, rack = usualRack("kg")) =>
    warmUpRamp(kg, loading, rack).map((set) => fromKg(set.kg, rack.unit));
  expect(weights(100, "bar")).toEqual([20, 50, 70, 85]);
  expect(weights(toKg(225, "lb"), "bar", usualRack("lb"))).toEqual([45, 110, 155, 190]);
  expect(weights(30, "bar")).toEqual([20, 25]);
  expect(weights(20, "bar")).toEqual([]);
  expect(weights(30, "each")).toEqual([15, 22.5]);
  expect(weights(1, "each")).toEqual([]);
  expect(weights(20, "bodyweight")).toEqual([0, 10]);
  expect(weights(-20, "bodyweight")).toEqual([]);
});
