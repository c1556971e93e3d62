import { randomUUID } from "node:crypto";
import { accountApi } from "@samebar/core/account/contract";
import { DAY, HOUR, SECOND } from "@samebar/core/time/durations";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { beforeEach, describe, expect, test } from "vitest";
import { users } from "../db/tables/account";
import { recaps } from "../db/tables/recap";
import { MEMBERS_PER_STATEMENT, queueDueRecaps } from "./schedule";
import { sendRecap } from "./send";

const world = useWorld();
beforeEach(async () => {
  await world.db.delete(users);
  world.clock.freeze("2027-03-10T12:00:00Z");
});

const MONDAY_MORNING = Date.parse("2027-03-15T08:00:00Z");

const reader = (name: string, timeZone = "UTC") =>
  world.member(name, { recapOptIn: true, timeZone });
const mailsTo = ({ email }: Member) => world.inbox.mails.filter((mail) => mail.to === email);
const optIn = (member: Member, recapOptIn: boolean) =>
  member.api(accountApi.update, { body: { recapOptIn } });

/** How many recaps each member has had once the timed work has run at `time`. */
async function receivedBy(time: number, ...members: Member[]): Promise<number[]> {
  world.clock.set(time);
  await world.runTimedWork();
  return members.map((member) => mailsTo(member).length);
}

test.each([
  ["Pacific/Auckland", "2027-03-14T19:00:00Z"],
  ["Asia/Kolkata", "2027-03-15T02:30:00Z"],
  // The clocks there went forward the day before.
  ["America/Los_Angeles", "2027-03-15T15:00:00Z"],
])("in %s it is due at 08:00 on Monday, once a week", async (timeZone, eight) => {
  const ada = await reader("Ada", timeZone);
  const due = Date.parse(eight);
  expect(await receivedBy(due - SECOND, ada)).toEqual([0]);
  expect(await receivedBy(due, ada)).toEqual([1]);
  expect(mailsTo(ada)[0]?.text).toContain("8 Mar – 14 Mar");
  expect(await receivedBy(due + 7 * DAY - SECOND, ada)).toEqual([1]);
  expect(await receivedBy(due + 7 * DAY, ada)).toEqual([2]);
});

test("it takes opting in, and then waits for a Monday", async () => {
  const ada = await world.member("Ada");
  expect(await receivedBy(MONDAY_MORNING, ada)).toEqual([0]);
  await optIn(ada, true);
  expect(await receivedBy(MONDAY_MORNING + 3 * DAY, ada)).toEqual([0]);
  expect(await receivedBy(MONDAY_MORNING + 7 * DAY, ada)).toEqual([1]);
});

test("flying west into a second Monday morning brings no second recap", async () => {
  const ada = await reader("Ada", "Pacific/Auckland");
  expect(await receivedBy(MONDAY_MORNING, ada)).toEqual([1]);
  await ada.api(accountApi.update, { body: { timeZone: "America/Los_Angeles" } });
  expect(await receivedBy(MONDAY_MORNING + DAY, ada)).toEqual([1]);
});

test("a server that starts days late catches up, and a second one doubles nothing", async () => {
  const ada = await reader("Ada");
  world.clock.set(MONDAY_MORNING + 2 * DAY);
  const second = await world.addServer();
  await expect.poll(() => mailsTo(ada)).toHaveLength(1);

  world.clock.set(MONDAY_MORNING + 7 * DAY);
  await Promise.all([world, second, world, second].map(({ ctx }) => queueDueRecaps(ctx)));
  await world.finishPendingWork();
  expect(mailsTo(ada)).toHaveLength(2);
  await second.stop();
});

test("an outage loses no recap, but one that is no longer wanted stays unsent", async () => {
  const [ada, ben] = [await reader("Ada"), await reader("Ben")];
  world.inbox.setDown(true);
  expect(await receivedBy(MONDAY_MORNING, ada, ben)).toEqual([0, 0]);
  await optIn(ben, false);
  world.inbox.setDown(false);
  expect(await receivedBy(MONDAY_MORNING + DAY, ada, ben)).toEqual([1, 0]);
});

test("a refused address holds up nobody else's, is tried again and is not logged", async () => {
  const [ada, ben] = [await reader("Ada"), await reader("Ben")];
  world.inbox.refusedAddresses.add(ada.email);
  expect(await receivedBy(MONDAY_MORNING, ada, ben)).toEqual([0, 1]);
  world.inbox.refusedAddresses.clear();
  expect(await receivedBy(MONDAY_MORNING + DAY, ada, ben)).toEqual([1, 1]);
  expect(world.logLines.join("")).not.toContain(ada.email);
});

test("members are queued a statement at a time, and none is passed over", async () => {
  const count = 2 * MEMBERS_PER_STATEMENT;
  await world.ctx.pool.query(
    "insert into users (email, created_at) select n, '2027-01-01' from generate_series(1, $1) as n",
    [count],
  );
  expect(await receivedBy(MONDAY_MORNING, await reader("Ada", "Asia/Kolkata"))).toEqual([1]);
  expect(await world.db.$count(recaps)).toBe(count + 1);
});

test("a recap that is sent again after a crash is the same message, unlike any other", async () => {
  const [ada, ben] = [await reader("Ada"), await reader("Ben")];
  await receivedBy(MONDAY_MORNING);
  const weekEnd = MONDAY_MORNING - 8 * HOUR;
  await sendRecap.run(world.ctx, { userId: ada.id, timeZone: "UTC", weekEnd });
  await receivedBy(MONDAY_MORNING + 7 * DAY);

  const ids = [ada, ben].flatMap(mailsTo).map(({ messageId }) => messageId);
  expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 2, 3, 4]);
});

describe("unsubscribing", () => {
  const isOptedIn = async (member: Member) => (await member.api(accountApi.me)).recapOptIn;
  const multipart = new FormData();
  multipart.set("List-Unsubscribe", "One-Click");

  test.each([
    ["URL-encoded", new URLSearchParams({ "List-Unsubscribe": "One-Click" })],
    ["multipart", multipart],
  ])("takes one %s POST, while opening the link only asks", async (_kind, body) => {
    const [ada, ben] = [await reader("Ada"), await reader("Ben")];
    await receivedBy(MONDAY_MORNING);
    const headers =
      mailsTo(ada)[0]
        ?.headerLines.map(({ line }) => line)
        .join("\n") ?? "";
    expect(headers).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
    const link = world.url + /List-Unsubscribe:\s+<https:\/\/samebar\.test(.+)>/.exec(headers)?.[1];

    expect(await (await fetch(link)).text()).toContain("Stop the weekly recap?");
    expect(await isOptedIn(ada)).toBe(true);

    expect((await fetch(link, { method: "POST", body })).status).toBe(200);
    expect(await receivedBy(MONDAY_MORNING + 7 * DAY, ada, ben)).toEqual([1, 2]);
  });

  test.each(["cut-short", randomUUID()])(
    "a dead link says where else to go (%#)",
    async (token) => {
      const answer = await fetch(`${world.url}/unsubscribe/${token}`, { method: "POST" });
      expect([answer.status, await answer.text()]).toEqual([
        404,
        expect.stringContaining("Settings"),
      ]);
    },
  );
});
