import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY, SECOND } from "../time/durations";
import { daysLeft, hasFullAccess, type PaidPlan } from "./entitlement";
import { entitlementAt, GRACE_DAYS, TRIAL_DAYS, type PlanFacts } from "./timeline";

const SIGN_UP = Date.parse("2027-01-04T09:30:00Z");
const day = (days: number) => SIGN_UP + days * DAY;
const paid = (from: number, to: number, plan: PaidPlan = "pro_monthly") => ({
  plan,
  startsAt: day(from),
  endsAt: day(to),
});
const gift = (on: number, days = 30) => ({ grantedAt: day(on), days });
const planAt = (now: number, facts: Partial<PlanFacts> = {}) =>
  entitlementAt({ signedUpAt: SIGN_UP, paidPeriods: [], gifts: [], ...facts }, now);

describe("the trial", () => {
  test("lasts to its last second", () => {
    expect(planAt(day(15) - SECOND)).toMatchObject({ plan: "trial", periodEnd: day(15) });
    expect(planAt(day(15))).toMatchObject({ plan: "free", periodEnd: null });
  });

  test.each([
    [day(0), 15],
    [day(1) - SECOND, 15],
    [day(1), 14],
    [day(15) - SECOND, 1],
  ])("rounds the days left up (%#)", (now, days) => {
    expect(daysLeft(day(15), now)).toBe(days);
  });
});

describe("a paid period", () => {
  const paidPeriods = [paid(20, 50)];

  test.each([
    ["before it", day(20) - SECOND, "free", "active", false],
    ["in its first second", day(20), "pro_monthly", "active", true],
    ["in its last second", day(50) - SECOND, "pro_monthly", "active", true],
    ["in the first second of grace", day(50), "pro_monthly", "grace", true],
    ["in the last second of grace", day(53) - SECOND, "pro_monthly", "grace", true],
    ["after grace", day(53), "pro_monthly", "expired", false],
  ])("%s", (_when, now, plan, status, access) => {
    const entitlement = planAt(now, { paidPeriods });
    expect(entitlement).toMatchObject({ plan, status });
    expect(hasFullAccess(entitlement)).toBe(access);
  });

  test("takes over from the trial at once", () => {
    expect(planAt(day(2), { paidPeriods: [paid(2, 32)] }).plan).toBe("pro_monthly");
  });

  test("gives way to a year bought during it", () => {
    const facts = { paidPeriods: [paid(30, 395, "pro_yearly"), ...paidPeriods] };
    expect(planAt(day(29), facts).plan).toBe("pro_monthly");
    expect(planAt(day(30), facts)).toMatchObject({ plan: "pro_yearly", periodEnd: day(395) });
  });
});

describe("free Pro days", () => {
  test("are banked during the trial and start when it ends", () => {
    const facts = { gifts: [gift(3)] };
    expect(planAt(day(15) - SECOND, facts)).toMatchObject({ plan: "trial", freeProDaysBanked: 30 });
    expect(planAt(day(15), facts)).toMatchObject({
      gifted: true,
      periodEnd: day(45),
      freeProDaysBanked: 0,
    });
    expect(planAt(day(45) - SECOND, facts).gifted).toBe(true);
    expect(planAt(day(45), facts).plan).toBe("free");
  });

  test("wait for a paid plan and its grace", () => {
    const facts = { paidPeriods: [paid(10, 40)], gifts: [gift(12)] };
    expect(planAt(day(43) - SECOND, facts)).toMatchObject({
      status: "grace",
      freeProDaysBanked: 30,
    });
    expect(planAt(day(43), facts)).toMatchObject({ gifted: true, periodEnd: day(73) });
  });

  test("start at once on the free plan, and add up", () => {
    expect(planAt(day(110), { gifts: [gift(100), gift(110)] }).periodEnd).toBe(day(160));
  });

  test("go back in the bank when the member starts paying", () => {
    const facts = { gifts: [gift(100)], paidPeriods: [paid(110, 140)] };
    expect(planAt(day(120), facts)).toMatchObject({ gifted: false, freeProDaysBanked: 20 });
    expect(planAt(day(143), facts).periodEnd).toBe(day(163));
  });

  test("are each lived exactly once, however payments and gifts fall", () => {
    const spans = fc.array(fc.tuple(fc.nat(120), fc.integer({ min: 1, max: 30 })), {
      maxLength: 4,
    });
    const days = Array.from({ length: 300 }, (_, index) => index);
    fc.assert(
      fc.property(spans, spans, (payments, presents) => {
        const facts = {
          paidPeriods: payments.map(([from, length]) => paid(from, from + length)),
          gifts: presents.map(([on, length]) => gift(on, length)),
        };
        const covered = days.filter(
          (on) =>
            on < TRIAL_DAYS ||
            payments.some(([from, length]) => on >= from && on < from + length + GRACE_DAYS),
        );
        const given = presents.reduce((sum, [, length]) => sum + length, 0);
        const withAccess = days.filter((on) => hasFullAccess(planAt(day(on), facts)));
        expect(withAccess).toHaveLength(covered.length + given);
      }),
      { seed: 15 },
    );
  });
});
