import * as z from "zod";
import { exerciseId } from "../catalogue/exercise";
import { id, instant } from "../contract/fields";
import { heartRate } from "../session/events";
import { typedSet } from "../session/set";
import { actualKg, reps } from "../weights/limits";

/** Adding a field keeps it. Any other change raises it, here and in both watch apps. */
export const WATCH_PROTOCOL = 1;

/** A set still to be lifted, in the words that the watch shows. */
export interface WatchSet {
  key: string;
  exercise: string;
  place: string;
  figure: string;
  suffix: string;
  hint: string | null;
  turn: string | null;
  isMyTurn: boolean;
  /** The rest that follows it, for a watch that is out of the phone's reach. */
  restMs: number;
  /** What Done sends back, unread. Null if the set can only be logged on the phone. */
  ticket: string | null;
}

/** All that the phone tells the watch. Each replaces the one before. */
export interface WatchState {
  version: typeof WATCH_PROTOCOL;
  /** From then on, a watch that has heard nothing newer shows no session. */
  expiresAt: number;
  isLive: boolean;
  /** The watch shows the first that it holds no press for, and `notice` if there is none. */
  sets: WatchSet[];
  notice: { title: string; body: string };
  restEndsAt: number | null;
  /** How long Done stays off after the shown set has changed. */
  settleMs: number;
  readsHeartRate: boolean;
  /** The ids of presses that the watch may forget. It sends all others again. */
  received: string[];
}

function json<Schema extends z.ZodType>(schema: Schema) {
  const parse = (text: string): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return undefined;
    }
  };
  return z.string().transform(parse).pipe(schema);
}

/** It holds the whole set as it was shown, so a press means the same however late it arrives. */
const ticket = z.object({
  sessionId: id,
  userId: id,
  itemId: id,
  exerciseId,
  setNo: typedSet.shape.setNo.min(1),
  warmUp: z.boolean(),
  targetKg: actualKg.nullable(),
  weightKg: actualKg,
  reps,
});
export type Ticket = z.infer<typeof ticket>;

const message = z.object({ version: z.literal(WATCH_PROTOCOL), at: instant });

const press = message.extend({
  kind: z.literal("done"),
  id: z.string().min(1).max(64),
  ticket: json(ticket),
  // A sensor's nonsense must not cost the set.
  bpm: heartRate.nullable().catch(null),
});
export type Press = z.infer<typeof press>;

const beat = message.extend({ kind: z.literal("heartRate"), bpm: heartRate });

const watchMessage = z.discriminatedUnion("kind", [press, beat]);
export type WatchMessage = z.input<typeof watchMessage>;

const messageText = json(watchMessage);

/** Undefined for anything that this version does not fully understand. */
export const readWatchMessage = (text: string) => messageText.safeParse(text).data;
