import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { bundleServer } from "./bundle";

const dist = join(import.meta.dirname, "dist");
const commands = (await readdir(join(import.meta.dirname, "commands")))
  .filter((file) => !file.endsWith(".test.ts"))
  .map((file) => `commands/${file}`);

await rm(dist, { recursive: true, force: true });
await bundleServer(["main.ts", ...commands], dist);
console.log("Built server/dist. Run it with npm start.");
