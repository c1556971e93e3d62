import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Pool } from "pg";

const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('samebar:migrate'))");
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
