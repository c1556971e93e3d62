import type { Exercise } from "@samebar/core/catalogue/exercise";
import { rankBy, type Metric } from "@samebar/core/leaderboards/ranks";
import { and, desc, eq } from "drizzle-orm";
import { onlyRow, type Db } from "../db/database";
import { crewMembers, crews } from "../db/tables/crews";
import { sessionTotals } from "../db/tables/history";
import { personalRecords } from "../db/tables/records";
import { setLogs } from "../db/tables/session";
import { lookUpExercises } from "../exercises/lookup";
import { countedIn, readStandings, summedTotals } from "../leaderboards/standings";
import type { Week } from "../leaderboards/weeks";

type Totals = Record<Metric, number>;

/** One member's week, counted as the leaderboards count it. */
export interface Recap {
  totals: Totals;
  weekBefore: Totals;
  /** The heaviest record set of each exercise. */
  records: { exercise: Exercise; actualKg: number; reps: number }[];
  /** Ranked by volume. */
  crews: (Totals & { name: string; rank: number; size: number })[];
}

const sessionsOf = (userId: string, week: Week) =>
  and(eq(sessionTotals.userId, userId), countedIn(week));

async function readTotals(db: Db, userId: string, week: Week): Promise<Totals> {
  return onlyRow(await db.select(summedTotals).from(sessionTotals).where(sessionsOf(userId, week)));
}

async function readRecords(db: Db, userId: string, week: Week): Promise<Recap["records"]> {
  const { exerciseId, actualKg, reps } = setLogs;
  const sets = await db
    .selectDistinctOn([exerciseId], { exerciseId, actualKg, reps })
    .from(sessionTotals)
    .innerJoin(
      personalRecords,
      and(
        eq(personalRecords.sessionId, sessionTotals.sessionId),
        eq(personalRecords.userId, userId),
      ),
    )
    .innerJoin(setLogs, eq(setLogs.id, personalRecords.setLogId))
    .where(sessionsOf(userId, week))
    .orderBy(exerciseId, desc(actualKg), desc(reps));
  const exerciseOf = await lookUpExercises(
    db,
    sets.map((set) => set.exerciseId),
  );
  return sets
    .map((set) => ({ ...set, exercise: exerciseOf(set.exerciseId) }))
    .sort((one, other) => other.actualKg - one.actualKg);
}

async function readRanks(db: Db, userId: string, week: Week): Promise<Recap["crews"]> {
  const myCrews = await db
    .select({ id: crews.id, name: crews.name })
    .from(crewMembers)
    .innerJoin(crews, eq(crews.id, crewMembers.crewId))
    .where(eq(crewMembers.userId, userId))
    .orderBy(crewMembers.joinedAt);
  const standings = await readStandings(
    db,
    myCrews.map((crew) => crew.id),
    week,
  );
  return myCrews.flatMap(({ id, name }) => {
    const board = rankBy(
      standings.filter((standing) => standing.crewId === id),
      "volumeKg",
    );
    const mine = board.find((standing) => standing.id === userId);
    return mine ? [{ ...mine, name, size: board.length }] : [];
  });
}

export async function readRecap(db: Db, userId: string, week: Week, before: Week): Promise<Recap> {
  const totals = await readTotals(db, userId, week);
  return {
    totals,
    weekBefore: await readTotals(db, userId, before),
    records: totals.records > 0 ? await readRecords(db, userId, week) : [],
    crews: await readRanks(db, userId, week),
  };
}
