import { topicsChanged } from "@samebar/core/contract/event";
import { leaderboardsApi } from "@samebar/core/leaderboards/contract";
import { rankBy } from "@samebar/core/leaderboards/ranks";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { toKg } from "@samebar/core/weights/units";
import { addPastSessions, type PastSet } from "@samebar/dev/testing/past-sessions";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { weekOf, type Week } from "./weeks";

const world = useWorld();
const WEDNESDAY = Date.parse("2027-04-07T12:00Z");
beforeEach(() => world.clock.set(WEDNESDAY));

async function crewOfThree() {
  const [ada, ben, cy] = [
    await world.member("Ada"),
    await world.member("Ben"),
    await world.member("Cy"),
  ];
  const crewId = await world.crew(ada, ben, cy);
  const session = (start: string, ...lifted: PastSet[]) => ({
    crewId,
    startedAt: Date.parse(start),
    items: [{ exerciseId: "barbell-bench-press", lifted }],
  });
  const board = async (week: Week, viewer = ada) =>
    (await viewer.api(leaderboardsApi.week, { params: { crewId }, query: week })).standings;
  return {
    ...{ ada, ben, cy, crewId, session, board },
    adaTrainsAt: (...starts: string[]) =>
      addPastSessions(
        world.db,
        starts.map((start) => session(start, { userId: ada.id, actualKg: 60 })),
      ),
    adasSessionsIn: async (week: Week) => (await board(week))[0]?.sessions,
  };
}

test("a week sums each member's working sets in this crew's ended sessions, and ties rank 1, 1, 3", async () => {
  const { ada, ben, cy, session, board } = await crewOfThree();
  const cysSet = { userId: cy.id, actualKg: 100 };
  await addPastSessions(world.db, [
    session(
      "2027-04-05T18:00Z",
      { userId: ada.id, actualKg: 60 },
      { userId: ben.id, actualKg: 100 },
    ),
    session(
      "2027-04-06T18:00Z",
      { userId: ada.id, actualKg: 40, warmUp: true },
      { userId: ada.id, actualKg: 65 },
      { userId: ben.id, actualKg: 90 },
      { ...cysSet, warmUp: true },
    ),
    { ...session("2027-04-07T06:00Z", cysSet), status: "abandoned" },
    { ...session("2027-04-07T07:00Z", cysSet), crewId: await world.crew(cy) },
    { ...session("2027-04-07T08:00Z", cysSet), crewId: undefined },
  ]);

  const standings = await board(weekOf(WEDNESDAY, "UTC"));
  expect(rankBy(standings, "volumeKg")).toMatchObject([
    { rank: 1, name: "Ben", volumeKg: 950, sessions: 2, records: 0 },
    { rank: 2, name: "Ada", volumeKg: 625, sessions: 2, records: 1 },
    { rank: 3, name: "Cy", volumeKg: 0, sessions: 0, records: 0 },
  ]);
  expect(rankBy(standings, "sessions").map(({ rank }) => rank)).toEqual([1, 1, 3]);
});

test("units: equal volumes in pounds tie, though they differ as stored", () => {
  const rows = [toKg(135, "lb") * 50, toKg(225, "lb") * 30].map((volumeKg) => ({
    volumeKg,
    sessions: 1,
    records: 0,
  }));
  expect(rows[0]?.volumeKg).not.toBe(rows[1]?.volumeKg);
  expect(rankBy(rows, "volumeKg").map(({ rank }) => rank)).toEqual([1, 1]);
});

test("the board changes when a session ends, and a crewmate who stayed at home is told", async () => {
  const { ada, ben, cy, crewId, board } = await crewOfThree();
  const topics: string[] = [];
  (await cy.connect()).on(topicsChanged, (changed) => topics.push(...changed));
  const session = await startSession(world, crewId, [ada, ben]);
  await session.log(ada, { actualKg: 60 });
  await world.finishPendingWork();
  expect((await board(weekOf(WEDNESDAY, "UTC"), cy))[0]?.volumeKg).toBe(0);

  await session.end();
  await expect.poll(() => topics).toContain("history");
  expect((await board(weekOf(WEDNESDAY, "UTC"), cy))[0]?.volumeKg).toBe(300);
});

test("only members read a board, and only a week at a time", async () => {
  const { board } = await crewOfThree();
  await expect(board(weekOf(WEDNESDAY, "UTC"), await world.member("Eve"))).rejects.toMatchObject({
    code: "not_found",
  });
  for (const to of [WEDNESDAY - 1, WEDNESDAY + 9 * DAY]) {
    await expect(board({ from: WEDNESDAY, to })).rejects.toMatchObject({ code: "invalid" });
  }
});

test("time: a session from Sunday 23:40 to Monday 00:30 counts once, in the week in which it started", async () => {
  const { ada, session, adasSessionsIn } = await crewOfThree();
  const afterMidnight = { userId: ada.id, actualKg: 60, doneAt: Date.parse("2027-04-05T00:30Z") };
  await addPastSessions(world.db, [session("2027-04-04T23:40Z", afterMidnight)]);
  expect(await adasSessionsIn(weekOf(WEDNESDAY, "UTC", 1))).toBe(1);
  expect(await adasSessionsIn(weekOf(WEDNESDAY, "UTC"))).toBe(0);
});

test("time: Monday 00:55 in Kolkata is the new week there, and still last week in London", async () => {
  const { adaTrainsAt, adasSessionsIn } = await crewOfThree();
  await adaTrainsAt("2027-04-05T00:55+05:30");
  expect(await adasSessionsIn(weekOf(WEDNESDAY, "Asia/Kolkata"))).toBe(1);
  expect(await adasSessionsIn(weekOf(WEDNESDAY, "Europe/London"))).toBe(0);
  expect(await adasSessionsIn(weekOf(WEDNESDAY, "Europe/London", 1))).toBe(1);
});

test("time: Berlin's 167-hour week from 2027-03-22 drops no session and counts none twice", async () => {
  const { adaTrainsAt, adasSessionsIn } = await crewOfThree();
  await adaTrainsAt(
    "2027-03-21T23:59:59.999+01:00",
    "2027-03-22T00:00+01:00",
    "2027-03-28T23:59:59.999+02:00",
    "2027-03-29T00:00+02:00",
  );
  const weeks = [3, 2, 1].map((weeksAgo) => weekOf(WEDNESDAY, "Europe/Berlin", weeksAgo));
  expect(weeks.map(({ from, to }) => (to - from) / HOUR)).toEqual([168, 167, 168]);
  expect(await Promise.all(weeks.map(adasSessionsIn))).toEqual([1, 2, 1]);
});

test("time: in every zone a moment lies in its own week, which begins where the last one ended", () => {
  const moment = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  const zone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const holds = fc.property(moment, zone, (at, timeZone) => {
    const { from, to } = weekOf(at, timeZone);
    expect(from <= at && at < to).toBe(true);
    expect(weekOf(at, timeZone, 1).to).toBe(from);
  });
  fc.assert(holds, { seed: 1, numRuns: 200 });
});
