import { gymsApi } from "@samebar/core/gyms/contract";
import { inventGym } from "@samebar/dev/testing/gyms";
import { loadCities } from "@samebar/server/gyms/cities/load";
import { button, field, heading, openTab, tap } from "./support/controls";
import { expect, test } from "./support/test";

const geolocation = { latitude: 56.000123, longitude: 10.000456 };
const LOCATION_GRANTED = { geolocation, permissions: ["geolocation"] };

test("check 11: with location denied, city search lists gyms", async ({ world, openPhone }) => {
  const [phone] = await Promise.all([openPhone(await world.member("Ada")), loadCities(world.db)]);
  await phone.context().grantPermissions([]);
  await openTab(phone, "Gyms");
  await tap(phone, "Use my location");
  await expect(phone.getByText("Location access is denied")).toBeVisible();

  await phone.getByRole("searchbox", { name: "Search by city" }).fill("los angeles");
  await tap(phone, "Los Angeles California, United States");
  await expect(phone.getByTestId("gym-row")).toHaveCount(4);

  await phone.getByRole("searchbox", { name: "Filter by gym name" }).fill("golds");
  await expect(phone.getByTestId("gym-row")).toHaveText([/Gold's Gym Venice/]);
  await phone.getByTestId("gym-row").click();
  await expect(phone.getByText("model-written and approximate")).toBeVisible();
});

test("gyms: from granted location to a stranger at my gym accepting my invite", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const gymId = await inventGym(world.ctx, "Anvil", { lat: 56.003, lon: 10 });
  await inventGym(world.ctx, "Forge", { lat: 56.01, lon: 10.02 });
  await inventGym(world.ctx, "Too Far", { lat: 56.05, lon: 10 });
  await ben.api(gymsApi.choose, { body: { gymId } });
  const phone = await openPhone(ada, "/gyms", { geolocation });
  const urls = [];
  phone.on("request", (request) => urls.push(request.url()));

  await expect(phone.getByText("It is never stored")).toBeVisible();
  await phone.context().grantPermissions(["geolocation"]);
  await tap(phone, "Use my location");
  await expect(phone.getByTestId("gym-row")).toHaveText([/Anvil1 member322 m/, /Forge.*1\.6 km/]);
  await expect(phone.getByTestId("map-pin")).toHaveCount(2);

  await phone.getByTestId("map-pin").first().click();
  await tap(phone, "Make it my gym");
  await expect(phone.getByText("will see your name there")).toBeVisible();
  await tap(phone, "Show my name here");
  await tap(phone, "Invite Ben");
  await tap(phone, "Invite to a new crew");
  await field(phone, "Crew name").fill("Early Shift");
  await tap(phone, "Create and invite");

  const stranger = await openPhone(ben);
  await tap(stranger, "Accept");
  await expect(phone.getByText("With you in Early Shift")).toBeVisible();

  await tap(phone, "No longer my gym");
  await expect(button(phone, "Make it my gym")).toBeVisible();
  const traces = JSON.stringify([urls, await phone.context().storageState(), world.logLines]);
  expect(traces).not.toMatch(/56\.0001|10\.0004/);
});

test("gyms: a missing gym is added after a look at its lookalikes", async ({
  world,
  openPhone,
}) => {
  await inventGym(world.ctx, "Chalk Yoga", { lat: 56.004, lon: 10 });
  const phone = await openPhone(await world.member("Ada"), "/gyms", LOCATION_GRANTED);
  await expect(phone.getByTestId("gym-row")).toHaveCount(1);

  await phone.goOffline();
  await phone.getByRole("searchbox").fill("Chalk Hall");
  await expect(phone.getByText("needs a connection")).toBeVisible();
  await phone.goOnline();
  await tap(phone, "Add a gym");
  await tap(phone, "Add gym");
  await expect(phone.getByText("Give its latitude and longitude")).toBeVisible();

  await tap(phone, "I'm at the gym now");
  await expect(field(phone, "Position")).toHaveValue("56.00012, 10.00046");
  await tap(phone, "Add gym");
  await expect(phone.getByTestId("gym-row")).toHaveText([/Chalk Yoga/]);
  await tap(phone, "No, add mine");
  await expect(heading(phone, "Chalk Hall")).toBeVisible();

  await tap(phone, "Remove this gym");
  await tap(phone, "Remove");
  await expect(phone.getByText("No gym by that name")).toBeVisible();
});

test("gyms: a position that never comes leads to city search", async ({ world, openPhone }) => {
  const phone = await openPhone(await world.member("Ada"), "/", LOCATION_GRANTED);
  await phone.clock.install();
  await phone.evaluate("navigator.geolocation.getCurrentPosition = () => {}; undefined");
  await openTab(phone, "Gyms");
  await expect(phone.getByText("Finding you…")).toBeVisible();

  await expect(async () => {
    await phone.clock.fastForward(10_000);
    await expect(phone.getByText("Finding you takes too long")).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(phone.getByRole("searchbox", { name: "Search by city" })).toBeVisible();
});
