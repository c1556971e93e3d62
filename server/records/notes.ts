import { Refusal } from "@samebar/core/contract/refusal";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { exerciseNotes as notes } from "../db/tables/records";
import { findExercise } from "../exercises/lookup";
import type { LiftKey } from "./spans";

export const listNotes = (db: Db, userId: string) =>
  db.select().from(notes).where(eq(notes.userId, userId));

export async function saveNote(ctx: Context, { userId, exerciseId }: LiftKey, text: string) {
  if (!(await findExercise(ctx.db, exerciseId))) {
    throw new Refusal("not_found", "There is no such exercise.");
  }
  if (text === "") {
    await ctx.db
      .delete(notes)
      .where(and(eq(notes.userId, userId), eq(notes.exerciseId, exerciseId)));
  } else {
    await ctx.db
      .insert(notes)
      .values({ userId, exerciseId, text })
      .onConflictDoUpdate({ target: [notes.userId, notes.exerciseId], set: { text } });
  }
  ctx.realtime.refresh([userId], ["exercises"]);
}
