import { randomUUID } from "node:crypto";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { Receipt } from "@samebar/core/session/events";
import { addItem, swap } from "@samebar/core/session/exercises";
import { HOUR } from "@samebar/core/time/durations";
import type { Prescription } from "@samebar/core/workouts/workout";
import type { Context } from "../context";
import { requireUsableExercise } from "../exercises/lookup";
import { command, type Changing, type Sent } from "./change";
import { retarget } from "./targets";

/** A session remembers every exercise that it has had, so this also bounds its size. */
const NEW_EXERCISES = {
  name: "session-exercises",
  times: 120,
  perMs: HOUR,
  of: "swapped or added exercises",
};

/** Anyone may go back to an exercise that the session has had, even a crewmate's own. */
async function chosenExercise(
  { tx, state }: Changing,
  { userId, payload }: Sent<{ exerciseId: string }>,
): Promise<Exercise> {
  const known = state.items.flatMap((item) => [item.exercise, ...item.swappedFrom]);
  return (
    known.find(({ id }) => id === payload.exerciseId) ??
    requireUsableExercise(tx, userId, payload.exerciseId)
  );
}

export async function swapExercise(
  ctx: Context,
  sent: Sent<{ itemId: string; exerciseId: string }>,
): Promise<Receipt> {
  await ctx.limiter.spend(NEW_EXERCISES, sent.userId);
  const { itemId } = sent.payload;
  return command(ctx, sent, async (session) => {
    const exercise = await chosenExercise(session, sent);
    return retarget(session, swap(session.state, sent.userId, itemId, exercise), { itemId });
  });
}

export async function addExercise(
  ctx: Context,
  sent: Sent<{ exerciseId: string; prescription: Prescription }>,
): Promise<Receipt> {
  await ctx.limiter.spend(NEW_EXERCISES, sent.userId);
  return command(ctx, sent, async (session) => {
    const item = {
      ...sent.payload.prescription,
      id: randomUUID(),
      exercise: await chosenExercise(session, sent),
    };
    return retarget(session, addItem(session.state, sent.userId, item), { itemId: item.id });
  });
}
