import { gymNameKey } from "@samebar/core/gyms/lookalike";
import type { Position } from "@samebar/core/gyms/position";
import type { Context } from "@samebar/server/context";
import { onlyRow } from "@samebar/server/db/database";
import { gyms } from "@samebar/server/db/tables/gyms";

/** Puts an invented gym in the table, and resolves to its id. */
export async function inventGym(
  { db, clock }: Context,
  name: string,
  details: Position & Partial<typeof gyms.$inferInsert>,
): Promise<string> {
  const gym = { name, nameKey: gymNameKey(name), credit: "Sample data", updatedAt: clock.now() };
  return onlyRow(
    await db
      .insert(gyms)
      .values({ ...gym, ...details })
      .returning(),
  ).id;
}
