import type { Period } from "@samebar/core/time/period";
import { and, eq, gte, lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { placeholderFor, prepared } from "../db/prepared";
import { sessionTotals } from "../db/tables/history";
import { historyStart } from "../plans/allowances";

const selectMonth = prepared("history-month", (db) => {
  const { userId, startedAt, volumeKg, sets, records } = sessionTotals;
  return db
    .select({ startedAt, volumeKg, sets, records })
    .from(sessionTotals)
    .where(
      and(
        eq(userId, sql.placeholder("userId")),
        gte(startedAt, placeholderFor(startedAt, "from")),
        lt(startedAt, placeholderFor(startedAt, "to")),
      ),
    );
});

export async function readMonth(ctx: Context, userId: string, month: Period) {
  const visibleFrom = await historyStart(ctx, userId);
  const all = await selectMonth(ctx.db, { userId, ...month });
  const sessions = all.filter(({ startedAt }) => startedAt >= visibleFrom);
  return { sessions, locked: all.length - sessions.length };
}
