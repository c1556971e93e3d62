import { expect, test } from "vitest";
import { readGymList } from "./read-gym-list";

const read = (text) => readGymList(text, { source: "town" });
const ANVIL = { providerId: "town/7", name: "Anvil", lat: 53.4246, lon: -2.322 };

test.each([
  "id,name,lat,lon\n7,Anvil,53.4246,-2.322",
  "LON;LAT;SITE_NAME;SITE_ID\r\n-2,322;53,4246;Anvil;7\r\n",
  "\uFEFFGyms of the borough\n\nId\tName\tLatitude\tLongitude\r7\tAnvil\t53.4246° N\t2.322° W",
  '"siteId"|"gymName"|"Y"|"X"\n"7"|" Anvil "|"5.34246E+01"|"−2.322"',
  '{"type":"Feature","id":7,"properties":{"NAME":"Anvil"},"geometry":{"coordinates":[-2.322,53.4246,30]}}',
  '{"features":[{"id":"7.0","properties":{"name":"Anvil"},"geometry":{"coordinates":["-2.322","53.4246"]}}]}',
])("reads %j", (text) => {
  expect(read(text)).toMatchObject({ gyms: [ANVIL], skipped: [] });
});

test("a row that can't be used is explained, and spoils no other", () => {
  const { gyms, skipped } = read(
    [
      "id,name,lat,lon,town",
      "1,NA,53,-2,Sale",
      "2,Forge,,-2,Sale",
      "3,Forge,153,-2,Sale",
      "4,Forge,53,west,Sale",
      "5,Forge,0,0,Sale",
      "6,Forge, 24,53,-2,Sale",
      "7,Anvil,53.4246,-2.322,NA",
      "7,Anvil again,53,-2,Sale",
    ].join("\n"),
  );
  expect(gyms).toMatchObject([{ ...ANVIL, address: null, credit: "town" }]);
  expect(skipped.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
    "line 2: It has no name.",
    "line 3: It has no position.",
    "line 4: The latitude must be a number from -90 to 90.",
    "line 5: The longitude must be a number from -180 to 180.",
    "line 6: Its position is 0, 0, which is open sea.",
    "line 7: It has more cells than the header. Are quotation marks missing?",
    "line 9: It repeats line 8.",
  ]);
});

test("a broken id or letter in JSON costs at most its own row", () => {
  const features = [
    { id: "1\0", name: "Forge" },
    { id: 2, name: "S\uFFFDhest" },
    { id: 7, name: "Anvil", town: "\uFFFDrhus", note: "\uFFFD" },
  ].map((properties) => ({ properties, geometry: { coordinates: [ANVIL.lon, ANVIL.lat] } }));
  expect(read(JSON.stringify({ features }))).toMatchObject({
    gyms: [{ ...ANVIL, address: null }],
    skipped: [
      { reason: "Its id won't do. Remove the invisible control characters." },
      { reason: "Its name won't do. It isn't UTF-8 text." },
    ],
  });
});

test("an Overpass outline stands at the centre of its box, however it was exported", () => {
  const tags = { name: "Hall" };
  const corners = [
    { lat: 56, lon: 10 },
    { lat: 56, lon: 11 },
    { lat: 58, lon: 14 },
  ];
  const elements = [
    { type: "way", id: 1, tags, center: { lat: 57, lon: 12 } },
    { type: "way", id: 2, tags, bounds: { minlat: 56, minlon: 10, maxlat: 58, maxlon: 14 } },
    { type: "way", id: 3, tags, geometry: corners },
    { type: "relation", id: 1, tags, members: [{ type: "way", ref: 4 }] },
    { type: "way", id: 4, nodes: [0, 1, 2, 0] },
    ...corners.map((corner, id) => ({ type: "node", id, ...corner })),
    null,
  ];
  const { gyms, skipped } = read(JSON.stringify({ elements }));
  const hall = { lat: 57, lon: 12, credit: "© OpenStreetMap contributors (ODbL)" };
  expect(gyms).toMatchObject([hall, hall, hall, { ...hall, providerId: "osm:relation/1" }]);
  expect(skipped).toEqual([{ where: "element 9", reason: "It is not an OpenStreetMap element." }]);
});

test.each([
  ["", "The list is empty"],
  ["Date,Exercise,Weight\n2027-01-01,Squat,100", "no row names the columns"],
  ["name,lat,lon", "The list is empty"],
  ["name,y,x\nAnvil,392100,378600", "line 2: The latitude must be"],
  ['{"name":"samebar"}', "neither Overpass's"],
  ['{"elements":[{"type":"no', "broken or cut off"],
  ['{"elements":[],"remark":"runtime error: Query timed out"}', "Query timed out"],
])("refuses %j", (text, reason) => {
  expect(() => read(text)).toThrow(reason);
});
