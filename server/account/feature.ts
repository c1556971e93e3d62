import { accountApi } from "@samebar/core/account/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { readMe } from "./me";
import { setUpProfile, updateAccount } from "./update";

export const accountFeature: Feature = {
  routes: [
    route(accountApi.me, (ctx, { userId }) => readMe(ctx.db, userId)),
    route(accountApi.setUp, (ctx, { userId, body }) => setUpProfile(ctx, userId, body)),
    route(accountApi.update, (ctx, { userId, body }) => updateAccount(ctx, userId, body)),
  ],
};
