import type { Split } from "@samebar/core/workouts/workout";
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, kilograms } from "../columns";
import { ownedByUser } from "../references";
import { crews } from "./crews";
import { sessions } from "./session";

/**
 * What one member did in one closed session, derived from their sets. It repeats the session's
 * crew, split and start, so that every filter of History is a range of one index.
 */
export const sessionTotals = pgTable(
  "session_totals",
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    userId: ownedByUser(),
    crewId: uuid().references(() => crews.id, { onDelete: "set null" }),
    split: text().$type<Split>().notNull(),
    startedAt: instant().notNull(),
    /** Ended rather than abandoned, and with a working set: it counts on leaderboards. */
    ranked: boolean().notNull(),
    volumeKg: kilograms().notNull(),
    sets: integer().notNull(),
    /** Sets that are a record, of however many kinds. */
    records: integer().notNull(),
  },
  ({ sessionId, userId, crewId, split, startedAt }) => [
    primaryKey({ columns: [sessionId, userId] }),
    index("session_totals_by_time").on(userId, startedAt, sessionId),
    index("session_totals_by_crew").on(crewId, userId, startedAt, sessionId),
    index("session_totals_by_split").on(userId, split, startedAt, sessionId),
  ],
);

/** One exercise's part in a row of `sessionTotals`. */
export const exerciseTotals = pgTable(
  "exercise_totals",
  {
    sessionId: uuid().notNull(),
    userId: uuid().notNull(),
    exerciseId: text().notNull(),
    /** The session's. */
    startedAt: instant().notNull(),
    firstDoneAt: instant().notNull(),
    sets: integer().notNull(),
    /** The heaviest set. */
    topKg: kilograms().notNull(),
    topReps: integer().notNull(),
  },
  ({ sessionId, userId, exerciseId, startedAt }) => [
    primaryKey({ columns: [sessionId, userId, exerciseId] }),
    foreignKey({
      name: "exercise_totals_session_fk",
      columns: [sessionId, userId],
      foreignColumns: [sessionTotals.sessionId, sessionTotals.userId],
    }).onDelete("cascade"),
    index("exercise_totals_by_time").on(userId, exerciseId, startedAt, sessionId),
  ],
);
