import { expect, test } from "vitest";
import { withMember } from "../session/changes";
import { adjusted, lifted, seenBy, sketchSession } from "../session/fixtures/sketch";
import type { SessionState } from "../session/state";
import { usualRack } from "../weights/rack";
import { toKg } from "../weights/units";
import { changeText } from "./change";
import { nextChanges } from "./next-changes";

function linesOn(state: SessionState, viewer: string, connected = true) {
  const [bench] = seenBy(state, viewer, connected).exercises;
  const changes = Object.entries(bench ? nextChanges(bench, connected) : {});
  return Object.fromEntries(changes.map(([name, change]) => [name, change && changeText(change)]));
}

const crew = sketchSession({ Ana: 60, Ben: 65, Cy: 80 });
const afterAna = lifted(crew, "Ana", { perSide: [20] });

test("each lifter's line starts from the one before, and is the same on every phone", () => {
  const lines = { Ana: "Add 20", Ben: "Add 2.5", Cy: "Take off 2.5, add 10" };
  for (const viewer of ["Ana", "Ben", "Cy"]) {
    expect(linesOn(crew, viewer)).toEqual(lines);
    expect(linesOn(crew, viewer, false)).toEqual(lines);
  }
  expect(linesOn(afterAna, "Cy")).toEqual({ ...lines, Ana: "Take off 10" });
});

test("a phone that sees only its own sets keeps to the crew's plan", () => {
  const perSide = [20, 2.5];
  expect(linesOn(lifted(crew, "Ben", { perSide }), "Ben", false)).toEqual(
    linesOn(lifted(afterAna, "Ben", { perSide }), "Ana"),
  );
});

test("a changed weight is planned from what is on the bar", () => {
  const chosen = { exerciseId: "barbell-bench-press", setNo: 1, weightKg: 70 };
  expect(linesOn(adjusted(afterAna, "Ben", "bench", { chosen }), "Cy")).toMatchObject({
    Ben: "Add 5",
  });
});

test("a latecomer builds on the plates that are there, even if no hint would choose them", () => {
  const state = lifted(sketchSession({ Ana: 60, Late: 70 }), "Ana", { perSide: [10, 10] });
  expect(linesOn(state, "Late")).toEqual({ Late: "Add 5", Ana: "Take off 5" });
});

test("a lifter in pounds has a bar of their own", () => {
  const mixed = withMember(
    sketchSession({ Ana: 60, Ben: toKg(135, "lb"), Cy: 80 }),
    "Ben",
    (member) => ({ ...member, rack: usualRack("lb") }),
  );
  expect(linesOn(mixed, "Ana")).toEqual({ Ana: "Add 20", Ben: "Add 45", Cy: "Add 10" });
});
