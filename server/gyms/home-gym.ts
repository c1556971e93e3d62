import type { GymSummary } from "@samebar/core/gyms/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import { gyms, homeGyms } from "../db/tables/gyms";
import { gymColumns, viewerId } from "./columns";
import { noSuchGym } from "./detail";

const homeGymOf = prepared("home-gym", (db) =>
  db
    .select(gymColumns)
    .from(homeGyms)
    .innerJoin(gyms, eq(gyms.id, homeGyms.gymId))
    .where(eq(homeGyms.userId, viewerId)),
);

export async function readHomeGym(db: Db, userId: string): Promise<{ gym: GymSummary | null }> {
  const [gym = null] = await homeGymOf(db, { viewerId: userId });
  return { gym };
}

export async function chooseHomeGym(ctx: Context, userId: string, gymId: string): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const [gym] = await tx.select().from(gyms).where(eq(gyms.id, gymId)).for("key share");
    if (!gym) throw noSuchGym();
    const choice = { gymId, chosenAt: ctx.clock.now() };
    await tx
      .insert(homeGyms)
      .values({ userId, ...choice })
      .onConflictDoUpdate({ target: homeGyms.userId, set: choice });
  });
  ctx.realtime.refresh([userId], ["gyms"]);
}

export async function clearHomeGym({ db, realtime }: Context, userId: string): Promise<void> {
  await db.delete(homeGyms).where(eq(homeGyms.userId, userId));
  realtime.refresh([userId], ["gyms"]);
}
