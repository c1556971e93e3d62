import { Refusal } from "@samebar/core/contract/refusal";
import { PLAN_TOPICS } from "@samebar/core/plans/contract";
import type { PaidPeriod } from "@samebar/core/plans/timeline";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import { paidPeriods } from "../db/tables/plans";
import { rewardReferrer } from "../referrals/reward";

/** A payment that a store has confirmed. Each renewal has a receipt of its own. */
export interface Receipt extends PaidPeriod {
  receiptId: string;
}

/** The one way to a paid plan. A receipt that has been seen before changes nothing. */
export async function startPaidPeriod(
  ctx: Context,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const { receiptId } = receipt;
  const referrerId = await ctx.db.transaction(async (tx) => {
    const started = await tx
      .insert(paidPeriods)
      .values({ ...receipt, userId })
      .onConflictDoNothing();
    if (started.rowCount === 1) return rewardReferrer(tx, userId, receiptId, ctx.clock.now());

    const mine = and(eq(paidPeriods.receiptId, receiptId), eq(paidPeriods.userId, userId));
    if ((await tx.$count(paidPeriods, mine)) === 0)
      throw new Refusal("conflict", "This purchase belongs to another Samebar account.");
    return null;
  });
  ctx.realtime.refresh(referrerId ? [userId, referrerId] : [userId], PLAN_TOPICS);
}
