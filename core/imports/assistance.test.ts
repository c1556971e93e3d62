import { expect, test } from "vitest";
import { storedKg } from "./assistance";

test.each([
  ["Pull Up (Band)", -20],
  ["Banded chin-ups", -20],
  ["Push Up (Band)", 20],
  ["Pull Up (Weighted)", 20],
])("20 kg of an own exercise called %s is stored as %d", (name, kg) => {
  expect(storedKg(20, name, { loading: "bodyweight" })).toBe(kg);
});
