import { exercisesApi } from "@samebar/core/exercises/contract";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { onlyRow } from "@samebar/server/db/database";
import { plannedItem } from "../../workouts";
import { call, PERSONAL, SIGNED_IN, THE_CREW } from "../entry";
import type { Scene } from "../scene";

const item = plannedItem("leg-press");
const exercise = {
  name: "Sled drag",
  primaryMuscle: "quads",
  equipment: "machine",
  loading: "single",
} as const;

function callsOn(kind: "routine" | "draft", access: typeof THE_CREW) {
  const ofWorkout = (scene: Scene) => ({ workoutId: scene[kind].id });
  const ofItem = (scene: Scene) => ({ ...ofWorkout(scene), itemId: onlyRow(scene[kind].items).id });
  return [
    call(workoutsApi.get, access, (scene) => ({ params: ofWorkout(scene) })),
    call(workoutsApi.save, access, (scene) => ({
      params: ofWorkout(scene),
      body: { name: "Friday" },
    })),
    call(workoutsApi.remove, access, (scene) => ({ params: ofWorkout(scene) })),
    call(workoutsApi.putItem, access, (scene) => ({ params: ofItem(scene), body: item })),
    call(workoutsApi.removeItem, access, (scene) => ({ params: ofItem(scene) })),
    call(workoutsApi.alternatives, access, (scene) => ({ params: ofItem(scene) })),
    call(workoutsApi.reorder, access, (scene) => ({
      params: ofWorkout(scene),
      body: { itemIds: scene[kind].items.map(({ id }) => id).reverse() },
    })),
  ];
}

export const entries = [
  call(workoutsApi.habits, THE_CREW, ({ crewId }) => ({ params: { crewId } })),
  call(workoutsApi.list, THE_CREW, ({ crewId }) => ({ params: { crewId } })),
  call(workoutsApi.generate, THE_CREW, ({ crewId, owner, member }) => ({
    params: { crewId },
    body: { split: "push" as const, attendeeIds: [owner.id, member.id] },
  })),
  call(workoutsApi.build, THE_CREW, ({ crewId }) => ({
    params: { crewId },
    body: { items: [item] },
  })),
  call(workoutsApi.repeat, THE_CREW, ({ crewId, past }) => ({
    params: { crewId },
    body: { sessionId: past.id },
  })),
  ...callsOn("routine", THE_CREW),
  ...callsOn("draft", PERSONAL),

  call(exercisesApi.listOwn, SIGNED_IN),
  call(exercisesApi.create, SIGNED_IN, () => ({ body: exercise })),
  call(exercisesApi.update, PERSONAL, ({ ownExercise }) => ({
    params: { exerciseId: ownExercise.id },
    body: exercise,
  })),
  call(exercisesApi.archive, PERSONAL, ({ ownExercise }) => ({
    params: { exerciseId: ownExercise.id },
  })),
];
