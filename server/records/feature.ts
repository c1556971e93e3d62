import { recordsApi } from "@samebar/core/records/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { enterOneRepMaxes, removeOneRepMax } from "./entries";
import { listLifts, readLift } from "./lifts";
import { listNotes, saveNote } from "./notes";
import { listOffers, takeOffer } from "./offers";
import { listPastSets } from "./past-sets";
import { settleAll } from "./settle";
import { addWeighIn, listWeighIns, removeWeighIn } from "./weigh-ins";

export const recordsFeature: Feature = {
  routes: [
    route(recordsApi.listLifts, (ctx, { userId }) => listLifts(ctx.db, userId)),
    route(recordsApi.getLift, (ctx, { userId, params }) => readLift(ctx, { ...params, userId })),
    route(recordsApi.listPastSets, (ctx, { userId, params, query }) =>
      listPastSets(ctx, { ...params, userId }, query.cursor),
    ),
    route(recordsApi.enterOneRepMaxes, (ctx, { userId, body }) =>
      enterOneRepMaxes(ctx, userId, body.lifts),
    ),
    route(recordsApi.removeOneRepMax, (ctx, { userId, params }) =>
      removeOneRepMax(ctx, { ...params, userId }),
    ),
    route(recordsApi.listOffers, (ctx, { userId, params }) =>
      listOffers(ctx.db, userId, params.sessionId),
    ),
    route(recordsApi.takeOffer, (ctx, { userId, params }) =>
      takeOffer(ctx, { ...params, userId }, params.sessionId),
    ),
    route(recordsApi.listNotes, (ctx, { userId }) => listNotes(ctx.db, userId)),
    route(recordsApi.saveNote, (ctx, { userId, params, body }) =>
      saveNote(ctx, { ...params, userId }, body.text),
    ),
    route(recordsApi.listWeighIns, (ctx, { userId }) => listWeighIns(ctx.db, userId)),
    route(recordsApi.addWeighIn, (ctx, { userId, body }) =>
      addWeighIn(ctx, userId, body.bodyweightKg),
    ),
    route(recordsApi.removeWeighIn, (ctx, { userId, params }) =>
      removeWeighIn(ctx, userId, params.at),
    ),
  ],
  sweeps: [sweep("settle-sets", "minute", settleAll)],
};
