import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { crewsApi } from "@samebar/core/crews/contract";
import { throwawayDatabase } from "@samebar/dev/database";
import { gazetteerOfOneTown } from "@samebar/dev/testing/gazetteer";
import { startDatabaseLink } from "@samebar/dev/testing/link";
import { productionSettings, runBuild, throwawayBuild } from "@samebar/dev/testing/production";
import { useWorld } from "@samebar/dev/testing/use-world";
import { startWorld } from "@samebar/dev/testing/world";
import pg from "pg";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { createApi } from "@/data/api";
import { environment, readSettings } from "../settings";

const world = useWorld();
let build;
beforeAll(async () => void (build = await throwawayBuild()));
afterAll(() => build.remove());

async function run(variables = {}) {
  const server = await runBuild(build, { ...(await productionSettings(world)), ...variables });
  onTestFinished(() => server.stop());
  return server;
}

async function lockTable({ databaseUrl }, name) {
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; lock table ${name}`);
  const waiting =
    "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
  return {
    isWaitedFor: () => expect.poll(async () => (await holder.query(waiting)).rowCount).toBe(1),
    unlock: () => holder.query("rollback"),
  };
}

test("the build holds the server and core, and no package or dev code", () => {
  const fromOutside = build.sources.filter((path) => /^\.\.\/(?!core\/)|node_modules/.test(path));
  expect(fromOutside).toEqual([]);
});

test(".env.example lists every setting with a usable value, and a plain copy sets none", () => {
  const example = readFileSync(".env.example", "utf8");
  const listed = parseEnv(example.replace(/^#(?=\w+=)/gm, ""));

  expect(Object.keys(listed)).toEqual(expect.arrayContaining(Object.keys(environment.shape)));
  expect(() => readSettings(listed)).not.toThrow();
  expect(parseEnv(example)).toEqual({});
});

test("all faulty settings are named in one message", async () => {
  const faulty = { PORT: "http", TRUSTED_PROXIES: "nginx", AI_MODEL: "" };
  await expect(run(faulty)).rejects.toThrow(
    /^Fix these settings.*\n {2}PORT: .*\n {2}TRUSTED_PROXIES: .*\n {2}AI_MODEL: .*$/,
  );
});

test("a database that can't be reached is one line", async () => {
  const link = await startDatabaseLink(world.databaseUrl);
  onTestFinished(link.close);
  link.cut();
  await expect(run({ DATABASE_URL: link.url })).rejects.toThrow(/^Can't use PostgreSQL .*$/);
});

test("a taken port is one line", async () => {
  await expect(run({ PORT: String(world.server.port) })).rejects.toThrow(/^Port \d+ is taken.*$/);
});

test("two servers can start at once on an empty database", async () => {
  const empty = await throwawayDatabase();
  onTestFinished(empty.drop);
  const servers = await Promise.all([1, 2].map(() => world.addServer({ DATABASE_URL: empty.url })));
  for (const server of servers) {
    expect((await fetch(`${server.url}/ready`)).status).toBe(200);
    await server.stop();
  }
});

test("a server outlives losing its database in the middle of a job", async () => {
  // With no other server to take the job.
  const deserted = await startWorld();
  onTestFinished(deserted.close);
  await gazetteerOfOneTown(deserted.ctx);
  await deserted.server.stop();
  const link = await startDatabaseLink(deserted.databaseUrl);
  onTestFinished(link.close);
  const swept = await lockTable(deserted, "email_codes");
  const server = await run({ DATABASE_URL: link.url });
  await swept.isWaitedFor();

  link.cut();
  await expect.poll(() => server.logLines.join()).toContain("a promise was left rejected");
  await swept.unlock();
  link.restore();

  await expect.poll(async () => (await fetch(`${server.url}/ready`)).status).toBe(200);
});

test("SIGTERM drops phones' links, finishes the requests under way, and exits", async () => {
  const [server, ada] = [await run(), await world.member("Ada")];
  const params = { crewId: await world.crew(ada) };
  const api = createApi({ apiUrl: server.url, token: ada.token, isOnline: () => true });
  const socket = await ada.connect(server.url);
  const crews = await lockTable(world, "crews");
  const renamed = api(crewsApi.rename, { params, body: { name: "Night Shift" } });
  await crews.isWaitedFor();

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => socket.connected.getState()).toBe(false);
  await crews.unlock();

  await renamed;
  expect(await exitCode).toBe(0);
  expect(server.logLines.filter((line) => JSON.parse(line).level > 30)).toEqual([]);
});
