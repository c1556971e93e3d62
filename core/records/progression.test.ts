import { expect, test } from "vitest";
import { catalogueExercise } from "../catalogue/catalogue";
import { usualRack } from "../weights/rack";
import { toKg } from "../weights/units";
import type { OneRepMax } from "./lift";
import { offerAfter, type Attempt } from "./progression";

const [LAST_TIME, TODAY] = [10, 20];
const lifter = { ...usualRack("kg"), bodyweightKg: 80 };
const item = { sets: 3, reps: 8, pct1rm: 0.75, exercise: catalogueExercise("barbell-bench-press") };

const attemptAt =
  (doneAt: number) =>
  (counts: number[], actualKg = 75, targetKg: number | null = 75): Attempt[] => [
    {
      item,
      equipment: ["barbell", "bodyweight"],
      sets: counts.map((reps, index) => ({ setNo: index + 1, targetKg, actualKg, reps, doneAt })),
    },
  ];
const [today, lastTime] = [attemptAt(TODAY), attemptAt(LAST_TIME)];
const max = (valueKg: number, more?: Partial<OneRepMax>): OneRepMax => ({
  ...{ valueKg, source: "entered", basis: null, updatedAt: 0 },
  ...more,
});

test.each([
  ["every rep made", today([8, 8, 8]), [], 103.5],
  ["a short extra set after every rep was made", today([8, 8, 8, 4]), [], 103.5],
  ["a set left out", today([8, 8]), [], undefined],
  ["no target yet", today([8, 8, 8], 75, null), [], undefined],
  ["one session of misses", today([8, 7, 6]), lastTime([8, 8, 8]), undefined],
  ["two sessions of misses", today([8, 7, 6]), lastTime([8, 8, 7]), 90],
  ["two sessions under the target", today([8, 8, 8], 70), lastTime([8, 8, 8], 70), 90],
  ["misses with more than the target", today([6, 6, 6], 80), lastTime([6, 6, 6], 80), undefined],
])("the offer on a 1RM of 100 after %s", (_, now, before, offeredKg) => {
  expect(offerAfter(now, before, max(100), lifter)?.offeredKg).toBe(offeredKg);
});

test("a raise puts one more step on the bar, in round numbers of the member's unit", () => {
  const imperial = { ...lifter, ...usualRack("lb") };
  const lb = (weight: number) => toKg(weight, "lb");
  const offer = offerAfter(today([8, 8, 8], lb(165), lb(165)), [], max(lb(225)), imperial);
  expect(offer?.offeredKg).toBe(lb(227));
  expect(offer?.nextTargetKg).toBe(lb(170));
});

test("a light lift rises by a tenth at most", () => {
  const offer = offerAfter(today([8, 8, 8], 7.5, 7.5), [], max(10), lifter);
  expect(offer).toMatchObject({ offeredKg: 11, lastTargetKg: 7.5, nextTargetKg: 7.5 });
});

test("a raise promises no assistance to a crew without machines", () => {
  const dip = { ...item, exercise: catalogueExercise("chest-dip") };
  const dips = today([8, 8, 8], 0, 0).map((attempt) => ({ ...attempt, item: dip }));
  expect(offerAfter(dips, [], max(90), lifter)).toMatchObject({ offeredKg: 99, nextTargetKg: 0 });
});

test("no raise is offered on top of a better estimate", () => {
  const estimated = max(105, { source: "estimated", updatedAt: TODAY });
  expect(offerAfter(today([12, 8, 8]), [], estimated, lifter)).toBeNull();
});

test("an offer is taken once", () => {
  const raised = max(103.5, { source: "progression", updatedAt: TODAY + 1 });
  expect(offerAfter(today([8, 8, 8]), [], raised, lifter)).toMatchObject({ offeredKg: null });
});

test("after a cut it takes two more sessions of misses to be offered another", () => {
  const cut = max(90, { source: "progression", updatedAt: LAST_TIME + 1 });
  expect(offerAfter(today([8, 7, 6]), lastTime([8, 7, 6]), cut, lifter)).toBeNull();
});
