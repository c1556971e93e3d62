import { describe, expect, test } from "vitest";
import { setKey, type LoggedSet } from "../session/set";
import { MINUTE } from "../time/durations";
import { toKg } from "../weights/units";
import { compareTopSets } from "./last-time";
import { daysBetween, monthAround, weeksOfMonth } from "./month";
import { musclesWorked } from "./muscles";
import { partOf } from "./part";
import { durationOf, withQueuedSets, type SessionLog } from "./session-log";

const [BENCH, CURL] = ["barbell-bench-press", "dumbbell-curl"];

function logOf(...sketches: Partial<LoggedSet>[]): SessionLog {
  const sets = sketches.map((sketch, index) => ({
    ...{ userId: "ada", itemId: "first", setNo: index + 1, warmUp: false, exerciseId: BENCH },
    ...{ targetKg: null, actualKg: 60, reps: 5, rpe: null, perSide: null },
    ...{ doneAt: (index + 1) * MINUTE, editedAt: 0, undone: false, loggedBy: null },
    ...sketch,
  }));
  return {
    ...{ id: "session", title: "Push", crewId: null, crewName: null, status: "ended" },
    ...{ startedAt: 0, endedAt: 50 * MINUTE, members: [], formerMembers: 0, exercises: [], sets },
    ...{ recordSets: [], settled: true, myRecords: {}, myHeartRates: {} },
  };
}

const blocksOf = (...sketches: Partial<LoggedSet>[]) => partOf(logOf(...sketches), "ada").blocks;

describe("a member's part", () => {
  test("counts their own working sets, and lists warm-ups first", () => {
    const log = logOf(
      {},
      { warmUp: true, actualKg: 40 },
      { actualKg: 70, reps: 3 },
      { userId: "ben" },
    );
    const part = partOf({ ...log, recordSets: log.sets.slice(2).map(setKey) }, "ada");
    expect(part).toMatchObject({
      volumeKg: 510,
      sets: 2,
      reps: 8,
      records: [{ set: { actualKg: 70 } }],
    });
    expect(part.blocks[0]?.sets.map((set) => set.actualKg)).toEqual([40, 60, 70]);
  });

  test("keeps apart an exercise done twice, and the two sides of a swap", () => {
    const blocks = blocksOf({}, { exerciseId: CURL }, { itemId: "second" });
    expect(blocks.map(({ exercise }) => exercise.id)).toEqual([BENCH, CURL, BENCH]);
  });

  test("shows queued corrections, undos and new sets", () => {
    const queued = logOf({ actualKg: 62.5 }, { undone: true }, { actualKg: 50 }).sets;
    expect(withQueuedSets(logOf({}, {}), queued).sets.map((set) => set.actualKg)).toEqual([
      62.5, 50,
    ]);
  });
});

test("a session lasts until its end, or its last set if it was left unfinished", () => {
  const log = logOf({}, {});
  expect(durationOf(log, log.sets)).toBe(50 * MINUTE);
  expect(durationOf({ ...log, status: "abandoned" }, log.sets)).toBe(2 * MINUTE);
  expect(durationOf({ ...log, endedAt: null }, log.sets)).toBeNull();
});

test("a muscle that helps gets half a set, and a warm-up none", () => {
  const worked = musclesWorked(blocksOf({}, {}, { exerciseId: CURL, warmUp: true }));
  expect(worked[0]).toEqual({ muscle: "chest", sets: 2, share: 1 });
  expect(worked).toContainEqual({ muscle: "triceps", sets: 1, share: 0.5 });
  expect(worked.map(({ muscle }) => muscle)).not.toContain("biceps");
});

test.each([
  ["more weight", { actualKg: 100, reps: 5 }, { actualKg: 102.5, reps: 3 }, 2.5, 0],
  ["more reps", { actualKg: 100, reps: 5 }, { actualKg: 100, reps: 7 }, 0, 2],
  ["less assistance", { actualKg: -30, reps: 5 }, { actualKg: -20, reps: 5 }, 10, 0],
  ["conversion dust", { actualKg: 100, reps: 5 }, { actualKg: toKg(220.5, "lb"), reps: 5 }, 0, 0],
])("a top set with %s", (_, before, now, gainedKg, gainedReps) => {
  expect(compareTopSets(blocksOf({ actualKg: -50 }, now), { [BENCH]: before })).toMatchObject([
    { gainedKg, gainedReps },
  ]);
});

describe("the heatmap", () => {
  const local = (date: number, hour = 12, minute = 0) =>
    new Date(2027, 0, date, hour, minute).getTime();
  const january = monthAround(local(15));
  const session = (startedAt: number, volumeKg: number) => ({
    startedAt,
    volumeKg,
    sets: 1,
    records: 0,
  });

  test("runs from Monday to Sunday", () => {
    const weeks = weeksOfMonth(january, []).map((week) => week.map((day) => day?.date ?? 0));
    expect(weeks[0]).toEqual([0, 0, 0, 0, 1, 2, 3]);
    expect(weeks.at(-1)).toEqual([25, 26, 27, 28, 29, 30, 31]);
  });

  test("time: a session that starts at 23:40 is on that day, and any session warms its day", () => {
    const sessions = [
      session(local(4, 23, 40), 9000),
      session(local(6), 0),
      session(local(8, 0), 3000),
      session(local(8), 3000),
    ];
    expect(
      weeksOfMonth(january, sessions)
        .flat()
        .filter((day) => day?.heat),
    ).toMatchObject([
      { date: 4, sessions: 1, heat: 3 },
      { date: 6, sessions: 1, heat: 1 },
      { date: 8, sessions: 2, heat: 2 },
    ]);
  });

  test("a range takes in the whole of both its days, and paging from the 31st skips no month", () => {
    expect(daysBetween(local(9), local(4))).toEqual({ from: local(4, 0), to: local(10, 0) });
    expect(monthAround(local(31), 1).from).toBe(january.to);
  });
});
