import { setTimeout as pause } from "node:timers/promises";
import { and, count, gt, not } from "drizzle-orm";
import type { Context } from "../context";
import { setLogs } from "../db/tables/session";
import { settleMembers } from "./settle-members";

/** Sets gather into a batch meanwhile, and a backlog never takes the whole server. */
const PAUSE_MS = 150;
const MEMBERS_PER_BATCH = 200;
/** Sets that stay locked for longer are left to the sweep. */
const MOST_PASSES = 10;

/** Walks once through every member with unsettled sets. Resolves to false if it had to skip any. */
export async function settleAll(ctx: Context): Promise<boolean> {
  let skipped = false;
  let after: string | undefined;
  do {
    if (after) await pause(PAUSE_MS);
    const waiting = await ctx.db
      .select({ userId: setLogs.userId, sets: count() })
      .from(setLogs)
      .where(and(not(setLogs.settled), after ? gt(setLogs.userId, after) : undefined))
      .groupBy(setLogs.userId)
      .orderBy(setLogs.userId)
      .limit(MEMBERS_PER_BATCH);
    const userIds: string[] = waiting.map(({ userId }) => userId);
    const settled = userIds.length > 0 ? await settleMembers(ctx, userIds) : 0;
    skipped ||= settled < waiting.reduce((sum, { sets }) => sum + sets, 0);
    after = userIds[MEMBERS_PER_BATCH - 1];
  } while (after);
  return !skipped;
}

const settlers = new WeakMap<Context, { passesSinceAsked: number }>();

/** Has records, 1RMs and totals catch up in the background. It costs the caller nothing. */
export function settleSoon(ctx: Context): void {
  const running = settlers.get(ctx);
  if (running) {
    running.passesSinceAsked = 0;
    return;
  }
  const settler = { passesSinceAsked: 0 };
  settlers.set(ctx, settler);
  ctx.background.run("settling sets", async () => {
    try {
      while (settler.passesSinceAsked < MOST_PASSES) {
        await pause(PAUSE_MS);
        settler.passesSinceAsked += 1;
        if ((await settleAll(ctx)) && settler.passesSinceAsked > 0) return;
      }
    } finally {
      settlers.delete(ctx);
    }
  });
}
