import * as z from "zod";
import { instant } from "../contract/fields";
import { DAY } from "./durations";

/** From one moment up to, and not including, another. */
export interface Period {
  from: number;
  to: number;
}

export const instantInQuery = z.coerce.number<number>().pipe(instant);

/** A period that the phone has worked out in its own time zone. */
export function periodInQuery(maxDays: number) {
  return z
    .object({ from: instantInQuery, to: instantInQuery })
    .refine(
      ({ from, to }) => from < to && to - from <= maxDays * DAY,
      `Ask for a period of at most ${maxDays} days.`,
    );
}
