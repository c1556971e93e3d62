import { Refusal } from "@samebar/core/contract/refusal";
import { IMPORT_TOPICS } from "@samebar/core/imports/contract";
import { and, eq, inArray, ne, notExists, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { ownExercises } from "../db/tables/exercises";
import { importedWorkouts, imports } from "../db/tables/imports";
import { lifts, oneRepMaxEntries } from "../db/tables/records";
import { sessions, setLogs } from "../db/tables/session";
import { workoutItems, workouts } from "../db/tables/workouts";
import { rebuildMember } from "../records/rebuild";
import { lockMember } from "../records/standings";
import { refreshInSessions } from "../session/crew-changes";
import { listImports, stillRunning } from "./imports";
import { GENTLE_STRIDE } from "./pace";
import { takeTurn } from "./turns";

const SESSIONS_PER_STEP = 100;

/** A session that another import has added to becomes that one's, and stays. */
async function handOverSessions(tx: Db, importId: string): Promise<void> {
  const { sessionId } = importedWorkouts;
  const touched = tx
    .select({ sessionId })
    .from(importedWorkouts)
    .where(eq(importedWorkouts.importId, importId));
  await tx
    .update(sessions)
    .set({ importId: sql`${importedWorkouts.importId}` })
    .from(importedWorkouts)
    .where(
      and(
        eq(sessionId, sessions.id),
        ne(importedWorkouts.importId, importId),
        inArray(sessions.id, touched),
      ),
    );
}

async function removeWorkouts(tx: Db, importId: string): Promise<void> {
  await handOverSessions(tx, importId);
  const { sessionId, itemIds } = importedWorkouts;
  const parts = await tx
    .select({ sessionId, itemIds, workoutId: sessions.workoutId, heldBy: sessions.importId })
    .from(importedWorkouts)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(eq(importedWorkouts.importId, importId));

  for (const part of parts.filter(({ heldBy }) => heldBy !== importId)) {
    await tx
      .delete(setLogs)
      .where(and(eq(setLogs.sessionId, part.sessionId), inArray(setLogs.itemId, part.itemIds)));
    await tx.delete(workoutItems).where(inArray(workoutItems.id, part.itemIds));
  }
  const whole = parts.filter(({ heldBy }) => heldBy === importId);
  while (whole.length > 0) {
    const step = whole.splice(0, SESSIONS_PER_STEP);
    const sessionIds = step.map((part) => part.sessionId);
    const workoutIds = step.map((part) => part.workoutId);
    await tx.delete(sessions).where(inArray(sessions.id, sessionIds));
    await tx.delete(workouts).where(inArray(workouts.id, workoutIds));
  }
}

/** Archived as if the member had removed them, since a crew's routine may have taken one up. */
async function archiveUnused(tx: Db, userId: string, exerciseIds: string[]): Promise<void> {
  const unusedIn = (table: typeof setLogs | typeof lifts) =>
    notExists(
      tx
        .select()
        .from(table)
        .where(and(eq(table.userId, userId), eq(table.exerciseId, sql`${ownExercises.id}::text`))),
    );
  await tx
    .update(ownExercises)
    .set({ archived: true })
    .where(and(inArray(ownExercises.id, exerciseIds), unusedIn(setLogs), unusedIn(lifts)));
}

/** Those that another import's sets still use are then tried again when that one is undone. */
async function handOverExercises(tx: Db, userId: string, exerciseIds: string[]): Promise<void> {
  const heir = (await listImports(tx, userId)).find(({ status }) => status === "done");
  if (!heir) return;
  const createdExerciseIds = sql`${imports.createdExerciseIds} || ${JSON.stringify(exerciseIds)}::jsonb`;
  await tx.update(imports).set({ createdExerciseIds }).where(eq(imports.id, heir.id));
}

async function remove(tx: Db, userId: string, importId: string): Promise<void> {
  await lockMember(tx, userId);
  await removeWorkouts(tx, importId);
  const [removed] = await tx.delete(imports).where(eq(imports.id, importId)).returning();
  if (!removed) return;
  await tx.delete(oneRepMaxEntries).where(inArray(oneRepMaxEntries.id, removed.oneRepMaxEntryIds));
  await rebuildMember(tx, userId, GENTLE_STRIDE);
  await archiveUnused(tx, userId, removed.createdExerciseIds);
  await handOverExercises(tx, userId, removed.createdExerciseIds);
}

export async function undoImport(ctx: Context, userId: string, importId: string): Promise<void> {
  const mine = await listImports(ctx.db, userId);
  if (!mine.some(({ id }) => id === importId)) {
    throw new Refusal("not_found", "That is not one of your imports.");
  }
  if (mine.some(({ status }) => status === "running")) throw stillRunning();
  const endTurn = takeTurn(ctx, userId);
  await ctx.db.transaction((tx) => remove(tx, userId, importId)).finally(endTurn);
  ctx.realtime.refresh([userId], [...IMPORT_TOPICS]);
  await refreshInSessions(ctx, userId);
}
