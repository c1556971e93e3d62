import {
  LIFTS_PER_ENTRY,
  SESSIONS_PER_PAGE,
  type HistoryFilter,
  type HistoryPage,
} from "@samebar/core/history/contract";
import type { Effort } from "@samebar/core/records/lift";
import { workoutTitle } from "@samebar/core/workouts/splits";
import { and, count, desc, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { onlyRow, type Db } from "../db/database";
import { placeholderFor, prepared } from "../db/prepared";
import { crewMembers, crews } from "../db/tables/crews";
import { exerciseTotals, sessionTotals } from "../db/tables/history";
import { sessions } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { lookUpExercises } from "../exercises/lookup";
import { historyStart } from "../plans/allowances";
import { titleColumns } from "../workouts/store";

const END_OF_TIME = Date.UTC(9999, 0);
const LOWEST_ID = "00000000-0000-0000-0000-000000000000";
const NARROWINGS = ["crewId", "split", "exerciseId"] as const;
type Narrowing = (typeof NARROWINGS)[number];

/** A member's totals that match, newest first, read along the index of the narrowest filter. */
function matching(db: Db, narrowings: Narrowing[]) {
  const { sessionId, userId, crewId, split, startedAt, volumeKg, sets, records } = sessionTotals;
  const columns = { crewId, split, exerciseId: exerciseTotals.exerciseId };
  const indexed = narrowings.includes("exerciseId") ? exerciseTotals : sessionTotals;
  const totals = db
    .select({ sessionId, userId, crewId, startedAt, volumeKg, sets, records })
    .from(sessionTotals)
    .where(
      and(
        eq(userId, sql.placeholder("userId")),
        ...narrowings.map((name) => eq(columns[name], sql.placeholder(name))),
        gte(indexed.startedAt, placeholderFor(startedAt, "from")),
        sql`(${indexed.startedAt}, ${indexed.sessionId}) < (${placeholderFor(startedAt, "to")}, ${sql.placeholder("beforeId")})`,
      ),
    )
    .orderBy(desc(indexed.startedAt), desc(indexed.sessionId))
    .$dynamic();
  if (indexed === exerciseTotals) {
    totals.innerJoin(indexed, and(eq(indexed.sessionId, sessionId), eq(indexed.userId, userId)));
  }
  return totals;
}

function selectPage(db: Db, narrowings: Narrowing[]) {
  const page = matching(db, narrowings)
    .limit(SESSIONS_PER_PAGE + 1)
    .as("page");
  return db
    .select({
      id: page.sessionId,
      startedAt: page.startedAt,
      volumeKg: page.volumeKg,
      sets: page.sets,
      records: page.records,
      status: sessions.status,
      endedAt: sessions.endedAt,
      crewName: crews.name,
      workout: titleColumns,
      lifts: sql<(Effort & { exerciseId: string; sets: number })[]>`(
        select json_agg(
          json_build_object('exerciseId', exercise_id, 'sets', sets, 'actualKg', top_kg, 'reps', top_reps)
          order by first_done_at, exercise_id)
        from exercise_totals where session_id = page.session_id and user_id = page.user_id)`,
    })
    .from(page)
    .innerJoin(sessions, eq(sessions.id, page.sessionId))
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .leftJoin(
      crewMembers,
      and(eq(crewMembers.crewId, page.crewId), eq(crewMembers.userId, page.userId)),
    )
    .leftJoin(crews, eq(crews.id, crewMembers.crewId))
    .orderBy(desc(page.startedAt), desc(page.sessionId));
}

function prepareFor(narrowings: Narrowing[]) {
  return {
    page: prepared(`history-page:${narrowings.join()}`, (db) => selectPage(db, narrowings)),
    count: prepared(`history-count:${narrowings.join()}`, (db) =>
      db.select({ sessions: count() }).from(matching(db, narrowings).as("matching")),
    ),
  };
}

const statementsByNarrowings = new Map<string, ReturnType<typeof prepareFor>>();

function statementsFor(filter: HistoryFilter) {
  const narrowings = NARROWINGS.filter((name) => filter[name] !== undefined);
  const statements = statementsByNarrowings.get(narrowings.join()) ?? prepareFor(narrowings);
  statementsByNarrowings.set(narrowings.join(), statements);
  return statements;
}

export async function listHistory(
  ctx: Context,
  userId: string,
  query: HistoryFilter & { beforeId?: string },
): Promise<HistoryPage> {
  const visibleFrom = await historyStart(ctx, userId);
  const statements = statementsFor(query);
  const asked = { from: 0, to: END_OF_TIME, beforeId: LOWEST_ID, ...query, userId };
  const found = await statements.page(ctx.db, {
    ...asked,
    from: Math.max(asked.from, visibleFrom),
  });
  const rows = found.slice(0, SESSIONS_PER_PAGE);
  const last = found.length > rows.length ? rows.at(-1) : undefined;

  const exerciseOf = await lookUpExercises(
    ctx.db,
    rows.flatMap((row) => row.lifts.map((lift) => lift.exerciseId)),
  );
  const entries = rows.map(({ workout, lifts, ...row }) => ({
    ...row,
    title: workoutTitle(workout),
    exerciseCount: lifts.length,
    lifts: lifts.slice(0, LIFTS_PER_ENTRY).map(({ exerciseId, sets, actualKg, reps }) => {
      const { name, loading } = exerciseOf(exerciseId);
      return { name, loading, sets, actualKg, reps };
    }),
  }));
  if (last)
    return { sessions: entries, next: { to: last.startedAt, beforeId: last.id }, locked: 0 };
  if (asked.from >= visibleFrom) return { sessions: entries, next: null, locked: 0 };

  const older = { ...asked, to: Math.min(asked.to, visibleFrom), beforeId: LOWEST_ID };
  const locked = onlyRow(await statements.count(ctx.db, older)).sessions;
  return { sessions: entries, next: null, locked };
}
