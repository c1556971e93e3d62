import { Refusal } from "@samebar/core/contract/refusal";
import type { SetReport } from "@samebar/core/session/events";
import { typedSet } from "@samebar/core/session/set";
import { and, eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { setLogs } from "../db/tables/session";
import { findExercise } from "../exercises/lookup";

const faultsOf = (set: unknown) => typedSet.safeParse(set).error?.issues ?? [];

async function fieldsStoredPastLimits(db: Db, senderId: string, set: SetReport) {
  const [stored] = await db
    .select()
    .from(setLogs)
    .where(
      and(
        eq(setLogs.sessionId, set.sessionId),
        eq(setLogs.userId, senderId),
        eq(setLogs.itemId, set.itemId),
        eq(setLogs.warmUp, set.warmUp),
        eq(setLogs.setNo, set.setNo),
      ),
    );
  return stored ? faultsOf(stored).map(({ path }) => path[0]) : [];
}

/** Refuses a set outside the limits. An ordinary set passes without a query. */
export async function checkSet(db: Db, senderId: string, set: SetReport): Promise<void> {
  const faults = faultsOf(set);
  // An imported set that lies past a limit can be corrected without being brought within it.
  const excused = faults.length > 0 ? await fieldsStoredPastLimits(db, senderId, set) : [];
  const fault = faults.find(({ path }) => !excused.includes(path[0]));
  if (fault) throw Refusal.ofField(fault.path.join("."), fault.message);

  if (set.actualKg < 0 && (await findExercise(db, set.exerciseId))?.loading !== "bodyweight") {
    throw Refusal.ofField("actualKg", "Only a bodyweight lift can be assisted.");
  }
}
