import { crewsApi } from "@samebar/core/crews/contract";
import { startPhone } from "@samebar/dev/testing/phone";
import { useWorld } from "@samebar/dev/testing/use-world";
import { QueryObserver } from "@tanstack/react-query";
import { expect, onTestFinished, test } from "vitest";

const world = useWorld();

test("a refresh that another overtakes still resolves with the change on screen", async () => {
  const phone = await startPhone(world, await world.member("Ada"));
  onTestFinished(phone.close);
  const { api, cache } = phone.account;
  const crews = new QueryObserver(cache.client, cache.read(crewsApi.mine));
  onTestFinished(crews.subscribe(() => undefined));
  await expect.poll(() => crews.getCurrentResult().data).toEqual([]);

  await api(crewsApi.create, { body: { name: "Iron Circle" } });
  const afterMyWrite = cache.refresh(["crews"]);
  await new Promise(process.nextTick);
  void cache.refresh(["crews"]);
  await afterMyWrite;

  expect(crews.getCurrentResult().data).toMatchObject([{ name: "Iron Circle" }]);
});
