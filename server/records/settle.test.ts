import { randomUUID } from "node:crypto";
import { accountApi } from "@samebar/core/account/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { setKey } from "@samebar/core/session/set";
import { toKg } from "@samebar/core/weights/units";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { addPastLifting } from "@samebar/dev/testing/past-lifting";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { eq, inArray } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { personalRecords } from "../db/tables/records";
import { sessions, setLogs } from "../db/tables/session";
import { rebuildLift, rebuildMember } from "./rebuild";
import { settleAll } from "./settle";
import { lockMember } from "./standings";

const world = useWorld();

async function adaTrains(benchKg: number | null, exerciseId = BENCH) {
  const { crewId, members } = await benchCrew(world, { Ada: benchKg, Ben: 60 });
  const ada = members[0];
  return {
    ada,
    session: await startSession(world, crewId, members, [exerciseId]),
    lift: async (id = exerciseId) =>
      (await ada.api(recordsApi.listLifts)).find(({ exercise }) => exercise.id === id),
    pushes: () =>
      world.notifier.sent.filter((push) => push.userId === ada.id && push.title === "New PR"),
    records: () => world.db.$count(personalRecords, eq(personalRecords.userId, ada.id)),
  };
}

test("a record notifies once, and raises the 1RM only when the session is over", async () => {
  const { ada, session, lift, pushes } = await adaTrains(100);
  const set = await session.log(ada, { actualKg: 105, reps: 3 });
  await world.finishPendingWork();
  expect(await lift()).toMatchObject({ bestSet: { actualKg: 105 }, oneRepMax: { valueKg: 100 } });

  await session.send(ada, sessionEvents.setDone, set);
  await session.correct(ada, set, { reps: 4 });
  await session.end();
  expect(pushes()).toMatchObject([{ body: expect.stringContaining("105 kg × 3") }]);
  expect(await lift()).toMatchObject({
    oneRepMax: { valueKg: 119, source: "estimated" },
    last: { actualKg: 105, reps: [4] },
  });
});

test("a set below last session's best is no record, until a correction lowers that best", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: null, Ben: 60 });
  const [ada] = members;
  const first = await startSession(world, crewId, members, [BENCH]);
  const typo = await first.log(ada, { actualKg: 160 });
  await first.end();
  const second = await startSession(world, crewId, members, [BENCH]);
  const recordSets = async () => {
    await world.finishPendingWork();
    return (await second.state()).members.flatMap((member) => member.recordSets);
  };

  const lighter = await second.log(ada, { actualKg: 65 });
  expect(await recordSets()).toEqual([]);
  await first.correct(ada, typo, { actualKg: 60 });
  expect(await recordSets()).toEqual([setKey(lighter)]);

  const heavier = await second.log(ada, { actualKg: 70 });
  expect(await recordSets()).toHaveLength(2);
  await second.correct(ada, heavier, { actualKg: 50 });
  expect(await recordSets()).toEqual([setKey(lighter)]);
});

test("140 kg × 1 is a 1RM of 140, and a heavier warm-up counts for nothing", async () => {
  const { ada, session, lift, pushes } = await adaTrains(null);
  await session.log(ada, { actualKg: 140, reps: 1 });
  await session.log(ada, { actualKg: 150, reps: 5, warmUp: true });
  await session.end();
  expect((await lift())?.oneRepMax).toMatchObject({ valueKg: 140, source: "performed" });
  expect(pushes()).toEqual([]);
});

test("correcting 160 to 60 takes the false record and 1RM away", async () => {
  const { ada, session, lift, records } = await adaTrains(100);
  const typo = await session.log(ada, { actualKg: 160 });
  await session.end();
  expect(await records()).toBe(2);

  await session.correct(ada, typo, { actualKg: 60 });
  await world.finishPendingWork();
  expect(await records()).toBe(0);
  expect(await lift()).toMatchObject({
    oneRepMax: { valueKg: 100, source: "entered" },
    bestSet: { actualKg: 100 },
  });
});

test("135 lb is no new record after a switch to kg and back, and a push speaks pounds", async () => {
  const { ada, session, pushes } = await adaTrains(null);
  const switchTo = (unit: "kg" | "lb") => ada.api(accountApi.update, { body: { unit } });
  await switchTo("lb");
  await session.log(ada, { actualKg: toKg(135, "lb") });
  await switchTo("kg");
  await switchTo("lb");
  await session.log(ada, { actualKg: toKg(135, "lb") });
  await session.log(ada, { actualKg: toKg(150, "lb") });
  await session.end();
  expect(pushes().map(({ body }) => body)).toEqual([
    "Barbell bench press 150 lb × 5: your heaviest yet, estimated 1RM 175 lb, set volume 750 lb.",
  ]);
});

test("less assistance is a record", async () => {
  const { ada, session, lift, pushes } = await adaTrains(null, "pull-up");
  await session.log(ada, { actualKg: -30 });
  await session.log(ada, { actualKg: -20 });
  await session.end();
  expect(pushes()).toMatchObject([{ body: expect.stringContaining("20 kg assist × 5") }]);
  expect((await lift())?.oneRepMax?.valueKg).toBe(70);
});

test("a set logged anew under another exercise leaves nothing behind", async () => {
  const { ada, session, lift, records } = await adaTrains(100);
  const exerciseId = "dumbbell-bench-press";
  await session.log(ada, { actualKg: 110 });
  const itemId = (await session.state()).items[0].id;
  await session.send(ada, sessionEvents.swap, { itemId, exerciseId });
  await session.end();

  await session.log(ada, { setNo: 1, actualKg: 30 });
  await world.finishPendingWork();
  expect(await lift()).toMatchObject({ oneRepMax: { valueKg: 100 }, last: null });
  expect((await lift(exerciseId))?.oneRepMax?.valueKg).toBe(35);
  expect(await records()).toBe(0);
});

test("a record set that is logged anew counts once, even if its lift is read before its turn", async () => {
  const { ada, lift, records } = await adaTrains(null);
  const [, sessionId] = await addPastLifting(world, ada.id, BENCH, [
    { daysAgo: 9, sets: [[100, 1]] },
    { daysAgo: 2, sets: [[110, 1]] },
  ]);
  const exerciseId = "barbell-row";
  await addPastLifting(world, ada.id, exerciseId, [{ daysAgo: 5, sets: [[80, 1]] }]);
  await world.db.transaction(async (tx) => {
    const anew = { exerciseId, doneAt: world.clock.now(), settled: false };
    await tx.update(setLogs).set(anew).where(eq(setLogs.sessionId, sessionId));
    await rebuildLift(tx, { userId: ada.id, exerciseId });
  });
  await world.runTimedWork();
  expect((await lift())?.bestSet?.actualKg).toBe(100);
  expect((await lift(exerciseId))?.bestSet?.actualKg).toBe(110);
  expect(await records()).toBe(3);
});

test("a set is stored while its lifter is being settled, and settled afterwards", async () => {
  const { ada, session, pushes } = await adaTrains(100);
  await world.db.transaction(async (tx) => {
    await lockMember(tx, ada.id);
    await session.log(ada, { actualKg: 105 });
    expect(await settleAll(world.ctx)).toBe(false);
  });
  await world.runTimedWork();
  expect(pushes()).toHaveLength(1);
});

test("a set whose server died before settling it is settled once by those that remain", async () => {
  const { ada, session, pushes } = await adaTrains(100);
  const other = await world.addServer();
  const set = { sessionId: session.id, userId: ada.id, itemId: randomUUID(), exerciseId: BENCH };
  await world.db
    .insert(setLogs)
    .values({ ...set, setNo: 1, actualKg: 105, reps: 3, doneAt: world.clock.now() });
  await Promise.all([settleAll(other.ctx), settleAll(world.ctx), world.runTimedWork()]);
  await other.stop();
  await world.finishPendingWork();
  expect(pushes()).toHaveLength(1);
});

test("a member whose sets can't be settled is reported, and holds up nobody else", async () => {
  const { ada, session, records } = await adaTrains(100);
  const eve = await world.member("Eve");
  const set = { sessionId: session.id, itemId: randomUUID(), setNo: 1, actualKg: 105, reps: 1 };
  const doneAt = world.clock.now();
  await world.db.insert(setLogs).values([
    { ...set, doneAt, userId: ada.id, exerciseId: BENCH },
    { ...set, doneAt, userId: eve.id, exerciseId: "dropped-from-the-catalogue" },
  ]);
  const log = { error: vi.fn() };
  await settleAll({ ...world.ctx, log });
  await world.db.delete(setLogs).where(eq(setLogs.userId, eve.id));

  expect(await records()).toBe(2);
  expect(log.error.mock.calls).toMatchObject([[{ userIds: [eve.id] }, expect.any(String)]]);
});

test("imported sets give records without a push or a 1RM, and go without a trace", async () => {
  const { ada, lift, pushes, records } = await adaTrains(null);
  const weeks = Array.from({ length: 60 }, (_, week) => ({
    daysAgo: 7 * (60 - week),
    sets: Array(15).fill([50 + Math.floor(week / 2), 1]),
  }));
  const sessionIds = await addPastLifting(world, ada.id, BENCH, weeks);
  await world.db.transaction(async (tx) => {
    await tx
      .update(sessions)
      .set({ importId: randomUUID() })
      .where(inArray(sessions.id, sessionIds));
    await rebuildMember(tx, ada.id);
  });
  await world.runTimedWork();
  expect(await lift()).toMatchObject({ oneRepMax: null, last: { reps: Array(15).fill(1) } });
  expect([await records(), pushes()]).toEqual([29 * 3, []]);

  await world.db.transaction(async (tx) => {
    await tx.delete(sessions).where(inArray(sessions.id, sessionIds));
    await rebuildMember(tx, ada.id);
  });
  expect([await lift(), await records()]).toEqual([undefined, 0]);
});
