import { peopleApi } from "@samebar/core/people/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { block, listBlocked, unblock } from "./blocks";
import { searchPeople } from "./search";

export const peopleFeature: Feature = {
  routes: [
    route(peopleApi.search, (ctx, { userId, query }) => searchPeople(ctx, userId, query.name)),
    route(peopleApi.blocked, (ctx, { userId }) => listBlocked(ctx.db, userId)),
    route(peopleApi.block, (ctx, { userId, params }) => block(ctx, userId, params.personId)),
    route(peopleApi.unblock, (ctx, { userId, params }) => unblock(ctx, userId, params.personId)),
  ],
};
