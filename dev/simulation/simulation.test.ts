import { beforeAll, test } from "vitest";
import { useWorld } from "../testing/use-world";
import { simulate } from "./simulate";

const world = useWorld();
const servers = [];
beforeAll(async () => void servers.push(world.server, await world.addServer()));

const seeds = Array.from({ length: 24 }, (_, index) => index + 1);

test.concurrent.for(seeds)(
  "seed %i: every set is stored once, and all phones agree",
  async (seed, { expect }) => {
    const { sets, ...faults } = await simulate(world, servers, seed);
    expect(faults).toEqual({ lostWrites: [], lost: 0, doubled: 0, diverged: 0 });
    expect(sets).toBeGreaterThan(0);
  },
);
