import { randomUUID } from "node:crypto";
import { notificationsApi } from "@samebar/core/notifications/contract";
import { plansApi } from "@samebar/core/plans/contract";
import { referralsApi } from "@samebar/core/referrals/contract";
import { recaps } from "@samebar/server/db/tables/recap";
import { unsubscribePath } from "@samebar/server/recap/unsubscribe";
import { call, SIGNED_IN, visit } from "../entry";
import type { Scene } from "../scene";

const referralCode = async ({ latecomer }: Scene) => (await latecomer.api(referralsApi.mine)).code;

async function unsubscribeLink({ world, owner }: Scene) {
  const unsubscribeToken = randomUUID();
  await world.db
    .insert(recaps)
    .values({ userId: owner.id, monday: "2027-01-04", unsubscribeToken });
  return { path: unsubscribePath(unsubscribeToken) };
}

export const entries = [
  call(plansApi.standing, SIGNED_IN),
  call(referralsApi.mine, SIGNED_IN),
  call(referralsApi.enterCode, SIGNED_IN, async (scene) => ({
    body: { code: await referralCode(scene) },
  })),
  visit("GET /refer/:code", async (scene) => ({ path: `/refer/${await referralCode(scene)}` })),
  call(notificationsApi.register, SIGNED_IN, () => ({ body: { token: "push-token" } })),
  visit("GET /unsubscribe/:token", unsubscribeLink),
  visit("POST /unsubscribe/:token", unsubscribeLink),
];
