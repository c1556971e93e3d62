import { exercisesApi } from "@samebar/core/exercises/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { changeOwnExercise, createOwnExercise, listOwnExercises } from "./own-exercises";

export const exercisesFeature: Feature = {
  routes: [
    route(exercisesApi.listOwn, (ctx, { userId }) => listOwnExercises(ctx.db, userId)),
    route(exercisesApi.create, (ctx, { userId, body }) => createOwnExercise(ctx, userId, body)),
    route(exercisesApi.update, (ctx, { userId, params, body }) =>
      changeOwnExercise(ctx, userId, params.exerciseId, body),
    ),
    route(exercisesApi.archive, (ctx, { userId, params }) =>
      changeOwnExercise(ctx, userId, params.exerciseId, { archived: true }),
    ),
  ],
};
