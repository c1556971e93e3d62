import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { id, instant } from "../contract/fields";
import { ofCrew } from "../crews/contract";
import { person } from "../people/person";
import { shareCode } from "../text/share-code";
import { inviteStatus } from "./invite";

const invite = z.object({ id, status: inviteStatus, expiresAt: instant });

const sharedCode = invite.extend({ code: z.string(), link: z.string() });
export type SharedCode = z.infer<typeof sharedCode>;

/** `to` is null for a shared code. */
const sentInvite = invite.extend({ to: person.nullable(), code: z.string(), timesUsed: z.int() });
export type SentInvite = z.infer<typeof sentInvite>;

const receivedInvite = invite.extend({ from: person, crewName: z.string() });
export type ReceivedInvite = z.infer<typeof receivedInvite>;

export const codeEntry = z.object({ code: shareCode });
const ofInvite = z.object({ inviteId: id });

export const invitesApi = endpoints({
  shareCode: {
    method: "POST",
    path: "/crews/:crewId/code",
    summary: "The crew's current shared code, or a new one",
    params: ofCrew,
    response: sharedCode,
    changes: ["invites"],
  },
  invitePerson: {
    method: "POST",
    path: "/crews/:crewId/invites",
    summary: "Invite one person to a crew that I own",
    params: ofCrew,
    body: z.object({ personId: id }),
    changes: ["invites"],
  },
  sent: {
    method: "GET",
    path: "/crews/:crewId/invites",
    summary: "The latest invites to a crew that I own",
    topic: "invites",
    params: ofCrew,
    response: z.array(sentInvite),
  },
  revoke: {
    method: "DELETE",
    path: "/crews/:crewId/invites/:inviteId",
    summary: "Revoke an invite or a shared code",
    params: ofCrew.extend(ofInvite.shape),
    changes: ["invites"],
  },
  received: {
    method: "GET",
    path: "/invites",
    summary: "Invites that I have not answered",
    topic: "invites",
    response: z.array(receivedInvite),
  },
  accept: {
    method: "POST",
    path: "/invites/:inviteId/accept",
    summary: "Accept an invite sent to me",
    params: ofInvite,
    response: ofCrew,
    changes: ["invites", "crews", "sessions"],
  },
  decline: {
    method: "POST",
    path: "/invites/:inviteId/decline",
    summary: "Decline an invite, or dismiss an expired one",
    params: ofInvite,
    changes: ["invites"],
  },
  lookUpCode: {
    method: "GET",
    path: "/codes/:code",
    summary: "The crew that a shared code leads to",
    topic: "invites",
    params: codeEntry,
    response: ofCrew.extend({
      crewName: z.string(),
      fromName: z.string(),
      memberCount: z.int(),
      isMember: z.boolean(),
    }),
  },
  join: {
    method: "POST",
    path: "/crews/join",
    summary: "Join a crew by its shared code",
    body: codeEntry,
    response: ofCrew,
    changes: ["invites", "crews", "sessions"],
  },
});
