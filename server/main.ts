import { preloadCities } from "./gyms/cities/load";
import { readSettings, SettingsError } from "./settings";
import { startServer } from "./start";

try {
  const server = await startServer({
    settings: readSettings(process.env),
    clock: { now: Date.now },
  });
  preloadCities(server.ctx);
  for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
