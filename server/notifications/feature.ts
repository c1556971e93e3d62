import { notificationsApi } from "@samebar/core/notifications/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { savePushToken } from "./push-tokens";

export const notificationsFeature: Feature = {
  routes: [
    route(notificationsApi.register, (ctx, { deviceId, body }) =>
      savePushToken(ctx.db, deviceId, body.token),
    ),
  ],
};
