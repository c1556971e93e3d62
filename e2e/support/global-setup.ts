import { serveApp } from "./serve-app";

export default async function globalSetup() {
  const app = await serveApp();
  process.env.E2E_APP_URL = app.url;
  return app.close;
}
