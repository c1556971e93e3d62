import { randomUUID } from "node:crypto";
import { Refusal } from "@samebar/core/contract/refusal";
import {
  FAIR_USE_PER_DAY,
  FREE_HISTORY_DAYS,
  usedUpMessage,
  type Allowance,
} from "@samebar/core/plans/limits";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { usage } from "../db/tables/plans";
import { leftInMonth, readPlan } from "./standing";

/** Well past the time after which a call to the model is given up. */
const GENERATION_HOLD = 2 * MINUTE;

interface Use {
  userId: string;
  id: string;
  allowance: Allowance;
  heldUntil?: number;
}

const rowOf = ({ userId, id }: Use) => and(eq(usage.userId, userId), eq(usage.id, id));

async function requireAllowance(ctx: Context, tx: Db, use: Use): Promise<void> {
  const { userId, allowance } = use;
  const { freeMonth } = await readPlan(ctx, tx, userId);
  if (!freeMonth) return;
  // Racing requests take turns until they commit, so that only one gets the last of an allowance.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`usage:${userId}`}, 0))`);
  const left = await leftInMonth(ctx, tx, userId, freeMonth);
  if (left[allowance] === 0 && (await tx.$count(usage, rowOf(use))) === 0)
    throw new Refusal("upgrade_needed", usedUpMessage(allowance));
}

async function recordUse(ctx: Context, tx: Db, use: Use): Promise<void> {
  const { freeMonth } = await readPlan(ctx, tx, use.userId);
  await tx
    .insert(usage)
    .values({ ...use, freeMonth: freeMonth?.key })
    .onConflictDoNothing();
}

/** Names the model that answers this member, within fair use. */
export async function chooseModel(
  ctx: Context,
  userId: string,
  purpose: keyof typeof FAIR_USE_PER_DAY,
): Promise<string> {
  const times = FAIR_USE_PER_DAY[purpose];
  await ctx.limiter.spend(
    { name: `ai-${purpose}`, times, perMs: DAY, of: `${purpose}: fair use is ${times} a day` },
    userId,
  );
  const { freeMonth } = await readPlan(ctx, ctx.db, userId);
  return freeMonth ? ctx.settings.ai.model : ctx.settings.ai.priorityModel;
}

/** Holds one of the member's generations while `generate` runs, and keeps it only on success. */
export async function withGeneration<Result>(
  ctx: Context,
  userId: string,
  generate: (model: string) => Promise<Result>,
): Promise<Result> {
  const heldUntil = ctx.clock.now() + GENERATION_HOLD;
  const use: Use = { userId, id: randomUUID(), allowance: "generations", heldUntil };
  await ctx.db.transaction(async (tx) => {
    await requireAllowance(ctx, tx, use);
    await recordUse(ctx, tx, use);
  });

  try {
    const result = await generate(await chooseModel(ctx, userId, "generations"));
    await ctx.db.update(usage).set({ heldUntil: null }).where(rowOf(use));
    return result;
  } catch (error) {
    await ctx.db.delete(usage).where(rowOf(use));
    throw error;
  } finally {
    ctx.realtime.refresh([userId], ["plan"]);
  }
}

/** Refuses a member who is out of sessions, unless they are coming back to one they were in. */
export function requireSessionAllowance(
  ctx: Context,
  tx: Db,
  userId: string,
  sessionId: string,
): Promise<void> {
  return requireAllowance(ctx, tx, { userId, id: sessionId, allowance: "sessions" });
}

/** Counts a live session once for each member. Refresh their "plan" topic after the commit. */
export async function countSession(
  ctx: Context,
  tx: Db,
  userIds: readonly string[],
  sessionId: string,
): Promise<void> {
  for (const userId of userIds)
    await recordUse(ctx, tx, { userId, id: sessionId, allowance: "sessions" });
}

/** The earliest moment that the member's History and charts show: 0 without limits. */
export async function historyStart(ctx: Context, userId: string): Promise<number> {
  const { freeMonth } = await readPlan(ctx, ctx.db, userId);
  return freeMonth ? ctx.clock.now() - FREE_HISTORY_DAYS * DAY : 0;
}
