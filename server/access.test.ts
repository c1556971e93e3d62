import { routeName } from "@samebar/dev/testing/access/entry";
import { castMembers, privateFactsIn, setScene } from "@samebar/dev/testing/access/scene";
import { ACCESS_TABLE } from "@samebar/dev/testing/access/table";
import { dumpTables, listTables, restoreTables } from "@samebar/dev/testing/tables";
import { useWorld } from "@samebar/dev/testing/use-world";
import { fastify } from "fastify";
import { beforeAll, expect, test } from "vitest";
import { rateLimits } from "./db/tables/plumbing";
import { features } from "./features";

const world = useWorld();

/** Plumbing that even a refused call may write to. */
const NOT_IN_SCENE = ["public.rate_limits"];

let scene, callers, dump, asSet;

beforeAll(async () => {
  scene = await setScene(world, await castMembers(world));
  callers = { ...scene, signedOut: world.actAs({ token: "", me: scene.stranger.me }) };
  const tables = (await listTables(world.ctx)).filter(
    (name) => name.startsWith("public.") && !NOT_IN_SCENE.includes(name),
  );
  dump = () => world.finishPendingWork().then(() => dumpTables(world.ctx, tables));
  asSet = await dump();
});

async function servedNames() {
  const names = features.flatMap(({ routes = [], events = [] }) => [
    ...routes.map(({ endpoint }) => routeName(endpoint)),
    ...events.map(({ event }) => event.name),
  ]);
  const pages = fastify({ exposeHeadRoutes: false });
  pages.addHook("onRoute", ({ method, url }) => void names.push(`${method} ${url}`));
  for (const feature of features) feature.pages?.(pages, world.ctx);
  await pages.ready();
  return names;
}

test("the table holds every route, page and event that the server has", async () => {
  expect(new Set(ACCESS_TABLE.map(({ name }) => name))).toEqual(new Set(await servedNames()));
});

test.each(ACCESS_TABLE.map((entry) => [entry.name, entry]))(
  "%s",
  async (_, { access, prepare }) => {
    // A sign-out in the line before has closed the scene's sockets for good.
    await scene.live.disconnect();
    for (const [role, expected] of Object.entries(access)) {
      await world.db.delete(rateLimits);
      const attempt = await prepare(scene, callers[role]);
      const before = expected === "allowed" ? undefined : await dump();
      const { outcome, answer } = await attempt().then(
        (answer) => ({ outcome: "allowed", answer }),
        (refusal) => ({ outcome: refusal.code, answer: refusal.message }),
      );
      const after = await dump();
      if (JSON.stringify(after) !== JSON.stringify(asSet)) await restoreTables(world.ctx, asSet);

      expect.soft(outcome, `${role} (${answer})`).toBe(expected);
      if (before) expect.soft(after, `what refusing ${role} left behind`).toEqual(before);
      if (role !== "owner")
        expect.soft(privateFactsIn(JSON.stringify([answer])), `what ${role} learnt`).toEqual([]);
    }
  },
);
