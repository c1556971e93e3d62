import { referralsApi } from "@samebar/core/referrals/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { serveLandingPage } from "./landing-page";
import { enterReferralCode, readReferrals } from "./referrals";

export const referralsFeature: Feature = {
  routes: [
    route(referralsApi.mine, (ctx, { userId }) => readReferrals(ctx, userId)),
    route(referralsApi.enterCode, (ctx, { userId, body }) =>
      enterReferralCode(ctx, userId, body.code),
    ),
  ],
  pages: serveLandingPage,
};
