import type { InviteStatus } from "@samebar/core/invites/invite";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { ownedByUser } from "../references";
import { users } from "./account";

export const crews = pgTable(
  "crews",
  {
    id: primaryId(),
    name: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (crew) => [index().on(crew.ownerId)],
);

const ownedByCrew = () =>
  uuid()
    .notNull()
    .references(() => crews.id, { onDelete: "cascade" });

export const crewMembers = pgTable(
  "crew_members",
  {
    crewId: ownedByCrew(),
    userId: ownedByUser(),
    joinedAt: instant().notNull(),
    /** Whether crewmates may log this member's sets. */
    crewMayLog: boolean().notNull().default(false),
  },
  (member) => [primaryKey({ columns: [member.crewId, member.userId] }), index().on(member.userId)],
);

/** Keeps a removed member from coming back on a code made before the removal. */
export const crewRemovals = pgTable(
  "crew_removals",
  { crewId: ownedByCrew(), userId: ownedByUser(), removedAt: instant().notNull() },
  (removal) => [
    primaryKey({ columns: [removal.crewId, removal.userId] }),
    index().on(removal.userId),
  ],
);

export const invites = pgTable(
  "invites",
  {
    id: primaryId(),
    crewId: ownedByCrew(),
    fromId: ownedByUser(),
    /** Null for a shared code, which works for anyone. */
    toId: uuid().references(() => users.id, { onDelete: "cascade" }),
    code: text().notNull().unique(),
    status: text().$type<InviteStatus>().notNull().default("pending"),
    timesUsed: integer().notNull().default(0),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (invite) => [
    index().on(invite.crewId, invite.createdAt),
    index().on(invite.toId),
    index().on(invite.fromId),
    index().on(invite.expiresAt),
  ],
);
