import { randomUUID } from "node:crypto";
import { crewsApi } from "@samebar/core/crews/contract";
import { sessionChanged, sessionEvents } from "@samebar/core/session/events";
import { AS_PRESCRIBED } from "@samebar/core/session/state";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { BENCH, benchCrew, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { openLobby, startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { beforeEach, describe, expect, test } from "vitest";
import { eraseFromSessions } from "./crew-changes";

const world = useWorld();
beforeEach(() => world.clock.freeze());

async function trio(joining = 3) {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 80, Cy: 60 });
  const session = await startSession(world, crewId, members.slice(0, joining));
  const [ada, ben, cy] = members;
  return { crewId, session, ada, ben, cy };
}

const names = ({ rows }) => rows.map((row) => row.name);

test("a latecomer goes last, with their own target", async () => {
  const { session, cy } = await trio(2);
  await session.join(cy);
  const [bench] = (await session.view()).exercises;
  expect(bench.rows.map((row) => [row.name, row.targetKg])).toEqual([
    ["Ben", 60],
    ["Ada", 75],
    ["Cy", 45],
  ]);
});

test("a second device of the same account changes nothing", async () => {
  const { session, ben } = await trio();
  const before = await session.state();
  const { state } = await (await ben.connect()).send(sessionEvents.join, { sessionId: session.id });
  expect(state).toEqual(before);
});

test("the host role passes to the earliest joined, and the last to leave ends the session", async () => {
  const { session, ada, ben, cy } = await trio();
  await session.log(ada);
  await session.send(ada, sessionEvents.leave);
  expect(await session.state()).toMatchObject({ hostId: ben.id });
  await session.join(ada);
  expect(await session.state()).toMatchObject({ hostId: ben.id });

  for (const member of [ben, cy, ada]) await session.send(member, sessionEvents.leave);
  expect(await session.state()).toMatchObject({ status: "ended" });
});

test("a locked phone is not leaving; the next in line takes over after 10 silent minutes", async () => {
  const { session, ada, ben, cy } = await trio();
  const mayTakeOver = async (member) =>
    (await session.send(member, sessionEvents.pulse)).mayTakeOver;
  world.clock.advance(5 * MINUTE);
  await session.log(ada);
  await session.disconnect();

  world.clock.advance(10 * MINUTE - 1);
  await expect(session.send(ben, sessionEvents.takeOver)).rejects.toMatchObject({
    code: "forbidden",
  });
  world.clock.advance(1);
  expect([await mayTakeOver(ben), await mayTakeOver(cy)]).toEqual([true, false]);
  await expect(session.send(cy, sessionEvents.takeOver)).rejects.toMatchObject({
    code: "forbidden",
  });
  await session.send(ben, sessionEvents.takeOver);

  const { hostId, members } = await session.state(ben);
  expect([hostId, members[0].presence]).toEqual([ben.id, "present"]);
});

test("anyone present swaps; only the host reorders, adds, removes and turns on One bar", async () => {
  const { session, ada, ben, cy } = await trio(2);
  const [bench, row, squat] = (await session.state()).items.map(({ id }) => id);
  const prescription = { sets: 2, reps: 10, pct1rm: 0.5, restSec: 60 };
  for (const [event, payload] of [
    [sessionEvents.addItem, { exerciseId: BENCH, prescription }],
    [sessionEvents.reorder, { itemIds: [squat, row, bench] }],
    [sessionEvents.removeItem, { itemId: bench }],
    [sessionEvents.setOneBar, { oneBar: true }],
  ]) {
    await expect(session.send(ben, event, payload)).rejects.toThrow("Only the host can do that.");
    await session.send(ada, event, payload);
  }
  const swap = { itemId: row, exerciseId: "pull-up" };
  await expect(session.send(cy, sessionEvents.swap, swap)).rejects.toThrow(
    "Join the session first.",
  );
  await expect(
    session.send(ben, sessionEvents.swap, { ...swap, exerciseId: "levitation" }),
  ).rejects.toMatchObject({ code: expect.stringMatching(/invalid|not_found/) });
  await session.send(ben, sessionEvents.swap, swap);

  const { exercises } = await session.view(ben);
  expect(exercises.map(({ item }) => item.exercise.id)).toEqual([
    "barbell-back-squat",
    "pull-up",
    BENCH,
  ]);
  expect(exercises[1].item.swappedFrom).toMatchObject([{ id: "barbell-row" }]);
  expect(exercises[2].rows.map(({ targetKg }) => targetKg).sort()).toEqual([40, 50]);
  expect(await session.state()).toMatchObject({ oneBar: true });
});

test("an outsider gets nothing from any event, and disturbs nobody", async () => {
  const { session, ada } = await trio();
  const eve = await world.member("Eve");
  const heard = [];
  (await session.socketOf(eve)).on(sessionChanged, (change) => heard.push(change));
  const set = await session.log(ada);
  const before = await session.state();
  const payload = {
    ...set,
    userId: eve.id,
    itemIds: [],
    oneBar: true,
    adjustment: AS_PRESCRIBED,
    prescription: before.items[0],
  };

  const { unfollow, ...events } = sessionEvents;
  for (const event of Object.values(events)) {
    for (const sessionId of [session.id, randomUUID()]) {
      await expect(
        session.send(eve, event, { ...payload, sessionId }),
        event.name,
      ).rejects.toMatchObject({ code: "not_found" });
    }
  }

  expect(await session.state()).toEqual(before);
  await session.log(ada);
  await session.send(eve, unfollow);
  expect(heard).toEqual([]);
});

test("a 1RM entered in the lobby gives a target and a place in the order", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: null });
  const [, ben] = members;
  const session = await openLobby(world, crewId, members);
  await session.join(ben);
  expect(names((await session.view()).exercises[0])).toEqual(["Ada", "Ben"]);

  await enterOneRepMaxes(ben, { [BENCH]: 60 });

  expect((await session.view()).exercises[0].rows[0]).toMatchObject({ name: "Ben", targetKg: 45 });
});

test("a member who is out of the crew hears no more, but their queued sets arrive", async () => {
  const { crewId, session, ada, ben } = await trio();
  const set = await session.log(ben);
  const heard = [];
  (await session.socketOf(ben)).on(sessionChanged, (change) => heard.push(change));

  await ada.api(crewsApi.removeMember, { params: { crewId, memberId: ben.id } });
  await session.log(ada);
  await session.send(ben, sessionEvents.setDone, { ...set, setNo: 2 });

  await expect(session.join(ben)).rejects.toMatchObject({ code: "not_found" });
  expect(heard).toEqual([]);
  const { members, sets } = await session.state();
  expect([members[1].presence, sets.length]).toEqual(["left", 3]);
});

test("a host who deletes their account is gone from the session, which goes on", async () => {
  const { session, ada, ben } = await trio();
  await session.log(ada);
  await eraseFromSessions(world.ctx, ada.id);
  expect(await session.state(ben)).toMatchObject({
    status: "live",
    hostId: ben.id,
    sets: [],
    members: [{ name: "Ben" }, { name: "Cy" }],
  });
});

test("deleting a crew frees its members for other sessions", async () => {
  const { crewId, session, ada, ben } = await trio();
  await session.log(ada);
  await ada.api(crewsApi.delete, { params: { crewId } });
  const next = await startSession(world, await world.crew(ben, ada), [ben, ada]);
  expect(await next.state()).toMatchObject({ status: "live" });
});

describe("one phone", () => {
  const allowLogging = (member, crewId, crewMayLog) =>
    member.api(crewsApi.allowLogging, { params: { crewId }, body: { crewMayLog } });

  test("the crew logs for a member who allows it, until they withdraw that", async () => {
    const { crewId, session, ada, ben, cy } = await trio(2);
    const bringCy = () => session.send(ada, sessionEvents.bringAlong, { userId: cy.id });
    await expect(bringCy()).rejects.toMatchObject({ code: "forbidden" });
    await allowLogging(cy, crewId, true);
    await bringCy();

    const set = await session.log(ben, { userId: cy.id });
    expect((await session.state()).sets).toMatchObject([
      { userId: cy.id, loggedBy: ben.id, actualKg: 45 },
    ]);

    await allowLogging(cy, crewId, false);
    await expect(session.undo(ben, set)).rejects.toMatchObject({ code: "forbidden" });
    await session.correct(cy, set, { reps: 4 });
    const { sets, members } = await session.state();
    expect([sets[0].reps, sets[0].undone, members[2].presence]).toEqual([4, false, "left"]);
  });

  test("someone without a phone never becomes the host", async () => {
    const { crewId, session, ada, ben, cy } = await trio(1);
    await allowLogging(ben, crewId, true);
    await session.send(ada, sessionEvents.bringAlong, { userId: ben.id });
    await session.join(cy);
    await session.send(ada, sessionEvents.leave);
    expect(await session.state()).toMatchObject({ hostId: cy.id });
  });

  test("plan limits apply as if they had joined", async () => {
    const ben = await world.member("Ben");
    world.clock.advance(15 * DAY);
    const ada = await world.member("Ada");
    const crewId = await world.crew(ada, ben);
    await allowLogging(ben, crewId, true);
    const trainWithBen = async () => {
      const session = await startSession(world, crewId, [ada]);
      await session
        .send(ada, sessionEvents.bringAlong, { userId: ben.id })
        .finally(() => session.end());
    };

    await trainWithBen();
    await trainWithBen();
    await expect(trainWithBen()).rejects.toThrow("They have no crew sessions left this month.");
  });
});
