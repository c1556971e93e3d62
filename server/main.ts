import { SECOND } from "@samebar/core/time/durations";
import { preloadCities } from "./gyms/cities/load";
import { adviceOn } from "./operations/advice";
import { readSettings } from "./settings";
import { startServer, type RunningServer } from "./start";

/** Under the 10 s that Docker allows before it kills. */
const LONGEST_DRAIN = 8 * SECOND;

async function start(): Promise<RunningServer> {
  try {
    return await startServer({ settings: readSettings(process.env), clock: { now: Date.now } });
  } catch (error) {
    console.error(adviceOn(error) ?? error);
    process.exit(1);
  }
}

// Heard from the outset, since requests arrive before the start is over. The listeners stay,
// because Ctrl-C comes twice: from the terminal and from npm.
const toldToStop = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
void toldToStop.then(() => setTimeout(() => process.exit(), LONGEST_DRAIN));

const server = await start();
const { log } = server.ctx;
// The job queue doesn't await its note that a job has ended, which fails if the database is gone.
process.on("unhandledRejection", (err) => log.error({ err }, "a promise was left rejected"));
preloadCities(server.ctx);
log.info({ port: server.port }, "started");

await toldToStop;
log.info("draining");
await server.stop();
log.info("drained");
process.exit();
