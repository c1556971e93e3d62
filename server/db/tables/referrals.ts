import { index, pgTable, smallint, text } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { mentionsUser, ownedByUser } from "../references";

export const referralCodes = pgTable("referral_codes", {
  userId: ownedByUser().primaryKey(),
  code: text().notNull().unique(),
});

export const referrals = pgTable(
  "referrals",
  {
    id: primaryId(),
    referrerId: mentionsUser(),
    friendId: mentionsUser().unique("referrals_friend_id_unique"),
    joinedAt: instant().notNull(),
    upgradedAt: instant(),
    daysEarned: smallint().notNull().default(0),
  },
  (referral) => [index().on(referral.referrerId)],
);
