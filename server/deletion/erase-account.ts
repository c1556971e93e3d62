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
import { lockMember } from "../records/standings";
import { eraseFromSessions } from "../session/crew-changes";
import { deleteStaleWorkouts } from "../workouts/drafts";

/** Imported ones, and those whose other members are all gone: nobody could open them again. */
async function deleteLoneSessions(db: Db, userId: string): Promise<void> {
  const other = alias(sessionMembers, "other");
  const company = db
    .select()
    .from(other)
    .where(and(eq(other.sessionId, sessionMembers.sessionId), ne(other.userId, userId)));
  const lone = db
    .select({ id: sessionMembers.sessionId })
    .from(sessionMembers)
    .where(and(eq(sessionMembers.userId, userId), notExists(company)));
  const deleted = db
    .$with("deleted")
    .as(
      db.delete(sessions).where(inArray(sessions.id, lone)).returning({ id: sessions.workoutId }),
    );
  await db
    .with(deleted)
    .delete(workouts)
    .where(inArray(workouts.id, db.select().from(deleted)));
}

/** Every step is safe to repeat. Whatever the member owns goes with their row. */
async function eraseAccount(ctx: Context, userId: string): Promise<void> {
  const affected = await withCrewmates(ctx.db, userId);
  await leaveAllCrews(ctx, userId);
  await eraseFromSessions(ctx, userId);
  await ctx.db.transaction(async (tx) => {
    // As settling sets does, or the two could deadlock.
    await lockMember(tx, userId);
    await deleteLoneSessions(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await deleteStaleWorkouts(tx, ctx.clock.now());
    await eraseOrphanedExercises(tx);
  });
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
