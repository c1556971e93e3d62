import type { PaidPlan } from "@samebar/core/plans/entitlement";
import type { Allowance } from "@samebar/core/plans/limits";
import { index, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { ownedByUser } from "../references";

export const paidPeriods = pgTable(
  "paid_periods",
  {
    /** The store's name for the payment. */
    receiptId: text().primaryKey(),
    userId: ownedByUser(),
    plan: text().$type<PaidPlan>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (period) => [index().on(period.userId, period.endsAt)],
);

export const proGifts = pgTable(
  "pro_gifts",
  {
    id: primaryId(),
    userId: ownedByUser(),
    days: smallint().notNull(),
    grantedAt: instant().notNull(),
    /** A hash of the friend's receipt that earned the days. Null when the operator gave them. */
    earnedBy: text().unique("pro_gifts_earned_by_unique"),
  },
  (gift) => [index().on(gift.userId)],
);

export const usage = pgTable(
  "usage",
  {
    userId: ownedByUser(),
    /** A session's own id, so that it counts once. */
    id: uuid().notNull(),
    allowance: text().$type<Allowance>().notNull(),
    /** The month whose free allowance this used, as "2027-01". Null on trial or Pro. */
    freeMonth: text(),
    /** Set while the model is at work. If the server dies meanwhile, the hold lapses. */
    heldUntil: instant(),
  },
  (use) => [primaryKey({ columns: [use.userId, use.id] }), index().on(use.userId, use.freeMonth)],
);
