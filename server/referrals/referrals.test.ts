import { plansApi } from "@samebar/core/plans/contract";
import { referralsApi } from "@samebar/core/referrals/contract";
import { formatShareCode } from "@samebar/core/text/share-code";
import { DAY, SECOND } from "@samebar/core/time/durations";
import { buy, freeMember } from "@samebar/dev/testing/plans";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { users } from "../db/tables/account";
import { startPaidPeriod } from "../plans/paid-periods";

const world = useWorld();
beforeEach(() => world.clock.freeze());

const referralsOf = (member: Member) => member.api(referralsApi.mine);
const planOf = async (member: Member) => (await member.api(plansApi.standing)).entitlement;
const enter = (member: Member, code: string) =>
  member.api(referralsApi.enterCode, { body: { code } });

async function friendOf(referrer: Member, name = "Ben") {
  const friend = await world.member(name);
  await enter(friend, (await referralsOf(referrer)).code);
  return friend;
}

test("a friend's first payment banks 30 days, which start when the trial ends", async () => {
  const ada = await world.member("Ada");
  const ben = await friendOf(ada);
  expect(await referralsOf(ben)).toMatchObject({ invitedBy: "Ada", mayEnterCode: false });
  expect((await referralsOf(ada)).friends).toMatchObject([{ name: "Ben", upgradedAt: null }]);
  expect((await planOf(ada)).freeProDaysBanked).toBe(0);

  await buy(ben);
  await buy(ben, "pro_yearly");
  expect((await referralsOf(ada)).friends).toMatchObject([
    { upgradedAt: world.clock.now(), daysEarned: 30 },
  ]);

  world.clock.advance(15 * DAY - SECOND);
  expect(await planOf(ada)).toMatchObject({ plan: "trial", freeProDaysBanked: 30 });
  world.clock.advance(SECOND);
  expect(await planOf(ada)).toMatchObject({
    gifted: true,
    periodEnd: world.clock.now() + 30 * DAY,
  });
});

test("the 12th friend earns days and the 13th doesn't, even when they pay together", async () => {
  const ada = await world.member("Ada");
  for (let friend = 1; friend <= 11; friend++) await buy(await friendOf(ada));
  expect((await planOf(ada)).freeProDaysBanked).toBe(330);

  const lastTwo = [await friendOf(ada), await friendOf(ada)];
  await Promise.all(lastTwo.map((friend) => buy(friend)));

  expect((await planOf(ada)).freeProDaysBanked).toBe(360);
  expect((await referralsOf(ada)).friends.slice(11)).toMatchObject([
    { daysEarned: 30, upgradedAt: world.clock.now() },
    { daysEarned: 0, upgradedAt: world.clock.now() },
  ]);
});

test("days outlast the friend's account, and their receipt never earns again", async () => {
  const ada = await world.member("Ada");
  const ben = await friendOf(ada);
  const receipt = world.store.sell(ben.id, "pro_monthly");
  await startPaidPeriod(world.ctx, ben.id, receipt);
  await world.db.delete(users).where(eq(users.id, ben.id));
  await startPaidPeriod(world.ctx, (await friendOf(ada, "Ben again")).id, receipt);

  expect((await planOf(ada)).freeProDaysBanked).toBe(30);
  expect((await referralsOf(ada)).friends).toMatchObject([
    { name: "Former member", daysEarned: 30 },
    { name: "Ben again", daysEarned: 0 },
  ]);
});

test("a code is taken however it is typed, again and again, but only one", async () => {
  const [ada, ben, cal] = [
    await world.member("Ada"),
    await world.member("Ben"),
    await world.member("Cal"),
  ];
  const [{ code }, again] = await Promise.all([referralsOf(ada), referralsOf(ada)]);
  expect(again.code).toBe(code);
  await enter(ben, ` ${formatShareCode(code).toLowerCase()} `);
  await enter(ben, code);
  await expect(enter(ben, (await referralsOf(cal)).code)).rejects.toThrow("already entered");
  expect((await referralsOf(ada)).friends).toHaveLength(1);
});

test("no one refers themselves, their own referrer or an established member", async () => {
  const ada = await world.member("Ada");
  const { code } = await referralsOf(ada);
  const payer = await world.member("Pat");
  await buy(payer);

  await expect(enter(ada, code)).rejects.toThrow("your own code");
  await expect(enter(ada, (await referralsOf(await friendOf(ada))).code)).rejects.toThrow(
    "someone you invited",
  );
  await expect(enter(payer, code)).rejects.toThrow("for new members");
  await expect(enter(await freeMember(world, "Fay"), code)).rejects.toThrow("for new members");
});

test("a wrong code is refused beside its field", async () => {
  const ben = await world.member("Ben");
  await expect(enter(ben, "ZZZZ-ZZZZ")).rejects.toMatchObject({
    fields: { code: "No one has that code. Check it with your friend." },
  });
  await expect(enter(ben, "ACD")).rejects.toMatchObject({
    fields: { code: "A code has 8 letters and digits." },
  });
});

test("without the app, the link shows the code and not whose it is", async () => {
  const { code, link } = await referralsOf(await world.member("Adalind"));
  const page = await (await fetch(world.url + new URL(link).pathname)).text();
  expect(page).toContain(formatShareCode(code));
  expect(page).not.toContain("Adalind");
});
