import { notificationsApi } from "@samebar/core/notifications/contract";
import { plansApi } from "@samebar/core/plans/contract";
import { referralsApi } from "@samebar/core/referrals/contract";
import { call, SIGNED_IN, visit } from "../entry";
import type { Scene } from "../scene";

const referralCode = async ({ latecomer }: Scene) => (await latecomer.api(referralsApi.mine)).code;

export const entries = [
  call(plansApi.standing, SIGNED_IN),
  call(referralsApi.mine, SIGNED_IN),
  call(referralsApi.enterCode, SIGNED_IN, async (scene) => ({
    body: { code: await referralCode(scene) },
  })),
  visit("GET /refer/:code", async (scene) => ({ path: `/refer/${await referralCode(scene)}` })),
  call(notificationsApi.register, SIGNED_IN, () => ({ body: { token: "push-token" } })),
];
