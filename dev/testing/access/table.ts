import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { Entry } from "./entry";

const FOLDER = join(import.meta.dirname, "entries");

const files = await Promise.all(
  readdirSync(FOLDER).map((file) => import(join(FOLDER, file)) as Promise<{ entries: Entry[] }>),
);

/** Who may call each route, page and event. A feature adds its own file to `entries/`. */
export const ACCESS_TABLE = files.flatMap(({ entries }) => entries);
