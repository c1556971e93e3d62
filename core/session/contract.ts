import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { id, instant } from "../contract/fields";
import { MAX_CREW_SIZE, ofCrew } from "../crews/contract";
import { presence } from "./state";

const openSession = z.object({
  id,
  crewId: id,
  crewName: z.string(),
  title: z.string(),
  status: z.enum(["lobby", "live"]),
  hostId: id.nullable(),
  startedAt: instant.nullable(),
  present: z.array(z.object({ userId: id, name: z.string() })),
  /** Null when the caller was not ticked as attending. They may join all the same. */
  myPresence: presence.nullable(),
});
export type OpenSession = z.infer<typeof openSession>;

export const sessionsApi = endpoints({
  openLobby: {
    method: "POST",
    path: "/crews/:crewId/sessions",
    summary: "Open a lobby on a copy of a workout, as its host",
    params: ofCrew,
    body: z.object({ workoutId: id, attendeeIds: z.array(id).max(MAX_CREW_SIZE) }),
    response: z.object({ sessionId: id }),
    changes: ["sessions"],
  },
  listOpen: {
    method: "GET",
    path: "/open-sessions",
    summary: "The lobbies and live sessions of my crews",
    topic: "sessions",
    offline: true,
    response: z.array(openSession),
  },
});
