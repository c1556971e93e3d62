import { readFile } from "node:fs/promises";
import { parse, resolve } from "node:path";
import { parseArgs } from "node:util";
import { Refusal } from "@samebar/core/contract/refusal";
import { countOf } from "@samebar/core/text/count";
import { DrizzleQueryError } from "drizzle-orm";
import { openDatabase } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { readGymList, type ImportedGym } from "../gyms/import/read-gym-list";
import { storeGyms } from "../gyms/import/store";
import { seedStarterGyms } from "../gyms/starter/seed";
import { environment } from "../settings";

const USAGE = `Usage: npm run gyms:import -- FILE [--dry-run] [--credit TEXT] [--source NAME]
  FILE       Overpass JSON, GeoJSON or CSV
  --dry-run  only check the file; needs no database
  --credit   whom the app names as the source; OpenStreetMap is recognised
  --source   the list's name, which sets its ids apart; by default the file's name`;

async function store(gyms: ImportedGym[]) {
  const url = environment.shape.DATABASE_URL.safeParse(process.env.DATABASE_URL).data;
  if (!url)
    throw new Refusal("invalid", "Set DATABASE_URL to a postgres:// address, or add --dry-run.");
  const { db, pool } = openDatabase(url, 2, console.error);
  try {
    await migrateDatabase(pool);
    await seedStarterGyms(db, Date.now());
    return await storeGyms(db, gyms, Date.now(), (stored) =>
      console.log(`Stored ${stored.toLocaleString("en-US")} of ${countOf(gyms.length, "gym")}`),
    );
  } finally {
    await pool.end();
  }
}

async function importGyms(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      "dry-run": { type: "boolean" },
      credit: { type: "string" },
      source: { type: "string" },
      help: { type: "boolean" },
    },
  });
  const [file, ...more] = positionals;
  if (values.help) return console.log(USAGE);
  if (!file || more.length > 0) throw new Refusal("invalid", USAGE);

  // npm runs scripts in the project's root, and notes where it was called.
  const text = await readFile(resolve(process.env.INIT_CWD ?? "", file), "utf8");
  const { source = parse(file).name, credit } = values;
  const { gyms, skipped } = readGymList(text, { source, credit });
  for (const { where, reason } of skipped) console.log(`Skipped ${where}: ${reason}`);
  console.log(`${countOf(gyms.length, "usable gym")}, credited to “${gyms[0]?.credit}”`);

  const stored = values["dry-run"] ? undefined : await store(gyms);
  console.log(JSON.stringify({ usable: gyms.length, skipped: skipped.length, ...stored }));
}

await importGyms().catch((thrown: Error) => {
  const error = (thrown instanceof DrizzleQueryError && thrown.cause) || thrown;
  console.error(error.message || error);
  process.exitCode = 1;
});
