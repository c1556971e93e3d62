import { tz } from "@date-fns/tz";
import { Refusal } from "@samebar/core/contract/refusal";
import type { SessionsPage } from "@samebar/core/export/contract";
import { HOUR } from "@samebar/core/time/durations";
import { workoutTitle } from "@samebar/core/workouts/splits";
import { format } from "date-fns/format";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { readMe } from "../account/me";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { crews } from "../db/tables/crews";
import { sessionMembers, sessions, setLogs } from "../db/tables/session";
import { workoutItems, workouts } from "../db/tables/workouts";
import { lookUpExercises } from "../exercises/lookup";
import type { RateLimit } from "../rate-limiter";

export const SESSIONS_PER_PAGE = 100;
const PAGES: RateLimit = { name: "export-pages", times: 1000, perMs: HOUR, of: "exports" };

/** The tables whose rows about a member the pages hold. */
export const SESSION_TABLES = [sessions, sessionMembers, setLogs];

function sessionsOf(db: Db, userId: string, which?: SQL) {
  return db
    .select({
      session: sessions,
      workout: workouts,
      crew: crews.name,
      joinedAt: sessionMembers.joinedAt,
      matching: sql<number>`(count(*) over ())::int`,
    })
    .from(sessionMembers)
    .innerJoin(sessions, eq(sessions.id, sessionMembers.sessionId))
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .leftJoin(crews, eq(crews.id, sessions.crewId))
    .where(and(eq(sessionMembers.userId, userId), which))
    .orderBy(sessions.startedAt, sessions.id)
    .limit(SESSIONS_PER_PAGE);
}

async function laterThan(db: Db, userId: string, sessionId: string): Promise<SQL> {
  const [last] = await sessionsOf(db, userId, eq(sessions.id, sessionId));
  if (!last) throw new Refusal("not_found", "Your history changed during the export. Try again.");
  return sql`(${sessions.startedAt}, ${sessions.id}) > (select started_at, id from sessions where id = ${sessionId})`;
}

export async function exportSessions(
  ctx: Context,
  userId: string,
  after?: string,
): Promise<SessionsPage> {
  await ctx.limiter.spend(PAGES, userId);
  const { db } = ctx;
  const { timeZone } = await readMe(db, userId);
  const page = await sessionsOf(db, userId, after ? await laterThan(db, userId, after) : undefined);
  const sessionIds = page.map(({ session }) => session.id);
  const workoutIds = page.map(({ workout }) => workout.id);

  const items = await db
    .select()
    .from(workoutItems)
    .where(inArray(workoutItems.workoutId, workoutIds))
    .orderBy(workoutItems.position);
  const sets = await db
    .select()
    .from(setLogs)
    .where(and(eq(setLogs.userId, userId), inArray(setLogs.sessionId, sessionIds)))
    .orderBy(setLogs.doneAt, setLogs.itemId, setLogs.setNo);
  const exerciseIds = [...new Set([...items, ...sets].map(({ exerciseId }) => exerciseId))];

  return {
    sessions: page.map(({ session, workout, crew, joinedAt }) => ({
      ...session,
      crew,
      joinedAt,
      title: workoutTitle(workout),
      split: workout.split,
      date: format(session.startedAt, "yyyy-MM-dd", { in: tz(timeZone) }),
      hosted: session.hostId === userId,
      items: items.filter((item) => item.workoutId === workout.id),
      sets: sets
        .filter((set) => set.sessionId === session.id)
        .map((set) => ({ ...set, editedAt: set.editedAt || null })),
    })),
    exercises: exerciseIds.map(await lookUpExercises(db, exerciseIds)),
    remaining: (page[0]?.matching ?? 0) - page.length,
  };
}
