import { afterAll, beforeAll, expect, test } from "vitest";
import { useWorld } from "../testing/use-world";
import { startCluster } from "./cluster";
import { endure } from "./endure";
import { FAULTS } from "./faults";

const world = useWorld();
let cluster;
beforeAll(async () => void (cluster = await startCluster(world)));
afterAll(() => cluster.close());

test.each(Object.entries(FAULTS))("a session stays whole when %s", async (_, fault) => {
  expect(await endure(world, cluster, fault)).toEqual({
    sets: 12,
    lost: 0,
    doubled: 0,
    diverged: 0,
    died: 0,
  });
});
