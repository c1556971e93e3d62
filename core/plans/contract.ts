import * as z from "zod";
import { endpoints, type Topic } from "../contract/endpoint";
import { instant } from "../contract/fields";
import { entitlement } from "./entitlement";

const standing = z.object({
  asOf: instant,
  entitlement,
  /** False on a server whose operator has lifted the limits for everyone. */
  plansApply: z.boolean(),
  /** What remains of this month's free allowance. Null for a member without limits. */
  left: z.object({ generations: z.int(), sessions: z.int(), resetsAt: instant }).nullable(),
});
export type PlanStanding = z.infer<typeof standing>;

/** The reads whose answers depend on the plan. */
export const PLAN_TOPICS: readonly Topic[] = ["plan", "history", "records"];

export const plansApi = endpoints({
  standing: {
    method: "GET",
    path: "/me/plan",
    summary: "My plan, and what is left of it this month",
    topic: "plan",
    offline: true,
    response: standing,
  },
});
