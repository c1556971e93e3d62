import { Refusal } from "@samebar/core/contract/refusal";
import { MINUTE } from "@samebar/core/time/durations";
import { inOrderOf } from "@samebar/core/workouts/order";
import { musclesIn } from "@samebar/core/workouts/splits";
import {
  MAX_ROUTINES_PER_CREW,
  MAX_WORKOUT_ITEMS,
  type PlannedItem,
} from "@samebar/core/workouts/workout";
import { and, eq, ne, not } from "drizzle-orm";
import type { Context } from "../context";
import { crewMemberIds, withCrewLocked } from "../crews/membership";
import type { Db } from "../db/database";
import { workoutItems, workouts } from "../db/tables/workouts";
import { requireUsableExercise } from "../exercises/lookup";
import { requireWorkout } from "./access";
import { routinesOf } from "./read";
import { itemsOf } from "./store";

const EDITS = { name: "workout-edits", times: 300, perMs: MINUTE, of: "edits" };

interface Edit {
  userId: string;
  workoutId: string;
}
type ItemEdit = Edit & { itemId: string };

/** A crew's edits take turns, and everyone who can see the workout hears of each. */
async function editing(
  ctx: Context,
  { userId, workoutId }: Edit,
  change: (tx: Db, crewId: string) => Promise<unknown>,
): Promise<void> {
  const { crewId } = await requireWorkout(ctx.db, workoutId, userId);
  await ctx.limiter.spend(EDITS, userId);
  await withCrewLocked(ctx.db, crewId, async (tx) => {
    // It may have been deleted while this edit waited for its turn.
    await requireWorkout(tx, workoutId, userId);
    await change(tx, crewId);
  });
  ctx.realtime.refresh(await crewMemberIds(ctx.db, crewId), ["workouts"]);
}

export function saveRoutine(ctx: Context, edit: Edit, name: string): Promise<void> {
  return editing(ctx, edit, async (tx, crewId) => {
    const others = await tx
      .select({ name: workouts.name })
      .from(workouts)
      .where(and(routinesOf(crewId), ne(workouts.id, edit.workoutId)));
    if (others.some((other) => other.name?.toLowerCase() === name.toLowerCase())) {
      throw Refusal.ofField("name", "Your crew already has a routine of that name.", "conflict");
    }
    if (others.length >= MAX_ROUTINES_PER_CREW) {
      throw new Refusal(
        "conflict",
        `A crew can save ${MAX_ROUTINES_PER_CREW} routines. Delete one first.`,
      );
    }
    await tx.update(workouts).set({ kind: "routine", name }).where(eq(workouts.id, edit.workoutId));
  });
}

export function deleteWorkout(ctx: Context, edit: Edit): Promise<void> {
  return editing(ctx, edit, (tx) => tx.delete(workouts).where(eq(workouts.id, edit.workoutId)));
}

/** A hand-built workout takes its title from its muscles, so they follow its exercises. */
async function updateMuscles(tx: Db, workoutId: string): Promise<void> {
  const exercises = (await itemsOf(tx, [workoutId])).map((item) => item.exercise);
  await tx
    .update(workouts)
    .set({ muscleGroups: musclesIn(exercises) })
    .where(and(eq(workouts.id, workoutId), eq(workouts.split, "custom"), not(workouts.generated)));
}

export function putItem(ctx: Context, edit: ItemEdit, planned: PlannedItem): Promise<void> {
  const { userId, workoutId, itemId } = edit;
  return editing(ctx, edit, async (tx) => {
    const items = await itemsOf(tx, [workoutId]);
    if (items.filter(({ id }) => id !== itemId).length >= MAX_WORKOUT_ITEMS) {
      throw new Refusal("conflict", `A workout can have ${MAX_WORKOUT_ITEMS} exercises at most.`);
    }
    // A crewmate's own exercise can be edited by anyone once they have put it in.
    if (!items.some(({ exerciseId }) => exerciseId === planned.exerciseId)) {
      await requireUsableExercise(tx, userId, planned.exerciseId);
    }
    const position = (items.at(-1)?.position ?? -1) + 1;
    const { rowCount } = await tx
      .insert(workoutItems)
      .values({ ...planned, id: itemId, workoutId, position })
      .onConflictDoUpdate({
        target: workoutItems.id,
        set: planned,
        setWhere: eq(workoutItems.workoutId, workoutId),
      });
    if (!rowCount) throw new Refusal("conflict", "That item is not part of this workout.");
    await updateMuscles(tx, workoutId);
  });
}

export function removeItem(ctx: Context, edit: ItemEdit): Promise<void> {
  return editing(ctx, edit, async (tx) => {
    await tx
      .delete(workoutItems)
      .where(and(eq(workoutItems.id, edit.itemId), eq(workoutItems.workoutId, edit.workoutId)));
    await updateMuscles(tx, edit.workoutId);
  });
}

export function reorderItems(ctx: Context, edit: Edit, itemIds: string[]): Promise<void> {
  return editing(ctx, edit, async (tx) => {
    const items = inOrderOf(itemIds, await itemsOf(tx, [edit.workoutId]));
    for (const [position, { id }] of items.entries()) {
      await tx.update(workoutItems).set({ position }).where(eq(workoutItems.id, id));
    }
  });
}
