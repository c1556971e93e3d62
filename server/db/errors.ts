import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

export const unwrapped = (thrown: unknown) =>
  thrown instanceof DrizzleQueryError ? thrown.cause : thrown;

export function violatesUnique(thrown: unknown, constraint: string): boolean {
  const error = unwrapped(thrown);
  return (
    error instanceof pg.DatabaseError && error.code === "23505" && error.constraint === constraint
  );
}

export function violatesForeignKey(thrown: unknown): boolean {
  const error = unwrapped(thrown);
  return error instanceof pg.DatabaseError && error.code === "23503";
}

// SQLSTATE classes: connection, rolled back, out of resources, shut down or cancelled; and
// a transaction that was left idle.
const PASSING_STATES = /^(08|40|53|57|25P03)/;
const LOST_LINK =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client (has encountered a connection error|was closed))/;

/** Whether the same request may well succeed in a moment. */
export function isPassingFault(thrown: unknown): boolean {
  const error = unwrapped(thrown);
  if (error instanceof pg.DatabaseError) return PASSING_STATES.test(error.code ?? "");
  if (error instanceof AggregateError) return error.errors.some(isPassingFault);
  return error instanceof Error && ("syscall" in error || LOST_LINK.test(error.message));
}
