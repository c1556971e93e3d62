import { MINUTE } from "@samebar/core/time/durations";
import { and, eq, inArray, lte, ne, notExists } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { withCrewmates } from "../account/crewmates";
import type { Context } from "../context";
import { leaveAllCrews } from "../crews/departures";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { sessionMembers, sessions } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { eraseOrphanedExercises } from "../exercises/own-exercises";
import { dropWaitingRecap } from "../recap/schedule";
import { lockMember } from "../records/standings";
import { eraseFromSessions } from "../session/crew-changes";
import { deleteStaleWorkouts } from "../workouts/drafts";

/** Years of imported history at once could outlast the database's time limit. */
export const SESSIONS_PER_STATEMENT = 200;

/**
 * Imported ones, and those whose other members are all gone: nobody could open them again.
 * Resolves to whether there were any.
 */
async function deleteSomeLoneSessions(db: Db, userId: string): Promise<boolean> {
  const other = alias(sessionMembers, "other");
  const company = db
    .select()
    .from(other)
    .where(and(eq(other.sessionId, sessionMembers.sessionId), ne(other.userId, userId)));
  const lone = db
    .select({ id: sessionMembers.sessionId })
    .from(sessionMembers)
    .where(and(eq(sessionMembers.userId, userId), notExists(company)))
    .limit(SESSIONS_PER_STATEMENT);
  const deleted = db
    .$with("deleted")
    .as(
      db.delete(sessions).where(inArray(sessions.id, lone)).returning({ id: sessions.workoutId }),
    );
  const { rowCount } = await db
    .with(deleted)
    .delete(workouts)
    .where(inArray(workouts.id, db.select().from(deleted)));
  return Boolean(rowCount);
}

/** Resolves to false while there is more. Whatever the member owns goes with their row. */
async function eraseRows(tx: Db, userId: string, now: number): Promise<boolean> {
  // As settling sets does, or the two could deadlock.
  await lockMember(tx, userId);
  if (await deleteSomeLoneSessions(tx, userId)) return false;
  await tx.delete(users).where(eq(users.id, userId));
  await dropWaitingRecap(tx, userId);
  await deleteStaleWorkouts(tx, now);
  await eraseOrphanedExercises(tx);
  return true;
}

/** Every step is safe to repeat. */
async function eraseAccount(ctx: Context, userId: string): Promise<void> {
  const affected = await withCrewmates(ctx.db, userId);
  await leaveAllCrews(ctx, userId);
  await eraseFromSessions(ctx, userId);
  let isErased = false;
  while (!isErased)
    isErased = await ctx.db.transaction((tx) => eraseRows(tx, userId, ctx.clock.now()));
  ctx.realtime.refresh(affected, ["history", "workouts"]);
}

export function startErasing(ctx: Context, userId: string): void {
  ctx.background.run("erasing an account", () => eraseAccount(ctx, userId));
}

/** Takes up what a stopped server left unfinished. */
export async function resumeErasing(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.closedAt, ctx.clock.now() - MINUTE));
  for (const { id } of overdue) startErasing(ctx, id);
}
