import { Refusal } from "@samebar/core/contract/refusal";
import type { PlanFacts } from "@samebar/core/plans/timeline";
import { sql } from "drizzle-orm";
import type { Db } from "../db/database";

type MemberFacts = PlanFacts & { timeZone: string };

const epochMs = (column: string) => sql.raw(`extract(epoch from ${column}) * 1000`);

/** One statement, because every read of History waits for it. */
export async function readPlanFacts(db: Db, userId: string): Promise<MemberFacts> {
  const { rows } = await db.execute<{ facts: MemberFacts }>(sql`
    select json_build_object(
      'signedUpAt', ${epochMs("created_at")},
      'timeZone', time_zone,
      'paidPeriods', array(
        select json_build_object(
          'plan', plan, 'startsAt', ${epochMs("starts_at")}, 'endsAt', ${epochMs("ends_at")})
        from paid_periods where user_id = users.id),
      'gifts', array(
        select json_build_object('days', days, 'grantedAt', ${epochMs("granted_at")})
        from pro_gifts where user_id = users.id)
    ) as facts
    from users where id = ${userId}`);
  if (!rows[0]) throw new Refusal("not_found", "This account no longer exists.");
  return rows[0].facts;
}
