import * as z from "zod";

// Ids name rooms and map keys, and PostgreSQL would take upper case for the same row.
export const id = z.uuid("This link or id is not valid.").toLowerCase();

const YEAR_10000 = 253_402_300_800_000;

/** A moment in time, as milliseconds since 1970 UTC. */
export const instant = z.int().min(0).lt(YEAR_10000);

// PostgreSQL can store neither NUL nor half a surrogate pair.
const storable = (text: string) => !/[\p{Cc}\p{Cs}]/u.test(text.replace(/[\n\r\t]/g, ""));
const UNSTORABLE = "Remove the invisible control characters.";

/** Typed text that may span lines. */
export function freeText(max: number) {
  return z.string().trim().max(max, `Use at most ${max} characters.`).refine(storable, UNSTORABLE);
}

/** One line of typed text, with stray spaces removed. */
export function lineOfText(min: number, max: number) {
  const limit = min > 0 ? `Use ${min}–${max} characters.` : `Use at most ${max} characters.`;
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, " ").trim())
    .min(min, min === 1 ? "Fill this in." : limit)
    .max(max, limit)
    .refine(storable, UNSTORABLE);
}
