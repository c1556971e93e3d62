import type { Ledger } from "@samebar/core/records/ledger";
import type { Lift, OneRepMaxSource, RecordKind } from "@samebar/core/records/lift";
import type { Claim } from "@samebar/core/records/one-rep-max";
import { bigserial, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, kilograms } from "../columns";
import { ownedByUser } from "../references";
import { mayBeOwnExercise } from "./exercises";
import { setLogs } from "./session";

/** Each time that a member set, adjusted or removed a 1RM themselves. */
export const oneRepMaxEntries = pgTable(
  "one_rep_max_entries",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    userId: ownedByUser(),
    exerciseId: text().notNull(),
    at: instant().notNull(),
    source: text().$type<OneRepMaxSource>().notNull(),
    valueKg: kilograms(),
    claim: jsonb().$type<Claim>(),
  },
  (entry) => [index().on(entry.userId, entry.exerciseId)],
);

/** A member's standing on an exercise, derived from their entries and sets. */
export const lifts = pgTable(
  "lifts",
  {
    userId: ownedByUser(),
    exerciseId: text().notNull(),
    oneRepMax: jsonb().$type<Lift["oneRepMax"]>(),
    bestSet: jsonb().$type<Lift["bestSet"]>(),
    toBeatKg: jsonb().$type<Lift["toBeatKg"]>().notNull(),
    last: jsonb().$type<Lift["last"]>(),
    ledger: jsonb().$type<Ledger>().notNull(),
    resumeAfter: instant(),
  },
  (lift) => [
    primaryKey({ columns: [lift.userId, lift.exerciseId] }),
    index("lifts_of_own_exercises").on(lift.exerciseId).where(mayBeOwnExercise),
  ],
);

/** Each best that a set beat, derived like `lifts`. */
export const personalRecords = pgTable(
  "personal_records",
  {
    setLogId: uuid()
      .notNull()
      .references(() => setLogs.id, { onDelete: "cascade" }),
    kind: text().$type<RecordKind>().notNull(),
    userId: ownedByUser(),
    exerciseId: text().notNull(),
    /** The set's own, which takes this row with it. */
    sessionId: uuid().notNull(),
    valueKg: kilograms().notNull(),
    previousKg: kilograms().notNull(),
    achievedAt: instant().notNull(),
  },
  (record) => [
    primaryKey({ columns: [record.setLogId, record.kind] }),
    index().on(record.userId, record.exerciseId, record.achievedAt),
    index().on(record.sessionId, record.userId),
  ],
);

export const exerciseNotes = pgTable(
  "exercise_notes",
  { userId: ownedByUser(), exerciseId: text().notNull(), text: text().notNull() },
  (note) => [primaryKey({ columns: [note.userId, note.exerciseId] })],
);

export const weighIns = pgTable(
  "weigh_ins",
  { userId: ownedByUser(), at: instant().notNull(), valueKg: kilograms().notNull() },
  (weighIn) => [primaryKey({ columns: [weighIn.userId, weighIn.at] })],
);
