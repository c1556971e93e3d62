import type { Goal } from "@samebar/core/account/profile";
import type { Unit } from "@samebar/core/weights/units";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, smallint, text } from "drizzle-orm/pg-core";
import { instant, kilograms, primaryId } from "../columns";

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    email: text().notNull().unique(),
    /** False until Profile setup replaces the defaults below. */
    hasProfile: boolean().notNull().default(false),
    name: text().notNull().default(""),
    /** `fold(name)`, for name search. */
    nameKey: text().notNull().default(""),
    unit: text().$type<Unit>().notNull().default("kg"),
    bodyweightKg: kilograms().notNull().default(75),
    goal: text().$type<Goal>().notNull().default("strength"),
    daysPerWeek: smallint().notNull().default(3),
    barKg: kilograms().notNull().default(20),
    minPlateKg: kilograms().notNull().default(1.25),
    timeZone: text().notNull().default("UTC"),
    recapOptIn: boolean().notNull().default(false),
    findableByName: boolean().notNull().default(true),
    warmUpSets: boolean().notNull().default(false),
    notifyRecords: boolean().notNull().default(true),
    notifyInvites: boolean().notNull().default(true),
    notifySessions: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    /** Set while the rest of a deleted account is being removed. */
    closedAt: instant(),
  },
  (user) => [
    index("users_by_name")
      .on(sql`name_key collate "C"`)
      .where(sql`${user.findableByName}`),
    index("users_by_last_name")
      .on(sql`(regexp_replace(name_key, '^.* ', '')) collate "C"`)
      .where(sql`${user.findableByName}`),
    index("users_closed")
      .on(user.closedAt)
      .where(sql`${user.closedAt} is not null`),
  ],
);
