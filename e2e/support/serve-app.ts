import { createServer } from "node:http";
import { listenOnLoopback } from "@samebar/dev/loopback";
import sirv from "sirv";
import { EXPORTED_APP } from "./export-app";

/** Serves the exported app, unless `E2E_APP_URL` names a running one. */
export async function serveApp(): Promise<{ url: string; close: () => void }> {
  if (process.env.E2E_APP_URL) return { url: process.env.E2E_APP_URL, close: () => undefined };

  const server = createServer(sirv(EXPORTED_APP, { single: true }));
  // By name, because a passkey can't belong to an IP address.
  return { url: `http://localhost:${await listenOnLoopback(server)}`, close: () => server.close() };
}
