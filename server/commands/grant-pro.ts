import { emailAddress } from "@samebar/core/auth/contract";
import { isRefusal } from "@samebar/core/contract/refusal";
import { countOf } from "@samebar/core/text/count";
import * as z from "zod";
import { openDatabase } from "../db/database";
import { adviceOn } from "../operations/advice";
import { grantProDays } from "../plans/grant";
import { environment } from "../settings";

const MAX_DAYS = 3650;
const error = `give a whole number from 1 to ${MAX_DAYS}`;
const input = z.object({
  EMAIL: emailAddress,
  DAYS: z.coerce.number(error).int(error).min(1, error).max(MAX_DAYS, error),
  DATABASE_URL: environment.shape.DATABASE_URL,
});

const [EMAIL = "", DAYS] = process.argv.slice(2);
const given = input.safeParse({ EMAIL, DAYS, DATABASE_URL: process.env.DATABASE_URL });
if (given.error) {
  console.error("Usage: npm run pro:grant -- EMAIL DAYS");
  for (const { path, message } of given.error.issues) console.error(`  ${path.join()}: ${message}`);
  process.exit(1);
}

const { EMAIL: email, DAYS: days, DATABASE_URL: url } = given.data;
const { db, pool } = openDatabase(url, 1, console.error);
try {
  const { freeProDaysBanked, periodEnd } = await grantProDays(db, { email, days }, Date.now());
  const outcome =
    freeProDaysBanked > 0
      ? `${countOf(freeProDaysBanked, "day")} banked for when the current plan ends`
      : `Pro until ${new Date(Number(periodEnd)).toISOString()}`;
  console.log(`Granted ${countOf(days, "day")}. ${outcome}.`);
} catch (thrown) {
  console.error(isRefusal(thrown) ? thrown.message : (adviceOn(thrown) ?? thrown));
  process.exitCode = 1;
} finally {
  await pool.end();
}
