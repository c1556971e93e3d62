import * as z from "zod";
import { me } from "../account/profile";
import { endpoints } from "../contract/endpoint";
import { id, instant, lineOfText } from "../contract/fields";

export const EMAIL_CODE = { digits: 6, minutes: 10, tries: 5 };

const NOT_AN_ADDRESS = "Enter an e-mail address, like name@example.com.";
export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .regex(z.regexes.email, NOT_AN_ADDRESS);

export const emailCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE.digits}}$`),
    `Enter the ${EMAIL_CODE.digits} digits from the e-mail.`,
  );

export const deviceName = lineOfText(1, 100);

export const signedIn = z.object({ token: z.string(), me });
export type SignedIn = z.infer<typeof signedIn>;

const device = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastSeenAt: instant,
  isThisDevice: z.boolean(),
});
export type SignedInDevice = z.infer<typeof device>;

export const authApi = endpoints({
  requestCode: {
    method: "POST",
    path: "/auth/code",
    summary: "E-mail a sign-in code",
    public: true,
    body: z.object({ email: emailAddress }),
  },
  signIn: {
    method: "POST",
    path: "/auth/sign-in",
    summary: "Trade a code for a token, creating the account if it is new",
    public: true,
    body: z.object({ email: emailAddress, code: emailCode, deviceName }),
    response: signedIn,
  },
  signOut: { method: "POST", path: "/auth/sign-out", summary: "Revoke this device's token" },
  devices: {
    method: "GET",
    path: "/me/devices",
    summary: "The devices that I am signed in on, this one first",
    topic: "account",
    response: z.array(device),
  },
  signOutDevice: {
    method: "DELETE",
    path: "/me/devices/:deviceId",
    summary: "Sign one of my devices out and close its sockets",
    params: z.object({ deviceId: id }),
    changes: ["account"],
  },
  signOutEverywhere: {
    method: "DELETE",
    path: "/me/devices",
    summary: "Sign all my devices out and close their sockets",
  },
});
