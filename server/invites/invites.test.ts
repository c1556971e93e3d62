import { topicsChanged } from "@samebar/core/contract/event";
import { crewsApi } from "@samebar/core/crews/contract";
import { invitesApi } from "@samebar/core/invites/contract";
import { formatShareCode } from "@samebar/core/text/share-code";
import { DAY } from "@samebar/core/time/durations";
import { useWorld } from "@samebar/dev/testing/use-world";
import { afterEach, expect, test } from "vitest";

const world = useWorld();
afterEach(() => world.clock.reset());

async function ownerAndGuest() {
  const [owner, guest] = [await world.member("Ada"), await world.member("Ben")];
  const params = { crewId: await world.crew(owner) };
  const invite = () => owner.api(invitesApi.invitePerson, { params, body: { personId: guest.id } });
  const share = () => owner.api(invitesApi.shareCode, { params });
  return { owner, guest, params, invite, share };
}
const join = (member, code) => member.api(invitesApi.join, { body: { code } });
const accept = (member, { id }) => member.api(invitesApi.accept, { params: { inviteId: id } });

test("a personal invite is sent once, notifies, and is for that person alone", async () => {
  const { owner, guest, params, invite } = await ownerAndGuest();
  await Promise.all([invite(), invite()]);
  const received = await guest.api(invitesApi.received);
  expect(received).toMatchObject([
    { crewName: "Iron Circle", from: { name: "Ada" }, status: "pending" },
  ]);
  await world.finishPendingWork();
  expect(world.notifier.sent.filter(({ userId }) => userId === guest.id)).toHaveLength(1);

  const other = await world.member("Eve");
  const [{ code }] = await owner.api(invitesApi.sent, { params });
  await expect(accept(other, received[0])).rejects.toMatchObject({ code: "not_found" });
  await expect(join(other, code)).rejects.toMatchObject({ code: "not_found" });

  await accept(guest, received[0]);
  expect(await owner.api(invitesApi.sent, { params })).toMatchObject([{ status: "accepted" }]);
  await owner.api(crewsApi.removeMember, { params: { ...params, memberId: guest.id } });
  await expect(accept(guest, received[0])).rejects.toMatchObject({ code: "expired" });
});

test("an invite expires at seven days, and a new one replaces it", async () => {
  world.clock.freeze();
  const { guest, invite } = await ownerAndGuest();
  await invite();
  world.clock.advance(7 * DAY - 1);
  expect(await guest.api(invitesApi.received)).toMatchObject([{ status: "pending" }]);
  world.clock.advance(1);
  const [expired] = await guest.api(invitesApi.received);
  expect(expired.status).toBe("expired");
  await expect(accept(guest, expired)).rejects.toThrow("This invite has expired");

  await invite();
  expect(await guest.api(invitesApi.received)).toMatchObject([{ status: "pending" }]);
});

test("twelve people on one code at once fill the crew to eight", async () => {
  const { owner, guest, share } = await ownerAndGuest();
  const typed = ` ${formatShareCode((await share()).code).toLowerCase()} `;
  const people = await Promise.all(Array.from({ length: 12 }, () => world.member("Guest")));
  const results = await Promise.allSettled(people.map((person) => join(person, typed)));
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(5).fill("This crew is full: it has 8 members."),
  );
  expect((await owner.api(crewsApi.mine))[0].members).toHaveLength(8);
  const opened = guest.api(invitesApi.lookUpCode, { params: { code: typed } });
  await expect(opened).rejects.toThrow("This crew is full");
});

test("a code stops working when revoked or expired", async () => {
  const { owner, guest, params, share } = await ownerAndGuest();
  const first = await share();
  expect(await share()).toEqual(first);
  await owner.api(invitesApi.revoke, { params: { ...params, inviteId: first.id } });
  await expect(join(guest, first.code)).rejects.toThrow("withdrawn");

  const second = await share();
  world.clock.advance(7 * DAY);
  await expect(join(guest, second.code)).rejects.toThrow("expired");
});

test("a removed member can't come back on an old code, but others can use it and a new one works", async () => {
  const { owner, guest, params, share } = await ownerAndGuest();
  const old = await share();
  await join(guest, old.code);
  await owner.api(crewsApi.removeMember, { params: { ...params, memberId: guest.id } });

  await expect(join(guest, old.code)).rejects.toMatchObject({ code: "expired" });
  await expect(join(await world.member("Cy"), old.code)).resolves.toEqual(params);
  await expect(join(guest, (await share()).code)).resolves.toEqual(params);
});

test.each(["leaves", "is removed"])(
  "a former owner who %s takes their own invites with them, and not the new owner's code",
  async (how) => {
    const { owner, guest, params, invite, share } = await ownerAndGuest();
    const [heir, old] = [await world.member("Cy"), await share()];
    await invite();
    await join(heir, old.code);
    await owner.api(crewsApi.handOver, { params, body: { memberId: heir.id } });
    const fresh = await heir.api(invitesApi.shareCode, { params });
    const heard = [];
    (await guest.connect()).on(topicsChanged, (topics) => heard.push(...topics));

    if (how === "leaves") await owner.api(crewsApi.leave, { params });
    else await heir.api(crewsApi.removeMember, { params: { ...params, memberId: owner.id } });

    await expect.poll(() => heard).toContain("invites");
    expect(await guest.api(invitesApi.received)).toEqual([]);
    await expect(join(guest, old.code)).rejects.toMatchObject({ code: "not_found" });
    await expect(join(guest, fresh.code)).resolves.toEqual(params);
  },
);

test("guessing codes is cut off, even from the right one", async () => {
  const { guest, share } = await ownerAndGuest();
  await Promise.allSettled(Array.from({ length: 40 }, () => join(guest, "AAAAAAAA")));
  await expect(join(guest, (await share()).code)).rejects.toMatchObject({ code: "too_frequent" });
});
