import { TZDate } from "@date-fns/tz";
import { findAdditions, type KnownHistory } from "@samebar/core/imports/additions";
import type { Decisions } from "@samebar/core/imports/contract";
import type { TrainingLog } from "@samebar/core/imports/log";
import { matchNames, type MemberExercises } from "@samebar/core/imports/matching/matches";
import { and, eq, isNotNull } from "drizzle-orm";
import { readMe } from "../account/me";
import type { Db } from "../db/database";
import { importedWorkouts, imports } from "../db/tables/imports";
import { sessionMembers, sessions } from "../db/tables/session";
import { lookUpExercises } from "../exercises/lookup";
import { listOwnExercises } from "../exercises/own-exercises";
import { gentlePace } from "./pace";

function instantIn(timeZone: string, wallClock: number): number {
  const shown = new Date(wallClock);
  const date = [shown.getUTCFullYear(), shown.getUTCMonth(), shown.getUTCDate()] as const;
  const time = [shown.getUTCHours(), shown.getUTCMinutes(), shown.getUTCSeconds()] as const;
  return new TZDate(...date, ...time, timeZone).getTime();
}

async function readKnownHistory(db: Db, userId: string): Promise<KnownHistory> {
  const { key, sessionId, setMarks } = importedWorkouts;
  const parts = await db
    .select({ key, sessionId, setMarks })
    .from(importedWorkouts)
    .innerJoin(imports, eq(imports.id, importedWorkouts.importId))
    .where(eq(imports.userId, userId));
  const imported: KnownHistory["imported"] = new Map();
  for (const { key, sessionId, setMarks } of parts) {
    imported.set(key, { sessionId, marks: setMarks.concat(imported.get(key)?.marks ?? []) });
  }
  const attended = await db
    .select({ id: sessions.id, startedAt: sessions.startedAt })
    .from(sessionMembers)
    .innerJoin(sessions, eq(sessions.id, sessionMembers.sessionId))
    .where(and(eq(sessionMembers.userId, userId), isNotNull(sessionMembers.joinedAt)));
  return {
    imported,
    sessionIds: new Set(attended.map(({ id }) => id)),
    starts: new Set(attended.map(({ startedAt }) => startedAt)),
  };
}

async function readExercises(
  db: Db,
  userId: string,
  changed: Decisions["matches"],
): Promise<MemberExercises> {
  const earlier = await db
    .select({ matches: imports.matches })
    .from(imports)
    .where(eq(imports.userId, userId))
    .orderBy(imports.createdAt);
  const choices = [...earlier.flatMap(({ matches }) => matches), ...changed];
  const exerciseOf = await lookUpExercises(
    db,
    choices.flatMap(({ exerciseId }) => exerciseId ?? []),
  );
  return {
    own: await listOwnExercises(db, userId),
    chosen: new Map(
      choices.map(({ name, exerciseId }) => [name, exerciseId ? exerciseOf(exerciseId) : null]),
    ),
  };
}

/** Works out what a log would add to a member's history, and stores nothing. */
export async function planImport(
  db: Db,
  { userId, log, matches = [] }: { userId: string; log: TrainingLog } & Partial<Decisions>,
  now: number,
) {
  const pace = gentlePace();
  const { timeZone } = await readMe(db, userId);
  const known = await readKnownHistory(db, userId);
  const instantOf = (wallClock: number) => instantIn(timeZone, wallClock);
  const found = await findAdditions(log, { known, now, instantOf }, pace);
  return {
    ...found,
    workouts: found.additions.length,
    sets: found.additions.reduce((sum, { sets }) => sum + sets.length, 0),
    matches: await matchNames(found.additions, await readExercises(db, userId, matches), pace),
  };
}
