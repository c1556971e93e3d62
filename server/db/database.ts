import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 10_000;

export function openDatabase(url: string, poolSize: number, onLinkLost: (error: Error) => void) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped link is an `error` event on the pool if idle and on the client if in use.
  // Either would end the process if nobody listened.
  pool.on("error", onLinkLost);
  pool.on("connect", (client) => client.on("error", onLinkLost));
  const db: Db = drizzle(pool, { casing: "snake_case" });
  return { pool, db };
}

/** The row of a statement that always gives one, such as a plain INSERT … RETURNING. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}
