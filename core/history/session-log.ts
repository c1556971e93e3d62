import * as z from "zod";
import { exercise } from "../catalogue/exercise";
import { id, instant } from "../contract/fields";
import { person } from "../people/person";
import type { RecordSet } from "../records/bests";
import { recordKind } from "../records/lift";
import { loggedSet, setKey, type LoggedSet } from "../session/set";
import { sessionStatus, type SessionState } from "../session/state";

/** What was lifted in a session, as far as one viewer may know. */
export const sessionLog = z.object({
  id,
  title: z.string(),
  /** Null unless the viewer is in the crew. The log then holds their own part alone. */
  crewId: id.nullable(),
  crewName: z.string().nullable(),
  status: sessionStatus,
  startedAt: instant,
  endedAt: instant.nullable(),
  /** Those who took part, in the order in which they joined. */
  members: z.array(person),
  /** How many more took part, and have since deleted their account. */
  formerMembers: z.int(),
  exercises: z.array(exercise),
  sets: z.array(loggedSet),
  /** The `setKey` of everyone's record sets. */
  recordSets: z.array(z.string()),
  /** The session is over, and records have taken in every set. */
  settled: z.boolean(),
  /** The viewer's own, by `setKey`. */
  myRecords: z.record(
    z.string(),
    z.array(z.object({ kind: recordKind, valueKg: z.number(), previousKg: z.number() })),
  ),
  myHeartRates: z.record(z.string(), z.int()),
});
export type SessionLog = z.infer<typeof sessionLog>;

/** The log of a session that the phone follows live, which is ahead of what it has `stored`. */
export function logOfLiveSession(state: SessionState, stored?: SessionLog): SessionLog | undefined {
  const { id, title, crewId, crewName, status, startedAt, endedAt } = state;
  if (startedAt === null) return stored;
  const sets = state.sets.filter((set) => !set.undone);
  const members = state.members.filter(
    ({ userId, joinedAt }) => joinedAt !== null || sets.some((set) => set.userId === userId),
  );
  return {
    formerMembers: 0,
    settled: false,
    myRecords: {},
    myHeartRates: {},
    ...stored,
    ...{ id, title, crewId, crewName, status, startedAt, endedAt, sets },
    members: members.map(({ userId, name }) => ({ id: userId, name })),
    exercises: state.items
      .flatMap((item) => [item.exercise, ...item.swappedFrom])
      .concat(stored?.exercises ?? []),
    recordSets: members.flatMap((member) => member.recordSets).concat(stored?.recordSets ?? []),
  };
}

/** The log as it will be once the server has these new, corrected and undone sets. */
export function withQueuedSets(log: SessionLog, queued: readonly LoggedSet[]): SessionLog {
  const latest = new Map([...log.sets, ...queued].map((set) => [setKey(set), set]));
  return { ...log, sets: [...latest.values()].filter((set) => !set.undone) };
}

/** Adds records that the phone has found among sets that the server has yet to judge. */
export function withOwnRecords(log: SessionLog, found: RecordSet<LoggedSet>[]): SessionLog {
  const own = Object.fromEntries(found.map(({ set, records }) => [setKey(set), records]));
  return {
    ...log,
    recordSets: [...log.recordSets, ...Object.keys(own)],
    myRecords: { ...own, ...log.myRecords },
  };
}

/** Null when it is not known, as in some imports. An unfinished session lasted until its last set. */
export function durationOf(
  { status, startedAt, endedAt }: Pick<SessionLog, "status" | "startedAt" | "endedAt">,
  sets: readonly LoggedSet[] = [],
): number | null {
  const until = status === "ended" ? (endedAt ?? 0) : Math.max(...sets.map((set) => set.doneAt));
  return until > startedAt ? until - startedAt : null;
}
