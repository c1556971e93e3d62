import { throwawayDatabase } from "@samebar/dev/database";
import { startDatabaseLink } from "@samebar/dev/testing/link";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { refusalFor } from "../refusals";
import { createLog } from "../log";
import { openDatabase } from "./database";
import { isPassingFault } from "./errors";

let database;
beforeAll(async () => void (database = await throwawayDatabase()));
afterAll(() => database.drop());

test.each(["cut", "goSilent"])(
  "a pool of one outlives a link that fails at BEGIN (%s)",
  async (how) => {
    const link = await startDatabaseLink(database.url);
    const { db, pool } = openDatabase(link.url, 1, () => undefined, 1500);
    onTestFinished(() => pool.end().then(link.close));
    const transact = () => db.transaction((tx) => tx.execute(sql`select 1`));
    await transact();

    link[how]();
    await expect(transact()).rejects.toSatisfy(isPassingFault);
    link.restore();

    expect((await transact()).rowCount).toBe(1);
  },
);

test("a write whose parent was deleted meanwhile is refused, and is no failure of the server", async () => {
  const { db, pool } = openDatabase(database.url, 1, () => undefined);
  onTestFinished(() => pool.end());
  await pool.query(
    "create table crews (id int primary key); create table notes (crew int references crews)",
  );

  const thrown = await db.execute(sql`insert into notes values (1)`).catch((error) => error);

  expect(refusalFor(thrown, createLog("silent")).code).toBe("not_found");
});
