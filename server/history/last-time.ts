import type { LastTime } from "@samebar/core/history/last-time";
import { workoutTitle } from "@samebar/core/workouts/splits";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { placeholderFor, prepared } from "../db/prepared";
import { exerciseTotals, sessionTotals } from "../db/tables/history";
import { sessions, setLogs } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { titleColumns } from "../workouts/store";
import { requireVisibleSession } from "./access";

/** How many sessions of the same split are searched for one of the same name. */
const LOOK_BACK = 12;

const userId = sql.placeholder("userId");
const before = placeholderFor(sessions.startedAt, "before");

const selectEarlierOfSplit = prepared("history-earlier-of-split", (db) => {
  const { sessionId, startedAt, volumeKg } = sessionTotals;
  const earlier = db
    .select({ sessionId, startedAt, volumeKg })
    .from(sessionTotals)
    .where(
      and(
        eq(sessionTotals.userId, userId),
        eq(sessionTotals.split, sql.placeholder("split")),
        lt(startedAt, before),
        sql`${sessionTotals.ranked}`,
      ),
    )
    .orderBy(desc(startedAt))
    .limit(LOOK_BACK)
    .as("earlier");
  return db
    .select({
      startedAt: earlier.startedAt,
      volumeKg: earlier.volumeKg,
      workout: titleColumns,
    })
    .from(earlier)
    .innerJoin(sessions, eq(sessions.id, earlier.sessionId))
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .orderBy(desc(earlier.startedAt));
});

const selectEarlierTopSets = prepared("history-earlier-top-sets", (db) => {
  const lifted = db
    .selectDistinct({ exerciseId: setLogs.exerciseId })
    .from(setLogs)
    .where(and(eq(setLogs.sessionId, sql.placeholder("sessionId")), eq(setLogs.userId, userId)))
    .as("lifted");
  const last = db
    .select({ actualKg: exerciseTotals.topKg, reps: exerciseTotals.topReps })
    .from(exerciseTotals)
    .where(
      and(
        eq(exerciseTotals.userId, userId),
        eq(exerciseTotals.exerciseId, lifted.exerciseId),
        lt(exerciseTotals.startedAt, before),
        gt(exerciseTotals.sets, 0),
      ),
    )
    .orderBy(desc(exerciseTotals.startedAt))
    .limit(1)
    .as("last");
  return db.select().from(lifted).crossJoinLateral(last);
});

export async function readLastTime(
  ctx: Context,
  userId: string,
  sessionId: string,
): Promise<LastTime> {
  const { workout, startedAt } = await requireVisibleSession(ctx, userId, sessionId);
  const values = { userId, sessionId, split: workout.split, before: startedAt };
  const [ofSplit, topSets] = await Promise.all([
    selectEarlierOfSplit(ctx.db, values),
    selectEarlierTopSets(ctx.db, values),
  ]);

  const earlier = ofSplit.map((row) => ({ ...row, title: workoutTitle(row.workout) }));
  const namesake = earlier.find(({ title }) => title === workoutTitle(workout));
  // Any two Push days are alike, whereas two custom workouts may have nothing in common.
  const alike = workout.split === "custom" ? undefined : earlier[0];
  return {
    session: namesake ?? alike ?? null,
    topSets: Object.fromEntries(topSets.map(({ lifted, last }) => [lifted.exerciseId, last])),
  };
}
