import { isDeepStrictEqual } from "node:util";
import type { RecordSet } from "@samebar/core/records/bests";
import { getTableColumns, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { personalRecords } from "../db/tables/records";
import type { MemberInSession } from "../history/totals";
import { within, type Span } from "./spans";
import type { CountedSet } from "./working-sets";

type Row = typeof personalRecords.$inferSelect;

const ROWS_PER_INSERT = 1000;

export interface RecordChanges {
  /** Sets that held no record until now. */
  gained: RecordSet<CountedSet>[];
  changedIn: MemberInSession[];
}

function rowsOf({ set, records }: RecordSet<CountedSet>): Row[] {
  const { id, userId, exerciseId, sessionId, doneAt } = set;
  const ofSet = { setLogId: id, userId, exerciseId, sessionId, achievedAt: doneAt };
  return records.map((record) => ({ ...ofSet, ...record }));
}

function without(rows: Row[], others: Row[]): Row[] {
  const known = new Map(others.map((row) => [row.setLogId + row.kind, row]));
  return rows.filter((row) => !isDeepStrictEqual(row, known.get(row.setLogId + row.kind)));
}

/** Makes `recordSets` the records within these spans, writing only what differs. */
export async function replaceRecords(
  tx: Db,
  spans: readonly Span[],
  recordSets: RecordSet<CountedSet>[],
): Promise<RecordChanges> {
  const stored = await tx
    .select(getTableColumns(personalRecords))
    .from(personalRecords)
    .innerJoin(...within(spans, personalRecords, personalRecords.achievedAt));
  const wanted = recordSets.flatMap(rowsOf);
  const [stale, fresh] = [without(stored, wanted), without(wanted, stored)];

  if (stale.length > 0) {
    const setIds = sql.param(stale.map((row) => row.setLogId));
    const kinds = sql.param(stale.map((row) => row.kind));
    await tx
      .delete(personalRecords)
      .where(
        sql`(set_log_id, kind) in (select * from unnest(${setIds}::uuid[], ${kinds}::text[]))`,
      );
  }
  for (let start = 0; start < fresh.length; start += ROWS_PER_INSERT) {
    await tx.insert(personalRecords).values(fresh.slice(start, start + ROWS_PER_INSERT));
  }

  const heldBefore = new Set(stored.map((row) => row.setLogId));
  return {
    gained: recordSets.filter(({ set }) => !heldBefore.has(set.id)),
    changedIn: [...stale, ...fresh],
  };
}
