import * as z from "zod";
import { exercise, exerciseId } from "../catalogue/exercise";
import { endpoints } from "../contract/endpoint";
import { freeText, id, instant } from "../contract/fields";
import { instantInQuery } from "../time/period";
import { MAX_REPS_FOR_ESTIMATE } from "../weights/estimate";
import { bodyweightLimit, oneRepMaxLimit } from "../weights/limits";
import { roundKg } from "../weights/units";
import { best, bests, effort, lift, oneRepMax } from "./lift";
import { trendPoint } from "./trend";

const CLAIMED_REPS_MESSAGE = `Enter 1–${MAX_REPS_FOR_ESTIMATE} reps.`;
export const claimedReps = z
  .int(CLAIMED_REPS_MESSAGE)
  .min(1, CLAIMED_REPS_MESSAGE)
  .max(MAX_REPS_FOR_ESTIMATE, CLAIMED_REPS_MESSAGE);

/** A known 1RM is a weight for one rep. The least that it may be depends on the exercise. */
const claimedLift = z.object({
  exerciseId,
  actualKg: z.number().max(oneRepMaxLimit.maxKg, oneRepMaxLimit.message("kg")).overwrite(roundKg),
  reps: claimedReps,
});
export type ClaimedLift = z.infer<typeof claimedLift>;

const liftDetail = z.object({
  exercise,
  oneRepMax: oneRepMax.nullable(),
  bests,
  byReps: z.array(best),
  trend: z.array(trendPoint),
  /** The free plan's window hides part of the chart and of the past sets. */
  hasLockedHistory: z.boolean(),
});
export type LiftDetail = z.infer<typeof liftDetail>;

const pastSet = effort.extend({ id, sessionId: id, doneAt: instant, isRecord: z.boolean() });
export type PastSet = z.infer<typeof pastSet>;

const offer = z.object({
  exercise,
  direction: z.enum(["raise", "cut"]),
  sets: z.int(),
  reps: z.int(),
  oneRepMaxKg: z.number(),
  /** Null once the offer has been taken. */
  offeredKg: z.number().nullable(),
  lastTargetKg: z.number(),
  nextTargetKg: z.number(),
});
export type Offer = z.infer<typeof offer>;

export const noteForm = z.object({ text: freeText(300) });

const ofExercise = z.object({ exerciseId });

export const recordsApi = endpoints({
  listLifts: {
    method: "GET",
    path: "/lifts",
    summary: "My 1RM, best set and last performance for each exercise",
    topic: "records",
    offline: true,
    response: z.array(lift),
  },
  getLift: {
    method: "GET",
    path: "/lifts/:exerciseId",
    summary: "My bests and my estimated 1RM over time for one exercise",
    topic: "records",
    params: ofExercise,
    response: liftDetail,
  },
  listPastSets: {
    method: "GET",
    path: "/lifts/:exerciseId/sets",
    summary: "My working sets of one exercise, newest first",
    topic: "records",
    params: ofExercise,
    query: z.object({ cursor: id.optional() }),
    response: z.object({ items: z.array(pastSet), nextCursor: id.nullable() }),
  },
  enterOneRepMaxes: {
    method: "PUT",
    path: "/one-rep-maxes",
    summary: "Set 1RMs, each known or estimated from a weight and reps",
    body: z.object({ lifts: z.array(claimedLift).max(50) }),
    changes: ["records", "workouts"],
  },
  removeOneRepMax: {
    method: "DELETE",
    path: "/one-rep-maxes/:exerciseId",
    summary: "Remove a 1RM, so that the next session estimates it anew",
    params: ofExercise,
    changes: ["records", "workouts"],
  },
  listOffers: {
    method: "GET",
    path: "/sessions/:sessionId/progression",
    summary: "The raises and cuts that my sets in a session call for",
    topic: "records",
    params: z.object({ sessionId: id }),
    response: z.array(offer),
  },
  takeOffer: {
    method: "PUT",
    path: "/sessions/:sessionId/progression/:exerciseId",
    summary: "Take a raise or a cut",
    params: ofExercise.extend({ sessionId: id }),
    changes: ["records", "workouts"],
  },
  listNotes: {
    method: "GET",
    path: "/exercise-notes",
    summary: "My private notes",
    topic: "exercises",
    offline: true,
    response: z.array(z.object({ exerciseId, text: z.string() })),
  },
  saveNote: {
    method: "PUT",
    path: "/exercise-notes/:exerciseId",
    summary: "Save my note on an exercise; an empty one is removed",
    params: ofExercise,
    body: noteForm,
    changes: ["exercises"],
  },
  listWeighIns: {
    method: "GET",
    path: "/weigh-ins",
    summary: "My bodyweight over time, oldest first",
    topic: "account",
    offline: true,
    response: z.array(trendPoint),
  },
  addWeighIn: {
    method: "POST",
    path: "/weigh-ins",
    summary: "Log my bodyweight now",
    body: z.object({ bodyweightKg: bodyweightLimit.kg }),
    changes: ["account", "workouts"],
  },
  removeWeighIn: {
    method: "DELETE",
    path: "/weigh-ins/:at",
    summary: "Remove one of my weigh-ins",
    params: z.object({ at: instantInQuery }),
    changes: ["account", "workouts"],
  },
});
