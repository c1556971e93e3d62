import type { AddressInfo } from "node:net";
import type { DestinationStream } from "pino";
import { createBackground } from "./background";
import type { Context } from "./context";
import { openDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import type { Feature } from "./feature";
import { features as productFeatures } from "./features";
import { createHttpApp } from "./http/app";
import { startWorker, type Timetable } from "./jobs/worker";
import { createLog } from "./log";
import { createMailer } from "./mail/mailer";
import { createMetrics, serveMetrics } from "./operations/metrics";
import { createRateLimiter } from "./rate-limiter";
import { startRealtime } from "./realtime/realtime";
import { serveEvents } from "./realtime/serve-events";

/** What an entry point hands in. */
export interface ServerParts extends Pick<Context, "settings" | "clock" | "notifier"> {
  extraFeatures?: Feature[];
  logTo?: DestinationStream;
  timetable?: Timetable;
}

/** When a server stops, all its phones arrive at the next together. */
const PHONES_AT_ONCE = 4096;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer({
  settings,
  clock,
  notifier,
  extraFeatures = [],
  logTo,
  timetable,
}: ServerParts) {
  const log = createLog(settings.logLevel, logTo);
  const { url, poolSize, timeoutMs } = settings.database;
  const onLinkLost = (err: Error) => log.warn({ err }, "a database connection was lost");
  const unhurried = openDatabase(url, 2, onLinkLost).pool;
  await migrateDatabase(unhurried).finally(() => unhurried.end());
  const { pool, db } = openDatabase(url, poolSize, onLinkLost, timeoutMs);

  const ctx: Context = {
    settings,
    clock,
    notifier,
    log,
    db,
    pool,
    metrics: createMetrics(),
    realtime: await startRealtime({ pool, log, settings }),
    mailer: createMailer(settings.mail),
    limiter: createRateLimiter(pool, settings.requestsPerMinute),
    background: createBackground(log),
  };
  const features = [...productFeatures, ...extraFeatures];
  for (const feature of features) await feature.seed?.(ctx);

  const app = await createHttpApp(ctx, features);
  const events = serveEvents(
    ctx,
    features.flatMap((feature) => feature.events ?? []),
  );
  ctx.realtime.io.attach(app.server);
  const metrics = settings.metrics && (await serveMetrics(ctx, settings.metrics));
  await app.listen({ host: settings.host, port: settings.port, backlog: PHONES_AT_ONCE });
  // Last, so that a server that fails to start has taken no job.
  const worker = await startWorker(ctx, features, timetable);

  return {
    ctx,
    app,
    features,
    port: (app.server.address() as AddressInfo).port,
    metricsUrl: metrics?.url,
    /** Finishes what is under way. Phones lose their link, and so reconnect to another server. */
    async stop(): Promise<void> {
      await Promise.all([app.close(), events.close(), worker.stop(), metrics?.close()]);
      await ctx.background.finished();
      await ctx.realtime.closeRelay();
      ctx.mailer.close();
      await pool.end();
    },
  };
}
