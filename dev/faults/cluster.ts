import { LOOPBACK } from "../loopback";
import { startDatabaseLink, startLink } from "../testing/link";
import { productionSettings, runBuild, throwawayBuild, type Build } from "../testing/production";
import type { World } from "../testing/world";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
export type ClusterServer = Awaited<ReturnType<typeof startClusterServer>>;

async function startClusterServer(world: World, build: Build) {
  const database = await startDatabaseLink(world.databaseUrl);
  const settings = await productionSettings(world);
  const run = () =>
    runBuild(build, {
      ...settings,
      DATABASE_URL: database.url,
      DATABASE_TIMEOUT_SECONDS: "3",
    });
  const server = {
    database,
    process: await run(),
    startAgain: async () => void (server.process = await run()),
  };
  return server;
}

/** As a load balancer would, it turns to `spare` while `usual` is not running. */
const startEntrance = (usual: ClusterServer, spare: ClusterServer) =>
  startLink(() => ({
    host: LOOPBACK,
    port: (usual.process.isRunning() ? usual : spare).process.port,
  }));

/** Two processes of the production build, each with a link of its own to the world's database. */
export async function startCluster(world: World) {
  const build = await throwawayBuild();
  const [first, second] = await Promise.all([
    startClusterServer(world, build),
    startClusterServer(world, build),
  ]);
  const entrances = await Promise.all([startEntrance(first, second), startEntrance(second, first)]);
  return {
    first,
    second,
    entrances,
    async close(): Promise<void> {
      await Promise.all([first.process.stop(), second.process.stop()]);
      for (const link of [first.database, second.database, ...entrances]) link.close();
      await build.remove();
    },
  };
}
