import * as z from "zod";
import { exercise } from "../catalogue/exercise";
import { endpoints } from "../contract/endpoint";
import { id, instant } from "../contract/fields";
import { loggedSet } from "../session/set";
import { MINUTE } from "../time/durations";

const exportedSet = loggedSet.omit({ userId: true, loggedBy: true }).extend({
  id,
  /** The member's own at the time. */
  bodyweightKg: z.number().nullable(),
  heartRate: z.int().nullable(),
  editedAt: instant.nullable(),
});
export type ExportedSet = z.infer<typeof exportedSet>;

const plannedItem = z.object({
  id,
  exerciseId: z.string(),
  sets: z.int(),
  reps: z.int(),
  pct1rm: z.number(),
  restSec: z.int(),
});

const exportedSession = z.object({
  id,
  title: z.string(),
  split: z.string(),
  crew: z.string().nullable(),
  status: z.string(),
  /** The day it started on, in the member's time zone. */
  date: z.string(),
  startedAt: instant,
  endedAt: instant.nullable(),
  /** Null if the member was invited and never came. */
  joinedAt: instant.nullable(),
  hosted: z.boolean(),
  importId: id.nullable(),
  items: z.array(plannedItem),
  /** The member's own, in the order lifted. */
  sets: z.array(exportedSet),
});
export type ExportedSession = z.infer<typeof exportedSession>;

const sessionsPage = z.object({
  sessions: z.array(exportedSession),
  /** Every exercise that these sessions name. */
  exercises: z.array(exercise),
  /** How many sessions come after these. */
  remaining: z.int(),
});
export type SessionsPage = z.infer<typeof sessionsPage>;

export const exportApi = endpoints({
  sections: {
    method: "GET",
    path: "/me/export",
    summary: "Everything held about me besides my sessions, by section",
    topic: "account",
    timeoutMs: MINUTE,
    response: z.record(z.string(), z.unknown()),
  },
  sessions: {
    method: "GET",
    path: "/me/export/sessions",
    summary: "A page of my sessions with my sets, oldest first, on any plan",
    topic: "account",
    timeoutMs: MINUTE,
    query: z.object({ after: id.optional() }),
    response: sessionsPage,
  },
});
