import * as z from "zod";
import { exercise, exerciseId } from "../catalogue/exercise";
import { endpoints } from "../contract/endpoint";
import { id, instant } from "../contract/fields";
import { effort } from "../records/lift";
import { instantInQuery, periodInQuery } from "../time/period";
import { split } from "../workouts/workout";
import { lastTime } from "./last-time";
import { sessionLog } from "./session-log";

export const SESSIONS_PER_PAGE = 20;
export const LIFTS_PER_ENTRY = 3;

const historyFilter = z
  .object({ crewId: id, split, exerciseId, from: instantInQuery, to: instantInQuery })
  .partial();
export type HistoryFilter = z.infer<typeof historyFilter>;

/** Where a page begins. Sessions can share a start, so the id settles their order. */
const cursor = z.object({ to: instant, beforeId: id });

const totals = z.object({
  startedAt: instant,
  volumeKg: z.number(),
  sets: z.int(),
  records: z.int(),
});
export type SessionTotals = z.infer<typeof totals>;

const historyEntry = sessionLog
  .pick({ id: true, title: true, crewName: true, status: true, endedAt: true })
  .extend({
    ...totals.shape,
    exerciseCount: z.int(),
    /** The first few exercises, each with its heaviest set. */
    lifts: z.array(
      exercise.pick({ name: true, loading: true }).extend({ sets: z.int(), ...effort.shape }),
    ),
  });
export type HistoryEntry = z.infer<typeof historyEntry>;

const historyPage = z.object({
  sessions: z.array(historyEntry),
  /** Add it to the query to get the next page. */
  next: cursor.nullable(),
  /** On the last page: how many more match, and wait behind the free plan's window. */
  locked: z.int(),
});
export type HistoryPage = z.infer<typeof historyPage>;

const ofSession = z.object({ sessionId: id });

export const historyApi = endpoints({
  list: {
    method: "GET",
    path: "/history",
    summary: "A page of my sessions, newest first",
    topic: "history",
    offline: true,
    query: historyFilter.extend({ beforeId: id.optional() }),
    response: historyPage,
  },
  month: {
    method: "GET",
    path: "/history-month",
    summary: "My totals for each session of a month",
    topic: "history",
    offline: true,
    query: periodInQuery(32),
    response: z.object({ sessions: z.array(totals), locked: z.int() }),
  },
  session: {
    method: "GET",
    path: "/history/:sessionId",
    summary: "Every set of a session that I took part in, or that my crew held",
    topic: "history",
    offline: true,
    params: ofSession,
    response: sessionLog,
  },
  lastTime: {
    method: "GET",
    path: "/history/:sessionId/last-time",
    summary: "What I did the last time before this session",
    topic: "history",
    params: ofSession,
    response: lastTime,
  },
});
