import { topicsChanged } from "@samebar/core/contract/event";
import { crewsApi } from "@samebar/core/crews/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";

const world = useWorld();

async function crewOfThree() {
  const [ada, ben, cy] = await Promise.all(["Ada", "Ben", "Cy"].map((name) => world.member(name)));
  return { ada, ben, cy, params: { crewId: await world.crew(ada, ben, cy) } };
}

test("a name is tidied, and one outside 2–30 characters is refused beside its field", async () => {
  const ada = await world.member("Ada");
  await ada.api(crewsApi.create, { body: { name: "  Iron   <b>Circle " } });
  expect(await ada.api(crewsApi.mine)).toMatchObject([
    { name: "Iron <b>Circle", ownerId: ada.id, members: [{ name: "Ada" }] },
  ]);
  for (const name of [" x ", "x".repeat(31)]) {
    await expect(ada.api(crewsApi.create, { body: { name } })).rejects.toMatchObject({
      fields: { name: "Use 2–30 characters." },
    });
  }
});

test("fifteen crews created at once make ten", async () => {
  const ada = await world.member("Ada");
  const results = await Promise.allSettled(
    Array.from({ length: 15 }, () => ada.api(crewsApi.create, { body: { name: "Crew" } })),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(5).fill("conflict"));
  expect(await ada.api(crewsApi.mine)).toHaveLength(10);
});

test("a rename reaches a crewmate on another server", async () => {
  const { ada, ben, params } = await crewOfThree();
  const other = await world.addServer();
  const heard = [];
  (await ben.connect(other.url)).on(topicsChanged, (topics) => heard.push(...topics));
  await ada.api(crewsApi.rename, { params, body: { name: "Steel Circle" } });
  await expect.poll(() => heard).toContain("crews");
  expect(await ben.api(crewsApi.mine)).toMatchObject([{ name: "Steel Circle" }]);
});

test("an owner who leaves passes the crew to its earliest member, and the last one out deletes it", async () => {
  const { ada, ben, cy, params } = await crewOfThree();
  await ada.api(crewsApi.leave, { params });
  expect(await cy.api(crewsApi.mine)).toMatchObject([{ ownerId: ben.id }]);

  await Promise.all([ben.api(crewsApi.leave, { params }), cy.api(crewsApi.leave, { params })]);
  expect(
    (await world.ctx.pool.query("select from crews where id = $1", [params.crewId])).rowCount,
  ).toBe(0);
});

test("ownership passes only to a member, and takes the owner's rights with it", async () => {
  const { ada, cy, params } = await crewOfThree();
  const outsider = await world.member("Eve");
  await expect(
    ada.api(crewsApi.handOver, { params, body: { memberId: outsider.id } }),
  ).rejects.toMatchObject({ code: "conflict" });
  await ada.api(crewsApi.handOver, { params, body: { memberId: cy.id } });
  await expect(ada.api(crewsApi.delete, { params })).rejects.toMatchObject({ code: "forbidden" });
  await cy.api(crewsApi.delete, { params });
  expect(await ada.api(crewsApi.mine)).toEqual([]);
});
