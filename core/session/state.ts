import * as z from "zod";
import { equipment, exercise, exerciseId } from "../catalogue/exercise";
import { id, instant } from "../contract/fields";
import { HOUR } from "../time/durations";
import { actualKg } from "../weights/limits";
import { unit } from "../weights/units";
import { workoutItem } from "../workouts/workout";
import { loggedSet, MAX_SETS_PER_EXERCISE, type LoggedSet, type SetRef } from "./set";

export const ABANDONED_AFTER_MS = 3 * HOUR;

export const sessionStatus = z.enum(["lobby", "live", "ended", "abandoned"]);
export type SessionStatus = z.infer<typeof sessionStatus>;

export function isOpen({ status }: { status: SessionStatus }): boolean {
  return status === "lobby" || status === "live";
}

const sessionItem = workoutItem.extend({ swappedFrom: z.array(exercise) });
export type SessionItem = z.infer<typeof sessionItem>;

/** How a member departs from an exercise's prescription. The later `editedAt` wins. */
export const adjustment = z.object({
  extraSets: z.int().min(0).max(MAX_SETS_PER_EXERCISE),
  skipped: z.boolean(),
  warmsUp: z.boolean(),
  /** A weight chosen for a set that is still to be lifted. */
  chosen: z
    .object({ exerciseId, setNo: z.int().min(1).max(MAX_SETS_PER_EXERCISE), weightKg: actualKg })
    .nullable(),
  editedAt: instant,
});
export type Adjustment = z.infer<typeof adjustment>;

export const AS_PRESCRIBED: Adjustment = {
  extraSets: 0,
  skipped: false,
  warmsUp: false,
  chosen: null,
  editedAt: 0,
};

/** One member's part in one exercise. */
const assignment = z.object({
  /** In the lifting order. Null until the member has joined. */
  place: z.int().nullable(),
  /** Null without a 1RM. */
  targetKg: z.number().nullable(),
  /** The target that the first set implies, where working it out takes the member's bodyweight. */
  estimatedKg: z.number().nullable(),
  adjustment,
});
export type Assignment = z.infer<typeof assignment>;

const UNASSIGNED: Assignment = {
  place: null,
  targetKg: null,
  estimatedKg: null,
  adjustment: AS_PRESCRIBED,
};

/** `invited` was ticked as attending and has not joined. A locked phone stays `present`. */
export const presence = z.enum(["invited", "present", "left"]);
type Presence = z.infer<typeof presence>;

const sessionMember = z.object({
  userId: id,
  name: z.string(),
  rack: z.object({ unit, barKg: z.number(), minPlateKg: z.number() }),
  presence,
  /** When they first joined. */
  joinedAt: instant.nullable(),
  crewMayLog: z.boolean(),
  /** Checked in by a crewmate, and training without their own phone. */
  broughtAlong: z.boolean(),
  /** By item id. */
  assignments: z.record(id, assignment),
  /** The `setKey` of each of their sets that is a record. */
  recordSets: z.array(z.string()),
});
export type SessionMember = z.infer<typeof sessionMember>;

/** All of a session but its sets. */
const sessionOutline = z.object({
  id,
  crewId: id.nullable(),
  crewName: z.string().nullable(),
  /** The session's own copy of the workout. */
  workoutId: id,
  title: z.string(),
  equipment: z.array(equipment),
  status: sessionStatus,
  hostId: id.nullable(),
  oneBar: z.boolean(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  items: z.array(sessionItem),
  /** In the order in which they joined, then those who have not. */
  members: z.array(sessionMember),
});
type SessionOutline = z.infer<typeof sessionOutline>;

export const sessionState = sessionOutline.extend({ version: z.int(), sets: z.array(loggedSet) });
export type SessionState = z.infer<typeof sessionState>;

/** What takes a session from `version - 1` to `version`: one set, its records or its outline. */
export type SessionChange = { sessionId: string; version: number } & (
  { set: LoggedSet } | { recordSets: SetRef[] } | { outline: SessionOutline }
);

export function findMember(session: SessionOutline, userId: string): SessionMember | undefined {
  return session.members.find((member) => member.userId === userId);
}

export function isPresent(member: { presence: Presence } | undefined): boolean {
  return member?.presence === "present";
}

export function assignmentOf(member: SessionMember, itemId: string): Assignment {
  return member.assignments[itemId] ?? UNASSIGNED;
}

export function takesPart(session: SessionOutline, userId: string): boolean {
  return isOpen(session) && isPresent(findMember(session, userId));
}
