import { Refusal } from "@samebar/core/contract/refusal";
import { MAX_GYMS_LISTED, type Addition, type NewGym } from "@samebar/core/gyms/contract";
import {
  gymNameKey,
  isSameGym,
  LOOKALIKE_METERS,
  mayBeSameGym,
} from "@samebar/core/gyms/lookalike";
import { DAY } from "@samebar/core/time/durations";
import { and, eq, ne } from "drizzle-orm";
import type { Context } from "../context";
import { onlyRow, type Db } from "../db/database";
import { gyms, homeGyms } from "../db/tables/gyms";
import type { RateLimit } from "../rate-limiter";
import { noSuchGym } from "./detail";
import { searchGyms } from "./search";

const ADDITIONS: RateLimit = { name: "gyms-added", times: 5, perMs: DAY, of: "new gyms" };
const LOOKALIKES_SHOWN = 5;

export async function addGym(
  { db, clock, limiter }: Context,
  userId: string,
  { name, position, anyway }: NewGym,
): Promise<Addition> {
  const { gyms: around } = await searchGyms(db, userId, {
    center: position,
    radiusMeters: LOOKALIKE_METERS,
    name: "",
    limit: MAX_GYMS_LISTED,
  });
  const lookalikes = around.filter((gym) => mayBeSameGym(name, gym)).slice(0, LOOKALIKES_SHOWN);
  if (lookalikes.length > 0 && !anyway) return { gymId: null, lookalikes };

  const same = around.find((gym) => isSameGym(name, gym));
  if (same) return { gymId: same.id, lookalikes: [] };

  await limiter.spend(ADDITIONS, userId);
  const added = await db
    .insert(gyms)
    .values({
      ...position,
      name,
      nameKey: gymNameKey(name),
      credit: "Samebar members",
      addedBy: userId,
      updatedAt: clock.now(),
    })
    .returning({ gymId: gyms.id });
  return { ...onlyRow(added), lookalikes: [] };
}

export function removeGym(db: Db, userId: string, gymId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [gym] = await tx.select().from(gyms).where(eq(gyms.id, gymId)).for("update");
    if (!gym) throw noSuchGym();
    if (gym.addedBy !== userId)
      throw new Refusal("forbidden", "Only the member who added a gym can remove it.");
    if (await tx.$count(homeGyms, and(eq(homeGyms.gymId, gymId), ne(homeGyms.userId, userId))))
      throw new Refusal("conflict", "This gym is in use, so it stays.");
    await tx.delete(gyms).where(eq(gyms.id, gymId));
  });
}
