import { invitesApi } from "@samebar/core/invites/contract";
import { peopleApi } from "@samebar/core/people/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";

const world = useWorld();

const search = (member, name) => member.api(peopleApi.search, { query: { name } });

test("search finds a first or last name whatever its case and accents, and gives only id and name", async () => {
  const [ada, zoe] = [await world.member("Ada"), await world.member("Zoë Ødegård")];
  await world.member("Zoe Hidden", { findableByName: false });
  for (const typed of ["zoe", " ZOË öde", "odegard"])
    expect(await search(ada, typed)).toEqual([{ id: zoe.id, name: "Zoë Ødegård" }]);
  expect(await search(zoe, "zoe")).toEqual([]);
});

test.each(["zo", "%%%", "z__"])("%s is too short a search", async (typed) => {
  await expect(search(await world.member("Ada"), typed)).rejects.toThrow("at least 3 letters");
});

test("a blocked person can't find me, invite me or join my crew, until I unblock them", async () => {
  const [mia, pest] = [await world.member("Mia"), await world.member("Pest")];
  const params = { crewId: await world.crew(pest) };
  const invite = () => pest.api(invitesApi.invitePerson, { params, body: { personId: mia.id } });
  const { code } = await mia.api(invitesApi.shareCode, {
    params: { crewId: await world.crew(mia) },
  });
  await invite();

  await mia.api(peopleApi.block, { params: { personId: pest.id } });
  expect(await mia.api(invitesApi.received)).toEqual([]);
  expect(await search(pest, "mia")).toEqual([]);
  await expect(invite()).rejects.toThrow("can't be invited");
  await expect(pest.api(invitesApi.join, { body: { code } })).rejects.toMatchObject({
    code: "not_found",
  });

  await mia.api(peopleApi.unblock, { params: { personId: pest.id } });
  expect(await search(pest, "mia")).toHaveLength(1);
});

test("blocking a person withdraws the invite that I had sent them", async () => {
  const [noor, pest] = [await world.member("Noor"), await world.member("Pest")];
  const params = { crewId: await world.crew(noor) };
  await noor.api(invitesApi.invitePerson, { params, body: { personId: pest.id } });
  const [{ id: inviteId }] = await pest.api(invitesApi.received);

  await noor.api(peopleApi.block, { params: { personId: pest.id } });
  await expect(pest.api(invitesApi.accept, { params: { inviteId } })).rejects.toThrow("withdrawn");
});
