import { TZDate } from "@date-fns/tz";
import type { PlanStanding } from "@samebar/core/plans/contract";
import { hasFullAccess } from "@samebar/core/plans/entitlement";
import { FREE_PER_MONTH, type Allowance } from "@samebar/core/plans/limits";
import { entitlementAt } from "@samebar/core/plans/timeline";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { startOfMonth } from "date-fns/startOfMonth";
import { and, eq, gt, isNull, or } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { usage } from "../db/tables/plans";
import { readPlanFacts } from "./facts";

interface CalendarMonth {
  key: string;
  endsAt: TZDate;
}

function calendarMonth(now: number, timeZone: string): CalendarMonth {
  const today = new TZDate(now, timeZone);
  return { key: format(today, "yyyy-MM"), endsAt: startOfMonth(addMonths(today, 1)) };
}

/** The member's entitlement now. `freeMonth` is null unless the free limits apply to them. */
export async function readPlan(ctx: Context, db: Db, userId: string) {
  const now = ctx.clock.now();
  const facts = await readPlanFacts(db, userId, now);
  const entitlement = entitlementAt(facts, now);
  const limited = ctx.settings.planLimits && !hasFullAccess(entitlement);
  return { entitlement, freeMonth: limited ? calendarMonth(now, facts.timeZone) : null };
}

export async function leftInMonth(ctx: Context, db: Db, userId: string, month: CalendarMonth) {
  const used = await db
    .select({ allowance: usage.allowance })
    .from(usage)
    .where(
      and(
        eq(usage.userId, userId),
        eq(usage.freeMonth, month.key),
        or(isNull(usage.heldUntil), gt(usage.heldUntil, ctx.clock.now())),
      ),
    );
  const left = (allowance: Allowance) =>
    Math.max(
      0,
      FREE_PER_MONTH[allowance] - used.filter((use) => use.allowance === allowance).length,
    );
  return {
    generations: left("generations"),
    sessions: left("sessions"),
    resetsAt: month.endsAt.getTime(),
  };
}

export async function readPlanStanding(ctx: Context, userId: string): Promise<PlanStanding> {
  const { entitlement, freeMonth } = await readPlan(ctx, ctx.db, userId);
  return {
    asOf: ctx.clock.now(),
    entitlement,
    plansApply: ctx.settings.planLimits,
    left: freeMonth && (await leftInMonth(ctx, ctx.db, userId, freeMonth)),
  };
}
