import { Refusal } from "@samebar/core/contract/refusal";
import { countOf } from "@samebar/core/text/count";
import { HOUR, MINUTE, SECOND } from "@samebar/core/time/durations";
import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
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

const refusePast =
  (limit: RateLimit) =>
  (thrown: unknown): never => {
    if (!(thrown instanceof RateLimiterRes)) throw thrown;
    throw new Refusal(
      "too_frequent",
      `Too many ${limit.of}. Try again in ${describeWait(thrown.msBeforeNext)}.`,
    );
  };

const REQUESTS_PER_REPORT = 50;

/** The /64 of an IPv6 address, since one phone can take any address in it. Anything else is unchanged. */
function networkOf(who: string): string {
  const isIPv6 = ipaddr.IPv6.isValid(who) && !ipaddr.IPv6.parse(who).isIPv4MappedAddress();
  return isIPv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${who}/64`).toString() : who;
}

/** Counts in PostgreSQL, so that a limit holds across servers. */
export function createRateLimiter(pool: Pool, requestsPerMinute: number) {
  const requests = { name: "requests", times: requestsPerMinute, perMs: MINUTE, of: "requests" };
  const requestsHere = new RateLimiterMemory({
    points: requests.times,
    duration: requests.perMs / SECOND,
  });

  function count(limit: RateLimit, who: string, turns: number) {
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
    // Hashed, so that the table holds no address or account id.
    return counter.consume(sha256(networkOf(who)), turns);
  }

  return {
    /** Uses up one of the turns of an account, e-mail address or IP address, or refuses and says how long to wait. */
    async spend(limit: RateLimit, who: string): Promise<void> {
      await count(limit, who, 1).catch(refusePast(limit));
    },
    /** The limit on all of a member's requests. It reports in batches, so that a read costs no write. */
    async countRequest(userId: string): Promise<void> {
      const { consumedPoints } = await requestsHere.consume(userId).catch(refusePast(requests));
      if (consumedPoints % REQUESTS_PER_REPORT > 0) return;
      await count(requests, userId, REQUESTS_PER_REPORT).catch(async (thrown: unknown) => {
        if (thrown instanceof RateLimiterRes)
          await requestsHere.block(userId, Math.max(1, thrown.msBeforeNext / SECOND));
        refusePast(requests)(thrown);
      });
    },
  };
}
