import { Refusal } from "@samebar/core/contract/refusal";
import { targetKg } from "@samebar/core/weights/target";
import { swapBrief } from "@samebar/core/workouts/brief";
import { ALTERNATIVES, swapCandidates } from "@samebar/core/workouts/candidates";
import type { Alternative } from "@samebar/core/workouts/contract";
import { alternativesInReply } from "@samebar/core/workouts/model-reply";
import type { Context } from "../context";
import { crewMemberIds } from "../crews/membership";
import { onlyRow } from "../db/database";
import { chooseModel } from "../plans/allowances";
import { requireWorkout } from "./access";
import { askModel } from "./model";
import { itemsOf } from "./store";
import { liftersOf } from "./targets";

export async function suggestAlternatives(
  ctx: Context,
  userId: string,
  { workoutId, itemId }: { workoutId: string; itemId: string },
): Promise<Alternative[]> {
  const workout = await requireWorkout(ctx.db, workoutId, userId, ["draft", "routine", "session"]);
  const items = await itemsOf(ctx.db, [workoutId]);
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new Refusal("not_found", "That exercise is no longer in the workout.");

  // Whatever an exercise added by hand needs is evidently there too.
  const inUse = items.map(({ exercise }) => exercise.equipment);
  const available = [...new Set([...workout.equipment, ...inUse])];
  const inWorkout = items.map(({ exerciseId }) => exerciseId);
  const offered = swapCandidates(item.exercise, available, inWorkout);
  if (offered.length === 0) return [];

  const crew = await liftersOf(ctx.db, await crewMemberIds(ctx.db, workout.crewId));
  const model = await chooseModel(ctx, userId, "swaps");
  const reply = await askModel(ctx, model, swapBrief(item.exercise, available, crew, offered));
  const alternatives = alternativesInReply(reply, offered);
  if (alternatives.length < Math.min(ALTERNATIVES, offered.length)) {
    ctx.log.warn(
      { model, validAlternatives: alternatives.length },
      "A swap found too few alternatives",
    );
    throw new Refusal("model_failed", "Couldn't find alternatives, try again");
  }

  const me = onlyRow(crew.filter(({ id }) => id === userId));
  return alternatives.map((exercise) => ({
    exercise,
    targetKg: targetKg(
      { ...item, exercise },
      me.oneRepMaxesKg.get(exercise.id),
      me,
      workout.equipment,
    ),
  }));
}
