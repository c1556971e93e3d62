import { sql, type Column } from "drizzle-orm";

/** One member's one exercise. */
export interface LiftKey {
  userId: string;
  exerciseId: string;
}

/** A stretch of a lift's history. An end that is left out is open. */
export interface Span extends LiftKey {
  after?: number | null;
  until?: number;
}

export const keyOf = ({ userId, exerciseId }: LiftKey) => `${userId}/${exerciseId}`;

const timestamp = (at: number | null | undefined, open: string) =>
  typeof at === "number" ? new Date(at).toISOString() : open;

/** The arguments of an `innerJoin` that keeps a table's rows of these lifts, and with `at` inside their spans. */
export function within(spans: readonly Span[], table: Record<keyof LiftKey, Column>, at?: Column) {
  const column = (value: (span: Span) => string) => sql.param(spans.map(value));
  const sameLift = sql`(${table.userId}, ${table.exerciseId}) = (span.user_id, span.exercise_id)`;
  return [
    sql`unnest(
      ${column((span) => span.userId)}::uuid[],
      ${column((span) => span.exerciseId)}::text[],
      ${column((span) => timestamp(span.after, "-infinity"))}::timestamptz[],
      ${column((span) => timestamp(span.until, "infinity"))}::timestamptz[]
    ) as span (user_id, exercise_id, after, until)`,
    at ? sql`${sameLift} and ${at} > span.after and ${at} <= span.until` : sameLift,
  ] as const;
}
