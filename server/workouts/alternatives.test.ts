import type { Equipment } from "@samebar/core/catalogue/exercise";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { itemAt, plannedItem } from "@samebar/dev/testing/workouts";
import { expect, test } from "vitest";

const world = useWorld();

async function alternativesToFirst(exerciseIds: string[], equipment?: Equipment[]) {
  const ada = await world.member("Ada");
  const workout = await ada.api(workoutsApi.build, {
    params: { crewId: await world.crew(ada) },
    body: { items: exerciseIds.map(plannedItem), equipment },
  });
  const found = await ada.api(workoutsApi.alternatives, {
    params: { workoutId: workout.id, itemId: itemAt(workout, 0).id },
  });
  return found.map(({ exercise }) => exercise);
}

test("in a live session, any member gets three for the same muscle, with their own weight", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await enterOneRepMaxes(ada, { "pendlay-row": 120 });
  await enterOneRepMaxes(ben, { "pendlay-row": 80 });
  const session = await startSession(
    world,
    await world.crew(ada, ben),
    [ada, ben],
    ["barbell-row"],
  );
  const state = await session.state();

  const found = await ben.api(workoutsApi.alternatives, {
    params: { workoutId: state.workoutId, itemId: itemAt(state, 0).id },
  });

  expect(found).toMatchObject([
    { exercise: { id: "pendlay-row" }, targetKg: 60 },
    { exercise: { primaryMuscle: "back" }, targetKg: null },
    { exercise: { primaryMuscle: "back" }, targetKg: null },
  ]);
});

test("they keep to the equipment at hand, and to exercises not yet in the workout", async () => {
  const inWorkout = ["dumbbell-bench-press", "dumbbell-incline-bench-press"];
  const found = await alternativesToFirst(inWorkout, ["dumbbell"]);
  expect(found.map(({ equipment }) => equipment)).toEqual(["dumbbell", "dumbbell", "dumbbell"]);
  expect(found.filter(({ id }) => inWorkout.includes(id))).toEqual([]);
});

test("there are fewer when the equipment allows no more", async () => {
  expect(await alternativesToFirst(["barbell-curl"], ["barbell"])).toHaveLength(2);
  expect(await alternativesToFirst(["kettlebell-swing"], ["kettlebell"])).toEqual([]);
});

test("a model that strays to another muscle has failed, and nothing stands in for it", async () => {
  world.model.replyNext({ json: { alternatives: ["pull-up", "chin-up", "leg-press"] } });
  await expect(alternativesToFirst(["barbell-row"])).rejects.toMatchObject({
    code: "model_failed",
  });
});
