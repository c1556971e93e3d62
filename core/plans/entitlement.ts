import * as z from "zod";
import { instant } from "../contract/fields";
import { DAY } from "../time/durations";

export const paidPlan = z.enum(["pro_monthly", "pro_yearly"]);
export type PaidPlan = z.infer<typeof paidPlan>;

export const entitlement = z.object({
  plan: z.enum(["trial", "free", ...paidPlan.options]),
  /** A paid plan that isn't renewed goes into grace, then stays listed as expired. */
  status: z.enum(["active", "grace", "expired"]),
  periodEnd: instant.nullable(),
  /** This Pro runs on free days rather than a payment. */
  gifted: z.boolean(),
  freeProDaysBanked: z.int(),
});
export type Entitlement = z.infer<typeof entitlement>;

export const hasFullAccess = ({ plan, status }: Entitlement) =>
  plan !== "free" && status !== "expired";

export const isSubscribed = ({ plan, status, gifted }: Entitlement) =>
  plan !== "free" && plan !== "trial" && status === "active" && !gifted;

/** Rounded up, so that a trial's last second still reads "1 day". */
export const daysLeft = (until: number, now: number) => Math.ceil((until - now) / DAY);
