import { DAYS_PER_REFERRAL, MAX_REWARDED_REFERRALS } from "@samebar/core/referrals/contract";
import { and, eq, isNotNull, isNull } from "drizzle-orm";
import type { Db } from "../db/database";
import { proGifts } from "../db/tables/plans";
import { referralCodes, referrals } from "../db/tables/referrals";
import { sha256 } from "../secrets";

/** Credits a friend's first payment to whoever invited them. Resolves to that member's id. */
export async function rewardReferrer(
  tx: Db,
  friendId: string,
  receiptId: string,
  now: number,
): Promise<string | null> {
  const ofFriend = eq(referrals.friendId, friendId);
  const [referral] = await tx
    .update(referrals)
    .set({ upgradedAt: now })
    .where(and(ofFriend, isNull(referrals.upgradedAt)))
    .returning();
  const userId = referral?.referrerId;
  if (!userId) return null;

  // Locked, so that two friends can't both be the twelfth.
  await tx.select().from(referralCodes).where(eq(referralCodes.userId, userId)).for("update");
  const rewards = and(eq(proGifts.userId, userId), isNotNull(proGifts.earnedBy));
  if ((await tx.$count(proGifts, rewards)) >= MAX_REWARDED_REFERRALS) return userId;

  // A friend who deletes their account and restores the purchase on a new one earns nothing more.
  const given = await tx
    .insert(proGifts)
    .values({ userId, days: DAYS_PER_REFERRAL, grantedAt: now, earnedBy: sha256(receiptId) })
    .onConflictDoNothing();
  if (given.rowCount === 1)
    await tx.update(referrals).set({ daysEarned: DAYS_PER_REFERRAL }).where(ofFriend);
  return userId;
}
