import { index, pgTable, primaryKey, smallint, text } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { ownedByUser } from "../references";

export const emailCodes = pgTable(
  "email_codes",
  {
    email: text().notNull(),
    purpose: text({ enum: ["sign-in", "deletion"] }).notNull(),
    salt: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: smallint().notNull(),
    expiresAt: instant().notNull(),
  },
  (code) => [primaryKey({ columns: [code.email, code.purpose] })],
);

export const devices = pgTable(
  "devices",
  {
    id: primaryId(),
    userId: ownedByUser(),
    tokenHash: text().notNull().unique("devices_token_hash_unique"),
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (device) => [index().on(device.userId), index().on(device.lastSeenAt)],
);
