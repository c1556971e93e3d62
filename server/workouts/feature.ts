import { workoutsApi } from "@samebar/core/workouts/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { suggestAlternatives } from "./alternatives";
import { buildWorkout, deleteStaleWorkouts, repeatSession } from "./drafts";
import { deleteWorkout, putItem, removeItem, reorderItems, saveRoutine } from "./edit";
import { generateWorkout } from "./generate";
import { readHabits } from "./habits";
import { listWorkouts, readWorkout } from "./read";

export const workoutsFeature: Feature = {
  routes: [
    route(workoutsApi.habits, (ctx, { userId, params }) => readHabits(ctx, userId, params.crewId)),
    route(workoutsApi.generate, (ctx, { userId, params, body }) =>
      generateWorkout(ctx, userId, params.crewId, body),
    ),
    route(workoutsApi.build, (ctx, { userId, params, body }) =>
      buildWorkout(ctx, userId, params.crewId, body),
    ),
    route(workoutsApi.repeat, (ctx, { userId, params, body }) =>
      repeatSession(ctx, userId, params.crewId, body.sessionId),
    ),
    route(workoutsApi.list, (ctx, { userId, params }) =>
      listWorkouts(ctx.db, userId, params.crewId),
    ),
    route(workoutsApi.get, (ctx, { userId, params }) =>
      readWorkout(ctx.db, userId, params.workoutId),
    ),
    route(workoutsApi.save, (ctx, { userId, params, body }) =>
      saveRoutine(ctx, { userId, ...params }, body.name),
    ),
    route(workoutsApi.remove, (ctx, { userId, params }) =>
      deleteWorkout(ctx, { userId, ...params }),
    ),
    route(workoutsApi.putItem, (ctx, { userId, params, body }) =>
      putItem(ctx, { userId, ...params }, body),
    ),
    route(workoutsApi.removeItem, (ctx, { userId, params }) =>
      removeItem(ctx, { userId, ...params }),
    ),
    route(workoutsApi.reorder, (ctx, { userId, params, body }) =>
      reorderItems(ctx, { userId, ...params }, body.itemIds),
    ),
    route(workoutsApi.alternatives, (ctx, { userId, params }) =>
      suggestAlternatives(ctx, userId, params),
    ),
  ],
  sweeps: [sweep("stale-workouts", "hour", (ctx) => deleteStaleWorkouts(ctx.db, ctx.clock.now()))],
};
