import { endpoints } from "@samebar/core/contract/endpoint";
import { entitlement, paidPlan } from "@samebar/core/plans/entitlement";
import * as z from "zod";

export const storeApi = endpoints({
  entitlement: {
    method: "GET",
    path: "/dev/store/entitlement",
    summary: "My plan, counting purchases that the server has not heard of",
    topic: "plan",
    response: entitlement,
  },
  purchase: {
    method: "POST",
    path: "/dev/store/purchase",
    summary: "Buy a plan for nothing",
    body: z.object({ plan: paidPlan }),
    response: entitlement,
  },
  restore: {
    method: "POST",
    path: "/dev/store/restore",
    summary: "Deliver my receipts again",
    response: entitlement,
  },
});
