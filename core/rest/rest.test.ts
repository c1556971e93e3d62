import { expect, test } from "vitest";
import { withMember } from "../session/changes";
import { adjusted, lifted, sketchSession } from "../session/fixtures/sketch";
import type { LoggedSet } from "../session/set";
import type { SessionState } from "../session/state";
import { followSets, NOT_RESTING, restLeftMs, shiftRest } from "./rest";

const fresh = sketchSession({ Ana: 60, Ben: 80 });
const afterOne = lifted(fresh, "Ana", { doneAt: 1000 });
const resting = followSets(NOT_RESTING, afterOne, "Ana", 1000);
const revised = (state: SessionState, change: Partial<LoggedSet>) => ({
  ...state,
  sets: state.sets.map((set) => (set === state.sets.at(-1) ? { ...set, ...change } : set)),
});

test("a rest starts with my own set, counted from when it was lifted", () => {
  expect(resting.rest).toEqual({ startedAt: 1000, endsAt: 91_000 });
  expect(followSets(NOT_RESTING, afterOne, "Ana", 30_000).rest).toEqual(resting.rest);
  expect(followSets(NOT_RESTING, afterOne, "Ben", 1000).rest).toBeNull();
});

test("a crewmate's set or a correction leaves it alone, and a skipped rest stays skipped", () => {
  const skipped = { ...resting, rest: null };
  for (const state of [lifted(afterOne, "Ben"), revised(afterOne, { reps: 4 })]) {
    expect(followSets(resting, state, "Ana", 5000)).toBe(resting);
    expect(followSets(skipped, state, "Ana", 5000)).toBe(skipped);
  }
});

test("my next set replaces it, and undoing that set doesn't bring the earlier rest back", () => {
  const afterTwo = lifted(afterOne, "Ana", { doneAt: 20_000 });
  const second = followSets(resting, afterTwo, "Ana", 20_000);
  expect(second.rest?.endsAt).toBe(110_000);
  expect(followSets(second, revised(afterTwo, { undone: true }), "Ana", 21_000).rest).toBeNull();
});

test.each<[string, SessionState | null]>([
  ["the session ends", { ...afterOne, status: "ended" }],
  ["the session is gone", null],
  ["I leave", withMember(afterOne, "Ana", (member) => ({ ...member, presence: "left" }))],
  [
    "I have no set left",
    fresh.items.reduce((state, { id }) => adjusted(state, "Ana", id, { skipped: true }), afterOne),
  ],
])("it stops when %s", (_, state) => {
  expect(followSets(resting, state, "Ana", 5000).rest).toBeNull();
});

test("a warm-up earns a shorter rest", () => {
  const warming = lifted(adjusted(fresh, "Ana", "bench", { warmsUp: true }), "Ana", { doneAt: 0 });
  expect(followSets(NOT_RESTING, warming, "Ana", 0).rest?.endsAt).toBe(45_000);
});

test("time is read from the end, and shifted from there or from now", () => {
  const rest = { startedAt: 0, endsAt: 90_000 };
  expect([restLeftMs(rest, 30_000), restLeftMs(rest, 600_000)]).toEqual([60_000, 0]);
  expect(shiftRest(rest, 15_000, 30_000)?.endsAt).toBe(105_000);
  expect(shiftRest(rest, 15_000, 200_000)?.endsAt).toBe(215_000);
  expect(shiftRest(rest, -15_000, 80_000)).toBeNull();
});
