import { expect, test } from "vitest";
import type { Muscle } from "../catalogue/exercise";
import { DAY } from "../time/durations";
import { suggestSplit } from "./suggestion";

const NOW = Date.UTC(2027, 0, 20);

const daysAgo = (userId: string, byMuscle: Partial<Record<Muscle, number>>) =>
  Object.entries(byMuscle).map(([muscle, days]) => ({
    userId,
    muscle: muscle as Muscle,
    at: NOW - days * DAY,
  }));

test("it suggests the split rested longest, whatever small muscles were trained since", () => {
  const trained = daysAgo("ada", { chest: 1, back: 5, quads: 3, biceps: 1 });
  expect(suggestSplit({ trained, lastSplit: "push" }, ["ada"], NOW)).toEqual({
    split: "pull",
    lastTrainedAt: NOW - 5 * DAY,
  });
});

test("it depends on who attends", () => {
  const trained = [
    ...daysAgo("ada", { chest: 5, back: 3, quads: 1 }),
    ...daysAgo("ben", { chest: 5, back: 3 }),
  ];
  const crew = { trained, lastSplit: "legs" as const };
  expect(suggestSplit(crew, ["ada"], NOW)?.split).toBe("push");
  expect(suggestSplit(crew, ["ben"], NOW)).toEqual({ split: "legs", lastTrainedAt: null });
  // Ben skipped leg day, which is no reason for Ada to do it twice running.
  expect(suggestSplit(crew, ["ada", "ben"], NOW)?.split).toBe("push");
});

test.each([
  ["upper", { chest: 1, back: 1, quads: 3 }, "lower"],
  ["lower", { chest: 3, back: 3, quads: 1 }, "upper"],
  ["pull", { chest: 2, back: 1, quads: 3 }, "legs"],
  ["full", { chest: 2, back: 2, quads: 2 }, "full"],
] as const)("after %s, it keeps to the crew's kind of programme", (lastSplit, rest, expected) => {
  expect(suggestSplit({ trained: daysAgo("ada", rest), lastSplit }, ["ada"], NOW)?.split).toBe(
    expected,
  );
});

test("it suggests nothing when no attendee has trained lately", () => {
  const trained = [...daysAgo("ada", { chest: 40 }), ...daysAgo("ben", { chest: 1 })];
  expect(suggestSplit({ trained, lastSplit: "push" }, ["ada"], NOW)).toBeNull();
});
