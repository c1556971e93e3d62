import { uuid } from "drizzle-orm/pg-core";
import { users } from "./tables/account";

/** The member whom a row belongs to. The row goes when the account does. */
export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** A member whom a row mentions. The row outlives the account. */
export const mentionsUser = () => uuid().references(() => users.id, { onDelete: "set null" });
