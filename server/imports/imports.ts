import { Refusal } from "@samebar/core/contract/refusal";
import {
  unanswered,
  type HistoryImport,
  type ImportOrder,
  type Preview,
  type Upload,
} from "@samebar/core/imports/contract";
import { MAX_FILE_BYTES, TOO_LARGE } from "@samebar/core/imports/limits";
import type { TrainingLog } from "@samebar/core/imports/log";
import { readLog } from "@samebar/core/imports/reading/read-log";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { onlyRow, type Db } from "../db/database";
import { violatesUnique } from "../db/errors";
import { imports, ONE_RUNNING_IMPORT } from "../db/tables/imports";
import { requireUsableExercise } from "../exercises/lookup";
import type { RateLimit } from "../rate-limiter";
import { gentlePace } from "./pace";
import { planImport } from "./plan";
import { runImport, type Run } from "./run";
import { takeTurn } from "./turns";

const PREVIEWS: RateLimit = { name: "import-previews", times: 100, perMs: HOUR, of: "files" };
const IMPORTS: RateLimit = { name: "imports", times: 50, perMs: DAY, of: "imports" };

export const stillRunning = () =>
  new Refusal("conflict", "An import of yours is still running. Wait until it has finished.");

async function readUpload({ text, unit, dateOrder }: Upload): Promise<TrainingLog> {
  if (Buffer.byteLength(text) > MAX_FILE_BYTES) throw new Refusal("too_large", TOO_LARGE);
  return readLog(text, { unit, dateOrder }, gentlePace());
}

export async function previewImport(
  ctx: Context,
  userId: string,
  upload: Upload,
): Promise<Preview> {
  await ctx.limiter.spend(PREVIEWS, userId);
  const endTurn = takeTurn(ctx, userId);
  try {
    const log = await readUpload(upload);
    const { additions, ...plan } = await planImport(ctx.db, { userId, log }, ctx.clock.now());
    const [first, last] = [additions[0], additions.at(-1)];
    const period = first && last ? { from: first.startedAt, to: last.startedAt } : null;
    return { ...plan, period, app: log.app, questions: log.questions };
  } finally {
    endTurn();
  }
}

async function acceptOrder(ctx: Context, userId: string, order: ImportOrder): Promise<Run> {
  const { fileName, matches, oneRepMaxes } = order;
  for (const { exerciseId } of matches) {
    if (exerciseId) await requireUsableExercise(ctx.db, userId, exerciseId);
  }
  const log = await readUpload(order);
  const [open] = unanswered(log.questions, order);
  if (open === "unit") throw Refusal.ofField(open, "Say whether the weights are in kg or lb.");
  if (open) throw Refusal.ofField(open, "Say whether the dates have the day or the month first.");

  await ctx.db.delete(imports).where(and(eq(imports.userId, userId), eq(imports.status, "failed")));
  try {
    const row = { userId, fileName, app: log.app, createdAt: ctx.clock.now() };
    const { id } = onlyRow(await ctx.db.insert(imports).values(row).returning());
    return { importId: id, userId, log, matches, oneRepMaxes };
  } catch (thrown) {
    throw violatesUnique(thrown, ONE_RUNNING_IMPORT) ? stillRunning() : thrown;
  }
}

/** Answers once the file is read. Storing it goes on without the phone. */
export async function startImport(ctx: Context, userId: string, order: ImportOrder) {
  await ctx.limiter.spend(IMPORTS, userId);
  const endTurn = takeTurn(ctx, userId);
  try {
    const run = await acceptOrder(ctx, userId, order);
    ctx.background.run("importing history", () => runImport(ctx, run, endTurn));
    return { id: run.importId };
  } catch (thrown) {
    endTurn();
    throw thrown;
  }
}

export function listImports(db: Db, userId: string): Promise<HistoryImport[]> {
  const { id, app, fileName, createdAt, status, progress, workouts, sets } = imports;
  const oneRepMaxes = sql<number>`jsonb_array_length(${imports.oneRepMaxEntryIds})`;
  return db
    .select({ id, app, fileName, createdAt, status, progress, workouts, sets, oneRepMaxes })
    .from(imports)
    .where(eq(imports.userId, userId))
    .orderBy(desc(createdAt));
}
