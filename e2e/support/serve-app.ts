import { execFile } from "node:child_process";
import { createServer } from "node:http";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, QUIET_EXPO } from "@samebar/dev/expo";
import { listenOnLoopback } from "@samebar/dev/loopback";
import sirv from "sirv";

const PROJECT = resolve(import.meta.dirname, "../../dev/browser");

/** Exports the browser entry and serves it, unless `E2E_APP_URL` names a running one. */
export async function serveApp(...flags: ("--source-maps" | "--no-minify")[]): Promise<{
  url: string;
  close: () => void;
}> {
  if (process.env.E2E_APP_URL) return { url: process.env.E2E_APP_URL, close: () => undefined };

  await promisify(execFile)(process.execPath, [EXPO_CLI, "export", "--platform", "web", ...flags], {
    cwd: PROJECT,
    env: { ...process.env, ...QUIET_EXPO },
  });
  const server = createServer(sirv(resolve(PROJECT, "dist"), { single: true }));
  // By name, because a passkey can't belong to an IP address.
  return { url: `http://localhost:${await listenOnLoopback(server)}`, close: () => server.close() };
}
