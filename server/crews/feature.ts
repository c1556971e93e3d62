import { crewsApi } from "@samebar/core/crews/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { allowLogging, createCrew, handOverCrew, listCrews, renameCrew } from "./crews";
import { deleteCrew, leaveCrew, removeMember } from "./departures";

export const crewsFeature: Feature = {
  routes: [
    route(crewsApi.mine, (ctx, { userId }) => listCrews(ctx.db, userId)),
    route(crewsApi.create, (ctx, { userId, body }) => createCrew(ctx, userId, body.name)),
    route(crewsApi.rename, (ctx, { userId, params, body }) =>
      renameCrew(ctx, userId, params.crewId, body.name),
    ),
    route(crewsApi.handOver, (ctx, { userId, params, body }) =>
      handOverCrew(ctx, userId, params.crewId, body.memberId),
    ),
    route(crewsApi.allowLogging, (ctx, { userId, params, body }) =>
      allowLogging(ctx, userId, params.crewId, body.crewMayLog),
    ),
    route(crewsApi.removeMember, (ctx, { userId, params }) =>
      removeMember(ctx, userId, params.crewId, params.memberId),
    ),
    route(crewsApi.leave, (ctx, { userId, params }) => leaveCrew(ctx, userId, params.crewId)),
    route(crewsApi.delete, (ctx, { userId, params }) => deleteCrew(ctx, userId, params.crewId)),
  ],
};
