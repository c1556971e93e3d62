import { Refusal } from "@samebar/core/contract/refusal";
import { FORMER_MEMBER } from "@samebar/core/people/person";
import { trialEnd } from "@samebar/core/plans/timeline";
import type { Friend, MyReferrals } from "@samebar/core/referrals/contract";
import { HOUR } from "@samebar/core/time/durations";
import { desc, eq, isNull } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { referralCodes, referrals } from "../db/tables/referrals";
import { readPlanFacts } from "../plans/facts";
import type { RateLimit } from "../rate-limiter";
import { randomShareCode } from "../secrets";

const FRIENDS_LISTED = 100;
const TRIES: RateLimit = { name: "referral-tries", times: 20, perMs: HOUR, of: "referral codes" };

/** Made on first use. The loop goes round again if the drawn code is someone else's. */
async function codeOf(db: Db, userId: string): Promise<string> {
  for (;;) {
    const [mine] = await db.select().from(referralCodes).where(eq(referralCodes.userId, userId));
    if (mine) return mine.code;
    await db
      .insert(referralCodes)
      .values({ userId, code: randomShareCode() })
      .onConflictDoNothing();
  }
}

async function listFriends(db: Db, userId: string): Promise<Friend[]> {
  const { id, joinedAt, upgradedAt, daysEarned } = referrals;
  const friends = await db
    .select({ id, joinedAt, upgradedAt, daysEarned, name: users.name })
    .from(referrals)
    .leftJoin(users, eq(users.id, referrals.friendId))
    .where(eq(referrals.referrerId, userId))
    .orderBy(desc(daysEarned), isNull(upgradedAt), desc(joinedAt))
    .limit(FRIENDS_LISTED);
  // A code can be entered before the profile has a name.
  return friends.map((friend) => ({
    ...friend,
    name: (friend.name ?? FORMER_MEMBER) || "New member",
  }));
}

async function referrerOf(db: Db, friendId: string) {
  const [referrer] = await db
    .select({ id: referrals.referrerId, name: users.name })
    .from(referrals)
    .leftJoin(users, eq(users.id, referrals.referrerId))
    .where(eq(referrals.friendId, friendId));
  return referrer;
}

async function isNewcomer(ctx: Context, userId: string): Promise<boolean> {
  const now = ctx.clock.now();
  const { signedUpAt, paidPeriods } = await readPlanFacts(ctx.db, userId, now);
  return paidPeriods.length === 0 && now < trialEnd(signedUpAt);
}

export async function readReferrals(ctx: Context, userId: string): Promise<MyReferrals> {
  const code = await codeOf(ctx.db, userId);
  const referrer = await referrerOf(ctx.db, userId);
  return {
    code,
    link: `${ctx.settings.publicUrl}/refer/${code}`,
    friends: await listFriends(ctx.db, userId),
    invitedBy: referrer ? (referrer.name ?? FORMER_MEMBER) : null,
    mayEnterCode: !referrer && (await isNewcomer(ctx, userId)),
  };
}

export async function enterReferralCode(ctx: Context, userId: string, code: string): Promise<void> {
  const { db } = ctx;
  const conflict = (message: string) => Refusal.ofField("code", message, "conflict");
  if (!(await isNewcomer(ctx, userId)))
    throw conflict("Referral codes are for new members, during their trial.");
  await ctx.limiter.spend(TRIES, userId);

  const [owner] = await db.select().from(referralCodes).where(eq(referralCodes.code, code));
  if (!owner)
    throw Refusal.ofField("code", "No one has that code. Check it with your friend.", "not_found");
  const referrerId = owner.userId;
  if (referrerId === userId) throw conflict("That's your own code. Send it to a friend.");
  if ((await referrerOf(db, referrerId))?.id === userId)
    throw conflict("That code belongs to someone you invited.");

  await db
    .insert(referrals)
    .values({ referrerId, friendId: userId, joinedAt: ctx.clock.now() })
    .onConflictDoNothing();
  if ((await referrerOf(db, userId))?.id !== referrerId)
    throw conflict("You've already entered a friend's code.");
  ctx.realtime.refresh([referrerId], ["plan"]);
}
