import { DAY } from "../time/durations";
import type { Entitlement, PaidPlan } from "./entitlement";

export const TRIAL_DAYS = 15;
export const GRACE_DAYS = 3;

/** Includes its start and excludes its end. */
interface Span {
  startsAt: number;
  endsAt: number;
}

export interface PaidPeriod extends Span {
  plan: PaidPlan;
}

/** All that a member's plan follows from. Nothing has to happen at a boundary for it to pass. */
export interface PlanFacts {
  signedUpAt: number;
  paidPeriods: PaidPeriod[];
  gifts: { grantedAt: number; days: number }[];
}

export const trialEnd = (signedUpAt: number) => signedUpAt + TRIAL_DAYS * DAY;
export const graceEnd = (periodEnd: number) => periodEnd + GRACE_DAYS * DAY;

/** How much of `span` lies outside every one of `covers`, which are in order of their start. */
function uncoveredTime(span: Span, covers: Span[]): number {
  let uncovered = 0;
  let reached = span.startsAt;
  for (const cover of covers) {
    uncovered += Math.max(0, Math.min(cover.startsAt, span.endsAt) - reached);
    reached = Math.max(reached, cover.endsAt);
  }
  return uncovered + Math.max(0, span.endsAt - reached);
}

/** Free Pro time runs down only while neither the trial nor a paid plan covers the member. */
function giftTimeLeft({ signedUpAt, paidPeriods, gifts }: PlanFacts, now: number): number {
  const covers = [
    { startsAt: signedUpAt, endsAt: trialEnd(signedUpAt) },
    ...paidPeriods.map(({ startsAt, endsAt }) => ({ startsAt, endsAt: graceEnd(endsAt) })),
  ].sort((a, b) => a.startsAt - b.startsAt);
  const granted = gifts
    .filter((gift) => gift.grantedAt <= now)
    .sort((a, b) => a.grantedAt - b.grantedAt);

  return granted.reduce((left, gift, index) => {
    const untilNext = { startsAt: gift.grantedAt, endsAt: granted[index + 1]?.grantedAt ?? now };
    return Math.max(0, left + gift.days * DAY - uncoveredTime(untilNext, covers));
  }, 0);
}

export function entitlementAt(facts: PlanFacts, now: number): Entitlement {
  const giftLeft = giftTimeLeft(facts, now);
  const usual = {
    status: "active",
    gifted: false,
    freeProDaysBanked: Math.ceil(giftLeft / DAY),
  } as const;
  const [latest] = facts.paidPeriods
    .filter((period) => period.startsAt <= now)
    .sort((a, b) => b.endsAt - a.endsAt);
  const paid = latest && { ...usual, plan: latest.plan, periodEnd: latest.endsAt };
  const trialEndsAt = trialEnd(facts.signedUpAt);

  if (paid && now < paid.periodEnd) return paid;
  if (now < trialEndsAt) return { ...usual, plan: "trial", periodEnd: trialEndsAt };
  if (paid && now < graceEnd(paid.periodEnd)) return { ...paid, status: "grace" };
  if (giftLeft > 0) {
    const periodEnd = now + giftLeft;
    return { ...usual, plan: "pro_monthly", periodEnd, gifted: true, freeProDaysBanked: 0 };
  }
  return paid ? { ...paid, status: "expired" } : { ...usual, plan: "free", periodEnd: null };
}
