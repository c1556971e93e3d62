import { expect, test } from "vitest";
import { estimateKg } from "./estimate";
import { formatEstimate, formatSets, formatVolume, formatWeight, weightAsTyped } from "./format";
import { bodyweightLimit, oneRepMaxLimit, setWeightLimit, typedReps } from "./limits";
import { needsConfirmation, volumeKg } from "./load";
import { fromKg, toKg } from "./units";

test.each(["62,5", "62.5", " 62.5 ", "062.50", "٦٢٫٥"])("%j is 62.5", (typed) => {
  expect(setWeightLimit.typed("kg").parse(typed)).toBe(62.5);
});

test.each(["", "abc", "1000", "1,000", "-5", "1e2", "6.2.5"])("%j is refused", (typed) => {
  const { error } = setWeightLimit.typed("kg").safeParse(typed);
  expect(error?.issues[0]?.message).toBe("Enter 0–500 kg.");
});

test("a limit is named in the member's unit", () => {
  const messages = [oneRepMaxLimit, bodyweightLimit].map(
    (limit) => limit.typed("lb").safeParse("2000").error?.issues[0]?.message,
  );
  expect(messages).toEqual(["Enter 3–1,102 lb.", "Enter 67–661 lb."]);
});

test.each(["0", "51", "2.5", ""])("%j reps are refused", (typed) => {
  expect(typedReps.safeParse(typed).error?.issues[0]?.message).toBe("Enter 1–50 reps.");
});

test("every quarter pound reads back as typed", () => {
  const pounds = Array.from({ length: 4400 }, (_, quarters) => quarters / 4);
  expect(pounds.map((lb) => fromKg(toKg(lb, "lb"), "lb"))).toEqual(pounds);
});

test("weights say what they mean", () => {
  expect(formatWeight(30, "kg", "each")).toBe("30 kg each");
  expect(formatWeight(toKg(1002.25, "lb"), "lb", "bar")).toBe("1,002.25 lb");
  expect(formatWeight(toKg(185, "lb"), "kg")).toBe("83.9 kg");
  expect(formatWeight(102.5, "lb")).toBe("226 lb");
  expect(weightAsTyped(toKg(1002.25, "lb"), "lb")).toBe("1002.25");
  expect(formatEstimate(116.6667, "kg")).toBe("116.7 kg");
  expect(formatVolume(1_234_567.4, "kg")).toBe("1,234,567 kg");
});

test.each([
  [140, 1, 140],
  [100, 3, 110],
  [100, 12, 140],
  [100, 13, null],
  [0, 5, null],
  [450, 10, 500],
  [0.5, 2, 1],
])("%d kg × %d is a 1RM of %s", (kg, reps, estimate) => {
  expect(estimateKg(kg, reps)).toBe(estimate);
});

test("sets in a row at one weight name it once", () => {
  const sets = [
    { actualKg: 65, reps: 5 },
    { actualKg: 65, reps: 4 },
    { actualKg: 60, reps: 8 },
  ];
  expect(formatSets(sets, "kg")).toBe("65 kg × 5, 4 · 60 kg × 8");
});

test("volume leaves out warm-ups and assistance", () => {
  const sets = [
    { actualKg: 20, reps: 10, warmUp: true },
    { actualKg: -30, reps: 8 },
    { actualKg: 62.5, reps: 8 },
  ];
  expect(volumeKg(sets)).toBe(500);
});

test("only a load over 1.5 × a known 1RM asks for confirmation", () => {
  expect(needsConfirmation(160, 100)).toBe(true);
  expect(needsConfirmation(toKg(150, "lb"), toKg(100, "lb"))).toBe(false);
  expect(needsConfirmation(400, null)).toBe(false);
});
