import fc from "fast-check";
import { expect, test } from "vitest";
import { candidatesFor } from "./candidates";
import { alternativesInReply, itemsInReply } from "./model-reply";
import { prescription } from "./workout";

const offered = candidatesFor(["chest"], ["barbell", "dumbbell"]);
const bench = { exerciseId: "barbell-bench-press", sets: 3, reps: 8, pct1rm: 0.75, restSec: 90 };
const answer = JSON.stringify({ items: [bench] }, null, 2);
const secondThoughts = JSON.stringify([{ ...bench, exerciseId: "dumbbell-fly" }]);

test.each([
  ["a code fence", `\`\`\`json\n${answer}\n\`\`\``],
  ["prose with brackets of its own", `Here {as asked} [see below]:\n${answer}\nSource: [1]`],
  ["thinking that drafts another answer", `<think>Perhaps ${secondThoughts}? No.</think>${answer}`],
  ["no object around the list", JSON.stringify([bench])],
])("an answer is found despite %s", (_, reply) => {
  expect(itemsInReply(reply, offered)).toEqual([bench]);
});

test("a weight from the model is ignored", () => {
  expect(itemsInReply(JSON.stringify([{ ...bench, weightKg: 200 }]), offered)).toEqual([bench]);
});

test.each([
  [10, 0.75, 0.75],
  [10, 0.9, 0.75],
  [12, 0.95, 0.71],
  [1, 0.95, 0.95],
  [45, 0.5, 0.4],
  [50, 0.4, undefined],
])("%i reps at %f become %s", (reps, pct1rm, expected) => {
  expect(itemsInReply(JSON.stringify([{ ...bench, reps, pct1rm }]), offered)[0]?.pct1rm).toBe(
    expected,
  );
});

test("whatever the model says, what is kept is on offer, distinct, in range and liftable", () => {
  const entry = fc.record({
    exerciseId: fc.constantFrom("barbell-row", "nothing", ...offered.map(({ id }) => id)),
    sets: fc.integer({ min: -1, max: 12 }),
    reps: fc.integer({ min: 0, max: 55 }),
    pct1rm: fc.integer({ min: 300, max: 1000 }).map((thousandths) => thousandths / 1000),
    restSec: fc.integer({ min: 0, max: 700 }),
  });
  fc.assert(
    fc.property(
      fc.array(fc.oneof(entry, entry, fc.jsonValue({ maxDepth: 0 }))),
      fc.string(),
      (entries, prose) => {
        const items = itemsInReply(prose + JSON.stringify({ items: entries }), offered);
        expect(new Set(items.map((item) => item.exerciseId)).size).toBe(items.length);
        for (const item of items) {
          expect(offered.map(({ id }) => id)).toContain(item.exerciseId);
          expect(prescription.safeParse(item).error).toBeUndefined();
          expect(item.pct1rm).toBeLessThanOrEqual(30 / (30 + item.reps));
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("alternatives are the first three distinct exercises on offer", () => {
  const [a, b, c, d] = offered.map(({ id }) => id);
  const reply = JSON.stringify({ alternatives: [a, "barbell-row", a, 7, b, c, d] });
  expect(alternativesInReply(reply, offered).map(({ id }) => id)).toEqual([a, b, c]);
});
