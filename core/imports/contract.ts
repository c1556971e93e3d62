import * as z from "zod";
import { exercise, exerciseId } from "../catalogue/exercise";
import { endpoints } from "../contract/endpoint";
import { id, instant, lineOfText } from "../contract/fields";
import { MAX_EXERCISE_NAME } from "../exercises/own-exercise";
import { MINUTE } from "../time/durations";
import { oneRepMaxLimit } from "../weights/limits";
import { unit } from "../weights/units";
import { MAX_EXERCISE_NAMES, MAX_FILE_BYTES } from "./limits";

const sourceApp = z.enum(["Strong", "Hevy", "FitNotes", "Samebar"]);
export type SourceApp = z.infer<typeof sourceApp>;

export const dateOrder = z.enum(["day-first", "month-first"]);
export type DateOrder = z.infer<typeof dateOrder>;

/** What only the member can say about a file. */
const answers = z.object({ unit: unit.optional(), dateOrder: dateOrder.optional() });
export type Answers = z.infer<typeof answers>;

/** The answers that a file needs, each with an example from it. */
const questions = z.object({ unit: z.string().optional(), dateOrder: z.string().optional() });
export type Questions = z.infer<typeof questions>;

export function unanswered(asked: Questions, given: Answers): (keyof Answers)[] {
  return answers.keyof().options.filter((topic) => asked[topic] && !given[topic]);
}

const leftOut = z.object({
  reason: z.enum(["rest", "timed", "empty", "impossible", "unreadable", "future"]),
  rows: z.int(),
  /** The first few of them. */
  lines: z.array(z.int()),
});
export type LeftOut = z.infer<typeof leftOut>;

/** What becomes of one exercise name in a file. */
const match = z.object({
  name: z.string(),
  sets: z.int(),
  exercise: exercise.nullable(),
  /** The member's own exercise that is made if `exercise` is null. */
  own: exercise.pick({ name: true, primaryMuscle: true, equipment: true, loading: true }),
  /** The sets that a 1RM may be proposed from, with their weights as the file has them. */
  recent: z.array(z.object({ weightKg: z.number(), reps: z.int(), at: instant })),
});
export type Match = z.infer<typeof match>;

const preview = z.object({
  app: sourceApp,
  /** The rest is provisional until these are answered. */
  questions,
  /** Only what is new to the member's history. */
  workouts: z.int(),
  sets: z.int(),
  period: z.object({ from: instant, to: instant }).nullable(),
  knownSets: z.int(),
  leftOut: z.array(leftOut),
  matches: z.array(match),
});
export type Preview = z.infer<typeof preview>;

const upload = answers.extend({ text: z.string() });
export type Upload = z.infer<typeof upload>;

const byName = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .array(z.object({ name: z.string().max(MAX_EXERCISE_NAME) }).extend(shape))
    .max(MAX_EXERCISE_NAMES);

const decisions = z.object({
  /** The matches that the member changed. Null makes the name an exercise of their own. */
  matches: byName({ exerciseId: exerciseId.nullable() }).default([]),
  /** Each is taken only while the member's 1RM is still the one that they agreed to replace. */
  oneRepMaxes: byName({ valueKg: oneRepMaxLimit.kg, replacesKg: z.number().nullable() }).default(
    [],
  ),
});
export type Decisions = z.infer<typeof decisions>;

const order = upload.extend(decisions.shape).extend({ fileName: lineOfText(1, 255) });
export type ImportOrder = z.infer<typeof order>;

const historyImport = z.object({
  id,
  app: sourceApp,
  fileName: z.string(),
  createdAt: instant,
  status: z.enum(["running", "done", "failed"]),
  /** From 0 to 1. */
  progress: z.number(),
  workouts: z.int(),
  sets: z.int(),
  oneRepMaxes: z.int(),
});
export type HistoryImport = z.infer<typeof historyImport>;

export const IMPORT_TOPICS = ["imports", "history", "records", "exercises", "workouts"] as const;

// JSON adds a backslash to each quotation mark and line break.
const withFile = { maxBodyBytes: 1.5 * MAX_FILE_BYTES, timeoutMs: 5 * MINUTE };

export const importsApi = endpoints({
  preview: {
    method: "POST",
    path: "/imports/preview",
    summary: "What importing this export would add and leave out. Nothing is stored",
    ...withFile,
    body: upload,
    response: preview,
  },
  start: {
    method: "POST",
    path: "/imports",
    summary: "Begin to import an export. The list shows how far it has come",
    ...withFile,
    body: order,
    response: z.object({ id }),
    changes: ["imports"],
  },
  list: {
    method: "GET",
    path: "/imports",
    summary: "My imports, newest first",
    topic: "imports",
    response: z.array(historyImport),
  },
  undo: {
    method: "DELETE",
    path: "/imports/:importId",
    summary: "Remove all that an import added",
    timeoutMs: 5 * MINUTE,
    params: z.object({ importId: id }),
    changes: IMPORT_TOPICS,
  },
});
