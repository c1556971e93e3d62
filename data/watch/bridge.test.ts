import { accountApi } from "@samebar/core/account/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { HOUR, MINUTE, SECOND } from "@samebar/core/time/durations";
import { toKg } from "@samebar/core/weights/units";
import { createWrist, faceOf } from "@samebar/dev/app/wrist";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { startPhone } from "@samebar/dev/testing/phone";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { setLogs } from "@samebar/server/db/tables/session";
import { and, eq } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { watchBridgeOf } from "./bridge";

const world = useWorld();

const ITEMS = [
  { exerciseId: BENCH, sets: 3, reps: 5, pct1rm: 0.75, restSec: 90 },
  { exerciseId: "barbell-row", sets: 1 },
];
const alerts = { permission: async () => "granted", schedule: vi.fn(), cancel: vi.fn() };

/** Ada trains with Ben, who hosts. Her watch is joined to her phone by a radio that can go silent. */
async function training(items = ITEMS) {
  const { crewId, members } = await benchCrew(world, { Ben: 60, Ada: 100 });
  const [ben, ada] = members;
  const session = await startSession(world, crewId, members, items);
  const phone = await startPhone(world, ada);
  onTestFinished(phone.close);
  await expect.poll(() => phone.shown.connected).toBe(true);
  await phone.sessions.join(session.id);

  const radio = { inReach: true, state: "", listeners: new Set() };
  const toPhone = (text) => radio.inReach && radio.listeners.forEach((hear) => hear(text));
  const wrist = createWrist(world.clock, toPhone);
  const health = {
    permission: vi.fn(async () => "granted"),
    requestPermission: vi.fn(),
    saveWorkout: vi.fn(),
  };
  const watch = {
    health,
    async show(state) {
      radio.state = state;
      if (radio.inReach) queueMicrotask(() => wrist.receive(state));
    },
    onMessage(hear) {
      radio.listeners.add(hear);
      return () => radio.listeners.delete(hear);
    },
  };
  const bridge = () => watchBridgeOf(phone.account, watch, alerts);
  const face = () => faceOf(wrist.memory.getState(), world.clock.now());
  const kept = () => wrist.memory.getState().presses;
  bridge();
  await expect.poll(() => face().set).toBeDefined();

  return {
    ...{ session, phone, ada, ben, radio, toPhone, wrist, health, bridge, face, kept },
    pressDone(bpm = null) {
      wrist.pressDone(bpm);
      return JSON.parse(kept().at(-1).text);
    },
    tapDoneOnPhone(actualKg) {
      const row = phone.shown.sessions[session.id].view.exercises[0].rows.at(-1);
      return phone.sessions.logSet(session.id, row.nextSet, { actualKg, reps: 5 });
    },
    comeBack() {
      radio.inReach = true;
      wrist.receive(radio.state);
    },
    /** Ada's sets, once neither her watch nor her phone has anything left to send. */
    async stored() {
      await expect.poll(() => [...kept(), ...phone.shown.queued]).toEqual([]);
      const hers = and(eq(setLogs.sessionId, session.id), eq(setLogs.userId, ada.id));
      return world.db.select().from(setLogs).where(hers).orderBy(setLogs.setNo);
    },
  };
}

test("watch: it shows my set, plates and who is up, in my unit and for the exercise on screen", async () => {
  const { session, phone, ada, ben, bridge, face } = await training();
  expect(face().set).toMatchObject({
    place: "Set 1 of 3",
    figure: "75",
    suffix: "kg × 5",
    hint: "per side: 25 + 2.5",
    turn: "Ben is up",
  });
  await session.log(ben);
  await expect.poll(() => face().set.turn).toBe("Your turn");

  await session.send(ben, sessionEvents.setOneBar, { oneBar: true });
  await expect.poll(() => face().set.hint).toMatch(/add/i);

  const body = { unit: "lb", barKg: toKg(45, "lb"), minPlateKg: toKg(2.5, "lb") };
  await ada.api(accountApi.update, { body });
  await expect.poll(() => face().set).toMatchObject({ figure: "165", suffix: "lb × 5" });

  const [bench, row] = (await session.state()).items;
  const chosen = { exerciseId: BENCH, setNo: 1, weightKg: 175 };
  phone.sessions.adjust(session.id, { userId: ada.id, itemId: bench.id }, { chosen });
  await expect
    .poll(() => face().set)
    .toMatchObject({ hint: "Confirm it on your phone", ticket: null });

  bridge().shownItemId.setState(row.id);
  await expect
    .poll(() => face().set)
    .toMatchObject({ hint: "Enter a weight on your phone", ticket: null });
});

test("watch: my next exercise waits for a crewmate's last set, as the phone does", async () => {
  const { session, ada, ben, bridge, face } = await training([{ ...ITEMS[0], sets: 1 }, ITEMS[1]]);
  bridge().shownItemId.setState((await session.state()).items[0].id);
  await session.log(ben, { item: 1, actualKg: 40 });
  await session.log(ada);
  await expect.poll(() => face().set).toMatchObject({ exercise: "Barbell row", turn: "Ben is up" });
  await session.log(ben);
  await expect.poll(() => face().set.turn).toBe("Your turn");
});

test("watch: sets done out of reach keep their times through a swap, the end and a restart", async () => {
  const { session, phone, ben, radio, bridge, face, pressDone, comeBack, stored } =
    await training();
  radio.inReach = false;
  const times = [1, 2, 3].map((setNo) => {
    world.clock.advance(2 * MINUTE);
    expect(face().set.place).toBe(`Set ${setNo} of 3`);
    return pressDone().at;
  });
  expect(face()).toMatchObject({ waiting: 3, restEndsAt: times[2] + 90 * SECOND });

  const itemId = (await session.state()).items[0].id;
  await session.send(ben, sessionEvents.swap, { itemId, exerciseId: "dumbbell-bench-press" });
  await session.end();
  await expect.poll(() => phone.shown.mySessionId).toBeNull();
  await phone.sessions.saved();
  world.clock.advance(20 * HOUR);
  await phone.restart();
  comeBack();
  bridge();

  expect(await stored()).toMatchObject(
    times.map((doneAt) => ({ doneAt, exerciseId: BENCH, actualKg: 75, reps: 5 })),
  );
  expect(face().notice.title).toBe("No session");
});

test.each(["during the session", "after its end"])(
  "watch: Done on both devices is one set with its original time, also heard %s",
  async (when) => {
    const { session, phone, radio, pressDone, tapDoneOnPhone, comeBack, stored } = await training();
    radio.inReach = false;
    const { doneAt } = tapDoneOnPhone(80);
    await stored();
    world.clock.advance(5 * SECOND);
    pressDone();
    if (when === "after its end") {
      await session.end();
      await expect.poll(() => phone.shown.sessions).toEqual({});
    }
    comeBack();
    expect(await stored()).toMatchObject([{ doneAt, actualKg: 80 }]);
  },
);

test("watch: a malformed or stale message logs no wrong set", async () => {
  const { session, phone, radio, toPhone, face, pressDone, tapDoneOnPhone, comeBack, stored } =
    await training();
  radio.inReach = false;
  const press = pressDone();
  const withTicket = (change) => JSON.stringify({ ...JSON.parse(press.ticket), ...change });
  const changes = [
    { version: 2 },
    { kind: "undo" },
    { at: "now" },
    { ticket: "{" },
    { ticket: withTicket({ weightKg: 1000 }) },
    { ticket: withTicket({ reps: 0 }) },
  ];
  radio.inReach = true;
  ["", "null", "[]", "{"].forEach(toPhone);
  changes.forEach((change, id) => toPhone(JSON.stringify({ ...press, id: `${id}`, ...change })));
  await phone.sessions.saved();
  expect(phone.shown.sessions[session.id].state.sets).toEqual([]);

  // The press is older than this undo.
  radio.inReach = false;
  phone.sessions.undoSet(session.id, tapDoneOnPhone(75));
  comeBack();
  expect(await stored()).toMatchObject([{ undone: true }]);

  const { ticket } = face().set;
  radio.inReach = false;
  await session.end();
  await expect.poll(() => phone.shown.mySessionId).toBeNull();
  world.clock.advance(4 * HOUR);
  expect(face().set).toBeUndefined();
  radio.inReach = true;
  toPhone(JSON.stringify({ ...press, ticket, id: "stray", at: world.clock.now() }));
  await expect.poll(() => radio.state).toContain("stray");
  expect(await stored()).toMatchObject([{ undone: true }]);
});

test("watch: it keeps a press while another account is signed in or the phone can't store it", async () => {
  const { phone, ada, ben, radio, bridge, face, kept, pressDone, comeBack, stored } =
    await training();
  radio.inReach = false;
  const { at } = pressDone();
  await phone.sessions.saved();
  await phone.auth.signIn({ token: ben.token, me: ben.me });
  comeBack();
  expect(face().notice.title).toBe("Signed out");
  bridge();
  await expect.poll(() => face().notice.title).toBe("No session");
  expect(phone.shown.queued).toEqual([]);

  phone.link.cut();
  phone.faults.storageFull = true;
  await phone.auth.signIn({ token: ada.token, me: ada.me });
  bridge();
  await expect.poll(() => phone.shown).toMatchObject({ storageFull: true, queued: [{}] });
  expect(kept()).toHaveLength(1);

  await phone.restart();
  phone.faults.storageFull = false;
  phone.link.restore();
  bridge();
  expect(await stored()).toMatchObject([{ doneAt: at, loggedBy: ada.id }]);
});

test("watch: heart rate takes both my agreement and the system's permission, and goes stale", async () => {
  const { ada, ben, wrist, health, bridge, face, pressDone, stored } = await training();
  wrist.reportHeartRate(131);
  expect(bridge().heartRateOf(ada.id)).toBeNull();
  pressDone(131);
  await stored();

  health.permission.mockResolvedValueOnce("denied");
  await bridge().health.choose(true);
  pressDone(132);
  await stored();
  expect(face().readsHeartRate).toBe(false);

  await bridge().health.choose(true);
  pressDone(133);
  expect((await stored()).map((set) => set.heartRate)).toEqual([null, null, 133]);
  wrist.reportHeartRate(134);
  expect(bridge().heartRateOf(ada.id)).toBe(134);
  expect(bridge().heartRateOf(ben.id)).toBeNull();
  world.clock.advance(MINUTE);
  expect(bridge().heartRateOf(ada.id)).toBeNull();
});

test("watch: my workout goes to the health store, also if it ended while the app was closed", async () => {
  const { session, phone, health, bridge, pressDone, stored } = await training();
  await bridge().health.choose(true);
  world.clock.advance(10 * MINUTE);
  const { at } = pressDone(0);
  expect(await stored()).toMatchObject([{ heartRate: null }]);

  phone.link.cut();
  await session.end();
  await phone.restart();
  bridge();
  expect(health.saveWorkout).not.toHaveBeenCalled();
  phone.link.restore();

  const { id, title, startedAt } = await session.state();
  await expect
    .poll(() => health.saveWorkout.mock.calls)
    .toEqual([[{ id, title, startedAt, endedAt: at }]]);
});
