import { crewsApi } from "@samebar/core/crews/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { createCrew, listCrews } from "./crews";

export const crewsFeature: Feature = {
  routes: [
    route(crewsApi.mine, (ctx, { userId }) => listCrews(ctx.db, userId)),
    route(crewsApi.create, (ctx, { userId, body }) => createCrew(ctx, userId, body.name)),
  ],
};
