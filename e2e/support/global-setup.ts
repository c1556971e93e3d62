import { serveApp } from "./serve-app";

export default async function globalSetup() {
  // Minifying would be a third of the time that the export takes.
  const app = await serveApp("--no-minify");
  process.env.E2E_APP_URL = app.url;
  return app.close;
}
