import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { FULL_PLATE, PLATES } from "../weights/rack";
import { fromKg, toKg, type Rack } from "../weights/units";
import { changeText, countMoves, plateChange } from "./change";
import { ordinaryStack } from "./lift";
import { inRounds, oneBarOrder } from "./order";
import { planStacks } from "./plan";
import { stackWeight } from "./stack";

const kgRack: Rack = { unit: "kg", barKg: 20, minPlateKg: 1.25 };
const lbRack: Rack = { unit: "lb", barKg: toKg(45, "lb"), minPlateKg: toKg(2.5, "lb") };
const lifting = (weights: number[], rack = kgRack) =>
  weights.map((weight) => ({ rack, targetKg: toKg(weight, rack.unit) }));

const crews = fc
  .record({
    rack: fc.constantFrom(kgRack, lbRack, { ...kgRack, barKg: 15, minPlateKg: 2.5 }),
    steps: fc.array(fc.nat(44), { minLength: 1, maxLength: 8 }),
    sets: fc.integer({ min: 1, max: 5 }),
  })
  .map(({ rack, steps, sets }) => {
    const [bar, plate] = [fromKg(rack.barKg, rack.unit), fromKg(rack.minPlateKg, rack.unit)];
    const listed = lifting(
      steps.map((step) => bar + 2 * plate * step),
      rack,
    );
    return { rack, sets, listed, lifts: inRounds(oneBarOrder(listed, sets), sets) };
  });
const seeded = { seed: 9, numRuns: 150 };

describe("any plan", () => {
  test("makes each lifter's weight within the limits, whatever was on the bar", () => {
    fc.assert(
      fc.property(crews, fc.array(fc.nat(6), { maxLength: 9 }), ({ rack, lifts }, picks) => {
        const onBar = picks.map((pick) => PLATES[rack.unit][pick] ?? 0);
        const stacks = planStacks(lifts, onBar);

        expect(
          stacks.map((stack) => fromKg(rack.barKg, rack.unit) + 2 * stackWeight(stack)),
        ).toEqual(lifts.map((lift) => fromKg(lift.targetKg, rack.unit)));
        for (const stack of stacks) {
          const small = stack.filter((plate) => plate < FULL_PLATE[rack.unit]);
          const copies = small.map((plate) => small.filter((other) => other === plate).length);
          expect(stack.length).toBeLessThanOrEqual(7);
          expect(Math.max(...copies)).toBeLessThanOrEqual(2);
        }
      }),
      seeded,
    );
  });

  test("is what a crew ends up with by doing as its lines say", () => {
    const platesAfter = (verb: string, line: string) =>
      new RegExp(`${verb} ([^,]+)`, "i").exec(line)?.[1]?.split(" + ").map(Number) ?? [];

    fc.assert(
      fc.property(crews, ({ lifts }) => {
        const bar: number[] = [];
        for (const stack of planStacks(lifts)) {
          const line = changeText(plateChange(bar, stack));
          for (const plate of platesAfter("take off", line)) expect(bar.pop()).toBe(plate);
          bar.push(...platesAfter("add", line));
          expect(bar).toEqual(stack);
        }
      }),
      seeded,
    );
  });

  test("gives everyone their turns and never moves more plates than no plan", () => {
    fc.assert(
      fc.property(crews, ({ listed, lifts, sets }) => {
        for (const lifter of listed)
          expect(lifts.filter((lift) => lift === lifter)).toHaveLength(sets);
        const unplanned = countMoves(inRounds(listed.map(ordinaryStack), sets));
        expect(countMoves(planStacks(lifts))).toBeLessThanOrEqual(unplanned);
      }),
      seeded,
    );
  });
});

test("the rack cases take 1.77 times fewer moves, and none takes more", () => {
  const cases = readFileSync(new URL("fixtures/rack.jsonl", import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  let [planned, unplanned] = [0, 0];
  for (const { targets, sets, unplannedMoves } of cases) {
    const listed = lifting(targets);
    const moves = countMoves(planStacks(inRounds(oneBarOrder(listed, sets), sets)));
    expect(countMoves(inRounds(listed.map(ordinaryStack), sets))).toBe(unplannedMoves);
    expect(moves).toBeLessThanOrEqual(unplannedMoves);
    planned += moves;
    unplanned += unplannedMoves;
  }
  expect(unplanned / planned).toBeGreaterThan(1.77);
});

test("a plan builds on what is on the bar", () => {
  expect(planStacks(lifting([80]), [10, 15, 2.5])).toEqual([[10, 15, 2.5, 2.5]]);
});

test("a weight that the limits or the plates can't make keeps its ordinary hint", () => {
  const lifts = lifting([60, 101, 420]);
  expect(planStacks(lifts).slice(1)).toEqual(lifts.slice(1).map(ordinaryStack));
});

test("only those with the same unit and bar take turns together", () => {
  const [light, kg60, kg100] = lifting([10, 60, 100]);
  const [lb135, lb225] = lifting([135, 225], lbRack);
  const listed = [kg60, lb135, light, kg100, lb225].flatMap((lifter) => lifter ?? []);
  expect(oneBarOrder(listed, 3)).toEqual([light, kg60, kg100, lb135, lb225]);
});

test.each([
  [[20, 2.5], [20, 10], "Take off 2.5, add 10"],
  [[20, 10, 5], [20], "Take off 5 + 10"],
  [[10, 20], [20], "Take off 20 + 10, add 20"],
  [[], [25, 5], "Add 25 + 5"],
  [[20], [20], "Same plates"],
  [[], [], "Empty bar"],
])("from %j to %j reads “%s”", (from, to, line) => {
  expect(changeText(plateChange(from, to))).toBe(line);
});
