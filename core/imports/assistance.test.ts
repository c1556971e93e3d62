import { expect, test } from "vitest";
import { storedKg } from "./assistance";
import { asOwnExercise } from "./matching/own";

test.each([
  ["Pull Up (Band)", -20],
  ["Banded chin-ups", -20],
  ["Banded dips", -20],
  ["Dip Assist (Machine)", -20],
  ["Pull-ups with assistance", -20],
  ["Dominadas asistidas", -20],
  ["Push Up (Band)", 20],
  ["Pull Up (Weighted)", 20],
  ["Unassisted Pull Up", 20],
  ["Band Assisted Bench Press (Barbell)", 20],
  ["Squat assistance", 20],
  ["Brustunterstütztes Rudern", 20],
])("20 kg of an own exercise called %s is stored as %d", (name, kg) => {
  expect(storedKg(20, name, asOwnExercise({ name }, true))).toBe(kg);
});
