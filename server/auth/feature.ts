import { authApi } from "@samebar/core/auth/contract";
import { openAccount } from "../account/open-account";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import {
  admitDevice,
  forgetExpiredDevices,
  listDevices,
  signOutDevice,
  signOutEverywhere,
} from "./devices";
import { forgetExpiredCodes, redeemEmailCode, sendEmailCode } from "./email-codes";

export const authFeature: Feature = {
  routes: [
    route(authApi.requestCode, (ctx, { body, ip }) =>
      sendEmailCode(ctx, { ...body, ip, purpose: "sign-in" }),
    ),
    route(authApi.signIn, async (ctx, { body, ip }) => {
      await redeemEmailCode(ctx, { ...body, ip, purpose: "sign-in" });
      return admitDevice(ctx, await openAccount(ctx, body.email), body.deviceName);
    }),
    route(authApi.signOut, (ctx, { userId, deviceId }) => signOutDevice(ctx, userId, deviceId)),
    route(authApi.devices, listDevices),
    route(authApi.signOutDevice, (ctx, { userId, params }) =>
      signOutDevice(ctx, userId, params.deviceId),
    ),
    route(authApi.signOutEverywhere, (ctx, { userId }) => signOutEverywhere(ctx, userId)),
  ],
  sweeps: [
    sweep("forget-expired-codes", "hour", forgetExpiredCodes),
    sweep("forget-expired-devices", "hour", forgetExpiredDevices),
  ],
};
