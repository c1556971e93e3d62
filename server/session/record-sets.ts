import type { SetRef } from "@samebar/core/session/set";
import { ABANDONED_AFTER_MS } from "@samebar/core/session/state";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { sessions } from "../db/tables/session";
import { broadcast } from "./room";
import { RECORD_SETS } from "./stored-session";

/** Shows the room which sets are records now. Nobody is looking at an old or imported session. */
export async function announceRecords(ctx: Context, sessionId: string): Promise<void> {
  const isRecent = and(
    eq(sessions.id, sessionId),
    gt(sessions.activeAt, ctx.clock.now() - ABANDONED_AFTER_MS),
  );
  const [change] = await ctx.db.transaction(async (tx) => {
    // Locked first, so that a later version never carries an earlier list.
    await tx.select({ id: sessions.id }).from(sessions).where(isRecent).for("no key update");
    return tx
      .update(sessions)
      .set({ version: sql`${sessions.version} + 1` })
      .where(isRecent)
      .returning({ version: sessions.version, recordSets: sql<SetRef[]>`${sql.raw(RECORD_SETS)}` });
  });
  if (change) broadcast(ctx, { sessionId, ...change });
}
