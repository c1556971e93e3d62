import { DAY } from "@samebar/core/time/durations";
import { buy, freeMember, generateWorkouts } from "@samebar/dev/testing/plans";
import { openLobby, startSession } from "@samebar/dev/testing/sessions";
import { button } from "./support/controls";
import { joinSession } from "./support/live";
import { expect, test } from "./support/test";

test("check 9: a free member who has used 3 generations sees the upgrade screen, and a Pro member does not", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await freeMember(world, "Ada"), await freeMember(world, "Ben")];
  const crewId = await world.crew(ada, ben);
  for (const member of [ada, ben]) await generateWorkouts(member, crewId, 3);
  await buy(ben);

  const free = await openPhone(ada, `/generate?crewId=${crewId}`);
  await expect(free.getByText("0 of 3 free AI workouts left this month")).toBeVisible();
  await free.getByRole("radio", { name: "Legs" }).click();
  await button(free, "Generate").click();
  await expect(free.getByRole("heading", { name: "Samebar Pro" })).toBeVisible();
  await expect(free.getByText("You've used this month's 3 free AI workouts.")).toBeVisible();

  const pro = await openPhone(ben, `/generate?crewId=${crewId}`);
  await button(pro, "Generate").click();
  await expect(button(pro, "Start live")).toBeVisible();

  await test.step("upgrading leads back to the same choices", async () => {
    await button(free, "Upgrade for €39.99 a year").click();
    await expect(free.getByRole("radio", { name: "Legs" })).toBeChecked();
    await button(free, "Generate").click();
    await expect(button(free, "Start live")).toBeVisible();
  });
});

test("upgrade: a member who is out of sessions learns it in the lobby, pays and joins", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await freeMember(world, "Ada"), await world.member("Ben")];
  const crewId = await world.crew(ben, ada);
  await (await startSession(world, crewId, [ben, ada])).end();
  await (await startSession(world, crewId, [ben, ada])).end();

  const phone = await openPhone(ada);
  await expect(phone.getByText("3 workouts, 0 sessions left this month")).toBeVisible();
  await button(phone, "Start session").click();
  await expect(phone.getByText("You're out of sessions")).toBeVisible();

  const lobby = await openLobby(world, crewId, [ben, ada]);
  await phone.goto(`/session/${lobby.id}`);
  await button(phone, "Upgrade to Pro").click();
  await phone.getByRole("radio", { name: "Monthly" }).click();

  await phone.goOffline();
  await button(phone, "Upgrade for €4.99 a month").click();
  await expect(phone.getByRole("alert")).toContainText("needs a connection");
  await phone.goOnline();
  await button(phone, "Upgrade for €4.99 a month").click();

  await joinSession(phone);
  await expect(phone.getByText("You're out of sessions")).toBeHidden();
});

test("upgrade: locked history says how many sessions wait, and unlocks", async ({
  world,
  openPhone,
}) => {
  world.clock.advance(-31 * DAY);
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const session = await startSession(world, await world.crew(ada, ben), [ada, ben]);
  await session.log(ada, { actualKg: 85, reps: 5 });
  await session.end();
  world.clock.reset();

  const phone = await openPhone(ada, "/history");
  await expect(phone.getByText("1 older session is waiting")).toBeVisible();
  await button(phone, "Unlock full history").click();
  await button(phone, /^Upgrade for/).click();
  await expect(button(phone, /425/)).toBeVisible();
});

test("restore: a purchase that never reached the server is found again", async ({
  world,
  openPhone,
}) => {
  const ada = await freeMember(world, "Ada");
  const phone = await openPhone(ada, "/settings");
  await expect(phone.getByText("Free plan")).toBeVisible();
  await button(phone, "Restore purchases").click();
  await expect(phone.getByText("Nothing to restore")).toBeVisible();

  world.store.sell(ada.id, "pro_yearly");
  await button(phone, "Restore purchases").click();
  await expect(phone.getByText("Pro restored")).toBeVisible();
  await expect(phone.getByText("Pro yearly")).toBeVisible();
});
