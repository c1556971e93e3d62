import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { dateOrder, unanswered } from "@samebar/core/imports/contract";
import { describeLeftOut } from "@samebar/core/imports/left-out";
import { MAX_FILE_BYTES, TOO_LARGE } from "@samebar/core/imports/limits";
import { readLog } from "@samebar/core/imports/reading/read-log";
import { tally } from "@samebar/core/imports/tally";
import { countOf } from "@samebar/core/text/count";
import { unit } from "@samebar/core/weights/units";
import * as z from "zod";

const USAGE = "Usage: npm run import:check -- FILE [--unit kg|lb] [--dates day-first|month-first]";
const input = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({ unit: unit.optional(), dates: dateOrder.optional() }),
});

async function check(): Promise<void> {
  const options = { unit: { type: "string" }, dates: { type: "string" } } as const;
  const { data: given } = input.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!given) throw new Error(USAGE);
  // npm runs scripts from the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? "", given.positionals[0]);
  if ((await stat(path)).size > MAX_FILE_BYTES) throw new Error(TOO_LARGE);

  const answers = { unit: given.values.unit, dateOrder: given.values.dates };
  const log = await readLog(await readFile(path, "utf8"), answers);
  const open = unanswered(log.questions, answers);
  const days = log.workouts.map(({ start }) => new Date(start.at).toISOString().slice(0, 10));
  console.log(
    open.includes("dateOrder")
      ? `${log.app} export. Is the day or the month first in the date “${log.questions.dateOrder}”? Say with --dates.`
      : `${log.app} export, ${days[0]} to ${days.at(-1)}.`,
  );
  if (open.includes("unit")) console.log("The file names no unit. Give it with --unit.");
  for (const leftOut of log.leftOut) {
    const { title, detail } = describeLeftOut(leftOut);
    console.log(`Left out, ${countOf(leftOut.rows, "row")}: ${title}. ${detail}.`);
  }
  console.log(JSON.stringify({ ...tally(log), ...(open.includes("unit") && { unit: null }) }));
}

await check().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
