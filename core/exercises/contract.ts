import * as z from "zod";
import { exercise } from "../catalogue/exercise";
import { endpoints } from "../contract/endpoint";
import { id } from "../contract/fields";
import { exerciseDetails, newExercise } from "./own-exercise";

const params = z.object({ exerciseId: id });

export const exercisesApi = endpoints({
  listOwn: {
    method: "GET",
    path: "/own-exercises",
    summary: "The exercises that I have added",
    topic: "exercises",
    offline: true,
    response: z.array(exercise),
  },
  create: {
    method: "POST",
    path: "/own-exercises",
    summary: "Add an exercise of my own",
    body: newExercise,
    response: exercise,
    changes: ["exercises"],
  },
  update: {
    method: "PATCH",
    path: "/own-exercises/:exerciseId",
    summary: "Change the name or muscle of an exercise of mine",
    params,
    body: exerciseDetails,
    changes: ["exercises", "workouts", "records", "history"],
  },
  archive: {
    method: "DELETE",
    path: "/own-exercises/:exerciseId",
    summary: "Take an exercise of mine out of the picker. Workouts and sets keep it",
    params,
    changes: ["exercises"],
  },
});
