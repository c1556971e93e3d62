import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { id, instant } from "../contract/fields";
import { shareCode } from "../text/share-code";

export const DAYS_PER_REFERRAL = 30;
export const MAX_REWARDED_REFERRALS = 12;

const friend = z.object({
  id,
  name: z.string(),
  joinedAt: instant,
  upgradedAt: instant.nullable(),
  daysEarned: z.int(),
});
export type Friend = z.infer<typeof friend>;

const myReferrals = z.object({
  code: z.string(),
  link: z.string(),
  /** Those who have upgraded first, then the newest. */
  friends: z.array(friend),
  /** The name of whoever invited me. */
  invitedBy: z.string().nullable(),
  mayEnterCode: z.boolean(),
});
export type MyReferrals = z.infer<typeof myReferrals>;

export const referralsApi = endpoints({
  mine: {
    method: "GET",
    path: "/me/referrals",
    summary: "My referral code, and the friends who have used it",
    topic: "plan",
    offline: true,
    response: myReferrals,
  },
  enterCode: {
    method: "PUT",
    path: "/me/referrer",
    summary: "Name the friend who invited me, by their code",
    body: z.object({ code: shareCode }),
    changes: ["plan"],
  },
});
