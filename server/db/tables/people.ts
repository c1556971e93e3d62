import { index, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { ownedByUser } from "../references";

export const blocks = pgTable(
  "blocks",
  { userId: ownedByUser(), blockedId: ownedByUser(), createdAt: instant().notNull() },
  (block) => [
    primaryKey({ columns: [block.userId, block.blockedId] }),
    index().on(block.blockedId),
  ],
);
