import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { ofCrew } from "../crews/contract";
import { periodInQuery } from "../time/period";
import { standing } from "./ranks";

export const leaderboardsApi = endpoints({
  week: {
    method: "GET",
    path: "/crews/:crewId/leaderboard",
    summary: "Each member's volume, sessions and PRs in one week of a crew",
    topic: "history",
    offline: true,
    params: ofCrew,
    query: periodInQuery(8),
    response: z.object({ standings: z.array(standing), hasEarlierWeek: z.boolean() }),
  },
});
