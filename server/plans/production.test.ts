import { accountApi } from "@samebar/core/account/contract";
import { plansApi } from "@samebar/core/plans/contract";
import { storeApi } from "@samebar/dev/stand-ins/store/contract";
import { freeMember } from "@samebar/dev/testing/plans";
import { productionSettings, runBuild, throwawayBuild } from "@samebar/dev/testing/production";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, onTestFinished, test } from "vitest";
import { createApi } from "@/data/api";

const world = useWorld();

async function startProductionServer(): Promise<string> {
  const build = await throwawayBuild();
  onTestFinished(build.remove);
  const server = await runBuild(build, await productionSettings(world));
  onTestFinished(() => server.stop());
  return server.url;
}

test("the production server has no dev route, and no client can set its own plan", async () => {
  const { token } = await freeMember(world, "Ada");
  const api = createApi({ apiUrl: await startProductionServer(), token, isOnline: () => true });
  const body = { plan: "pro_yearly" } as const;

  for (const endpoint of Object.values(storeApi))
    await expect(api(endpoint, { body })).rejects.toThrow("There is nothing at this address.");
  await api(accountApi.update, { body: { ...body, name: "Ada", createdAt: world.clock.now() } });

  expect((await api(plansApi.standing)).entitlement.plan).toBe("free");
});
