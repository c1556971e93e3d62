import { SECOND } from "@samebar/core/time/durations";
import { preloadCities } from "./gyms/cities/load";
import { whyNotStarted } from "./operations/start-faults";
import { readSettings } from "./settings";
import { startServer } from "./start";

/** Under the 10 s that Docker allows before it kills. */
const LONGEST_DRAIN = 8 * SECOND;

try {
  const server = await startServer({
    settings: readSettings(process.env),
    clock: { now: Date.now },
  });
  preloadCities(server.ctx);
  const { log } = server.ctx;

  // The job queue leaves one behind when the database goes while a job is ending.
  process.on("unhandledRejection", (err) => log.error({ err }, "a promise was left rejected"));

  let stopping: Promise<void> | undefined;
  const drain = async () => {
    log.info("draining");
    setTimeout(() => {
      log.warn("stopped with work still running");
      process.exit();
    }, LONGEST_DRAIN);
    await server.stop();
    process.exit();
  };
  // Ctrl-C arrives twice, from the terminal and from npm.
  for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => void (stopping ??= drain()));
} catch (error) {
  console.error(whyNotStarted(error) ?? error);
  process.exit(1);
}
