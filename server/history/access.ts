import { Refusal } from "@samebar/core/contract/refusal";
import { FREE_HISTORY_DAYS } from "@samebar/core/plans/limits";
import { and, eq, exists, isNotNull, or, sql } from "drizzle-orm";
import type { Context } from "../context";
import { prepared } from "../db/prepared";
import { crewMembers, crews } from "../db/tables/crews";
import { sessions, setLogs } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { historyStart } from "../plans/allowances";
import { titleColumns } from "../workouts/store";

const selectVisibleSession = prepared("history-visible-session", (db) => {
  const userId = sql.placeholder("userId");
  const mySets = db
    .select({ setNo: setLogs.setNo })
    .from(setLogs)
    .where(and(eq(setLogs.sessionId, sql.placeholder("sessionId")), eq(setLogs.userId, userId)));
  return db
    .select({
      id: sessions.id,
      crewId: crews.id,
      crewName: crews.name,
      status: sessions.status,
      startedAt: sessions.startedAt,
      endedAt: sessions.endedAt,
      workout: titleColumns,
    })
    .from(sessions)
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .leftJoin(
      crewMembers,
      and(eq(crewMembers.crewId, sessions.crewId), eq(crewMembers.userId, userId)),
    )
    .leftJoin(crews, eq(crews.id, crewMembers.crewId))
    .where(
      and(eq(sessions.id, sql.placeholder("sessionId")), or(isNotNull(crews.id), exists(mySets))),
    );
});

/**
 * A session of one of the member's crews, or one that holds a set of theirs, within their plan's
 * window. Its crew is null unless they are in it now.
 */
export async function requireVisibleSession(ctx: Context, userId: string, sessionId: string) {
  const [[session], visibleFrom] = await Promise.all([
    selectVisibleSession(ctx.db, { userId, sessionId }),
    historyStart(ctx, userId),
  ]);
  if (!session) throw new Refusal("not_found", "This session is not in your history.");
  if (session.startedAt < visibleFrom) {
    throw new Refusal(
      "upgrade_needed",
      `The free plan shows the last ${FREE_HISTORY_DAYS} days. This session is kept, and Pro unlocks it.`,
    );
  }
  return session;
}
