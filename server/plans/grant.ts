import { Refusal } from "@samebar/core/contract/refusal";
import type { Entitlement } from "@samebar/core/plans/entitlement";
import { entitlementAt } from "@samebar/core/plans/timeline";
import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { proGifts } from "../db/tables/plans";
import { readPlanFacts } from "./facts";

/** The operator's gift. Like referral days, it waits for a trial or a paid plan to end. */
export async function grantProDays(
  db: Db,
  { email, days }: { email: string; days: number },
  now: number,
): Promise<Entitlement> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) throw new Refusal("not_found", "No member has that e-mail address.");
  await db.insert(proGifts).values({ userId: user.id, days, grantedAt: now });
  return entitlementAt(await readPlanFacts(db, user.id, now), now);
}
