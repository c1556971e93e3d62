import { gymsApi } from "@samebar/core/gyms/contract";
import { peopleApi } from "@samebar/core/people/contract";
import { inventGym } from "@samebar/dev/testing/gyms";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";
import { gyms } from "../db/tables/gyms";
import { seedStarterGyms } from "./starter/seed";
import { STARTER_GYMS } from "./starter/table";

const world = useWorld();

const add = (member, name, lat, anyway = false) =>
  member.api(gymsApi.add, { body: { name, position: { lat, lon: 30 }, anyway } });
const namesAt = async (viewer, gymId) =>
  (await viewer.api(gymsApi.detail, { params: { gymId } })).members.map(({ name }) => name);

test("servers that start together write the starter table once", async () => {
  expect(await world.db.$count(gyms)).toBe(STARTER_GYMS.length);
  await world.db.delete(gyms);
  await Promise.all([1, 2, 3].map((now) => seedStarterGyms(world.db, now)));
  expect(await world.db.$count(gyms)).toBe(STARTER_GYMS.length);
});

test("a member has one gym, and is seen there until they change or clear it", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const center = { lat: 1, lon: 30 };
  const anvil = await inventGym(world.ctx, "Anvil", center);
  const forge = await inventGym(world.ctx, "Forge", { ...center, lat: 1.01 });
  const counts = async () =>
    (await ben.api(gymsApi.search, { body: { center, radiusMeters: 5000 } })).gyms.map(
      ({ memberCount }) => memberCount,
    );

  for (const member of [ada, ben]) await member.api(gymsApi.choose, { body: { gymId: anvil } });
  expect(await counts()).toEqual([2, 0]);
  expect(await namesAt(ada, anvil)).toEqual(["Ada", "Ben"]);

  await ada.api(gymsApi.choose, { body: { gymId: forge } });
  expect(await counts()).toEqual([1, 1]);
  expect(await ada.api(gymsApi.mine)).toEqual({
    gym: { id: forge, name: "Forge", address: null, memberCount: 1 },
  });

  await ada.api(gymsApi.clear);
  expect(await namesAt(ben, forge)).toEqual([]);
  expect(await ada.api(gymsApi.mine)).toEqual({ gym: null });
});

test("people with a block between them neither see nor count each other", async () => {
  const [ada, eve, ben] = await Promise.all(["Ada", "Eve", "Ben"].map((n) => world.member(n)));
  const gymId = await inventGym(world.ctx, "Anvil", { lat: 2, lon: 30 });
  for (const member of [ada, eve]) await member.api(gymsApi.choose, { body: { gymId } });
  await ada.api(peopleApi.block, { params: { personId: eve.id } });

  expect(await namesAt(ada, gymId)).toEqual(["Ada"]);
  expect(await namesAt(eve, gymId)).toEqual(["Eve"]);
  expect(await eve.api(gymsApi.mine)).toMatchObject({ gym: { memberCount: 1 } });
  expect(await namesAt(ben, gymId)).toHaveLength(2);
});

test("adding a gym first shows those next door and those of a like name", async () => {
  const ada = await world.member("Ada");
  await inventGym(world.ctx, "Yoga Loft", { lat: 3.001, lon: 30 });
  await inventGym(world.ctx, "ANVIL Barbell", { lat: 3.01, lon: 30 });
  await inventGym(world.ctx, "The Other Gym", { lat: 3.005, lon: 30 });

  expect(await add(ada, "The Anvil Gym", 3)).toMatchObject({
    gymId: null,
    lookalikes: [{ name: "Yoga Loft" }, { name: "ANVIL Barbell" }],
  });
  const { gymId } = await add(ada, "The Anvil Gym", 3, true);
  expect(await ada.api(gymsApi.detail, { params: { gymId } })).toMatchObject({
    name: "The Anvil Gym",
    credit: "Samebar members",
  });
  expect(await add(ada, "the anvil gym", 3, true)).toMatchObject({ gymId });
});

test("a member adds five gyms a day", async () => {
  const ada = await world.member("Ada");
  for (const lat of [11, 12, 13, 14, 15]) await add(ada, "Garage", lat);
  await expect(add(ada, "Garage", 16)).rejects.toMatchObject({ code: "too_frequent" });
});

test("whoever added a gym can remove it while nobody else has chosen it", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const params = await add(ada, "Tpyo Gym", 4);
  for (const member of [ada, ben]) await member.api(gymsApi.choose, { body: params });
  await expect(ada.api(gymsApi.remove, { params })).rejects.toMatchObject({ code: "conflict" });

  await ben.api(gymsApi.clear);
  await ada.api(gymsApi.remove, { params });
  expect(await ada.api(gymsApi.mine)).toEqual({ gym: null });
  await expect(ben.api(gymsApi.choose, { body: params })).rejects.toThrow("no longer listed");
});
