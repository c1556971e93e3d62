import * as z from "zod";
import { equipment, exercise } from "../catalogue/exercise";
import { endpoints } from "../contract/endpoint";
import { id } from "../contract/fields";
import { ofCrew } from "../crews/contract";
import { choices } from "./choices";
import { lastTrained } from "./suggestion";
import { MAX_WORKOUT_ITEMS, plannedItem, routineName, split, workout } from "./workout";

const ofWorkout = z.object({ workoutId: id });
const ofItem = ofWorkout.extend({ itemId: id });

const workoutOutline = z.object({ id, title: z.string(), exerciseNames: z.array(z.string()) });
export type WorkoutOutline = z.infer<typeof workoutOutline>;

const alternative = z.object({ exercise, targetKg: z.number().nullable() });
export type Alternative = z.infer<typeof alternative>;

const habits = z.object({
  trained: z.array(lastTrained),
  lastSplit: split.nullable(),
  /** What the crew had at its last session, or else everything. */
  equipment: z.array(equipment),
});
export type Habits = z.infer<typeof habits>;

export const workoutsApi = endpoints({
  habits: {
    method: "GET",
    path: "/crews/:crewId/habits",
    summary: "What a crew has trained lately, and with what",
    topic: "history",
    offline: true,
    params: ofCrew,
    response: habits,
  },
  generate: {
    method: "POST",
    path: "/crews/:crewId/generations",
    summary: "Have the model draft a workout. A success spends one generation",
    params: ofCrew,
    body: choices,
    response: workout,
    changes: ["workouts", "plan"],
  },
  build: {
    method: "POST",
    path: "/crews/:crewId/workouts",
    summary: "Draft a workout by hand",
    params: ofCrew,
    body: z.object({
      items: z.array(plannedItem).min(1).max(MAX_WORKOUT_ITEMS),
      equipment: choices.shape.equipment,
    }),
    response: workout,
    changes: ["workouts"],
  },
  repeat: {
    method: "POST",
    path: "/crews/:crewId/repeats",
    summary: "Draft a workout from an earlier session, of this crew or of mine",
    params: ofCrew,
    body: z.object({ sessionId: id }),
    response: workout,
    changes: ["workouts"],
  },
  list: {
    method: "GET",
    path: "/crews/:crewId/workouts",
    summary: "A crew's routines, and my latest draft",
    topic: "workouts",
    offline: true,
    params: ofCrew,
    response: z.object({ routines: z.array(workoutOutline), draft: workoutOutline.nullable() }),
  },
  get: {
    method: "GET",
    path: "/workouts/:workoutId",
    summary: "A draft or routine, with today's weight for each member",
    topic: "workouts",
    params: ofWorkout,
    response: workout,
  },
  save: {
    method: "PUT",
    path: "/workouts/:workoutId/name",
    summary: "Save a draft as a routine of its crew, or rename a routine",
    params: ofWorkout,
    body: z.object({ name: routineName }),
    changes: ["workouts"],
  },
  remove: {
    method: "DELETE",
    path: "/workouts/:workoutId",
    summary: "Delete a draft or routine. Sessions that used it keep their copies",
    params: ofWorkout,
    changes: ["workouts"],
  },
  putItem: {
    method: "PUT",
    path: "/workouts/:workoutId/items/:itemId",
    summary: "Change an item, or add it at the end if its id is new",
    params: ofItem,
    body: plannedItem,
    changes: ["workouts"],
  },
  removeItem: {
    method: "DELETE",
    path: "/workouts/:workoutId/items/:itemId",
    summary: "Take an item out",
    params: ofItem,
    changes: ["workouts"],
  },
  reorder: {
    method: "PUT",
    path: "/workouts/:workoutId/order",
    summary: "Put the items in a new order. Any left unnamed go last",
    params: ofWorkout,
    body: z.object({ itemIds: z.array(id).max(MAX_WORKOUT_ITEMS) }),
    changes: ["workouts"],
  },
  alternatives: {
    method: "POST",
    path: "/workouts/:workoutId/items/:itemId/alternatives",
    summary:
      "Have the model suggest three replacements, each with my weight. Also for a session's workout",
    params: ofItem,
    response: z.array(alternative),
  },
});
