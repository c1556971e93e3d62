import { Refusal } from "@samebar/core/contract/refusal";
import type { PlanFacts } from "@samebar/core/plans/timeline";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { placeholderFor, prepared } from "../db/prepared";
import { users } from "../db/tables/account";
import { paidPeriods } from "../db/tables/plans";

const epochMs = (column: string) => sql.raw(`(date_part('epoch', ${column}) * 1000)::bigint`);

// One statement, because every read of History waits for it. Of the paid periods that have begun
// only the latest matters, unless there are gifts, which run down in the gaps between them all.
const selectFacts = prepared("plan-facts", (db) =>
  db
    .select({
      signedUpAt: users.createdAt,
      timeZone: users.timeZone,
      paidPeriods: sql<PlanFacts["paidPeriods"]>`to_json(array(
        select json_build_object(
          'plan', plan, 'startsAt', ${epochMs("starts_at")}, 'endsAt', ${epochMs("ends_at")})
        from paid_periods
        where user_id = users.id and starts_at <= ${placeholderFor(paidPeriods.startsAt, "now")}
        order by ends_at desc
        limit case when exists (select from pro_gifts where user_id = users.id) then null else 1 end))`,
      gifts: sql<PlanFacts["gifts"]>`to_json(array(
        select json_build_object('days', days, 'grantedAt', ${epochMs("granted_at")})
        from pro_gifts where user_id = users.id))`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId"))),
);

export async function readPlanFacts(db: Db, userId: string, now: number) {
  const [facts] = await selectFacts(db, { userId, now });
  if (!facts) throw new Refusal("not_found", "This account no longer exists.");
  return facts;
}
