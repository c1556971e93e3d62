import { createApi } from "@/data/api";
import type { Billing } from "@/platform/billing";
import type { Services } from "@/platform/services";
import { storeApi } from "../stand-ins/store/contract";
import { signedInToken } from "./signed-in-token";

/** Buys from the dev server's stand-in store. */
export function createLocalBilling({ apiUrl, tokenStore, connectivity }: Services): Billing {
  const store = async () =>
    createApi({ apiUrl, isOnline: connectivity.isOnline, token: await signedInToken(tokenStore) });
  return {
    getEntitlement: async () => (await store())(storeApi.entitlement),
    purchase: async (plan) => (await store())(storeApi.purchase, { body: { plan } }),
    restore: async () => (await store())(storeApi.restore),
    getPrices: () => Promise.resolve({ currency: "EUR", pro_monthly: 4.99, pro_yearly: 39.99 }),
  };
}
