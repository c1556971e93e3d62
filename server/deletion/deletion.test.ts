import { accountApi } from "@samebar/core/account/contract";
import { authApi } from "@samebar/core/auth/contract";
import { crewsApi } from "@samebar/core/crews/contract";
import { deletionApi } from "@samebar/core/deletion/contract";
import { exportApi } from "@samebar/core/export/contract";
import { gymsApi } from "@samebar/core/gyms/contract";
import { historyApi } from "@samebar/core/history/contract";
import { invitesApi } from "@samebar/core/invites/contract";
import { notificationsApi } from "@samebar/core/notifications/contract";
import { peopleApi } from "@samebar/core/people/contract";
import { referralsApi } from "@samebar/core/referrals/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { castMembers, privateFactsIn, setScene } from "@samebar/dev/testing/access/scene";
import { importHistory } from "@samebar/dev/testing/imports";
import { startSession } from "@samebar/dev/testing/sessions";
import { dumpTables, listTables } from "@samebar/dev/testing/tables";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, onTestFinished, test } from "vitest";
import { closeAccount } from "./close-account";
import { SESSIONS_PER_STATEMENT } from "./erase-account";

const world = useWorld();

async function tablesWhere(holds) {
  await world.finishPendingWork();
  const dump = await dumpTables(world.ctx, await listTables(world.ctx));
  return Object.keys(dump).filter((table) => holds(dump[table]));
}
const tablesNaming = ({ id, name, email }) =>
  tablesWhere((rows) =>
    [id, name, email].some((trace) => rows.toLowerCase().includes(trace.toLowerCase())),
  );

async function post(path, form) {
  const response = await fetch(world.url + path, {
    method: "POST",
    body: new URLSearchParams(form),
  });
  return { status: response.status, page: await response.text() };
}

test("deleting in mid-session leaves no trace in any table, and crewmates lose nothing", async () => {
  const { owner, member, stranger, latecomer, crewId, past, live } = await setScene(
    world,
    await castMembers(world),
  );
  await live.send(owner, sessionEvents.bringAlong, { userId: latecomer.id });
  await live.log(owner, { userId: latecomer.id });
  await stranger.api(referralsApi.enterCode, { body: await owner.api(referralsApi.mine) });
  await owner.api(referralsApi.enterCode, { body: await member.api(referralsApi.mine) });
  await owner.api(invitesApi.invitePerson, { params: { crewId }, body: { personId: stranger.id } });
  const garage = { name: "The Garage", position: { lat: 56.003, lon: 10.001 } };
  await owner.api(gymsApi.choose, { body: await owner.api(gymsApi.add, { body: garage }) });
  await latecomer.api(peopleApi.block, { params: { personId: owner.id } });
  await importHistory(world, owner, { fileName: `${owner.name}.csv` });
  await owner.api(notificationsApi.register, { body: { token: `push-${owner.id}` } });
  await world.publicApi(authApi.requestCode, { body: { email: owner.email } });
  const setsOf = async (lifter) =>
    (await lifter.api(exportApi.sessions, { query: {} })).sessions.flatMap(({ sets }) => sets);
  const kept = [await setsOf(member), await setsOf(latecomer)];
  expect((await tablesNaming(owner)).length).toBeGreaterThan(20);
  const socket = await owner.connect();

  await owner.api(deletionApi.deleteAccount);

  expect(await tablesNaming(owner)).toEqual([]);
  expect(await tablesWhere((rows) => privateFactsIn(rows).length > 0)).toEqual([]);
  await expect(owner.api(accountApi.me)).rejects.toMatchObject({ code: "signed_out" });
  await expect.poll(() => socket.connected.getState()).toBe(false);
  expect([await setsOf(member), await setsOf(latecomer)]).toEqual(kept);
  expect(await member.api(crewsApi.mine)).toMatchObject([{ ownerId: member.id }]);
  expect(await live.state(member)).toMatchObject({ status: "live", hostId: member.id });
  expect(await member.api(historyApi.session, { params: { sessionId: past.id } })).toMatchObject({
    members: [{ name: "Mia" }, { name: "Rex" }],
    formerMembers: 1,
  });
});

test("a session and its crew go with the last of their members", async () => {
  const lifters = [await world.member("Ada"), await world.member("Bo")];
  const crewId = await world.crew(...lifters);
  const session = await startSession(world, crewId, lifters);
  const { workoutId } = await session.state();
  for (const lifter of lifters) await session.log(lifter);

  for (const lifter of lifters) {
    await lifter.api(deletionApi.deleteAccount);
    await world.finishPendingWork();
  }
  expect(
    await tablesWhere((rows) => [crewId, session.id, workoutId].some((id) => rows.includes(id))),
  ).toEqual([]);
});

test("a history that takes several statements goes to its last session", async () => {
  const veteran = await world.member("Vera Veteran");
  await world.ctx.pool.query(
    `with planned as (
       insert into workouts (kind, split, muscle_groups, equipment, created_at)
       select 'session', 'push', '{}', '{}', $3 from generate_series(0, $2) returning id
     ), held as (
       insert into sessions (workout_id, status, started_at)
       select id, 'ended', $3 from planned returning id
     ) insert into session_members (session_id, user_id, presence) select id, $1, 'left' from held`,
    [veteran.id, 2 * SESSIONS_PER_STATEMENT, "2011-11-11"],
  );
  await veteran.api(deletionApi.deleteAccount);
  expect(await tablesWhere((rows) => rows.includes("2011-11-11"))).toEqual([]);
  expect(await tablesNaming(veteran)).toEqual([]);
});

test("a recap that waits for another try goes too", async () => {
  const reader = await world.member("Rita Reader", { recapOptIn: true });
  world.inbox.refusedAddresses.add(reader.email);
  world.clock.advance(8 * DAY);
  onTestFinished(world.clock.reset);
  await world.runTimedWork();
  expect(await tablesNaming(reader)).toContainEqual(expect.stringMatching(/^graphile_worker/));

  await reader.api(deletionApi.deleteAccount);

  expect(await tablesNaming(reader)).toEqual([]);
});

test("a deletion that a stopping server left unfinished is finished by the next", async () => {
  const leaver = await world.member("Ingrid Interrupted");
  await world.crew(leaver, await world.member("Bo"));
  await closeAccount({ ...world.ctx, background: { run: () => undefined } }, leaver.id);
  await expect(leaver.api(accountApi.me)).rejects.toMatchObject({ code: "signed_out" });
  expect(await tablesNaming(leaver)).toContain("public.crews");

  world.clock.advance(MINUTE);
  const restarted = await world.addServer();
  expect(await tablesNaming(leaver)).toEqual([]);
  await restarted.stop();
});

test("the web page deletes only with a deletion code, and the address can then start afresh", async () => {
  const leaver = await world.member("Wanda Webb");
  const { email } = leaver;
  const signInCode = () =>
    world
      .publicApi(authApi.requestCode, { body: { email } })
      .then(() => world.inbox.codeFor(email));
  expect(await post("/delete-account/confirm", { email, code: await signInCode() })).toMatchObject({
    status: 410,
  });

  await post("/delete-account", { email: ` ${email.toUpperCase()} ` });
  const { page } = await post("/delete-account/confirm", {
    email,
    code: world.inbox.codeFor(email),
  });
  expect(page).toContain("Your account is deleted");
  expect(await tablesNaming(leaver)).toEqual([]);

  const { me } = await world.publicApi(authApi.signIn, {
    body: { email, code: await signInCode(), deviceName: "Phone" },
  });
  expect(me).toMatchObject({ hasProfile: false, id: expect.not.stringMatching(leaver.id) });
});

test("the web page reveals nothing about who has an account, and keeps typed text as text", async () => {
  const { email } = await world.member("Ada");
  const answerTo = async (address) =>
    (await post("/delete-account", { email: address })).page.replaceAll(address, "");
  expect(await answerTo("nobody@example.com")).toBe(await answerTo(email));

  expect(await post("/delete-account", { email: '"><b>' })).toEqual({
    status: 400,
    page: expect.stringContaining('value="&quot;&gt;&lt;b&gt;"'),
  });
});
