import {
  historyApi,
  SESSIONS_PER_PAGE,
  type HistoryFilter,
  type HistoryPage,
} from "@samebar/core/history/contract";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { addPastSessions, type PastSession } from "@samebar/dev/testing/past-sessions";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { afterEach, describe, expect, test } from "vitest";
import { grantProDays } from "../plans/grant";

const world = useWorld();
afterEach(() => world.clock.reset());

const [BENCH, ROW] = ["barbell-bench-press", "barbell-row"];
const daysAgo = (days: number) => world.clock.now() - days * DAY;
const lift = (member: Member, exerciseId: string, ...weights: number[]) => ({
  exerciseId,
  lifted: weights.map((actualKg) => ({ userId: member.id, actualKg })),
});
const list = (member: Member, query: HistoryFilter = {}) => member.api(historyApi.list, { query });

async function everyId(member: Member, filter: HistoryFilter = {}): Promise<string[]> {
  const pages: HistoryPage[] = [];
  do pages.push(await list(member, { ...filter, ...pages.at(-1)?.next }));
  while (pages.at(-1)?.next);
  return pages.flatMap((page) => page.sessions.map(({ id }) => id));
}

describe("the list", () => {
  test("a session appears when it ends, and follows corrections, late sets and undos", async () => {
    const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
    const session = await startSession(world, await world.crew(ada, ben), [ada, ben], [BENCH]);
    const warmUp = await session.log(ada, { actualKg: 40, warmUp: true });
    const first = await session.log(ada, { actualKg: 60 });
    const slip = await session.log(ada, { actualKg: 160 });
    await world.finishPendingWork();
    expect((await list(ada)).sessions).toEqual([]);

    await session.end();
    expect((await list(ben)).sessions).toEqual([]);
    expect((await list(ada)).sessions).toMatchObject([
      {
        id: session.id,
        crewName: "Iron Circle",
        volumeKg: 1100,
        sets: 2,
        records: 1,
        lifts: [{ actualKg: 160 }],
      },
    ]);

    const corrected = await session.correct(ada, slip, { actualKg: 60 });
    const late = await session.log(ada, { actualKg: 50 });
    await world.finishPendingWork();
    expect((await list(ada)).sessions).toMatchObject([
      { volumeKg: 850, sets: 3, records: 0, lifts: [{ actualKg: 60 }] },
    ]);

    for (const set of [warmUp, first, corrected, late]) await session.undo(ada, set);
    await world.finishPendingWork();
    expect((await list(ada)).sessions).toEqual([]);
  });

  test("volume leaves out bodyweight and assistance", async () => {
    const ada = await world.member("Ada");
    await addPastSessions(world.db, [
      { startedAt: daysAgo(1), items: [lift(ada, "pull-up", -20, 0, 10)] },
    ]);
    expect((await list(ada)).sessions).toMatchObject([{ volumeKg: 50, sets: 3, crewName: null }]);
  });

  test("pages hold every session once, newest first, also where sessions share a start", async () => {
    const ada = await world.member("Ada");
    const latest = daysAgo(1);
    const past = Array.from({ length: 2 * SESSIONS_PER_PAGE }, (_, index) => ({
      startedAt: latest - Math.floor(index / 3) * HOUR,
      items: [lift(ada, BENCH, 60)],
    }));
    const ids = await addPastSessions(world.db, past);

    for (const filter of [{}, { exerciseId: BENCH }]) {
      const listed = await everyId(ada, filter);
      expect([...listed].sort()).toEqual([...ids].sort());
      expect(listed.map((id) => past[ids.indexOf(id)]?.startedAt)).toEqual(
        past.map(({ startedAt }) => startedAt),
      );
    }
  });

  test("filters by crew, split, exercise and dates, alone and together", async () => {
    world.clock.freeze();
    const ada = await world.member("Ada");
    const crewId = await world.crew(ada);
    const [push, pull, solo] = await addPastSessions(world.db, [
      { startedAt: daysAgo(1), crewId, split: "push", items: [lift(ada, BENCH, 60)] },
      {
        startedAt: daysAgo(2),
        crewId,
        split: "pull",
        items: [lift(ada, ROW, 50), lift(ada, ROW, 40)],
      },
      { startedAt: daysAgo(3), split: "pull", items: [lift(ada, BENCH, 60), lift(ada, ROW, 50)] },
    ]);
    expect(await everyId(ada, { crewId })).toEqual([push, pull]);
    expect(await everyId(ada, { split: "pull" })).toEqual([pull, solo]);
    expect(await everyId(ada, { exerciseId: BENCH })).toEqual([push, solo]);
    expect(await everyId(ada, { from: daysAgo(2), to: daysAgo(1) })).toEqual([pull]);
    expect(
      await everyId(ada, { crewId, split: "pull", exerciseId: ROW, from: daysAgo(9) }),
    ).toEqual([pull]);
    expect(await everyId(await world.member("Eve"), { crewId })).toEqual([]);
  });

  test.each([
    { from: -1 },
    { to: "soon" },
    { to: 1e20 },
    { split: "arms" },
    { crewId: "1" },
    { exerciseId: "'; --" },
  ])("refuses the filter %o", async (query) => {
    await expect(list(await world.member("Ada"), query as HistoryFilter)).rejects.toMatchObject({
      code: "invalid",
    });
  });
});

test("the free plan shows 30 days, counts what waits behind them, and an upgrade unlocks it", async () => {
  const ada = await world.member("Ada");
  world.clock.freeze(world.clock.now() + 60 * DAY);
  const items = [lift(ada, BENCH, 60)];
  const [onEdge = "", justOver = "", old] = await addPastSessions(world.db, [
    { startedAt: daysAgo(30), items },
    { startedAt: daysAgo(30) - 1, items },
    { startedAt: daysAgo(50), split: "legs", items },
  ]);
  const open = (sessionId: string) => ada.api(historyApi.session, { params: { sessionId } });

  expect(await list(ada)).toMatchObject({ sessions: [{ id: onEdge }], next: null, locked: 2 });
  expect(await list(ada, { split: "legs" })).toMatchObject({ sessions: [], locked: 1 });
  expect(await list(ada, { to: daysAgo(40) })).toMatchObject({ sessions: [], locked: 1 });
  expect(
    await ada.api(historyApi.month, { query: { from: daysAgo(45), to: daysAgo(15) } }),
  ).toMatchObject({
    sessions: [{ startedAt: daysAgo(30), volumeKg: 300 }],
    locked: 1,
  });
  await expect(open(onEdge)).resolves.toMatchObject({ id: onEdge });
  await expect(open(justOver)).rejects.toMatchObject({ code: "upgrade_needed" });

  await grantProDays(world.db, { email: ada.email, days: 30 }, world.clock.now());
  expect(await everyId(ada)).toEqual([onEdge, justOver, old]);
  await expect(open(justOver)).resolves.toMatchObject({ id: justOver });
});

describe("last time", () => {
  async function lastTimeAfter(member: Member, ...past: Omit<PastSession, "startedAt">[]) {
    const dated = past.map((session, index) => ({ ...session, startedAt: daysAgo(10 - index) }));
    const sessionId = (await addPastSessions(world.db, dated)).at(-1) ?? "";
    return member.api(historyApi.lastTime, { params: { sessionId } });
  }

  test("is my last finished session of the split, and each exercise's last top set anywhere", async () => {
    const ada = await world.member("Ada");
    const lastTime = await lastTimeAfter(
      ada,
      { split: "push", items: [lift(ada, BENCH, 50)] },
      { split: "push", items: [lift(ada, BENCH, 60)] },
      { split: "push", status: "abandoned", items: [lift(ada, BENCH, 20)] },
      { split: "upper", items: [lift(ada, BENCH, 62.5, 55)] },
      { split: "push", items: [lift(ada, BENCH, 65), lift(ada, ROW, 50)] },
    );
    expect(lastTime.session).toMatchObject({ title: "Push", volumeKg: 300 });
    expect(lastTime.topSets).toEqual({ [BENCH]: { actualKg: 62.5, reps: 5 } });
  });

  test("prefers a workout of the same name, and compares no two unrelated custom ones", async () => {
    const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
    const named = (member: Member, name: string) => ({ name, items: [lift(member, BENCH, 60)] });
    const routines = ["Heavy push", "Light push", "Heavy push"].map((name) => named(ada, name));
    expect((await lastTimeAfter(ada, ...routines)).session?.title).toBe("Heavy push");

    const customs = ["Arms", "Chest"].map((name) => ({
      ...named(ben, name),
      split: "custom" as const,
    }));
    expect((await lastTimeAfter(ben, ...customs)).session).toBeNull();
  });
});
