import { topicsChanged } from "@samebar/core/contract/event";
import { sessionsApi } from "@samebar/core/session/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { AS_PRESCRIBED } from "@samebar/core/session/state";
import { DAY, HOUR, MINUTE } from "@samebar/core/time/durations";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { openLobby, startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { beforeEach, expect, test } from "vitest";
import { storeSet } from "./store-set";

const world = useWorld();
beforeEach(() => world.clock.freeze());

const ONE_SET = [{ exerciseId: BENCH, sets: 1 }];
const pair = () => benchCrew(world, { Ada: 100, Ben: 60 });

test("a lobby appears for crewmates, and calls those who are attending", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60, Cy: null });
  const [ada, ben, cy] = members;
  const topics = [];
  (await cy.connect()).on(topicsChanged, (changed) => topics.push(...changed));

  const session = await openLobby(world, crewId, [ada, ben]);

  await expect.poll(() => topics).toContain("sessions");
  const listed = { id: session.id, status: "lobby", present: [{ userId: ada.id, name: "Ada" }] };
  expect(await ben.api(sessionsApi.listOpen)).toMatchObject([{ ...listed, myPresence: "invited" }]);
  expect(await cy.api(sessionsApi.listOpen)).toMatchObject([{ ...listed, myPresence: null }]);
  await world.finishPendingWork();
  expect(world.notifier.sent).toMatchObject([{ userId: ben.id, title: "Iron Circle is starting" }]);
});

test("a crew of one can't open a session", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100 });
  await expect(openLobby(world, crewId, members)).rejects.toThrow(/second member/);
  expect(await members[0].api(sessionsApi.listOpen)).toEqual([]);
});

test("a crew has one open session, even when two members race", async () => {
  const { crewId, members } = await pair();
  const results = await Promise.allSettled(members.map((host) => openLobby(world, crewId, [host])));
  expect(results.map((result) => result.reason?.code).sort()).toEqual(["conflict", undefined]);
});

test("a member is in one session at a time", async () => {
  const { crewId, members } = await pair();
  const [, ben] = members;
  const cy = await world.member("Cy");
  const first = await startSession(world, crewId, members);
  const otherCrewId = await world.crew(cy, ben);
  await expect(openLobby(world, otherCrewId, [ben])).rejects.toThrow(/another session/);
  const second = await openLobby(world, otherCrewId, [cy, ben]);

  await expect(second.join(ben)).rejects.toThrow(/another session/);
  await first.send(ben, sessionEvents.leave);
  expect((await second.join(ben)).state.members[1]).toMatchObject({ presence: "present" });
});

test("only the host starts and ends, and a lobby that is called off has not been trained", async () => {
  const { crewId, members } = await pair();
  const session = await openLobby(world, crewId, members);
  await session.join(members[1]);
  for (const event of [sessionEvents.start, sessionEvents.end]) {
    await expect(session.send(members[1], event)).rejects.toMatchObject({ code: "forbidden" });
  }

  await session.end();

  expect(await session.state()).toMatchObject({ status: "abandoned", startedAt: null });
  await expect(session.start()).rejects.toThrow("This session is over.");
});

test("an end that was queued offline keeps its time", async () => {
  const { crewId, members } = await pair();
  const session = await startSession(world, crewId, members);
  const endedAt = world.clock.now() + HOUR;
  world.clock.advance(2 * HOUR);
  await session.send(members[0], sessionEvents.end, { endedAt });
  expect(await session.state()).toMatchObject({ status: "ended", endedAt });
});

test("a session that its host ended offline counts as ended, however late the phone syncs", async () => {
  const { crewId, members } = await pair();
  const [ada, ben] = members;
  const session = await startSession(world, crewId, members);
  const endedAt = world.clock.now() + HOUR;
  world.clock.advance(DAY);
  await world.runTimedWork();
  await session.log(ada, { doneAt: endedAt - MINUTE });

  const endAs = (member, at) => session.send(member, sessionEvents.end, { endedAt: at });
  await expect(endAs(ben, endedAt)).rejects.toThrow("This session is over.");
  await expect(endAs(ada, world.clock.now())).rejects.toThrow("This session is over.");
  await endAs(ada, endedAt);

  expect(await session.state()).toMatchObject({ status: "ended", endedAt });
});

test("it ends once those present have done all sets, an added one included", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60, Absent: 80 });
  const [ada, ben] = members;
  const session = await openLobby(world, crewId, members, ONE_SET);
  await session.join(ben);
  await session.start();
  const { itemId } = await session.log(ada);
  const adjustment = { ...AS_PRESCRIBED, extraSets: 1, editedAt: 1 };
  await session.send(ada, sessionEvents.adjust, { userId: ada.id, itemId, adjustment });
  await session.correct(ben, await session.log(ben), { reps: 4 });
  await world.finishPendingWork();
  expect(await session.state()).toMatchObject({ status: "live" });

  world.clock.advance(MINUTE);
  await session.log(ada);
  await world.finishPendingWork();

  expect(await session.state()).toMatchObject({ status: "ended", endedAt: world.clock.now() });
  expect(await ada.api(sessionsApi.listOpen)).toEqual([]);
});

test("it ends even if the server stopped just after storing the last set", async () => {
  const { crewId, members } = await pair();
  const [ada, ben] = members;
  const session = await startSession(world, crewId, members, ONE_SET);
  const set = sessionEvents.setDone.payload.parse(await session.log(ada));
  await storeSet(world.ctx, ben.id, { ...set, userId: ben.id, actualKg: 45 });

  await world.runTimedWork();

  expect(await session.state()).toMatchObject({ status: "ended" });
});

test("after 3 hours without a set, a server that has just started abandons it; sets still count", async () => {
  const { crewId, members } = await pair();
  const session = await startSession(world, crewId, members);
  world.clock.advance(2 * HOUR);
  const { doneAt } = await session.log(members[0]);
  world.clock.advance(3 * HOUR - 1);
  await world.runTimedWork();
  expect(await session.state()).toMatchObject({ status: "live" });

  world.clock.advance(1);
  const restarted = await world.addServer();
  await expect.poll(() => session.state()).toMatchObject({ status: "abandoned", endedAt: doneAt });
  await restarted.stop();

  await session.log(members[1]);
  expect((await session.state()).sets).toHaveLength(2);
});

test("a free member's third live session is refused; lobbies and coming back are free", async () => {
  const { crewId, members } = await pair();
  const [, ben] = members;
  world.clock.advance(15 * DAY);
  await (await openLobby(world, crewId, members)).end();
  await (await startSession(world, crewId, members)).end();
  const second = await startSession(world, crewId, members);
  await second.send(ben, sessionEvents.leave);
  await second.join(ben);
  await second.end();

  await expect(openLobby(world, crewId, members)).rejects.toMatchObject({ code: "upgrade_needed" });
  const onTrial = await world.member("Cy");
  const third = await startSession(world, await world.crew(onTrial, ben), [onTrial]);
  await expect(third.join(ben)).rejects.toMatchObject({ code: "upgrade_needed" });
  await second.log(ben);
  expect((await second.state()).sets).toHaveLength(1);
});
