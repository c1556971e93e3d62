import * as z from "zod";
import { person } from "../people/person";

/** One member's week in one crew. */
export const standing = person.extend({
  volumeKg: z.number(),
  sessions: z.int(),
  records: z.int(),
});
export type Standing = z.infer<typeof standing>;

export type Metric = "volumeKg" | "sessions" | "records";

/** Highest first. Ties share a rank (1, 1, 3) and keep their order. */
export function rankBy<Row extends Record<Metric, number>>(
  rows: readonly Row[],
  metric: Metric,
): (Row & { rank: number })[] {
  // Equal volumes in pounds can differ by a few grams once each set is stored in kg.
  const beats = (one: Row, other: Row) => one[metric] - other[metric] > 0.1;
  return rows
    .map((row) => ({ ...row, rank: 1 + rows.filter((other) => beats(other, row)).length }))
    .sort((one, other) => one.rank - other.rank);
}
