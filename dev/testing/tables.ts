import type { Context } from "@samebar/server/context";

/** Each table's rows as JSON text, by its qualified name. */
type Dump = Record<string, string>;

/** Every table of every schema, the job queue's included. */
export async function listTables({ pool }: Context): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return rows.map(({ name }) => name);
}

export async function dumpTables({ pool }: Context, tables: string[]): Promise<Dump> {
  const columns = tables.map(
    (table) =>
      `(select coalesce(json_agg(t order by t::text), '[]')::text from ${table} t) as "${table}"`,
  );
  const { rows } = await pool.query<Dump>(`select ${columns.join(", ")}`);
  return { ...rows[0] };
}

/** Each step is one statement, so that foreign keys are checked only once all tables are done. */
export async function restoreTables({ pool }: Context, dump: Dump): Promise<void> {
  const forAll = (step: (table: string, place: number) => string) =>
    `with ${Object.keys(dump)
      .map((table, index) => `t${index} as (${step(table, index + 1)})`)
      .join(", ")} select`;
  await pool.query(forAll((table) => `delete from ${table}`));
  await pool.query(
    forAll(
      (table, place) =>
        `insert into ${table} select * from json_populate_recordset(null::${table}, $${place})`,
    ),
    Object.values(dump),
  );
}
