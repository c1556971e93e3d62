import type { Notifier } from "@samebar/core/notifications/notifier";
import type { Clock } from "@samebar/core/time/clock";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Background } from "./background";
import type { Db } from "./db/database";
import type { Mailer } from "./mail/mailer";
import type { Metrics } from "./operations/metrics";
import type { RateLimiter } from "./rate-limiter";
import type { Realtime } from "./realtime/realtime";
import type { Settings } from "./settings";

/** What every service works with. One for each running server. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  metrics: Metrics;
  db: Db;
  /** For the few hot statements that are written and prepared by hand. */
  pool: Pool;
  realtime: Realtime;
  mailer: Mailer;
  limiter: RateLimiter;
  background: Background;
  notifier?: Pick<Notifier, "send">;
}
