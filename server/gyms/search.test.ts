import { gymsApi } from "@samebar/core/gyms/contract";
import { inventGym } from "@samebar/dev/testing/gyms";
import { useWorld } from "@samebar/dev/testing/use-world";
import fc from "fast-check";
import { computeDestinationPoint, getDistance } from "geolib";
import { expect, test } from "vitest";
import { gyms } from "../db/tables/gyms";
import { searchGyms } from "./search";

const world = useWorld({ LOG_LEVEL: "debug" });

const AWKWARD_SPOTS = [
  [56.15, 10.2],
  [0, 0],
  [0.1, 180],
  [-16.8, 180],
  [65, -179.99],
  [78.22, 15.6],
  [89.8, 179.9],
  [90, 0],
  [-89.99, -60],
];

const somewhere = fc
  .tuple(fc.constantFrom(...AWKWARD_SPOTS), fc.nat(20_000), fc.nat(359))
  .map(([[lat, lon], meters, bearing]) => {
    const { latitude, longitude } = computeDestinationPoint({ lat, lon }, meters, bearing);
    return { lat: latitude, lon: longitude };
  });

test("the indexed search agrees with geolib over all rows, at the 180th meridian and the poles too", async () => {
  const edges = AWKWARD_SPOTS.map(([lat, lon]) => ({ lat, lon }));
  const rows = [...edges, ...fc.sample(somewhere, { seed: 7, numRuns: 1600 })].map((at, n) => ({
    ...at,
    name: `Gym ${n}`,
    nameKey: `gym${n}`,
    credit: "Test",
    updatedAt: 0,
  }));
  await world.db.insert(gyms).values(rows);
  const all = await world.db.select().from(gyms).orderBy(gyms.id);
  const ada = await world.member("Ada");
  const searches = fc.record({
    center: fc.oneof(somewhere, fc.constantFrom(...edges)),
    radiusMeters: fc.constantFrom(300, 5000, 30_000),
    limit: fc.constantFrom(1, 40, 400),
    name: fc.constantFrom("", "", "7"),
  });

  await fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const expected = all
        .filter(({ name }) => name.includes(search.name))
        .map((gym) => [gym.id, getDistance(search.center, gym)] as const)
        .filter(([, meters]) => meters <= search.radiusMeters)
        .sort((a, b) => a[1] - b[1]);
      const found = await searchGyms(world.db, ada.id, search);
      const page = expected.slice(0, search.limit);
      // Of several gyms at the same metre, any may end the page.
      const untied = ([id, meters]) => [meters === expected[search.limit]?.[1] || id, meters];
      expect(found.gyms.map((gym) => untied([gym.id, gym.distanceMeters]))).toEqual(
        page.map(untied),
      );
      expect(found.hasMore).toBe(expected.length > search.limit);
    }),
    { seed: 11, numRuns: 400 },
  );
});

test("the name filter forgives case, accents and spaces, and takes no wildcards", async () => {
  const ada = await world.member("Ada");
  const center = { lat: 10, lon: 20 };
  for (const name of ["PureGym", "Søhest Strength Hall"]) await inventGym(world.ctx, name, center);
  const namesFor = async (name) =>
    (await ada.api(gymsApi.search, { body: { center, radiusMeters: 5000, name } })).gyms.map(
      (gym) => gym.name,
    );

  expect(await namesFor("pure gym")).toEqual(["PureGym"]);
  expect(await namesFor("SOHEST")).toEqual(["Søhest Strength Hall"]);
  expect(await namesFor("p%m")).toEqual([]);
});

test("a position is in no log, also when it is refused", async () => {
  const ada = await world.member("Ada");
  const from = (lat) => ({ body: { center: { lat, lon: 10.20456 }, radiusMeters: 5000 } });
  await ada.api(gymsApi.search, from(56.15023));
  await expect(ada.api(gymsApi.search, from(156.15023))).rejects.toThrow("from -90 to 90");
  expect(world.logLines.join()).toContain("/v1/gyms/search");
  expect(world.logLines.join()).not.toMatch(/56\.15|10\.20/);
});
