import { ABANDONED_AFTER_MS } from "@samebar/core/session/state";
import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../context";
import { sessions } from "../db/tables/session";
import { reviewSession } from "./change";

/** Shows the room which sets are records now. Nobody is looking at an old or imported session. */
export async function announceRecords(ctx: Context, sessionId: string): Promise<void> {
  const isRecent = and(
    eq(sessions.id, sessionId),
    gt(sessions.activeAt, ctx.clock.now() - ABANDONED_AFTER_MS),
  );
  if ((await ctx.db.$count(sessions, isRecent)) > 0) await reviewSession(ctx, sessionId);
}
