import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

const DEBIAN_SOCKETS = "/var/run/postgresql";

/** A database on the server that `DATABASE_URL` names or, without it, the one that `psql` would use. */
function addressOf(database: string): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPASSWORD } = process.env;
  if (DATABASE_URL) return Object.assign(new URL(DATABASE_URL), { pathname: `/${database}` }).href;
  // The socket signs a user in by their system account, and only TCP takes a password.
  const host = PGHOST ?? (existsSync(DEBIAN_SOCKETS) && !PGPASSWORD ? DEBIAN_SOCKETS : "localhost");
  return `postgres:///${database}?${new URLSearchParams({ host, user: PGUSER ?? userInfo().username })}`;
}

async function onServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({
    connectionString: process.env.DATABASE_URL || addressOf("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const advice = "Start it, or set DATABASE_URL to its address.";
    throw new Error(`Can't use PostgreSQL (${cause.message || cause.code}). ${advice}`, { cause });
  });
  return work(client).finally(() => client.end());
}

/** The address of the database that `npm run dev` keeps its data in, once it is known to answer. */
export function developmentDatabase(): Promise<string> {
  return onServer(async (client) => {
    if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
    const { rowCount } = await client.query(
      "select from pg_database where datname = 'samebar_dev'",
    );
    if (rowCount === 0) await client.query("create database samebar_dev");
    return addressOf("samebar_dev");
  });
}

export async function throwawayDatabase() {
  const name = `samebar_test_${randomBytes(6).toString("hex")}`;
  await onServer((client) => client.query(`create database ${name}`));
  return {
    url: addressOf(name),
    drop: () =>
      onServer(async (client) => {
        // Only a superuser may force autovacuum out; a plain drop asks it to leave.
        await client
          .query(`drop database ${name} with (force)`)
          .catch(() => client.query(`drop database ${name}`));
      }),
  };
}
