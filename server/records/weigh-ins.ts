import { Refusal } from "@samebar/core/contract/refusal";
import type { TrendPoint } from "@samebar/core/records/trend";
import { HOUR } from "@samebar/core/time/durations";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import { tellCrewmates } from "../account/crewmates";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { weighIns } from "../db/tables/records";
import { lockMember } from "./standings";

/** Another weigh-in this soon is taken as a correction of the last. */
const CORRECTION_WINDOW = 6 * HOUR;
const LATEST_SHOWN = 60;
const OLDER_SAMPLES = 40;

const point = { at: weighIns.at, valueKg: weighIns.valueKg };

export async function recordWeighIn(db: Db, userId: string, valueKg: number, at: number) {
  await db
    .delete(weighIns)
    .where(and(eq(weighIns.userId, userId), gt(weighIns.at, at - CORRECTION_WINDOW)));
  await db.insert(weighIns).values({ userId, at, valueKg }).onConflictDoNothing();
}

const latestWeighIns = (db: Db, userId: string, limit: number) =>
  db
    .select(point)
    .from(weighIns)
    .where(eq(weighIns.userId, userId))
    .orderBy(desc(weighIns.at))
    .limit(limit);

/** The latest weigh-ins, after an evenly spaced sample of those before them. */
export async function listWeighIns(db: Db, userId: string): Promise<TrendPoint[]> {
  const latest = (await latestWeighIns(db, userId, LATEST_SHOWN)).reverse();
  const [oldestShown] = latest;
  if (!oldestShown || latest.length < LATEST_SHOWN) return latest;
  const end = sql`${new Date(oldestShown.at).toISOString()}::timestamptz`;
  const { rows: older } = await db.execute<TrendPoint>(sql`
    select distinct (extract(epoch from sample.at) * 1000)::float8 as at, value_kg::float8 as "valueKg"
    from (select min(at) as start from weigh_ins where user_id = ${userId}) as history
    cross join generate_series(0, ${OLDER_SAMPLES - 1}::int) as step
    cross join lateral (
      select at, value_kg from weigh_ins
      where user_id = ${userId} and at < ${end} and at >= start + (${end} - start) * step / ${OLDER_SAMPLES}
      order by at limit 1
    ) as sample
    order by 1`);
  return [...older, ...latest];
}

/** Changes the log, and makes whatever is then its latest entry the member's bodyweight. */
async function changeWeighIns(ctx: Context, userId: string, change: (tx: Db) => Promise<unknown>) {
  await ctx.db.transaction(async (tx) => {
    await lockMember(tx, userId);
    await change(tx);
    const [latest] = await latestWeighIns(tx, userId, 1);
    if (!latest) throw new Refusal("conflict", "This is your only weigh-in. Log another first.");
    await tx.update(users).set({ bodyweightKg: latest.valueKg }).where(eq(users.id, userId));
  });
  ctx.realtime.refresh([userId], ["account"]);
  await tellCrewmates(ctx, userId);
}

export const addWeighIn = (ctx: Context, userId: string, kg: number) =>
  changeWeighIns(ctx, userId, (tx) => recordWeighIn(tx, userId, kg, ctx.clock.now()));

export const removeWeighIn = (ctx: Context, userId: string, at: number) =>
  changeWeighIns(ctx, userId, (tx) =>
    tx.delete(weighIns).where(and(eq(weighIns.userId, userId), eq(weighIns.at, at))),
  );
