import { isRefusal, Refusal } from "@samebar/core/contract/refusal";
import type { BaseLogger } from "pino";
import { isPassingFault, violatesForeignKey } from "./db/errors";

/** What to tell the caller about anything that a handler threw. Logs whatever was not expected. */
export function refusalFor(err: unknown, log: Pick<BaseLogger, "warn" | "error">): Refusal {
  if (isRefusal(err)) return err;
  if (isPassingFault(err)) {
    log.warn({ err }, "the database did not answer");
    return new Refusal("try_again", "The server is busy. Try again in a moment.");
  }
  if (violatesForeignKey(err)) {
    log.warn({ err }, "a write raced a deletion");
    return new Refusal("not_found", "That was deleted a moment ago.");
  }
  log.error({ err }, "a handler failed");
  return new Refusal("internal", "Something went wrong on our side. Try again in a moment.");
}
