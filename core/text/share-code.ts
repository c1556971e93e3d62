import * as z from "zod";

/** Without 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V, which people mistake for each other. */
export const SHARE_CODE_ALPHABET = "ACDEFGHJKMNPQRTWXY34679";
export const SHARE_CODE_LENGTH = 8;

/** An invite or referral code as typed: case, spaces and dashes don't matter. */
export const shareCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Pd}]/gu, "").toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${SHARE_CODE_LENGTH}}$`),
    `A code has ${SHARE_CODE_LENGTH} letters and digits.`,
  );

/** "ACDE-FGHJ": easier to read aloud. */
export function formatShareCode(code: string): string {
  return `${code.slice(0, SHARE_CODE_LENGTH / 2)}-${code.slice(SHARE_CODE_LENGTH / 2)}`;
}
