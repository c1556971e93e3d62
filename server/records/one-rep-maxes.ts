import { and, inArray } from "drizzle-orm";
import type { Db } from "../db/database";
import { lifts } from "../db/tables/records";

/** The 1RMs that targets use, in kg: for each of these members, a map by exercise id. */
export async function oneRepMaxesOf(
  db: Db,
  userIds: readonly string[],
  exerciseIds?: readonly string[],
): Promise<Map<string, Map<string, number>>> {
  const { userId, exerciseId, oneRepMax } = lifts;
  const rows = await db
    .select({ userId, exerciseId, oneRepMax })
    .from(lifts)
    .where(and(inArray(userId, userIds), exerciseIds && inArray(exerciseId, exerciseIds)));
  const byMember = new Map(userIds.map((id) => [id, new Map<string, number>()]));
  for (const row of rows) {
    if (row.oneRepMax) byMember.get(row.userId)?.set(row.exerciseId, row.oneRepMax.valueKg);
  }
  return byMember;
}
