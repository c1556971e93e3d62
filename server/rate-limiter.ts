import { Refusal } from "@samebar/core/contract/refusal";
import { countOf } from "@samebar/core/text/count";
import { HOUR, MINUTE, SECOND } from "@samebar/core/time/durations";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { sha256 } from "./secrets";

export interface RateLimit {
  name: string;
  times: number;
  perMs: number;
  /** Completes "Too many …". */
  of: string;
}

export type RateLimiter = ReturnType<typeof createRateLimiter>;

const describeWait = (ms: number) =>
  ms > HOUR
    ? countOf(Math.ceil(ms / HOUR), "hour")
    : countOf(Math.max(1, Math.ceil(ms / MINUTE)), "minute");

/** Counts in PostgreSQL, so that a limit holds across servers. */
export function createRateLimiter(pool: Pool) {
  return {
    /** Uses up one of `who`'s turns, or refuses and says how long to wait. */
    async spend(limit: RateLimit, who: string): Promise<void> {
      const counter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.times,
        duration: limit.perMs / SECOND,
      });
      try {
        // Hashed, so that the table holds no address or account id.
        await counter.consume(sha256(who));
      } catch (thrown) {
        if (!(thrown instanceof RateLimiterRes)) throw thrown;
        throw new Refusal(
          "too_frequent",
          `Too many ${limit.of}. Try again in ${describeWait(thrown.msBeforeNext)}.`,
        );
      }
    },
  };
}
