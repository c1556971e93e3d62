import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, QUIET_EXPO } from "@samebar/dev/expo";

const PROJECT = resolve(import.meta.dirname, "../../dev/browser");
export const EXPORTED_APP = resolve(PROJECT, "dist");

/** Builds the browser entry as static files, unless `E2E_APP_URL` names a running app. */
export async function exportApp({ sourceMaps = false } = {}): Promise<void> {
  if (process.env.E2E_APP_URL) return;
  const args = ["export", "--platform", "web", ...(sourceMaps ? ["--source-maps"] : [])];
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT,
    env: { ...process.env, ...QUIET_EXPO },
  });
}
