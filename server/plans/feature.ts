import { plansApi } from "@samebar/core/plans/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { readStanding } from "./standing";

export const plansFeature: Feature = {
  routes: [route(plansApi.standing, (ctx, { userId }) => readStanding(ctx, userId))],
};
