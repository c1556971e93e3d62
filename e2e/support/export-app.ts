import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, QUIET_EXPO } from "@samebar/dev/expo";

const PROJECT = resolve(import.meta.dirname, "../../dev/browser");

/** Builds the browser entry as static files. Resolves to their folder. */
export async function exportApp({ sourceMaps = false } = {}): Promise<string> {
  const args = ["export", "--platform", "web", ...(sourceMaps ? ["--source-maps"] : [])];
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT,
    env: { ...process.env, ...QUIET_EXPO },
  });
  return resolve(PROJECT, "dist");
}
