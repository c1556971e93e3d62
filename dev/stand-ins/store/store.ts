import { randomUUID } from "node:crypto";
import type { PaidPlan } from "@samebar/core/plans/entitlement";
import { entitlementAt } from "@samebar/core/plans/timeline";
import type { Clock } from "@samebar/core/time/clock";
import type { Context } from "@samebar/server/context";
import type { Feature } from "@samebar/server/feature";
import { route } from "@samebar/server/http/route";
import { readPlanFacts } from "@samebar/server/plans/facts";
import { startPaidPeriod, type Receipt } from "@samebar/server/plans/paid-periods";
import { addMonths } from "date-fns";
import { storeApi } from "./contract";

const MONTHS: Record<PaidPlan, number> = { pro_monthly: 1, pro_yearly: 12 };

/** An app store that charges nothing, and the routes by which the local `Billing` reaches it. */
export function createStore(clock: Clock) {
  const receipts = new Map<string, Receipt[]>();
  const receiptsOf = (userId: string) => receipts.get(userId) ?? [];

  /** Takes a payment without telling the server. */
  function sell(userId: string, plan: PaidPlan): Receipt {
    const startsAt = clock.now();
    const endsAt = addMonths(startsAt, MONTHS[plan]).getTime();
    const receipt = { receiptId: randomUUID(), plan, startsAt, endsAt };
    receipts.set(userId, [...receiptsOf(userId), receipt]);
    return receipt;
  }

  async function entitlementOf(ctx: Context, userId: string) {
    const facts = await readPlanFacts(ctx.db, userId, clock.now());
    const paidPeriods = [...facts.paidPeriods, ...receiptsOf(userId)];
    return entitlementAt({ ...facts, paidPeriods }, clock.now());
  }

  async function deliverReceipts(ctx: Context, userId: string) {
    for (const receipt of receiptsOf(userId)) await startPaidPeriod(ctx, userId, receipt);
    return entitlementOf(ctx, userId);
  }

  const feature: Feature = {
    routes: [
      route(storeApi.entitlement, (ctx, { userId }) => entitlementOf(ctx, userId)),
      route(storeApi.restore, (ctx, { userId }) => deliverReceipts(ctx, userId)),
      route(storeApi.purchase, (ctx, { userId, body }) => {
        sell(userId, body.plan);
        return deliverReceipts(ctx, userId);
      }),
    ],
  };
  return { feature, sell };
}
