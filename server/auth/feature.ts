import { authApi } from "@samebar/core/auth/contract";
import { eq } from "drizzle-orm";
import { readMe } from "../account/me";
import { openAccount } from "../account/open-account";
import { devices } from "../db/tables/auth";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { forgetExpiredDevices, issueToken, signOutDevices } from "./devices";
import { forgetExpiredCodes, redeemEmailCode, sendEmailCode } from "./email-codes";

export const authFeature: Feature = {
  routes: [
    route(authApi.requestCode, (ctx, { body, ip }) =>
      sendEmailCode(ctx, { ...body, ip, purpose: "sign-in" }),
    ),
    route(authApi.signIn, async (ctx, { body, ip }) => {
      await redeemEmailCode(ctx, { ...body, ip, purpose: "sign-in" });
      const userId = await openAccount(ctx, body.email);
      return {
        token: await issueToken(ctx, userId, body.deviceName),
        me: await readMe(ctx.db, userId),
      };
    }),
    route(authApi.signOut, (ctx, { deviceId }) => signOutDevices(ctx, eq(devices.id, deviceId))),
  ],
  sweeps: [
    sweep("forget-expired-codes", "hour", forgetExpiredCodes),
    sweep("forget-expired-devices", "hour", forgetExpiredDevices),
  ],
};
