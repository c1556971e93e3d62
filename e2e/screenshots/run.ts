import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { exportApp } from "../support/export-app";

const PLAYWRIGHT = createRequire(import.meta.url).resolve("@playwright/test/cli");

const { all } = parseArgs({ options: { all: { type: "string" } } }).values;
await exportApp();
const { status } = spawnSync(
  process.execPath,
  [PLAYWRIGHT, "test", "-c", import.meta.dirname, all ? "all.shots" : "manual.shots"],
  {
    stdio: "inherit",
    env: { ...process.env, SCREENSHOTS_DIR: resolve(all ?? "docs/screenshots") },
  },
);
process.exitCode = status ?? 1;
