import { afterAll, beforeAll } from "vitest";
import type { Variables } from "../backend";
import { startWorld, type World } from "./world";

/** One world for a test file. Call it at the top, and use the result inside tests. */
export function useWorld(variables?: Variables): World {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(variables)));
  afterAll(() => world.close());
  return world;
}
