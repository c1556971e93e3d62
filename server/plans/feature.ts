import { plansApi } from "@samebar/core/plans/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { readPlanStanding } from "./standing";

export const plansFeature: Feature = {
  routes: [route(plansApi.standing, (ctx, { userId }) => readPlanStanding(ctx, userId))],
};
