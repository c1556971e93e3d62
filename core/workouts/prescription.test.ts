import { expect, test } from "vitest";
import {
  describePrescription,
  expectedMinutes,
  prescriptionAsTyped,
  typedPrescription,
  withinLimits,
} from "./prescription";

const fives = { sets: 5, reps: 5, pct1rm: 0.725, restSec: 180 };

test("every half percent reads back as it was typed, with either separator", () => {
  for (let percent = 40; percent <= 95; percent += 0.5) {
    const typed = { ...prescriptionAsTyped(fives), pct1rm: ` ${percent} `.replace(".", ",") };
    expect(prescriptionAsTyped(typedPrescription.parse(typed)).pct1rm).toBe(String(percent));
  }
});

test("each field names its limit", () => {
  const { error } = typedPrescription.safeParse({
    sets: "2.5",
    reps: "51",
    pct1rm: "0.75",
    restSec: "",
  });
  expect(error?.issues.map(({ message }) => message)).toEqual([
    "Enter 1–10 sets.",
    "Enter 1–50 reps.",
    "Enter 40–95%.",
    "Enter 15–600 seconds.",
  ]);
});

test("it reads as lifters write it", () => {
  expect(describePrescription(fives)).toBe("5 × 5 · 72.5% · 3 min rest");
  expect(describePrescription({ ...fives, restSec: 90 })).toBe("5 × 5 · 72.5% · 90 s rest");
});

test("values from imported history are brought within the limits", () => {
  expect(withinLimits({ sets: 14, reps: 100, pct1rm: 0, restSec: 0 })).toEqual({
    sets: 10,
    reps: 50,
    pct1rm: 0.4,
    restSec: 15,
  });
});

test("a workout takes longer once the others' sets outlast the rest", () => {
  const tens = [{ sets: 4, reps: 10, pct1rm: 0.7, restSec: 90 }];
  expect([1, 3, 8].map((lifters) => expectedMinutes(tens, lifters))).toEqual([15, 15, 25]);
});
