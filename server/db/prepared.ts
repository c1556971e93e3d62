import { sql, type Column } from "drizzle-orm";
import type { Db } from "./database";

/** Builds and plans a frequent query once, rather than at every request. It takes `placeholder`s. */
export function prepared<Rows>(
  name: string,
  build: (db: Db) => {
    prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Rows> };
  },
): (db: Db, values: Record<string, unknown>) => Promise<Rows> {
  const statements = new WeakMap<Db, ReturnType<ReturnType<typeof build>["prepare"]>>();
  return (db, values) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/** A placeholder whose value is converted as `column` would convert it. */
export const placeholderFor = (column: Column, name: string) =>
  sql.param(sql.placeholder(name), column);
