import { leaderboardsApi } from "@samebar/core/leaderboards/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { readLeaderboard } from "./standings";

export const leaderboardsFeature: Feature = {
  routes: [
    route(leaderboardsApi.week, (ctx, { userId, params, query }) =>
      readLeaderboard(ctx.db, userId, params.crewId, query),
    ),
  ],
};
