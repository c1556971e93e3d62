import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { crewsApi } from "@samebar/core/crews/contract";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { throwawayDatabase } from "../database";
import { exportFile } from "../testing/export";
import { importHistory } from "../testing/imports";
import { startPhone } from "../testing/phone";
import { startWorld } from "../testing/world";

const FIXTURES = join(import.meta.dirname, "fixtures");

/** Matches whatever has at least this in it, with lists in any order. */
function holding(value) {
  if (Array.isArray(value)) return expect.arrayContaining(value.map(holding));
  if (value === null || typeof value !== "object") return value;
  return expect.objectContaining(
    Object.fromEntries(Object.entries(value).map(([key, part]) => [key, holding(part)])),
  );
}

describe.each(readdirSync(FIXTURES))("what version %s stored", (version) => {
  const fixture = (name) => readFileSync(join(FIXTURES, version, name), "utf8");
  const { at, signedIn, storage } = JSON.parse(fixture("phone.json"));
  let database, world;

  beforeAll(async () => {
    database = await throwawayDatabase();
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(fixture("database.sql")).finally(() => client.end());
    world = await startWorld({ DATABASE_URL: database.url }, at);
  });
  afterAll(async () => {
    await world?.close();
    await database.drop();
  });

  test("its database migrates, and still holds all that was exported from it", async () => {
    const { exportedAt, plan, ...sections } = JSON.parse(fixture("export.json"));
    const today = JSON.parse(await exportFile(world.actAs(signedIn), "json"));
    expect(today).toEqual(holding({ ...sections, plan: { entitlement: plan.entitlement } }));
  });

  test("its phone opens offline with its cache and its queue, and the queued sets arrive", async () => {
    const phone = await startPhone(world, signedIn);
    onTestFinished(phone.close);
    phone.link.cut();
    for (const [key, value] of Object.entries(storage)) phone.stored.set(key, value);
    await phone.restart();

    const { cache } = phone.account;
    expect(await cache.client.fetchQuery(cache.read(crewsApi.mine))).toMatchObject([
      { name: "Iron Circle" },
    ]);
    expect(phone.shown.queued).toHaveLength(3);
    expect(phone.shown.sessions[phone.shown.mySessionId].state.sets).toHaveLength(4);

    phone.link.restore();
    await expect.poll(() => phone.shown.queued).toEqual([]);
    const { rowCount } = await world.ctx.pool.query(
      "select from set_logs where actual_kg in (101, 102, 103)",
    );
    expect(rowCount).toBe(3);
  });

  test("its CSV export imports into another account", async () => {
    const imported = await importHistory(world, await world.member("Ada"), {
      text: fixture("export.csv"),
    });
    expect(imported).toMatchObject({ app: "Samebar", status: "done", workouts: 3, sets: 4 });
  });
});
