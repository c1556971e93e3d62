import type { Assignment } from "@samebar/core/session/state";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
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
    /** Set for history brought from another app. */
    importId: uuid(),
    hostId: mentionsUser(),
    status: text({ enum: ["lobby", "live", "ended", "abandoned"] }).notNull(),
    version: integer().notNull().default(0),
    oneBar: boolean().notNull().default(false),
    /** False for a lobby, even one that was called off. `startedAt` is then when it opened. */
    wentLive: boolean().notNull().default(true),
    startedAt: instant().notNull(),
    endedAt: instant(),
    /** When it opened, started or last received a set while open. */
    activeAt: instant(),
    hostLoggedAt: instant(),
    /** At least this many more sets must arrive before all are done. */
    setsLeft: integer().notNull().default(0),
    /** Every exercise that each item has stood for, removed items included. Late sets may name any. */
    itemExercises: jsonb().$type<Record<string, string[]>>().notNull().default({}),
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
    presence: text({ enum: ["invited", "present", "left"] }).notNull(),
    /** Null unless they took part. */
    joinedAt: instant(),
    /** Present, in a session that is still open. */
    engaged: boolean().notNull().default(false),
    broughtAlong: boolean().notNull().default(false),
    /** When their phone last reached the server about this session. */
    seenAt: instant(),
    assignments: jsonb().$type<Record<string, Assignment>>().notNull().default({}),
  },
  (member) => [
    uniqueIndex().on(member.sessionId, member.userId),
    index().on(member.userId),
    uniqueIndex("session_members_one_session_each")
      .on(member.userId)
      .where(sql`${member.engaged}`),
  ],
);

export const setLogs = pgTable(
  "set_logs",
  {
    id: primaryId(),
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
    /** The member's own at the time. */
    bodyweightKg: kilograms(),
    rpe: real(),
    perSide: real().array(),
    heartRate: smallint(),
    doneAt: instant().notNull(),
    /** Each `doneAt` that has won, newest first, as sent: a future one is stored as its arrival. */
    doneAtsSent: bigint({ mode: "number" })
      .array()
      .notNull()
      .default(sql`'{}'`),
    editedAt: instant()
      .notNull()
      .default(sql`'epoch'`),
    /** No foreign key, which would cost every set an index. Deleting an account clears it. */
    loggedBy: uuid(),
    undone: boolean().notNull().default(false),
    /** False until records and totals have taken this version of the set into account. */
    settled: boolean().notNull().default(false),
    /** What records last counted it as, so that they can take it back when it changes. */
    settledExerciseId: text(),
    settledDoneAt: instant(),
  },
  (set) => [
    uniqueIndex("set_logs_identity").on(
      set.sessionId,
      set.userId,
      set.itemId,
      set.warmUp,
      set.setNo,
    ),
    index().on(set.userId, set.exerciseId, set.doneAt),
    index("set_logs_unsettled")
      .on(set.userId)
      .where(sql`not ${set.settled}`),
  ],
);
