import type { AddressInfo } from "node:net";
import type { DestinationStream } from "pino";
import { createBackground } from "./background";
import type { Context } from "./context";
import { openDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import type { Feature } from "./feature";
import { features as productFeatures } from "./features";
import { createHttpApp } from "./http/app";
import { startWorker } from "./jobs/worker";
import { createLog } from "./log";
import { createMailer } from "./mail/mailer";
import { createRateLimiter } from "./rate-limiter";
import { createRealtime } from "./realtime/realtime";
import { serveEvents } from "./realtime/serve-events";

/** What an entry point hands in. */
export interface ServerParts extends Pick<Context, "settings" | "clock" | "notifier"> {
  extraFeatures?: Feature[];
  logTo?: DestinationStream;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer({
  settings,
  clock,
  notifier,
  extraFeatures = [],
  logTo,
}: ServerParts) {
  const log = createLog(settings.logLevel, logTo);
  const { pool, db } = openDatabase(settings.database.url, settings.database.poolSize, (err) =>
    log.warn({ err }, "a database connection was lost"),
  );
  await migrateDatabase(pool);

  const ctx: Context = {
    settings,
    clock,
    notifier,
    log,
    db,
    pool,
    realtime: createRealtime(pool, log),
    mailer: createMailer(settings.mail),
    limiter: createRateLimiter(pool),
    background: createBackground(log),
  };
  const features = [...productFeatures, ...extraFeatures];
  for (const feature of features) await feature.seed?.(ctx);

  const app = await createHttpApp(ctx, features);
  serveEvents(
    ctx,
    features.flatMap((feature) => feature.events ?? []),
  );
  ctx.realtime.io.attach(app.server);
  const worker = await startWorker(
    ctx,
    features.flatMap((feature) => feature.jobs ?? []),
    features.flatMap((feature) => feature.sweeps ?? []),
  );
  await app.listen({ host: settings.host, port: settings.port });

  return {
    ctx,
    app,
    features,
    port: (app.server.address() as AddressInfo).port,
    async stop(): Promise<void> {
      await Promise.all([app.close(), ctx.realtime.close(), worker.stop()]);
      await ctx.background.finished();
      ctx.mailer.close();
      await pool.end();
    },
  };
}
