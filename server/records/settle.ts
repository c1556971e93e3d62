import { setTimeout as pause } from "node:timers/promises";
import { and, count, gt, not } from "drizzle-orm";
import type { Context } from "../context";
import { isPassingFault } from "../db/errors";
import { setLogs } from "../db/tables/session";
import { settleMembers } from "./settle-members";

/** Sets gather into a batch meanwhile, and a backlog never takes the whole server. */
const PAUSE_MS = 150;
const MEMBERS_PER_BATCH = 200;
/** Sets that stay locked for longer are left to the sweep. */
const MOST_PASSES = 10;

interface Waiting {
  userId: string;
  sets: number;
}

/**
 * Resolves to false if some sets were locked. A batch that fails is halved until the member at
 * fault stands alone, so that their data holds up nobody else's records.
 */
async function settleBatch(ctx: Context, batch: Waiting[]): Promise<boolean> {
  const userIds = batch.map(({ userId }) => userId);
  try {
    return (await settleMembers(ctx, userIds)) >= batch.reduce((sum, { sets }) => sum + sets, 0);
  } catch (err) {
    if (isPassingFault(err)) throw err;
    if (batch.length === 1) {
      ctx.log.error({ err, userIds }, "a member's sets could not be settled");
      return true;
    }
    const half = Math.ceil(batch.length / 2);
    const first = await settleBatch(ctx, batch.slice(0, half));
    return (await settleBatch(ctx, batch.slice(half))) && first;
  }
}

/** Walks once through every member with unsettled sets. Resolves to false if it had to skip any. */
export async function settleAll(ctx: Context): Promise<boolean> {
  let skipped = false;
  let after: string | undefined;
  do {
    if (after) await pause(PAUSE_MS);
    const waiting: Waiting[] = await ctx.db
      .select({ userId: setLogs.userId, sets: count() })
      .from(setLogs)
      .where(and(not(setLogs.settled), after ? gt(setLogs.userId, after) : undefined))
      .groupBy(setLogs.userId)
      .orderBy(setLogs.userId)
      .limit(MEMBERS_PER_BATCH);
    if (waiting.length > 0 && !(await settleBatch(ctx, waiting))) skipped = true;
    after = waiting[MEMBERS_PER_BATCH - 1]?.userId;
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
