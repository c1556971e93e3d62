import { expect, test } from "vitest";
import { CATALOGUE } from "../catalogue/catalogue";
import { searchExercises, type ExerciseFilter } from "./search";

const found = (text: string, filter?: Partial<ExerciseFilter>) =>
  searchExercises(CATALOGUE, { text, ...filter }).map(({ id }) => id);

test.each([
  ["bench", "barbell-bench-press"],
  ["  PRESS   bench db ", "dumbbell-bench-press"],
  ["pullups", "pull-up"],
  ["skullcrusher", "ez-bar-skull-crusher"],
  ["lat pull down", "cable-lat-pulldown"],
  ["rdl", "barbell-romanian-deadlift"],
  ["ohp", "barbell-overhead-press"],
  ["deadlift", "barbell-deadlift"],
  ["squat", "barbell-back-squat"],
  ["captain’s", "captains-chair-leg-raise"],
  ["dumbbell bicep", "dumbbell-curl"],
])("%j finds %s first", (text, id) => {
  expect(found(text)[0]).toBe(id);
});

test("an exercise never drops out of the list while its name is being typed", () => {
  for (const exercise of CATALOGUE) {
    const starts = [...exercise.name].map((_, index) => exercise.name.slice(0, index + 1));
    expect(starts.filter((text) => searchExercises([exercise], { text }).length === 0)).toEqual([]);
  }
});

test("a word matches from its start", () => {
  expect(found("chin")).toEqual(["chin-up", "negative-chin-up"]);
});

test("filters narrow the search", () => {
  expect(found("")).toHaveLength(CATALOGUE.length);
  expect(found("row", { muscle: "traps", equipment: "cable" })).toEqual(["cable-upright-row"]);
});
