import { gymsApi } from "@samebar/core/gyms/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { addGym, removeGym } from "./added-gyms";
import { searchCities } from "./cities/search";
import { readGym } from "./detail";
import { chooseHomeGym, clearHomeGym, readHomeGym } from "./home-gym";
import { searchGyms } from "./search";
import { seedStarterGyms } from "./starter/seed";

export const gymsFeature: Feature = {
  seed: ({ db, clock }) => seedStarterGyms(db, clock.now()),
  routes: [
    route(gymsApi.search, (ctx, { userId, body }) => searchGyms(ctx.db, userId, body)),
    route(gymsApi.cities, (ctx, { body }) => searchCities(ctx, body.name)),
    route(gymsApi.detail, (ctx, { userId, params }) => readGym(ctx.db, userId, params.gymId)),
    route(gymsApi.add, (ctx, { userId, body }) => addGym(ctx, userId, body)),
    route(gymsApi.remove, (ctx, { userId, params }) => removeGym(ctx.db, userId, params.gymId)),
    route(gymsApi.mine, (ctx, { userId }) => readHomeGym(ctx.db, userId)),
    route(gymsApi.choose, (ctx, { userId, body }) => chooseHomeGym(ctx, userId, body.gymId)),
    route(gymsApi.clear, (ctx, { userId }) => clearHomeGym(ctx, userId)),
  ],
};
