import type { HistoryImport, SourceApp } from "@samebar/core/imports/contract";
import { sql } from "drizzle-orm";
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { ownedByUser } from "../references";
import { sessions } from "./session";

export const ONE_RUNNING_IMPORT = "imports_one_running_each";

export const imports = pgTable(
  "imports",
  {
    id: primaryId(),
    userId: ownedByUser(),
    app: text().$type<SourceApp>().notNull(),
    fileName: text().notNull(),
    createdAt: instant().notNull(),
    status: text().$type<HistoryImport["status"]>().notNull().default("running"),
    progress: real().notNull().default(0),
    workouts: integer().notNull().default(0),
    sets: integer().notNull().default(0),
    /** What each name became. The next import starts from these. */
    matches: jsonb().$type<{ name: string; exerciseId: string }[]>().notNull().default([]),
    createdExerciseIds: jsonb().$type<string[]>().notNull().default([]),
    oneRepMaxEntryIds: jsonb().$type<number[]>().notNull().default([]),
  },
  (row) => [
    index().on(row.userId, row.createdAt),
    uniqueIndex(ONE_RUNNING_IMPORT)
      .on(row.userId)
      .where(sql`${row.status} = 'running'`),
  ],
);

/** What one import put into one session, as the file had it: later corrections don't change this. */
export const importedWorkouts = pgTable(
  "imported_workouts",
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: "cascade" }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    key: text().notNull(),
    setMarks: text().array().notNull(),
    itemIds: uuid().array().notNull(),
  },
  (row) => [primaryKey({ columns: [row.sessionId, row.importId] }), index().on(row.importId)],
);
