import { describe, expect, test } from "vitest";
import { catalogueExercise } from "../catalogue/catalogue";
import { DAY } from "../time/durations";
import { usualRack } from "../weights/rack";
import { toKg } from "../weights/units";
import { recordMessage } from "./describe";
import { setToBeat } from "./last-performance";
import type { LedgerSet } from "./ledger";
import { claimedEntry, type Entry } from "./one-rep-max";
import { workOutStanding } from "./standing";

/** One set a day, each in a session of its own, from day 1. */
const daily = (...sets: [kg: number, reps: number, more?: Partial<LedgerSet>][]): LedgerSet[] =>
  sets.map(([kg, reps, more], index) => ({
    id: `set-${index}`,
    sessionId: `session-${index}`,
    session: "over",
    setNo: 1,
    actualKg: kg,
    loadKg: kg,
    reps,
    doneAt: (index + 1) * DAY,
    ...more,
  }));
const entered = (kg: number, reps = 1, day = 0) =>
  claimedEntry({ actualKg: kg, loadKg: kg, reps }, day * DAY);
const kindsBeaten = (entries: Entry[], sets: LedgerSet[]) =>
  workOutStanding(entries, sets).recordSets.map(({ records }) => records.map(({ kind }) => kind));
const standing = (entries: Entry[], sets: LedgerSet[]) => workOutStanding(entries, sets).standing;

describe("records", () => {
  test("an entered 1RM is the best to beat, and one set gets one message", () => {
    const { recordSets } = workOutStanding([entered(100)], daily([75, 4], [105, 3], [120, 1]));
    const squat = catalogueExercise("barbell-back-squat");
    expect(recordSets.map((found) => recordMessage(found, squat, "kg").body)).toEqual([
      "Barbell back squat 105 kg × 3: your heaviest yet, estimated 1RM 115.5 kg, set volume 315 kg.",
      "Barbell back squat 120 kg × 1: your heaviest yet.",
    ]);
  });

  test("a first set becomes the best without a fanfare, and equalling it is no record", () => {
    const sets = daily([60, 8], [60, 8]);
    expect(kindsBeaten([], sets)).toEqual([]);
    expect(standing([], sets).bestSet).toMatchObject({ actualKg: 60, reps: 8, at: DAY });
  });

  test("conversion dust is no record", () => {
    expect(kindsBeaten([], daily([100, 12], [toKg(220.5, "lb"), 12]))).toEqual([]);
    expect(kindsBeaten([], daily([toKg(135, "lb"), 50], [61.25, 50]))).toEqual([]);
  });

  test("another rep with the same weight is the best set, but no weight record", () => {
    const sets = daily([100, 3], [100, 4]);
    expect(kindsBeaten([], sets)).toEqual([["e1rm", "volume"]]);
    expect(standing([], sets).bestSet?.reps).toBe(4);
  });

  test("retyping a mistaken entry takes its false best away", () => {
    const entries = [entered(200), entered(100)];
    expect(standing(entries, []).bestSet).toMatchObject({ actualKg: 100, isEntered: true });
    expect(kindsBeaten(entries, daily([105, 1]))).toEqual([["weight", "e1rm"]]);
  });

  test("a raise changes the 1RM and no best", () => {
    const raise: Entry = { at: 1, source: "progression", valueKg: 110, claim: null };
    expect(standing([entered(100), raise], [])).toMatchObject({
      oneRepMax: { valueKg: 110 },
      toBeatKg: { weight: 100, e1rm: 100 },
    });
  });
});

describe("the 1RM", () => {
  const oneRepMax = (entries: Entry[], sets: LedgerSet[]) => standing(entries, sets).oneRepMax;

  test("of a single is its own weight", () => {
    expect(oneRepMax([], daily([140, 1]))).toMatchObject({ valueKg: 140, source: "performed" });
  });

  test("rises only for a better estimate in a session that is over", () => {
    const after = (sets: LedgerSet[]) => oneRepMax([entered(100)], sets)?.valueKg;
    expect(after(daily([100, 3]))).toBe(110);
    expect(after(daily([75, 8], [95, 13]))).toBe(100);
    expect(after(daily([100, 3, { session: "open" }]))).toBe(100);
    expect(after(daily([100, 3, { session: "imported" }]))).toBe(100);
  });

  test("stays where the member lowered it, until a later set beats that", () => {
    expect(oneRepMax([entered(80, 1, 1.5)], daily([100, 3]))?.valueKg).toBe(80);
    expect(oneRepMax([entered(80, 1, 1.5)], daily([100, 3], [80, 3]))?.valueKg).toBe(88);
  });
});

test("last performance is the top weight of the last finished session", () => {
  const last = { sessionId: "last" };
  const sets = daily([70, 8, last], [80, 8, last], [80, 6, last], [85, 5, { session: "open" }]);
  expect(standing([], sets).last).toMatchObject({ actualKg: 80, reps: [8, 6], at: DAY });
});

test.each([
  ["bar", [80, 8], 8, [82.5, 8]],
  ["bar", [80, 8], 5, [87.5, 5]],
  ["each", [12.5, 15], 15, [12.5, 16]],
  ["bodyweight", [0, 8], 8, [0, 9]],
  ["bodyweight", [-30, 8], 8, [-27.5, 8]],
] as const)("%s: %j is beaten, in a set of %d, by %j", (loading, last, reps, beatenBy) => {
  const lifter = { ...usualRack("kg"), bodyweightKg: 80 };
  const set = setToBeat({ actualKg: last[0], reps: last[1] }, reps, loading, lifter);
  expect([set.actualKg, set.reps]).toEqual(beatenBy);
});

test("ten years chart in a few dozen points that keep the start, the peak and recent sessions", () => {
  const singles = Array.from({ length: 3650 }, (_, day): [number, number] => [
    day === 1000 ? 200 : 100 + (day % 7),
    1,
  ]);
  const { trend } = workOutStanding([], daily(...singles)).standing.ledger;
  expect(trend.length).toBeLessThan(85);
  expect(trend[0]?.at).toBe(DAY);
  expect(trend).toContainEqual({ at: 1001 * DAY, valueKg: 200 });
  expect(trend.at(-40)?.at).toBe(3611 * DAY);
});
