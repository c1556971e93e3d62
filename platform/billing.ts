import type { Entitlement, PaidPlan } from "@samebar/core/plans/entitlement";

/** What each plan costs in the member's store. `currency` is an ISO 4217 code. */
export type Prices = Record<PaidPlan, number> & { currency: string };

/** An app store's billing. The server hears of a purchase from the store, never from the app. */
export interface Billing {
  /** The plan as the store knows it, which may be ahead of the server. */
  getEntitlement: () => Promise<Entitlement>;
  /** Resolves to the plan as it was if the member backs out of the store's dialog. */
  purchase: (plan: PaidPlan) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getPrices: () => Promise<Prices>;
}
