import { isRefusal, Refusal } from "@samebar/core/contract/refusal";
import type { BaseLogger } from "pino";
import { isPassingFault } from "./db/errors";

/** What to tell the caller about anything that a handler threw. Logs whatever was not expected. */
export function refusalFor(err: unknown, log: Pick<BaseLogger, "warn" | "error">): Refusal {
  if (isRefusal(err)) return err;
  if (isPassingFault(err)) {
    log.warn({ err }, "the database did not answer");
    return new Refusal("try_again", "The server is busy. Try again in a moment.");
  }
  log.error({ err }, "a handler failed");
  return new Refusal("internal", "Something went wrong on our side. Try again in a moment.");
}
