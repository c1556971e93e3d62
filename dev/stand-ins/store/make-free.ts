import { TRIAL_DAYS } from "@samebar/core/plans/timeline";
import { DAY } from "@samebar/core/time/durations";
import type { Db } from "@samebar/server/db/database";
import { users } from "@samebar/server/db/tables/account";
import { paidPeriods, proGifts } from "@samebar/server/db/tables/plans";
import { eq } from "drizzle-orm";

/** Ends a member's trial now and forgets their Pro. False if no one has that address. */
export async function makeFree(db: Db, email: string, now: number): Promise<boolean> {
  const [user] = await db
    .update(users)
    .set({ createdAt: now - TRIAL_DAYS * DAY })
    .where(eq(users.email, email))
    .returning({ id: users.id });
  if (!user) return false;
  for (const table of [paidPeriods, proGifts])
    await db.delete(table).where(eq(table.userId, user.id));
  return true;
}
