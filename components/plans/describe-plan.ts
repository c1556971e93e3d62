import type { PlanStanding } from "@samebar/core/plans/contract";
import { daysLeft, type PaidPlan } from "@samebar/core/plans/entitlement";
import { graceEnd } from "@samebar/core/plans/timeline";
import { countOf } from "@samebar/core/text/count";
import { formatDate } from "@/lib/dates";

const PLAN_NAMES: Record<PaidPlan, string> = {
  pro_monthly: "Pro monthly",
  pro_yearly: "Pro yearly",
};

/** Where the member stands, in two lines. */
export function describePlan({ entitlement, asOf }: PlanStanding, now: number) {
  const { plan, status, periodEnd, gifted } = entitlement;
  if (plan === "free" || periodEnd === null)
    return { title: "Free plan", detail: "Your trial has ended" };

  // A phone whose clock is behind must not show a sixteenth day.
  const days = countOf(Math.max(1, daysLeft(periodEnd, Math.max(now, asOf))), "day");
  const date = formatDate(periodEnd);
  const detail = `Full access until ${date}`;
  if (plan === "trial") return { title: `Trial: ${days} left`, detail };
  if (gifted) return { title: `Pro: ${days} left`, detail };
  switch (status) {
    case "active":
      return { title: PLAN_NAMES[plan], detail: `Paid until ${date}` };
    case "grace":
      return {
        title: "Pro hasn't renewed",
        detail: `Renew by ${formatDate(graceEnd(periodEnd))} to keep it`,
      };
    case "expired":
      return { title: "Free plan", detail: `Pro ended on ${date}` };
  }
}
