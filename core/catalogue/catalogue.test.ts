import { expect, test } from "vitest";
import { LOADINGS } from "../exercises/own-exercise";
import { fold } from "../text/fold";
import { ALTERNATIVES, candidatesFor } from "../workouts/candidates";
import { CATALOGUE, cuesFor } from "./catalogue";
import { exercise, muscle } from "./exercise";

test("it has over 150 exercises, no two with the same id or name", () => {
  expect(CATALOGUE.length).toBeGreaterThan(150);
  expect(new Set(CATALOGUE.map(({ id }) => id)).size).toBe(CATALOGUE.length);
  expect(new Set(CATALOGUE.map(({ name }) => fold(name))).size).toBe(CATALOGUE.length);
});

test("every exercise is well formed, is loaded as its equipment allows, and has cues", () => {
  for (const entry of CATALOGUE) {
    expect(exercise.parse(entry)).toEqual(entry);
    expect(entry.secondaryMuscles, entry.id).not.toContain(entry.primaryMuscle);
    expect(LOADINGS[entry.equipment], entry.id).toContain(entry.loading);
    expect([2, 3], entry.id).toContain(cuesFor(entry.id).length);
  }
});

test.each(["dumbbell", "bodyweight"] as const)(
  "%s alone leaves three alternatives for every muscle",
  (kind) => {
    for (const trained of muscle.options) {
      expect(candidatesFor([trained], [kind]).length, trained).toBeGreaterThan(ALTERNATIVES);
    }
  },
);
