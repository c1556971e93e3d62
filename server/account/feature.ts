import { accountApi } from "@samebar/core/account/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { readMe } from "./me";

export const accountFeature: Feature = {
  routes: [route(accountApi.me, (ctx, { userId }) => readMe(ctx.db, userId))],
};
