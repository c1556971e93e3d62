import { authApi } from "@samebar/core/auth/contract";
import { crewsApi } from "@samebar/core/crews/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { benchCrew } from "@samebar/dev/testing/lifters";
import { startPhone } from "@samebar/dev/testing/phone";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, onTestFinished, test } from "vitest";

const world = useWorld();

const read = ({ account: { cache } }, endpoint) => cache.client.fetchQuery(cache.read(endpoint));

/** Ada's phone in mid-session, with her crew and lifts stored on it. */
async function usedPhone() {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60 });
  const session = await startSession(world, crewId, members);
  const phone = await startPhone(world, members[0]);
  onTestFinished(phone.close);
  await expect.poll(() => phone.shown.connected).toBe(true);
  await phone.sessions.join(session.id);
  await Promise.all([read(phone, crewsApi.mine), read(phone, recordsApi.listLifts)]);
  await expect.poll(() => [...phone.stored.keys()].join()).toContain("/lifts");
  const { nextSet } = (await session.view()).exercises[0].rows.find(({ name }) => name === "Ada");
  const logSet = () => phone.sessions.logSet(session.id, nextSet, { actualKg: 75, reps: 5 });
  return { phone, ada: members[0], logSet };
}

test("a second account on the same phone sees nothing of the first, offline or online", async () => {
  const { phone, logSet } = await usedPhone();
  phone.link.cut();
  logSet();
  await phone.auth.signOut();
  expect(phone.auth.state.getState()).toEqual({ status: "signed-out" });

  const { token, me } = await world.member("Cleo");
  await phone.auth.signIn({ token, me });
  await phone.restart();

  expect(phone.account.me.getState().name).toBe("Cleo");
  expect([phone.shown.queued, phone.shown.sessions, phone.shown.mySessionId]).toEqual([
    [],
    {},
    null,
  ]);
  await expect(read(phone, crewsApi.mine)).rejects.toMatchObject({ code: "offline" });
  phone.link.restore();
  expect(await read(phone, recordsApi.listLifts)).toEqual([]);
});

test("deleting the account clears the phone, and offline it changes nothing", async () => {
  const { phone, logSet } = await usedPhone();
  phone.link.cut();
  await expect.poll(() => phone.shown.connected).toBe(false);
  logSet();
  await expect(phone.auth.deleteAccount(phone.account)).rejects.toMatchObject({ code: "offline" });
  expect(phone.shown.queued).toHaveLength(1);

  phone.link.restore();
  await phone.auth.deleteAccount(phone.account);
  await world.finishPendingWork();
  expect(phone.auth.state.getState().status).toBe("signed-out");
  expect([...phone.stored.keys()]).toEqual([]);
});

test("a phone that is signed out from elsewhere notices by itself", async () => {
  const { phone, ada } = await usedPhone();
  await ada.api(authApi.signOutEverywhere);
  await expect
    .poll(phone.auth.state.getState)
    .toEqual({ status: "signed-out", tokenRefused: true });
});
