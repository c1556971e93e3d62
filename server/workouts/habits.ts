import { equipment } from "@samebar/core/catalogue/exercise";
import type { Habits } from "@samebar/core/workouts/contract";
import { REST_HORIZON_MS, type LastTrained } from "@samebar/core/workouts/suggestion";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { requireMember } from "../crews/membership";
import type { Db } from "../db/database";
import { placeholderFor, prepared } from "../db/prepared";
import { crewMembers } from "../db/tables/crews";
import { exerciseTotals, sessionTotals } from "../db/tables/history";
import { sessions } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { lookUpExercises } from "../exercises/lookup";

const RECENT_SESSIONS = 4;

/** The workouts of a crew's latest sessions, newest first. */
export const recentWorkouts = prepared("recent_workouts", (db) =>
  db
    .select({ id: workouts.id, split: workouts.split, equipment: workouts.equipment })
    .from(sessions)
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .where(and(eq(sessions.crewId, sql.placeholder("crewId")), sessions.wentLive))
    .orderBy(desc(sessions.startedAt))
    .limit(RECENT_SESSIONS),
);

/** Oldest first. Only working sets count, so a skipped exercise or a missed session is rest. */
const lastLifted = prepared("last_lifted", (db) => {
  const { sessionId, userId, crewId, startedAt } = sessionTotals;
  const at = sql`max(${startedAt})`.mapWith(startedAt);
  return db
    .select({ userId, exerciseId: exerciseTotals.exerciseId, at })
    .from(crewMembers)
    .innerJoin(sessionTotals, and(eq(crewId, crewMembers.crewId), eq(userId, crewMembers.userId)))
    .innerJoin(
      exerciseTotals,
      and(eq(exerciseTotals.sessionId, sessionId), eq(exerciseTotals.userId, userId)),
    )
    .where(
      and(
        eq(crewMembers.crewId, sql.placeholder("crewId")),
        gt(startedAt, placeholderFor(startedAt, "since")),
        gt(exerciseTotals.sets, 0),
      ),
    )
    .groupBy(userId, exerciseTotals.exerciseId)
    .orderBy(at);
});

async function trainedSince(db: Db, crewId: string, since: number): Promise<LastTrained[]> {
  const rows = await lastLifted(db, { crewId, since });
  const exerciseOf = await lookUpExercises(
    db,
    rows.map((row) => row.exerciseId),
  );
  const latest = new Map<string, LastTrained>();
  for (const { userId, exerciseId, at } of rows) {
    const muscle = exerciseOf(exerciseId).primaryMuscle;
    latest.set(`${userId} ${muscle}`, { userId, muscle, at });
  }
  return [...latest.values()];
}

export async function readHabits(ctx: Context, userId: string, crewId: string): Promise<Habits> {
  await requireMember(ctx.db, crewId, userId);
  const [trained, [last]] = await Promise.all([
    trainedSince(ctx.db, crewId, ctx.clock.now() - REST_HORIZON_MS),
    recentWorkouts(ctx.db, { crewId }),
  ]);
  return {
    trained,
    lastSplit: last?.split ?? null,
    equipment: last?.equipment ?? equipment.options,
  };
}
