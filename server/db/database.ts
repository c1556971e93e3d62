import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import { isPassingFault } from "./errors";

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 10_000;
const PROBE_IDLE_LINK_AFTER_MS = 10_000;
/** A new connection has to plan every statement again, and would do so just when a burst comes. */
const KEEP_IDLE_MS = 300_000;

/** With `timeoutMs`, neither side waits longer for the other, nor holds locks for one that has gone silent. */
export function connectionTo(url: string, timeoutMs?: number): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: timeoutMs ?? CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_IDLE_LINK_AFTER_MS,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  };
}

const dbOn = (link: pg.Pool | pg.PoolClient): Db => drizzle(link, { casing: "snake_case" });

/** Drizzle's own would keep a connection on which BEGIN failed, and reuse one that timed out. */
function transactionsOn(pool: pg.Pool): Db["transaction"] {
  const dbs = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = dbs.get(client) ?? dbOn(client);
    dbs.set(client, db);
    try {
      const result = await db.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isPassingFault(error));
      throw error;
    }
  };
}

export function openDatabase(
  url: string,
  poolSize: number,
  onLinkLost: (error: Error) => void,
  timeoutMs?: number,
) {
  const pool = new pg.Pool({
    ...connectionTo(url, timeoutMs),
    max: poolSize,
    idleTimeoutMillis: KEEP_IDLE_MS,
  });
  // A dropped link is an `error` event on the pool if idle and on the client if in use.
  // Either would end the process if nobody listened.
  pool.on("error", onLinkLost);
  pool.on("connect", (client) => client.on("error", onLinkLost));
  const db: Db = Object.assign(dbOn(pool), { transaction: transactionsOn(pool) });
  return { pool, db };
}

/** The row of a statement that always gives one, such as a plain INSERT … RETURNING. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}
