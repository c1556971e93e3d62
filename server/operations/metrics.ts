import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import { fastify } from "fastify";
import type { Context } from "../context";

const BUCKETS_IN_SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 15];

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics() {
  const registry = new Registry();
  const durations = <Label extends string>(name: string, help: string, labelNames: Label[]) =>
    new Histogram({ name, help, labelNames, buckets: BUCKETS_IN_SECONDS, registers: [registry] });
  return {
    registry,
    requests: durations("samebar_request_seconds", "HTTP requests", ["method", "route", "status"]),
    events: durations("samebar_event_seconds", "Socket events", ["event", "outcome"]),
  };
}

function addGauges({ metrics, pool, realtime }: Context): void {
  const gauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      name,
      help,
      registers: [metrics.registry],
      async collect() {
        this.set(await read());
      },
    });
  // The other figures matter most when the database is down.
  const countOf = (rows: string) => () =>
    pool.query<{ count: string }>(`select count(*) from ${rows}`).then(
      (result) => Number(result.rows[0]?.count),
      () => NaN,
    );

  gauge("samebar_sockets", "Phones on this server", () => realtime.io.sockets.sockets.size);
  gauge("samebar_pool_waiting", "Queries that wait for a connection", () => pool.waitingCount);
  gauge(
    "samebar_unsettled_sets",
    "Sets that records have yet to count",
    countOf("set_logs where not settled"),
  );
  gauge(
    "samebar_due_jobs",
    "Jobs that wait for a worker",
    countOf(
      "graphile_worker.jobs where run_at <= now() and locked_at is null and attempts < max_attempts",
    ),
  );
}

/** On a port of their own, so that the proxy in front of the API can't make them public. */
export async function serveMetrics(ctx: Context, address: { host: string; port: number }) {
  const { registry } = ctx.metrics;
  collectDefaultMetrics({ register: registry });
  addGauges(ctx);
  const app = fastify();
  app.get("/metrics", async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return { url: await app.listen(address), close: () => app.close() };
}
