import { API_PREFIX } from "@samebar/core/contract/endpoint";
import { crewsApi } from "@samebar/core/crews/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { useWorld } from "@samebar/dev/testing/use-world";
import { afterEach, expect, test } from "vitest";
import { operationsFeature } from "./feature";

const world = useWorld();
afterEach(() => world.ctx.pool.query("delete from graphile_worker._private_jobs"));

const runSweep = (name) =>
  operationsFeature.sweeps.find((sweep) => sweep.name === name).run(world.ctx);

test("a response names the request's id, under which it is logged", async () => {
  const reqId = (await fetch(`${world.url}/v1/crews`)).headers.get("x-request-id");
  await expect
    .poll(() => world.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ reqId, route: "/v1/crews", status: 401 }));
});

test("an error is logged with its cause, and without the addresses in either", () => {
  const cause = new Error("550 No such user: ada@example.com");
  world.ctx.log.warn({ err: new Error("Can't mail <ada@example.com>", { cause }) }, "no mail");
  expect(JSON.parse(world.logLines.at(-1)).err).toMatchObject({
    stack: expect.stringContaining("Can't mail <[address]>"),
    cause: { stack: expect.stringContaining("No such user: [address]") },
  });
});

test("metrics are off by default, and never on the API's port", async () => {
  expect(world.server.metricsUrl).toBeUndefined();
  const server = await world.addServer({ METRICS_PORT: "0" });
  const ada = await world.member("Ada");
  await (await ada.connect(server.url)).send(sessionEvents.unfollow, { sessionId: ada.id });

  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  const lines = (await (await fetch(`${server.metricsUrl}/metrics`)).text()).split("\n");
  expect(lines).toEqual(
    expect.arrayContaining([
      "samebar_sockets 1",
      "samebar_unsettled_sets 0",
      'samebar_event_seconds_count{event="session:unfollow",outcome="ok"} 1',
      'samebar_request_seconds_count{method="GET",route="unknown",status="404"} 1',
    ]),
  );
  await server.stop();
});

test("the OpenAPI document describes every route", async () => {
  const { paths } = await (await fetch(`${world.url}/openapi.json`)).json();
  const described = ({ path, method }) =>
    paths[API_PREFIX + path.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()];

  for (const { endpoint } of world.server.features.flatMap(({ routes = [] }) => routes))
    expect(described(endpoint)?.summary).toBe(endpoint.summary);
  const { schema } = described(crewsApi.create).requestBody.content["application/json"];
  expect(schema.properties.name).toMatchObject({ type: "string", minLength: 2, maxLength: 30 });
});

test("a job that has had its last try is forgotten, and one with tries left is kept", async () => {
  const { pool } = world.ctx;
  await pool.query(`
    select graphile_worker.add_job('unknown', job_key => 'waiting');
    select graphile_worker.permanently_fail_jobs(array[(graphile_worker.add_job('unknown')).id])`);

  await runSweep("forget-failed-jobs");

  const { rows } = await pool.query(
    "select key from graphile_worker.jobs where task_identifier = 'unknown'",
  );
  expect(rows).toEqual([{ key: "waiting" }]);
});

test("a job that a dead server had taken is freed, and a running one is left alone", async () => {
  const { pool } = world.ctx;
  for (const [server, ago] of Object.entries({ dead: "6 minutes", busy: "1 minute" })) {
    await pool.query("select graphile_worker.add_job('elsewhere', job_key => $1)", [server]);
    // The queue has no call that makes a lock older.
    await pool.query(
      "update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval where key = $1",
      [server, ago],
    );
  }

  await runSweep("free-orphaned-jobs");

  const { rows } = await pool.query(
    "select locked_by from graphile_worker.jobs where task_identifier = 'elsewhere' order by key",
  );
  expect(rows).toEqual([{ locked_by: "busy" }, { locked_by: null }]);
});
