import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, kilograms, primaryId } from "../columns";
import { mentionsUser, ownedByUser } from "../references";
import { crews } from "./crews";
import { workouts } from "./workouts";

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    workoutId: uuid()
      .notNull()
      .references(() => workouts.id),
    /** Null for imported history, and once the crew is deleted. */
    crewId: uuid().references(() => crews.id, { onDelete: "set null" }),
    hostId: mentionsUser(),
    status: text({ enum: ["lobby", "live", "ended", "abandoned"] }).notNull(),
    version: integer().notNull().default(0),
    startedAt: instant().notNull(),
    endedAt: instant(),
  },
  (session) => [
    uniqueIndex("sessions_one_open_per_crew")
      .on(session.crewId)
      .where(sql`${session.status} in ('lobby', 'live')`),
    index().on(session.crewId, session.startedAt),
    index().on(session.workoutId),
    index().on(session.hostId),
  ],
);

const ownedBySession = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: "cascade" });

export const sessionMembers = pgTable(
  "session_members",
  {
    id: primaryId(),
    sessionId: ownedBySession(),
    /** Null once the account is deleted: "Former member". */
    userId: mentionsUser(),
    presence: text({ enum: ["expected", "present", "left"] }).notNull(),
    joinedAt: instant(),
  },
  (member) => [uniqueIndex().on(member.sessionId, member.userId), index().on(member.userId)],
);

export const setLogs = pgTable(
  "set_logs",
  {
    sessionId: ownedBySession(),
    userId: ownedByUser(),
    /** No foreign key: a set outlives an item that the host removes. */
    itemId: uuid().notNull(),
    warmUp: boolean().notNull().default(false),
    setNo: smallint().notNull(),
    exerciseId: text().notNull(),
    targetKg: kilograms(),
    actualKg: kilograms().notNull(),
    reps: smallint().notNull(),
    bodyweightKg: kilograms(),
    rpe: real(),
    heartRate: smallint(),
    doneAt: instant().notNull(),
    editedAt: instant(),
    undone: boolean().notNull().default(false),
    /** False until records and totals have taken this version of the set into account. */
    settled: boolean().notNull().default(false),
  },
  (set) => [
    primaryKey({
      name: "set_logs_pk",
      columns: [set.sessionId, set.userId, set.itemId, set.warmUp, set.setNo],
    }),
    index().on(set.userId, set.exerciseId, set.doneAt),
    index("set_logs_unsettled")
      .on(set.userId)
      .where(sql`not ${set.settled}`),
  ],
);
