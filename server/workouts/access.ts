import { Refusal } from "@samebar/core/contract/refusal";
import { and, eq, getTableColumns, inArray, ne, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { crewMembers } from "../db/tables/crews";
import { workouts } from "../db/tables/workouts";
import type { WorkoutRow } from "./store";

/**
 * A workout of one of the member's crews, and not someone else's draft. A session's copy counts
 * only where `kinds` says so. To anyone else it doesn't exist.
 */
export async function requireWorkout(
  db: Db,
  workoutId: string,
  userId: string,
  kinds: WorkoutRow["kind"][] = ["draft", "routine"],
) {
  const [workout] = await db
    .select({ ...getTableColumns(workouts), crewId: crewMembers.crewId })
    .from(workouts)
    .innerJoin(crewMembers, eq(crewMembers.crewId, workouts.crewId))
    .where(
      and(
        eq(workouts.id, workoutId),
        eq(crewMembers.userId, userId),
        inArray(workouts.kind, kinds),
        or(ne(workouts.kind, "draft"), eq(workouts.createdBy, userId)),
      ),
    );
  if (!workout) throw new Refusal("not_found", "This workout is gone, or isn't your crew's.");
  return workout;
}
