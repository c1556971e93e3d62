import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

/**
 * Inserts rows that all have the keys of the first. They travel as one JSON parameter, since
 * building a statement with a parameter for each value would hold up the event loop.
 */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries(getTableColumns<PgTable>(table))
    .filter(([key]) => key in first)
    .map(([key, column]) => ({
      key,
      column,
      name: column.keyAsName ? toSnakeCase(key) : column.name,
    }));
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const { key, column, name } of columns) {
      const value = row[key] ?? null;
      if (value !== null) record[name] = column.mapToDriverValue(value);
    }
    return record;
  });
  const names = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await db.execute(sql`
    insert into ${table} (${names})
    select ${names} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`);
}
