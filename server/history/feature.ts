import { historyApi } from "@samebar/core/history/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { readLastTime } from "./last-time";
import { listHistory } from "./list";
import { readMonth } from "./month";
import { readSessionLog } from "./session-log";

export const historyFeature: Feature = {
  routes: [
    route(historyApi.list, (ctx, { userId, query }) => listHistory(ctx, userId, query)),
    route(historyApi.month, (ctx, { userId, query }) => readMonth(ctx, userId, query)),
    route(historyApi.session, (ctx, { userId, params }) =>
      readSessionLog(ctx, userId, params.sessionId),
    ),
    route(historyApi.lastTime, (ctx, { userId, params }) =>
      readLastTime(ctx, userId, params.sessionId),
    ),
  ],
};
