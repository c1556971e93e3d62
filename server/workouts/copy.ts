import { Refusal } from "@samebar/core/contract/refusal";
import type { Db } from "../db/database";
import { requireWorkout } from "./access";
import { insertWorkout, itemsOf } from "./store";

/**
 * Makes the copy that a session works on, and gives its id. So a live swap never alters a routine,
 * and editing a routine never alters history.
 */
export async function copyWorkout(
  tx: Db,
  request: { workoutId: string; crewId: string; userId: string; now: number },
): Promise<string> {
  const { id, ...source } = await requireWorkout(tx, request.workoutId, request.userId);
  if (source.crewId !== request.crewId) {
    throw new Refusal("not_found", "That workout belongs to another crew.");
  }
  const items = await itemsOf(tx, [id]);
  if (items.length === 0) throw new Refusal("conflict", "Add an exercise first.");
  return insertWorkout(
    tx,
    { ...source, kind: "session", createdBy: request.userId, createdAt: request.now },
    items,
  );
}
