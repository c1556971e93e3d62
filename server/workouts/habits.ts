import { equipment } from "@samebar/core/catalogue/exercise";
import type { Habits } from "@samebar/core/workouts/contract";
import { REST_HORIZON_MS, type LastTrained } from "@samebar/core/workouts/suggestion";
import { and, desc, eq, getTableColumns, gt, not, sql } from "drizzle-orm";
import type { Context } from "../context";
import { requireMember } from "../crews/membership";
import type { Db } from "../db/database";
import { sessions, setLogs } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { lookUpExercises } from "../exercises/lookup";
import type { WorkoutRow } from "./store";

/** The workouts of a crew's latest sessions, newest first. */
export function lastWorkouts(db: Db, crewId: string, count: number): Promise<WorkoutRow[]> {
  return db
    .select(getTableColumns(workouts))
    .from(sessions)
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .where(and(eq(sessions.crewId, crewId), eq(sessions.wentLive, true)))
    .orderBy(desc(sessions.startedAt))
    .limit(count);
}

/** From the sets that were lifted, so a skipped exercise or a missed session counts as rest. */
async function trainedSince(db: Db, crewId: string, since: number): Promise<LastTrained[]> {
  const at = sql`max(${sessions.startedAt})`.mapWith(setLogs.doneAt);
  const rows = await db
    .select({ userId: setLogs.userId, exerciseId: setLogs.exerciseId, at })
    .from(sessions)
    .innerJoin(setLogs, eq(setLogs.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.crewId, crewId),
        gt(sessions.startedAt, since),
        not(setLogs.undone),
        not(setLogs.warmUp),
      ),
    )
    .groupBy(setLogs.userId, setLogs.exerciseId)
    .orderBy(at);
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
  const [last] = await lastWorkouts(ctx.db, crewId, 1);
  return {
    trained: await trainedSince(ctx.db, crewId, ctx.clock.now() - REST_HORIZON_MS),
    lastSplit: last?.split ?? null,
    equipment: last?.equipment ?? equipment.options,
  };
}
