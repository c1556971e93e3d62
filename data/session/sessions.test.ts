import { crewsApi } from "@samebar/core/crews/contract";
import { HOUR, MINUTE } from "@samebar/core/time/durations";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { startPhone } from "@samebar/dev/testing/phone";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { issueToken } from "@samebar/server/auth/devices";
import { devices } from "@samebar/server/db/tables/auth";
import { setLogs } from "@samebar/server/db/tables/session";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

const world = useWorld();

/** Ada hosts on a phone that runs the data layer. Ben trains with her over a bare socket. */
async function training(items?) {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60 });
  const [ada, ben] = members;
  const session = await startSession(world, crewId, members, items);
  const phone = await startPhone(world, ada);
  onTestFinished(phone.close);
  await expect.poll(() => phone.shown.connected).toBe(true);
  await phone.sessions.join(session.id);

  const shown = () => phone.shown.sessions[session.id];
  const myRow = () => {
    const { exercises, myItemId } = shown().view;
    return exercises
      .find(({ item }) => item.id === myItemId)
      .rows.find((row) => row.userId === ada.id);
  };
  return {
    ...{ crewId, session, phone, ada, ben, shown, myRow },
    tapDone: (lifted = {}, set = myRow().nextSet) =>
      phone.sessions.logSet(session.id, set, { actualKg: set.weightKg, reps: set.reps, ...lifted }),
    async goOffline() {
      phone.link.cut();
      await expect.poll(() => phone.shown.connected).toBe(false);
    },
    synced: () => expect.poll(() => phone.shown.queued).toEqual([]),
    stored: () =>
      world.db
        .select()
        .from(setLogs)
        .where(eq(setLogs.sessionId, session.id))
        .orderBy(setLogs.doneAt, setLogs.setNo),
  };
}

test("a whole workout is done offline, through a restart, and arrives with its times", async () => {
  const items = [
    { exerciseId: BENCH, sets: 1 },
    { exerciseId: "barbell-row", sets: 2 },
    "leg-press",
  ];
  const { session, phone, shown, myRow, tapDone, goOffline, stored } = await training(items);
  await goOffline();

  const sets = [tapDone(), tapDone({ actualKg: 60, reps: 10 })];
  await phone.sessions.saved();
  await phone.restart();
  expect(phone.shown).toMatchObject({ mySessionId: session.id, connected: false });
  expect(shown().view.currentItemId).toBe(shown().state.items[1].id);
  expect(myRow().nextSet).toMatchObject({ setNo: 2, targetKg: 60 });
  world.clock.advance(2 * MINUTE);
  sets.push(tapDone());
  phone.sessions.adjust(session.id, myRow().nextSet, { skipped: true });
  expect(shown().view.myItemId).toBeNull();
  phone.sessions.end(session.id);
  expect(phone.shown.mySessionId).toBeNull();

  world.clock.advance(HOUR);
  phone.link.restore();

  await expect.poll(() => session.state()).toMatchObject({ status: "ended" });
  expect(await stored()).toMatchObject(sets.map(({ doneAt }) => ({ doneAt })));
  await expect
    .poll(() => [...phone.stored.keys()].filter((key) => !key.includes("cache")))
    .toEqual([]);
});

test("sets queued when the token expires arrive after sign-in, and another account never sees them", async () => {
  const { phone, ada, ben, tapDone, goOffline, stored } = await training();
  await goOffline();
  for (let count = 0; count < 3; count++) tapDone();
  await world.db.delete(devices).where(eq(devices.userId, ada.id));
  phone.link.restore();
  await expect.poll(() => phone.auth.state.getState().status).toBe("signed-out");

  await phone.auth.signIn({ token: ben.token, me: ben.me });
  await expect.poll(() => phone.shown).toMatchObject({ restored: true, connected: true });
  expect([phone.shown.queued, phone.shown.sessions, await stored()]).toEqual([[], {}, []]);
  await phone.auth.signOut();

  await phone.auth.signIn({ token: await issueToken(world.ctx, ada.id, "Phone"), me: ada.me });
  await phone.sessions.ready;
  await expect.poll(stored).toMatchObject(Array(3).fill({ userId: ada.id, loggedBy: ada.id }));
});

test("a set whose acknowledgement is lost is stored once, and never leaves the screen", async () => {
  const { phone, myRow, tapDone, synced, stored } = await training();
  phone.link.loseReplies();
  tapDone();
  const counts = new Set();
  phone.sessions.store.subscribe(() => counts.add(myRow().sets.length));
  await expect.poll(stored).toHaveLength(1);
  expect(phone.shown.queued).toHaveLength(1);

  phone.link.cut();
  phone.link.restore();

  await synced();
  expect([(await stored()).length, [...counts]]).toEqual([1, [1]]);
});

test("Done on both watch and phone is one set, and a repeat of it doesn't cancel an undo", async () => {
  const { session, phone, myRow, tapDone, synced, stored } = await training();
  const [planned, press] = [
    myRow().nextSet,
    { doneAt: world.clock.now() - MINUTE, heartRate: 140 },
  ];
  const set = tapDone(press, planned);
  expect(tapDone({}, planned)).toBeNull();

  phone.sessions.undoSet(session.id, set);
  expect(tapDone(press, planned)).toBeNull();

  await synced();
  expect(await stored()).toMatchObject([{ ...press, undone: true }]);
});

test("a set that is logged again after the clock went back still wins over its undo", async () => {
  const { session, phone, tapDone, synced, stored } = await training();
  phone.sessions.undoSet(session.id, tapDone());
  await synced();
  phone.faults.clockAheadMs = -HOUR;

  tapDone({ reps: 7 });

  await synced();
  expect(await stored()).toMatchObject([{ reps: 7, undone: false }]);
});

test("a refused set blocks no other, outlives a restart, and can be fixed or discarded", async () => {
  const { session, phone, myRow, tapDone, synced, stored } = await training();
  const [first, second, third] = myRow().toCome;
  tapDone({ reps: 99 }, first);
  tapDone({ actualKg: 1000 }, second);
  tapDone({}, third);
  await synced();
  await phone.sessions.saved();
  await phone.restart();
  await expect
    .poll(() => phone.shown.refused)
    .toMatchObject([{ message: "Enter 1–50 reps." }, { message: "Enter 0–500 kg." }]);

  const [fixable, hopeless] = phone.shown.refused;
  phone.sessions.correctSet(session.id, fixable.set, { reps: 9 });
  phone.sessions.discard(hopeless);

  await synced();
  expect(phone.shown.refused).toEqual([]);
  expect(await stored()).toMatchObject([{ setNo: 1, reps: 9 }, { setNo: 3 }]);
});

test("a full phone says so, keeps sets in memory, and stores them once there is room", async () => {
  const { phone, tapDone, goOffline, stored } = await training();
  await goOffline();
  phone.faults.storageFull = true;
  tapDone();
  await expect.poll(() => phone.shown.storageFull).toBe(true);

  phone.faults.storageFull = false;
  await expect.poll(() => phone.shown.storageFull).toBe(false);
  await phone.restart();
  phone.link.restore();

  await expect.poll(stored).toHaveLength(1);
});

test("a crewmate's set changes only their row", async () => {
  const { session, ben, shown } = await training();
  const before = shown();
  await session.log(ben);
  await expect.poll(() => shown().state.sets).toHaveLength(1);

  const kept = shown().view.exercises.map(({ rows }, at) =>
    rows.map((row) => before.view.exercises[at].rows.includes(row)),
  );
  expect(kept).toEqual([
    [false, true],
    [true, true],
    [true, true],
  ]);
  expect(shown().state.items).toBe(before.state.items);
});

test("a set from History is corrected offline, through the same queue", async () => {
  const { session, phone, tapDone, goOffline, synced, stored } = await training();
  const set = tapDone();
  await synced();
  await session.end();
  await expect.poll(() => phone.shown.sessions).toEqual({});
  await goOffline();

  phone.sessions.correctSet(session.id, set, { actualKg: 70 });
  phone.link.restore();

  await synced();
  expect(await stored()).toMatchObject([{ actualKg: 70, doneAt: set.doneAt }]);
});

test("offline, Home follows a leave, a change of mind and an end", async () => {
  const { session, phone, goOffline } = await training();
  const listing = () => phone.shown.listings[session.id];
  await goOffline();

  phone.sessions.leave(session.id);
  expect(listing()).toMatchObject({ myPresence: "left", present: [{ name: "Ben" }] });
  await phone.sessions.join(session.id);
  expect(listing()).toMatchObject({ myPresence: "present" });
  phone.sessions.end(session.id);
  expect(listing()).toBeNull();
});

test("a member who leaves the crew elsewhere loses sight of its session at once", async () => {
  const { crewId, session, phone, ada } = await training();
  phone.sessions.follow(session.id);
  await ada.api(crewsApi.leave, { params: { crewId } });

  await expect.poll(() => phone.shown.errors[session.id]?.code).toBe("not_found");
  expect([phone.shown.sessions, phone.shown.mySessionId]).toEqual([{}, null]);
});

test("the app doesn't open into a session that was left alone for hours", async () => {
  const { phone, tapDone, goOffline } = await training();
  await goOffline();
  tapDone();
  await phone.sessions.saved();

  world.clock.advance(3 * HOUR);
  await phone.restart();

  expect([phone.shown.mySessionId, phone.shown.queued.length]).toEqual([null, 1]);
});
