import * as z from "zod";
import { instant } from "../contract/fields";

export const paidPlan = z.enum(["pro_monthly", "pro_yearly"]);
export type PaidPlan = z.infer<typeof paidPlan>;

export const entitlement = z.object({
  plan: z.enum(["trial", "free", ...paidPlan.options]),
  status: z.enum(["active", "grace", "expired"]),
  periodEnd: instant.nullable(),
  freeProDaysBanked: z.int(),
});
export type Entitlement = z.infer<typeof entitlement>;
