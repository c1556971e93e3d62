import { expect, test } from "vitest";
import { catalogueExercise } from "../catalogue/catalogue";
import { usualRack } from "../weights/rack";
import { targetKg } from "../weights/target";
import { fromKg, toKg } from "../weights/units";
import { progressedKg, progressionOf, type Attempt } from "./progression";

const lifter = { ...usualRack("kg"), bodyweightKg: 80 };
const item = { sets: 3, reps: 8, pct1rm: 0.75, exercise: catalogueExercise("barbell-bench-press") };
const did = (reps: number[], actualKg = 75, target: number | null = 75): Attempt[] => [
  {
    item,
    sets: reps.map((count, index) => ({
      setNo: index + 1,
      targetKg: target,
      actualKg,
      reps: count,
    })),
  },
];

test.each([
  ["every rep made", did([8, 8, 8]), [], "raise"],
  ["a short extra set after every rep was made", did([8, 8, 8, 4]), [], "raise"],
  ["a set left out", did([8, 8]), [], null],
  ["no target yet", did([8, 8, 8], 75, null), [], null],
  ["one session of misses", did([8, 7, 6]), did([8, 8, 8]), null],
  ["two sessions of misses", did([8, 7, 6]), did([8, 8, 7]), "cut"],
  ["two sessions under the target", did([8, 8, 8], 70), did([8, 8, 8], 70), "cut"],
  ["misses with more than the target", did([6, 6, 6], 80), did([6, 6, 6], 80), null],
])("%s", (_, today, lastTime, offer) => {
  expect(progressionOf(today, lastTime)).toBe(offer);
});

test("a raise puts one more step on the bar, in round numbers of the member's unit", () => {
  const raisedKg = progressedKg("raise", did([8, 8, 8]), 100, lifter);
  expect([raisedKg, targetKg(item, raisedKg, lifter)]).toEqual([103.5, 77.5]);

  const imperial = { ...lifter, ...usualRack("lb") };
  const lb = (weight: number) => toKg(weight, "lb");
  const raised = progressedKg("raise", did([8, 8, 8], lb(165), lb(165)), lb(225), imperial);
  expect(fromKg(raised!, "lb")).toBe(227);
});

test("a light lift rises by a tenth at most", () => {
  expect(progressedKg("raise", did([8, 8, 8], 7.5, 7.5), 10, lifter)).toBe(11);
});

test("no raise is offered on top of a better estimate", () => {
  expect(progressedKg("raise", did([12, 8, 8]), 105, lifter)).toBeNull();
});

test("a cut takes off a tenth", () => {
  expect(progressedKg("cut", did([8, 7, 6]), 103.5, lifter)).toBe(93);
});
