import { randomUUID } from "node:crypto";
import { applyChange } from "@samebar/core/session/changes";
import { sessionChanged, sessionEvents } from "@samebar/core/session/events";
import { HOUR, MINUTE } from "@samebar/core/time/durations";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { openLobby, startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { sessions, setLogs } from "../db/tables/session";

const world = useWorld();
beforeEach(() => world.clock.freeze());

async function training(items?) {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60 });
  const session = await startSession(world, crewId, members, items);
  const [ada, ben] = members;
  const rows = () => world.db.select().from(setLogs).where(eq(setLogs.sessionId, session.id));
  const resend = (set, sender = ada) => session.send(sender, sessionEvents.setDone, set);
  return { crewId, session, ada, ben, rows, resend };
}

test("a crewmate who applies each change has the server's state, and next up moves", async () => {
  const { session, ada, ben } = await training();
  let { state } = await session.join(ada);
  (await session.socketOf(ada)).on(
    sessionChanged,
    (change) => (state = applyChange(state, change)),
  );
  expect((await session.view()).exercises[0].nextUpId).toBe(ben.id);

  await session.log(ben, { rpe: 7.5, perSide: [10, 1.25, 1.25] });

  await expect.poll(() => state.sets).toMatchObject([{ userId: ben.id, actualKg: 45, reps: 5 }]);
  expect(state).toEqual(await session.state());
  expect((await session.view()).exercises[0].nextUpId).toBe(ada.id);
});

test("sending a set again changes nothing, even all at once", async () => {
  const { session, ada, rows, resend } = await training();
  const first = await session.log(ada);
  const { version } = await session.state();

  const receipts = await Promise.all([1, 2, 3, 4].map(() => resend({ ...first, setNo: 2 })));

  expect(receipts).toEqual(Array(4).fill({ version: version + 1 }));
  expect(await rows()).toHaveLength(2);
});

test("the later doneAt wins, whichever arrives first", async () => {
  const { session, ada, rows, resend } = await training();
  const now = world.clock.now();
  const set = await session.log(ada, { doneAt: now - 2 * MINUTE, reps: 4 });

  await resend({ ...set, doneAt: now - MINUTE, reps: 6 });
  await resend({ ...set, doneAt: now - 3 * MINUTE, editedAt: now, reps: 2 });

  expect(await rows()).toMatchObject([{ reps: 6, doneAt: now - MINUTE }]);
});

test("a correction and an undo keep doneAt, and no late copy takes them back", async () => {
  const { session, ada, rows, resend } = await training();
  const set = await session.log(ada, { heartRate: 141 });
  world.clock.advance(MINUTE);
  const corrected = await session.correct(ada, set, { reps: 3, heartRate: null });
  await resend(set);
  expect(await rows()).toMatchObject([{ reps: 3, doneAt: set.doneAt, heartRate: 141 }]);

  await session.undo(ada, corrected);
  await resend(corrected);
  expect(await rows()).toMatchObject([{ undone: true }]);

  await resend({ ...set, doneAt: world.clock.now() });
  expect(await rows()).toMatchObject([{ undone: false, reps: 5, doneAt: world.clock.now() }]);
});

test("a future doneAt becomes its first arrival, and stays so through resends and corrections", async () => {
  const { session, ada, rows, resend } = await training();
  const arrival = world.clock.now();
  const set = await session.log(ada, { doneAt: arrival + HOUR });
  world.clock.advance(MINUTE);

  await resend(set);
  const corrected = await session.correct(ada, set, { reps: 4 });
  expect(await rows()).toMatchObject([{ doneAt: arrival, reps: 4 }]);
  await session.correct(ada, corrected, { doneAt: arrival, reps: 3 });
  expect(await rows()).toMatchObject([{ doneAt: arrival, reps: 3 }]);
});

test("a fast phone's stale undo spares the set that was logged after it", async () => {
  const { session, ada, rows, resend } = await training();
  const undone = await session.undo(
    ada,
    await session.log(ada, { doneAt: world.clock.now() + HOUR }),
  );
  world.clock.advance(MINUTE);
  await session.log(ada, { setNo: 1, reps: 8 });

  await resend(undone);

  expect(await rows()).toMatchObject([{ undone: false, reps: 8 }]);
});

test("the same exercise twice, and its warm-ups, have separate sets", async () => {
  const { session, ada } = await training([BENCH, BENCH]);
  await session.log(ada, { item: 1 });
  await session.log(ada, { item: 1, warmUp: true, actualKg: 20 });

  const { exercises } = await session.view();
  const mine = exercises.map(({ rows }) => rows.find((row) => row.userId === ada.id));
  expect(mine.map((row) => [row.sets.length, row.warmUps.length])).toEqual([
    [0, 0],
    [1, 1],
  ]);
});

test("sets stay under the exercise that was lifted, also when they arrive after a swap or removal", async () => {
  const { session, ada, ben, rows, resend } = await training();
  const set = await session.log(ada);
  const { itemId } = set;
  await session.send(ben, sessionEvents.swap, { itemId, exerciseId: "dumbbell-bench-press" });
  await resend({ ...set, setNo: 2 });
  await session.log(ada);
  await session.send(ada, sessionEvents.removeItem, { itemId });
  await resend({ ...set, setNo: 4 });

  const lifted = (await rows()).sort((a, b) => a.setNo - b.setNo).map((row) => row.exerciseId);
  expect(lifted).toEqual([BENCH, BENCH, "dumbbell-bench-press", BENCH]);
});

test("a set is accepted after the session has ended", async () => {
  const { session, ben, rows } = await training();
  await session.end();
  const set = await session.log(ben, { doneAt: world.clock.now() - MINUTE });

  expect(await rows()).toMatchObject([{ doneAt: set.doneAt, bodyweightKg: 80 }]);
  expect(await session.state()).toMatchObject({ status: "ended" });
});

test.each([
  [{ actualKg: 1000 }, "invalid", "Enter 0–500 kg."],
  [{ reps: 51 }, "invalid", "Enter 1–50 reps."],
  [{ reps: 0 }, "invalid", "Enter 1–50 reps."],
  [{ setNo: 21 }, "invalid", "Log at most 20 sets of an exercise."],
  [{ actualKg: -10 }, "invalid", "Only a bodyweight lift can be assisted."],
  [{ rpe: 7.3 }, "invalid", "Enter an RPE of 1–10, in halves."],
  [{ itemId: randomUUID() }, "not_found", expect.any(String)],
  [{ exerciseId: "pull-up" }, "not_found", expect.any(String)],
])("a wrong set is refused (%#)", async (fault, code, message) => {
  const { session, ada, rows } = await training();
  await expect(session.log(ada, fault)).rejects.toMatchObject({ code, message });
  expect(await rows()).toEqual([]);
});

test("an imported set can be corrected and undone though it lies past the limits", async () => {
  const { session, ada, rows } = await training();
  const set = await session.log(ada);
  await session.end();
  await world.db
    .update(sessions)
    .set({ crewId: null, itemExercises: {} })
    .where(eq(sessions.id, session.id));
  await world.db.update(setLogs).set({ reps: 100 }).where(eq(setLogs.sessionId, session.id));

  const corrected = await session.correct(ada, set, { reps: 90 });
  await expect(session.correct(ada, corrected, { actualKg: 900 })).rejects.toMatchObject({
    code: "invalid",
  });
  await session.undo(ada, corrected);

  expect(await rows()).toMatchObject([{ reps: 90, actualKg: 75, undone: true }]);
});

test("nobody logs in a lobby, as someone else, or in a session that they never joined", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60, Cy: 80 });
  const [ada, ben, cy] = members;
  const session = await openLobby(world, crewId, members);
  await session.join(ben);
  await expect(session.log(ada)).rejects.toMatchObject({ code: "not_found" });
  await session.start();

  await expect(session.log(ada, { userId: ben.id })).rejects.toMatchObject({ code: "forbidden" });
  await expect(session.log(cy)).rejects.toMatchObject({ code: "not_found" });
  expect((await session.state()).sets).toEqual([]);
});

test("crewmates get the target that a first pull-up implies, and no bodyweight or heart rate", async () => {
  const ada = await world.member("Ada", { bodyweightKg: 83.3 });
  const ben = await world.member("Ben");
  const pullUp = { exerciseId: "pull-up", pct1rm: 0.8 };
  const session = await startSession(world, await world.crew(ada, ben), [ada, ben], [pullUp]);
  const heard = [];
  (await session.socketOf(ben)).on(sessionChanged, (change) => heard.push(change));

  await session.log(ada, { actualKg: 20, heartRate: 157 });
  await world.finishPendingWork();

  for (const viewer of [ada, ben]) {
    const [{ rows }] = (await session.view(viewer)).exercises;
    expect(rows.find((row) => row.userId === ada.id).nextSet.weightKg).toBe(12.5);
  }
  expect(JSON.stringify([heard, await session.join(ben)])).not.toMatch(/83\.3|heartRate/);
});

test("the room learns which set is a record, and that it no longer is", async () => {
  const { session, ada, ben } = await training();
  let state = await session.state(ben);
  (await session.socketOf(ben)).on(
    sessionChanged,
    (change) => (state = applyChange(state, change)),
  );

  const set = await session.log(ada, { actualKg: 105, reps: 3 });
  await expect.poll(() => state.members[0].recordSets).toHaveLength(1);
  await session.undo(ada, set);
  await expect.poll(() => state.members[0].recordSets).toHaveLength(0);
});

test("a set reaches a crewmate on another server", async () => {
  const { session, ada, ben } = await training();
  const other = await world.addServer();
  const socket = await ben.connect(other.url);
  const heard = [];
  socket.on(sessionChanged, (change) => heard.push(change));
  await socket.send(sessionEvents.join, { sessionId: session.id });

  await session.log(ada);

  await expect.poll(() => heard).toMatchObject([{ set: { userId: ada.id } }]);
  await other.stop();
});
