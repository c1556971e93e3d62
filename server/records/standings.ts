import { isDeepStrictEqual } from "node:util";
import { groupedBy } from "@samebar/core/lists/grouped-by";
import { workOutStanding } from "@samebar/core/records/standing";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { lifts, oneRepMaxEntries } from "../db/tables/records";
import { replaceRecords, type RecordChanges } from "./personal-records";
import { keyOf, within, type LiftKey } from "./spans";
import { readWorkingSets } from "./working-sets";

type Row = typeof lifts.$inferSelect;

export interface StaleLift extends LiftKey {
  /** The time of the earliest set that is new or has changed. */
  from: number;
  /** Leaves later sets for a later call. */
  until?: number;
}

export const isLift = ({ userId, exerciseId }: LiftKey) =>
  and(eq(lifts.userId, userId), eq(lifts.exerciseId, exerciseId));

/** Whoever derives a member's records holds this lock. It does not keep a new set waiting. */
export async function lockMember(tx: Db, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}

const isEmpty = (row: Row) => !row.oneRepMax && !row.bestSet && !row.last;

async function store(tx: Db, rows: Row[]): Promise<void> {
  for (const row of rows.filter(isEmpty)) await tx.delete(lifts).where(isLift(row));
  const kept = rows.filter((row) => !isEmpty(row));
  if (kept.length === 0) return;
  await tx
    .insert(lifts)
    .values(kept)
    .onConflictDoUpdate({
      target: [lifts.userId, lifts.exerciseId],
      set: {
        oneRepMax: sql`excluded.one_rep_max`,
        bestSet: sql`excluded.best_set`,
        toBeatKg: sql`excluded.to_beat_kg`,
        last: sql`excluded.last`,
        ledger: sql`excluded.ledger`,
        resumeAfter: sql`excluded.resume_after`,
      },
    });
}

/**
 * Brings lifts and their records up to date, in the same few statements for any number of them.
 * A lift's older sets are read only if the change lies among them.
 */
export async function updateStandings(
  tx: Db,
  stale: readonly StaleLift[],
): Promise<RecordChanges & { updated: LiftKey[] }> {
  if (stale.length === 0) return { updated: [], gained: [], changedIn: [] };
  const storedRows = await tx
    .select(getTableColumns(lifts))
    .from(lifts)
    .innerJoin(...within(stale, lifts));
  const stored = new Map(storedRows.map((row) => [keyOf(row), row]));
  const spans = stale.map((lift) => {
    const row = stored.get(keyOf(lift));
    const earlier = lift.from > (row?.resumeAfter ?? Infinity) ? row : undefined;
    return { ...lift, earlier, after: earlier?.resumeAfter };
  });

  const entryRows = await tx
    .select(getTableColumns(oneRepMaxEntries))
    .from(oneRepMaxEntries)
    .innerJoin(...within(stale, oneRepMaxEntries))
    .orderBy(oneRepMaxEntries.id);
  const entries = groupedBy(entryRows, keyOf);
  const sets = groupedBy(await readWorkingSets(tx, spans), keyOf);

  const results = spans.map(({ userId, exerciseId, earlier }) => {
    const key = keyOf({ userId, exerciseId });
    const found = workOutStanding(entries.get(key) ?? [], sets.get(key) ?? [], earlier);
    return { row: { userId, exerciseId, ...found.standing }, recordSets: found.recordSets };
  });
  const updated = results
    .map(({ row }) => row)
    .filter((row) => !isDeepStrictEqual(isEmpty(row) ? undefined : row, stored.get(keyOf(row))));
  await store(tx, updated);
  const recordSets = results.flatMap((result) => result.recordSets);
  return { updated, ...(await replaceRecords(tx, spans, recordSets)) };
}
