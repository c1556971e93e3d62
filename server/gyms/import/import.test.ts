import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { gymsApi } from "@samebar/core/gyms/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";
import { readGymList } from "./read-gym-list";
import { storeGyms } from "./store";

const world = useWorld();
const SAMPLE = "server/gyms/fixtures/made-up-gyms.geojson";

async function command(args, DATABASE_URL = "") {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "server/commands/import-gyms.ts", ...args],
    { env: { ...process.env, INIT_CWD: "", DATABASE_URL } },
  );
  return stdout.trim().split("\n");
}

let imports = 0;
const importCsv = (source, ...rows) =>
  storeGyms(
    world.db,
    readGymList(["id,name,lat,lon", ...rows].join("\n"), { source }).gyms,
    ++imports,
  );

async function gymsNear(lat, lon) {
  const viewer = await world.member("Viewer");
  return (await viewer.api(gymsApi.search, { body: { center: { lat, lon }, radiusMeters: 5000 } }))
    .gyms;
}

test("the command checks a file without a database, and imports it into one", async () => {
  const [checked, imported] = await Promise.all([
    command([SAMPLE, "--dry-run"]),
    command([SAMPLE], world.databaseUrl),
  ]);
  expect(checked).toContain("Skipped feature 3 (node/3): It has no name.");
  expect(JSON.parse(checked.at(-1))).toEqual({ usable: 2, skipped: 2 });
  expect(JSON.parse(imported.at(-1))).toEqual({ usable: 2, skipped: 2, added: 2, updated: 0 });
  expect(await gymsNear(56, 10)).toMatchObject([
    {
      name: "Anvil Barbell Club",
      distanceMeters: 334,
      credit: expect.stringContaining("OpenStreetMap"),
    },
    { name: "Søhest Strength Hall", distanceMeters: 1670 },
  ]);
});

test("importing again updates rows and keeps my gym, also from a file of another name", async () => {
  const ada = await world.member("Ada");
  await importCsv("2026", "1,Anvil,20,20");
  const [{ id: gymId }] = await gymsNear(20, 20);
  await ada.api(gymsApi.choose, { body: { gymId } });

  expect(await importCsv("2026", "1,Anvil Barbell,20.001,20")).toEqual({ added: 0, updated: 1 });
  expect(await importCsv("2027", ",Anvil Barbell,20.0011,20", ",Anvil Barbell,20.005,20")).toEqual({
    added: 1,
    updated: 1,
  });
  expect(await ada.api(gymsApi.detail, { params: { gymId } })).toMatchObject({
    name: "Anvil Barbell",
    lat: 20.0011,
    isMine: true,
  });
});

test("real data corrects a starter gym instead of doubling it", async () => {
  await importCsv("venice", "1,Golds Gym Venice,33.9946,-118.4787");
  expect(
    (await gymsNear(33.9946, -118.4787)).filter(({ name }) => /^Gold/.test(name)),
  ).toMatchObject([{ distanceMeters: 0, approximate: false, credit: "venice" }]);
});

test("a list whose ids belong to other gyms is refused, and changes nothing", async () => {
  await importCsv("gyms", "1,Anvil,30,20");
  await expect(importCsv("gyms", "2,Chalk,31,20", "1,Forge,31,20")).rejects.toThrow("--source");
  expect(await gymsNear(30, 20)).toMatchObject([{ name: "Anvil" }]);
  expect(await gymsNear(31, 20)).toEqual([]);
});
