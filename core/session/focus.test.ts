import { expect, test } from "vitest";
import { adjusted, lifted, seenBy, sketchSession } from "./fixtures/sketch";
import { focusItemId } from "./focus";
import type { SessionState } from "./state";

const after = (state: SessionState, turns: string) =>
  turns.split(" ").reduce((earlier, name) => lifted(earlier, name), state);
const pair = sketchSession({ Ana: 60, Ben: 80 });

test("my screen stays with crewmates who are finishing an exercise, then moves on with them", () => {
  const waiting = after(pair, "Ana Ben Ana");
  expect(focusItemId(seenBy(waiting, "Ana"), "Ana", "bench")).toBe("bench");
  expect(focusItemId(seenBy(after(waiting, "Ben"), "Ana"), "Ana", "bench")).toBe("row");
});

test("offline it waits for nobody, and the connection's return doesn't pull it back", () => {
  const state = after(pair, "Ana Ana");
  expect(focusItemId(seenBy(state, "Ana", false), "Ana", "bench")).toBe("row");
  expect(focusItemId(seenBy(state, "Ana"), "Ana", "row")).toBe("row");
});

test("a skipped exercise is left at once", () => {
  const state = adjusted(pair, "Ana", "bench", { skipped: true });
  expect(focusItemId(seenBy(state, "Ana"), "Ana", "bench")).toBe("row");
});

test("someone who is an exercise behind holds no screen back", () => {
  const onRows = after(sketchSession({ Ana: 60, Ben: 80, Cy: 70 }), "Ana Ben Ana Ben Ana Ben");
  expect(focusItemId(seenBy(onRows, "Ana"), "Ana", "row")).toBe("row");
  expect(focusItemId(seenBy(after(onRows, "Ana Ben"), "Ana"), "Ana", "row")).toBe("squat");
});
