import { expect, test } from "vitest";
import { CATALOGUE } from "../../catalogue/catalogue";
import { ALIASES } from "./aliases";
import { matchInCatalogue } from "./match";
import { asOwnExercise } from "./own";

const idOf = (name) => matchInCatalogue({ name })?.id;

test("every name and alias leads to its own exercise and no other", () => {
  for (const { id, name } of CATALOGUE) expect.soft(idOf(name), name).toBe(id);
  for (const [id, names] of Object.entries(ALIASES)) {
    for (const name of names.split("|")) expect.soft(idOf(name), name).toBe(id);
  }
});

test.each([
  ["Bench Press (Barbell)", "barbell-bench-press"],
  ["Flat Barbell Bench Press", "barbell-bench-press"],
  ["Bench Press (Dumbbell)", "dumbbell-bench-press"],
  ["Bench Press (Smith Machine)", "smith-machine-bench-press"],
  ["Bench Press - Close Grip (Barbell)", "barbell-close-grip-bench-press"],
  ["Squat (Bodyweight)", "bodyweight-squat"],
  ["Bicep Curl (Machine)", "machine-biceps-curl"],
  ["Shoulder Press (Plate Loaded)", "machine-shoulder-press"],
  ["Agachamento no Smith (Máquina)", "smith-machine-squat"],
  ["pull-ups (assisted)", "pull-up"],
  ["Triceps Dip (Weighted)", "triceps-dip"],
  ["Dumbbell Curl (Each Side)", "dumbbell-curl"],
  ["Bench Press (Cable)", undefined],
  ["Squat (Band)", undefined],
  ["Squat (Assisted)", undefined],
  ["Machine Row (Each Side)", undefined],
])("%s is %s", (name, id) => {
  expect(idOf(name)).toBe(id);
});

test("no name matches an exercise with other equipment than it states", () => {
  const names = [
    ...CATALOGUE.map(({ name }) => name),
    ...Object.values(ALIASES).flatMap((all) => all.split("|")),
  ];
  for (const name of names.filter(
    (name) => !/barbell|dumbbell|kettlebell|machine|máquina|cable/i.test(name),
  )) {
    for (const equipment of ["barbell", "dumbbell", "kettlebell", "machine", "cable"]) {
      const found = matchInCatalogue({ name: `${name} (${equipment})` });
      expect.soft(found?.equipment ?? equipment, name).toBe(equipment);
    }
  }
});

test.each([
  [{ name: "Leg Press Keller" }, true, { primaryMuscle: "quads", equipment: "machine" }],
  [{ name: "Spider Curl (DB)" }, true, { primaryMuscle: "biceps", loading: "each" }],
  [{ name: "Dragon Flag" }, false, { loading: "bodyweight" }],
  [{ name: "Muscle Up (Assisted)" }, true, { loading: "bodyweight" }],
  [{ name: "Viking", muscle: "shoulders" }, true, { primaryMuscle: "shoulders" }],
  [{ name: "Leg Press" }, true, { name: "Leg Press (imported)" }],
])("%j becomes an exercise of the member's own", (named, hasWeights, expected) => {
  expect(asOwnExercise(named, hasWeights)).toMatchObject(expected);
});
