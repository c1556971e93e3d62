import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { accountApi } from "@samebar/core/account/contract";
import { plansApi } from "@samebar/core/plans/contract";
import { storeApi } from "@samebar/dev/stand-ins/store/contract";
import { freeMember } from "@samebar/dev/testing/plans";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, onTestFinished, test } from "vitest";
import { createApi } from "@/data/api";

const world = useWorld();

/** Runs the production entry on this world's database, and resolves to its address. */
function startProductionServer(): Promise<string> {
  const server = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      ...world.variables,
      DATABASE_URL: world.databaseUrl,
      DATABASE_POOL_SIZE: "5",
      PUBLIC_URL: "https://samebar.test",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
    },
  });
  const exited = once(server, "exit");
  onTestFinished(async () => {
    server.kill();
    await exited;
  });
  return new Promise((resolve, reject) => {
    server.once("exit", () => reject(new Error("The server stopped before it listened")));
    createInterface(server.stdout).on("line", (line) => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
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
