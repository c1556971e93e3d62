import type { Entitlement, PaidPlan } from "@samebar/core/plans/entitlement";

/** An app store's billing. The server hears of a purchase from the store, never from the app. */
export interface Billing {
  getEntitlement: () => Promise<Entitlement>;
  purchase: (plan: PaidPlan) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
}
