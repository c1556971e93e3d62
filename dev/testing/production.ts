import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { bundleServer } from "@samebar/server/bundle";
import type { Variables } from "../backend";
import { LOOPBACK } from "../loopback";
import { gazetteerOfOneTown } from "./gazetteer";
import type { World } from "./world";

export type Build = Awaited<ReturnType<typeof throwawayBuild>>;

/** Built as `npm run build` does it, and below `server/`, where it finds its dependencies. */
export async function throwawayBuild(entry = "main.ts") {
  const folder = join(import.meta.dirname, "../../server/dist", randomUUID());
  const { sources } = await bundleServer([entry], folder);
  return { folder, sources, remove: () => rm(folder, { recursive: true, force: true }) };
}

/** Points a production server at a world's database and stand-ins. */
export async function productionSettings(world: World): Promise<Variables> {
  await gazetteerOfOneTown(world.ctx);
  return {
    ...world.variables,
    DATABASE_URL: world.databaseUrl,
    DATABASE_POOL_SIZE: "5",
    PUBLIC_URL: world.ctx.settings.publicUrl,
    HOST: LOOPBACK,
    PORT: "0",
  };
}

/** Runs the production server. If it doesn't start, rejects with what it printed. */
export async function runBuild({ folder }: Build, variables: Variables) {
  const child = spawn(process.execPath, [join(folder, "main.js")], {
    env: { ...process.env, ...variables, LOG_LEVEL: "info" },
  });
  const complaint = text(child.stderr);
  const exitCode = once(child, "exit").then(() => child.exitCode);
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    void complaint.then((printed) => reject(new Error(printed.trim())));
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const logged = JSON.parse(line) as { msg: string; port: number };
      if (logged.msg === "started") resolve(logged.port);
    });
  });
  return {
    url: `http://${LOOPBACK}:${port}`,
    logLines,
    port,
    isRunning: () => !child.killed && child.exitCode === null && child.signalCode === null,
    /** Resolves to the exit code. */
    stop(signal: "SIGTERM" | "SIGKILL" = "SIGKILL") {
      child.kill(signal);
      return exitCode;
    },
  };
}
