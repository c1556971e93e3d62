import { and, desc, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { setLogs } from "../db/tables/session";
import { historyStart } from "../plans/allowances";
import type { LiftKey } from "./spans";
import { isWorkingSet } from "./working-sets";

const PAGE_SIZE = 20;

/** `cursor` is the id of the last set of the page before. */
export async function listPastSets(ctx: Context, lift: LiftKey, cursor?: string) {
  const { id, sessionId, setNo, doneAt, actualKg, reps } = setLogs;
  // For an EXISTS here, PostgreSQL would hash every member's records.
  const isRecord = sql<boolean>`(select count(*) > 0 from personal_records where set_log_id = set_logs.id)`;
  const beforeCursor = sql`(${doneAt}, ${setNo}, ${id}) <
    (select done_at, set_no, id from set_logs where id = ${cursor} and user_id = ${lift.userId})`;
  const rows = await ctx.db
    .select({ id, sessionId, doneAt, actualKg, reps, isRecord })
    .from(setLogs)
    .where(
      and(
        eq(setLogs.userId, lift.userId),
        eq(setLogs.exerciseId, lift.exerciseId),
        gte(doneAt, await historyStart(ctx, lift.userId)),
        cursor ? beforeCursor : undefined,
        isWorkingSet,
      ),
    )
    .orderBy(desc(doneAt), desc(setNo), desc(id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
