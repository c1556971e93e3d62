import { gymsApi } from "@samebar/core/gyms/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import { beforeAll, expect, test } from "vitest";
import { cities } from "../../db/tables/gyms";
import { STARTER_GYMS } from "../starter/table";
import { searchCities } from "./search";

const world = useWorld();
let ada;
beforeAll(async () => void (ada = await world.member("Ada")));

const search = (name) => ada.api(gymsApi.cities, { body: { name } });
const placesFor = async (typed) =>
  (await search(typed)).map(({ name, region, country }) => `${name}, ${region}, ${country}`);

test("the gazetteer is loaded by the first search, and once when two servers are asked", async () => {
  const second = await world.addServer();
  expect(await world.db.$count(cities)).toBe(0);
  const answers = await Promise.all([world, second].map(({ ctx }) => searchCities(ctx, "Lima")));
  expect(answers[0][0]).toMatchObject({ name: "Lima", country: "Peru" });
  expect(answers[1]).toEqual(answers[0]);
  expect(await world.db.$count(cities)).toBeGreaterThan(199_000);
  await second.stop();
});

test.each([
  [["munchen", "München", "MUENCHEN", "Munich", "muni", "Мюнхен"], "Munich, Bavaria, Germany"],
  [["Århus", "Aarhus", "arhus"], "Århus, Central Jutland, Denmark"],
  [["Tønder", "toender", "tonder"], "Tønder, South Denmark, Denmark"],
  [["sao paulo", " São  Paulo "], "São Paulo, São Paulo, Brazil"],
  [["Saint Louis", "st. louis"], "St. Louis, Missouri, United States"],
  [["new york", "NYC", "New York, NY"], "New York City, New York, United States"],
  [["東京", "tokyo"], "Tokyo, Tokyo, Japan"],
  [["Paris, Texas", "paris tx", "Paris, USA"], "Paris, Texas, United States"],
  [["Ft. Worth"], "Fort Worth, Texas, United States"],
  [["Wien", "vienna", "Wien, Österreich"], "Vienna, Vienna, Austria"],
  [["Bangalore"], "Bengaluru, Karnataka, India"],
])("%j lead first to %s", async (spellings, place) => {
  for (const typed of spellings) expect((await placesFor(typed))[0], typed).toBe(place);
});

test("places of one name are told apart, largest first", async () => {
  expect((await placesFor("London")).slice(0, 2)).toEqual([
    "London, England, United Kingdom",
    "London, Ontario, Canada",
  ]);
});

test("nonsense and wildcards find nothing", async () => {
  for (const typed of ["qqqzzz", "%", "_", "\\"]) expect(await search(typed)).toEqual([]);
});

test("every starter gym is found by searching for its city", async () => {
  const missed = [];
  for (const [city, name] of STARTER_GYMS) {
    const [{ center, radiusMeters }] = await search(city);
    const { gyms } = await ada.api(gymsApi.search, { body: { center, radiusMeters } });
    if (!gyms.some((gym) => gym.name === name && gym.approximate)) missed.push(name);
  }
  expect(missed).toEqual([]);
});
