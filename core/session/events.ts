import * as z from "zod";
import { exerciseId } from "../catalogue/exercise";
import { clientEvents, serverEvent } from "../contract/event";
import { id, instant } from "../contract/fields";
import { actualKg } from "../weights/limits";
import { roundKg } from "../weights/units";
import { MAX_WORKOUT_ITEMS, prescription } from "../workouts/workout";
import { rpe } from "./set";
import { adjustment, sessionState, type SessionChange } from "./state";

const inSession = z.object({ sessionId: id });

const sessionSnapshot = z.object({
  state: sessionState,
  /** The receiver's own, for estimates that their phone makes offline. */
  bodyweightKg: z.number().nullable(),
  mayTakeOver: z.boolean(),
});
export type SessionSnapshot = z.infer<typeof sessionSnapshot>;

/** The session holds what was sent from this version on. */
const receipt = z.object({ version: z.int() });
export type Receipt = z.infer<typeof receipt>;

export const heartRate = z.int().min(20).max(260);

/** Wide enough for corrections of imported sets. `typedSet` has the limits for all others. */
const setReport = inSession.extend({
  /** The lifter. The sender is known from the token. */
  userId: id,
  itemId: id,
  exerciseId,
  setNo: z.int().min(1).max(10_000),
  warmUp: z.boolean().default(false),
  targetKg: actualKg.nullable().default(null),
  actualKg: z.number().min(-10_000).max(10_000).overwrite(roundKg),
  reps: z.int().min(0).max(10_000),
  rpe: rpe.nullable().default(null),
  perSide: z.array(z.number().min(0.25).max(100).multipleOf(0.25)).max(20).nullable().default(null),
  /** Kept for the lifter alone. */
  heartRate: heartRate.nullable().default(null),
  doneAt: instant,
  editedAt: instant.default(0),
  undone: z.boolean().default(false),
});
export type SetReport = z.output<typeof setReport>;

const command = <Name extends string, Payload extends z.ZodType>(
  name: Name,
  summary: string,
  payload: Payload,
) => ({ name, summary, payload, reply: receipt });

export const sessionEvents = clientEvents({
  join: {
    name: "session:join",
    summary: "Take part in a session of my crew, and receive its changes",
    payload: inSession,
    reply: sessionSnapshot,
  },
  follow: {
    name: "session:follow",
    summary: "Load a session and receive its changes, without joining or rejoining it",
    payload: inSession,
    reply: sessionSnapshot,
  },
  unfollow: { name: "session:unfollow", summary: "Stop receiving its changes", payload: inSession },
  pulse: {
    name: "session:pulse",
    summary: "Show that I am reachable, and learn whether I have missed a change",
    payload: inSession,
    reply: receipt.extend({ hostId: id.nullable(), mayTakeOver: z.boolean() }),
  },
  start: command("session:start", "Go from the lobby to live (host)", inSession),
  end: command(
    "session:end",
    "End the session, or call off the lobby (host)",
    inSession.extend({ endedAt: instant.optional() }),
  ),
  leave: command(
    "session:leave",
    "Leave, or check out a member who was brought along",
    inSession.extend({ userId: id.optional() }),
  ),
  bringAlong: command(
    "member:bring",
    "Check in a crewmate who lets the crew log for them",
    inSession.extend({ userId: id }),
  ),
  takeOver: command("host:take", "Take the role of a host who is unreachable", inSession),
  setDone: command("set:done", "Log, correct or undo a set", setReport),
  adjust: command(
    "sets:adjust",
    "Skip an exercise, add a set, warm up or choose a weight",
    inSession.extend({ userId: id, itemId: id, adjustment }),
  ),
  reorder: command(
    "order:change",
    "Put the exercises in a new order (host)",
    inSession.extend({ itemIds: z.array(id).max(MAX_WORKOUT_ITEMS) }),
  ),
  swap: command(
    "swap:apply",
    "Replace an exercise for everyone",
    inSession.extend({ itemId: id, exerciseId }),
  ),
  addItem: command(
    "item:add",
    "Add an exercise at the end (host)",
    inSession.extend({ exerciseId, prescription }),
  ),
  removeItem: command("item:remove", "Remove an exercise (host)", inSession.extend({ itemId: id })),
  setOneBar: command(
    "one-bar:set",
    "Turn One bar on or off (host)",
    inSession.extend({ oneBar: z.boolean() }),
  ),
});

export const sessionChanged = serverEvent<SessionChange>("session:changed");

/** Sent to a member who is out of a crew, and may no longer see its sessions. */
export const sessionWithdrawn = serverEvent<{ crewId: string }>("session:withdrawn");
