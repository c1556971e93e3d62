import { Refusal } from "@samebar/core/contract/refusal";
import { workoutBrief } from "@samebar/core/workouts/brief";
import { candidatesFor, MIN_GENERATED_ITEMS } from "@samebar/core/workouts/candidates";
import { chosenMuscles, type Choices } from "@samebar/core/workouts/choices";
import { itemsInReply } from "@samebar/core/workouts/model-reply";
import type { Workout } from "@samebar/core/workouts/workout";
import type { Context } from "../context";
import { crewMemberIds, requireMember } from "../crews/membership";
import type { Db } from "../db/database";
import { withGeneration } from "../plans/allowances";
import { storeDraft } from "./drafts";
import { recentWorkouts } from "./habits";
import { askModel } from "./model";
import { latestDraft } from "./read";
import { itemsOf } from "./store";
import { liftersOf } from "./targets";

/** The member's last draft counts too, so that Regenerate gives something new. */
async function recentExerciseIds(db: Db, crewId: string, userId: string): Promise<string[]> {
  const trained = await recentWorkouts(db, { crewId });
  const drafted = await latestDraft(db, crewId, userId);
  const workoutIds = [...trained, ...drafted].map(({ id }) => id);
  return (await itemsOf(db, workoutIds)).map((item) => item.exerciseId);
}

export async function generateWorkout(
  ctx: Context,
  userId: string,
  crewId: string,
  chosen: Choices,
): Promise<Workout> {
  await requireMember(ctx.db, crewId, userId);
  const memberIds = await crewMemberIds(ctx.db, crewId);
  if (!chosen.attendeeIds.every((id) => memberIds.includes(id))) {
    throw Refusal.ofField("attendeeIds", "Someone you chose is not in this crew.");
  }

  const { split, equipment } = chosen;
  const muscleGroups = chosenMuscles(chosen);
  const offered = candidatesFor(muscleGroups, equipment);
  const attendees = await liftersOf(ctx.db, chosen.attendeeIds);
  const recent = await recentExerciseIds(ctx.db, crewId, userId);

  return withGeneration(ctx, userId, async (model) => {
    const reply = await askModel(ctx, model, workoutBrief(chosen, attendees, offered, recent));
    const items = itemsInReply(reply, offered);
    if (items.length < MIN_GENERATED_ITEMS) {
      ctx.log.warn({ model, validItems: items.length }, "A generation failed");
      throw new Refusal("model_failed", "Couldn't build a workout, try again");
    }
    return storeDraft(ctx, userId, {
      crewId,
      split,
      muscleGroups,
      equipment,
      items,
      generated: true,
    });
  });
}
