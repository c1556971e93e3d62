import { createServer } from "node:http";
import { listenOnLoopback } from "@samebar/dev/loopback";
import sirv from "sirv";
import { exportApp } from "./export-app";

/** Exports the browser entry and serves it, unless `E2E_APP_URL` names a running one. */
export async function serveApp(
  ...options: Parameters<typeof exportApp>
): Promise<{ url: string; close: () => void }> {
  if (process.env.E2E_APP_URL) return { url: process.env.E2E_APP_URL, close: () => undefined };

  const server = createServer(sirv(await exportApp(...options), { single: true }));
  // By name, because a passkey can't belong to an IP address.
  return { url: `http://localhost:${await listenOnLoopback(server)}`, close: () => server.close() };
}
