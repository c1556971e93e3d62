import type { SessionLog } from "@samebar/core/history/session-log";
import { setKey } from "@samebar/core/session/set";
import { isOpen } from "@samebar/core/session/state";
import { workoutTitle } from "@samebar/core/workouts/splits";
import { and, eq, getTableColumns, not, sql } from "drizzle-orm";
import type { Context } from "../context";
import { prepared } from "../db/prepared";
import { users } from "../db/tables/account";
import { personalRecords } from "../db/tables/records";
import { sessionMembers, setLogs } from "../db/tables/session";
import { lookUpExercises } from "../exercises/lookup";
import { requireVisibleSession } from "./access";

const sessionId = sql.placeholder("sessionId");

const selectMembers = prepared("history-members", (db) =>
  db
    .select({ person: { id: users.id, name: users.name }, joinedAt: sessionMembers.joinedAt })
    .from(sessionMembers)
    .leftJoin(users, eq(users.id, sessionMembers.userId))
    .where(eq(sessionMembers.sessionId, sessionId))
    .orderBy(sessionMembers.joinedAt, users.id),
);

const selectSets = prepared("history-sets", (db) => {
  const { bodyweightKg, doneAtsSent, settledExerciseId, settledDoneAt, ...columns } =
    getTableColumns(setLogs);
  return db
    .select(columns)
    .from(setLogs)
    .where(and(eq(setLogs.sessionId, sessionId), not(setLogs.undone)));
});

const selectRecords = prepared("history-records", (db) => {
  const { setLogId, kind, valueKg, previousKg } = personalRecords;
  return db
    .select({ setLogId, kind, valueKg, previousKg })
    .from(personalRecords)
    .where(eq(personalRecords.sessionId, sessionId));
});

/** Read from the sets themselves, so it is right before any totals are, and while the session is open. */
export async function readSessionLog(
  ctx: Context,
  userId: string,
  id: string,
): Promise<SessionLog> {
  const { workout, ...session } = await requireVisibleSession(ctx, userId, id);
  const [allMembers, allSets, records] = await Promise.all([
    selectMembers(ctx.db, { sessionId: id }),
    selectSets(ctx.db, { sessionId: id }),
    selectRecords(ctx.db, { sessionId: id }),
  ]);

  const inCrew = session.crewId !== null;
  const sets = allSets.filter((set) => inCrew || set.userId === userId);
  const members = allMembers.filter(
    ({ person, joinedAt }) =>
      (inCrew && joinedAt !== null) || sets.some((set) => set.userId === person?.id),
  );
  const exerciseIds = [...new Set(sets.map((set) => set.exerciseId))];

  const log: SessionLog = {
    ...session,
    title: workoutTitle(workout),
    members: members.flatMap(({ person }) => person ?? []),
    formerMembers: members.filter(({ person }) => !person).length,
    exercises: exerciseIds.map(await lookUpExercises(ctx.db, exerciseIds)),
    sets,
    settled: !isOpen(session) && sets.every((set) => set.settled),
    recordSets: [],
    myRecords: {},
    myHeartRates: {},
  };
  for (const set of sets) {
    const beaten = records.filter((record) => record.setLogId === set.id);
    if (beaten.length > 0) log.recordSets.push(setKey(set));
    if (set.userId !== userId) continue;
    if (beaten.length > 0) log.myRecords[setKey(set)] = beaten;
    if (set.heartRate !== null) log.myHeartRates[setKey(set)] = set.heartRate;
  }
  return log;
}
