import { date, pgTable, uuid } from "drizzle-orm/pg-core";
import { ownedByUser } from "../references";

export const recaps = pgTable("recaps", {
  userId: ownedByUser().primaryKey(),
  /** The last Monday on which this member's recap was queued, or passed over as unwanted. */
  monday: date().notNull(),
  /** Stored as it is, because every recap repeats it. It can only switch the recap off. */
  unsubscribeToken: uuid().notNull().defaultRandom().unique("recaps_unsubscribe_token_unique"),
});
