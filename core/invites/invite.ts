import * as z from "zod";
import { DAY } from "../time/durations";

export const INVITE_LIFETIME = 7 * DAY;

export const inviteStatus = z.enum(["pending", "accepted", "declined", "revoked", "expired"]);
export type InviteStatus = z.infer<typeof inviteStatus>;

/** A pending invite expires by the clock, without anyone storing that. */
export function statusAt(
  now: number,
  invite: { status: InviteStatus; expiresAt: number },
): InviteStatus {
  return invite.status === "pending" && now >= invite.expiresAt ? "expired" : invite.status;
}
