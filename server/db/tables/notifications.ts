import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { devices } from "./auth";

/** Kept by device, so that signing out stops the pushes. */
export const pushTokens = pgTable("push_tokens", {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: "cascade" }),
  token: text().notNull().unique(),
});
