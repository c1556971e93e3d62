import { isRefusal, type Refusal } from "@samebar/core/contract/refusal";
import type { SocketTiming } from "../socket";

/** Whether the server would give the same answer however often it is asked. */
export function isFinal(error: unknown): error is Refusal {
  return isRefusal(error, "invalid", "forbidden", "not_found", "conflict", "too_large");
}

/** Doubles with each failure, and is spread so that phones don't all return at once. */
export function backoffMs(
  failures: number,
  { firstRetryMs, slowestRetryMs }: SocketTiming,
): number {
  return Math.min(firstRetryMs * 2 ** failures, slowestRetryMs) * (0.5 + Math.random() / 2);
}
