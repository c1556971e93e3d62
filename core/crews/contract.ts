import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { id, instant, lineOfText } from "../contract/fields";
import { person } from "../people/person";

export const MAX_CREW_SIZE = 8;
export const MAX_CREWS_PER_MEMBER = 10;

export const crewNaming = z.object({ name: lineOfText(2, 30) });

const crewMember = person.extend({ joinedAt: instant, crewMayLog: z.boolean() });
export type CrewMember = z.infer<typeof crewMember>;

const crew = z.object({
  id,
  name: z.string(),
  ownerId: id,
  /** Earliest joined first. */
  members: z.array(crewMember),
});
export type Crew = z.infer<typeof crew>;

export const ofCrew = z.object({ crewId: id });

export const crewsApi = endpoints({
  mine: {
    method: "GET",
    path: "/crews",
    summary: "My crews, with their members",
    topic: "crews",
    offline: true,
    response: z.array(crew),
  },
  create: {
    method: "POST",
    path: "/crews",
    summary: "Create a crew",
    body: crewNaming,
    response: z.object({ id }),
    changes: ["crews"],
  },
  rename: {
    method: "PATCH",
    path: "/crews/:crewId",
    summary: "Rename a crew that I own",
    params: ofCrew,
    body: crewNaming,
    changes: ["crews", "history"],
  },
  delete: {
    method: "DELETE",
    path: "/crews/:crewId",
    summary: "Delete a crew that I own; everyone keeps their history",
    params: ofCrew,
    changes: ["crews", "sessions", "history"],
  },
  handOver: {
    method: "PUT",
    path: "/crews/:crewId/owner",
    summary: "Make another member the owner",
    params: ofCrew,
    body: z.object({ memberId: id }),
    changes: ["crews"],
  },
  removeMember: {
    method: "DELETE",
    path: "/crews/:crewId/members/:memberId",
    summary: "Remove a member from a crew that I own",
    params: ofCrew.extend({ memberId: id }),
    changes: ["crews"],
  },
  leave: {
    method: "DELETE",
    path: "/crews/:crewId/membership",
    summary: "Leave a crew",
    params: ofCrew,
    changes: ["crews", "sessions"],
  },
  allowLogging: {
    method: "PATCH",
    path: "/crews/:crewId/membership",
    summary: "Let this crew log my sets, or stop it",
    params: ofCrew,
    body: z.object({ crewMayLog: z.boolean() }),
    changes: ["crews"],
  },
});
