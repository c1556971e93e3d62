import { gymNameKey } from "@samebar/core/gyms/lookalike";
import type { Db } from "../../db/database";
import { gyms } from "../../db/tables/gyms";
import { STARTER_GYMS } from "./table";

/** Fills an empty gym table. Servers that start together write the same ids, so nothing doubles. */
export async function seedStarterGyms(db: Db, now: number): Promise<void> {
  const [any] = await db.select({ id: gyms.id }).from(gyms).limit(1);
  if (any) return;
  const rows = STARTER_GYMS.map(([city, name, lat, lon]) => ({
    providerId: `starter:${gymNameKey(city)}/${gymNameKey(name)}`,
    name,
    nameKey: gymNameKey(name),
    address: city,
    lat,
    lon,
    credit: "Samebar's starter list (model-written)",
    approximate: true,
    updatedAt: now,
  }));
  await db.insert(gyms).values(rows).onConflictDoNothing();
}
