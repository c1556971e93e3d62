import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";
import { unwrapped } from "./db/errors";
import type { Settings } from "./settings";

const EMAIL_ADDRESS = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

/** Drizzle's errors quote a query's parameters and a mail server's quote the address. */
function withoutPersonalData(thrown: unknown): object {
  const error = unwrapped(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    query: thrown instanceof DrizzleQueryError ? thrown.query.slice(0, 500) : undefined,
    stack: error.stack?.replace(EMAIL_ADDRESS, "[address]"),
    cause: error.cause ? withoutPersonalData(error.cause) : undefined,
  };
}

/** Log an error as `{ err }` with a message of your own, so that it is scrubbed. */
export function createLog(level: Settings["logLevel"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutPersonalData } }, destination);
}
