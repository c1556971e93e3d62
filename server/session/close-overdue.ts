import { abandon, endIfAllDone } from "@samebar/core/session/lifecycle";
import { ABANDONED_AFTER_MS, isOpen } from "@samebar/core/session/state";
import { and, eq, exists, isNull, lte, not, or } from "drizzle-orm";
import type { Context } from "../context";
import { sessions, setLogs } from "../db/tables/session";
import { changeSession } from "./change";
import { sessionIsOpen } from "./open-sessions";

/** Abandons idle sessions, and ends any whose last set arrived just before a server stopped. */
export async function closeOverdueSessions(ctx: Context): Promise<void> {
  const deserted = or(
    lte(sessions.activeAt, ctx.clock.now() - ABANDONED_AFTER_MS),
    isNull(sessions.crewId),
    isNull(sessions.hostId),
  );
  const standingSets = ctx.db
    .select()
    .from(setLogs)
    .where(and(eq(setLogs.sessionId, sessions.id), not(setLogs.undone)));
  const overdue = await ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sessionIsOpen, or(deserted, and(lte(sessions.setsLeft, 0), exists(standingSets)))));

  for (const { id } of overdue) {
    await changeSession(ctx, id, async ({ state, tx }) => {
      const reviewed = endIfAllDone(state);
      // Asked again under the lock, since a set may have arrived meanwhile.
      const isDeserted = (await tx.$count(sessions, and(eq(sessions.id, id), deserted))) > 0;
      return isOpen(reviewed) && isDeserted ? abandon(reviewed) : reviewed;
    });
  }
}
