import { referralsApi } from "@samebar/core/referrals/contract";
import type { Feature } from "../feature";
import { serveAppLinkPage } from "../http/app-link-page";
import { route } from "../http/route";
import { enterReferralCode, readReferrals } from "./referrals";

export const referralsFeature: Feature = {
  routes: [
    route(referralsApi.mine, (ctx, { userId }) => readReferrals(ctx, userId)),
    route(referralsApi.enterCode, (ctx, { userId, body }) =>
      enterReferralCode(ctx, userId, body.code),
    ),
  ],
  pages: (app) =>
    serveAppLinkPage(app, {
      kind: "refer",
      title: "Lift with your friends",
      howToUse: "enter this code when you set up your profile",
    }),
};
