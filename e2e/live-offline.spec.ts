import { authApi } from "@samebar/core/auth/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { BENCH } from "@samebar/dev/testing/lifters";
import { button } from "./support/controls";
import { expectExercise, expectSetsDone, logSet, mySet, startPair } from "./support/live";
import { signIn } from "./support/sign-up";
import { expect, test } from "./support/test";

test("check 5: three sets logged offline reach History with their own times", async ({
  world,
  openPhone,
}) => {
  const evening = Date.parse("2031-03-03T18:00:00Z");
  world.clock.set(evening);
  const { session, ana, path } = await startPair(world, [BENCH, "barbell-row"]);
  const phone = await openPhone(ana, path);
  await expect(mySet(phone)).toBeVisible();
  await phone.goOffline();

  for (const minutes of [5, 10, 15]) {
    await phone.clock.setSystemTime(evening + minutes * MINUTE);
    await logSet(phone);
  }
  await expect(phone.getByText("3 sets saved on this phone")).toBeVisible();
  await expectExercise(phone, "Barbell row");
  await button(phone, "Swap").click();
  await expect(phone.getByRole("dialog")).toContainText("needs a connection");
  await button(phone, "Close").click();

  world.clock.set(evening + 40 * MINUTE);
  await phone.goOnline();
  await expect(phone.getByText("saved on this phone")).toBeHidden();
  await expect.poll(async () => (await session.state()).sets).toHaveLength(3);
  await session.end();

  await phone.goto(`/history/${session.id}`);
  for (const time of ["18:05", "18:10", "18:15"]) {
    await expect(phone.getByRole("button").filter({ hasText: time })).toContainText("75 kg × 5");
  }
});

test("loss: killed offline, the app reopens in the session and can finish it", async ({
  world,
  openPhone,
}) => {
  const { session, ana } = await startPair(world, [BENCH]);
  const phone = await openPhone(ana);
  await button(phone, "Back to session").click();
  await expect(mySet(phone)).toBeVisible();
  await phone.goOffline();
  await logSet(phone);
  await logSet(phone);

  await phone.goto("/");
  await expectSetsDone(phone, "Ana", 2);
  await expect(phone.getByRole("timer")).not.toHaveText("0:00");

  await logSet(phone);
  await button(phone, "Finish").click();
  await button(phone, "End for everyone").click();
  await expect(phone.getByRole("heading", { name: "Session complete" })).toBeVisible();
  await button(phone, "Done").click();
  await expect(phone.getByRole("heading", { name: "Hey, Ana" })).toBeVisible();
  await expect(phone.getByText("Live now")).toBeHidden();

  await phone.goOnline();
  await expect.poll(() => session.state()).toMatchObject({ status: "ended", sets: [{}, {}, {}] });
});

test("loss: sets queued when the token dies wait for their own account", async ({
  world,
  openPhone,
}) => {
  const { session, ana, ben, path } = await startPair(world, [BENCH]);
  const phone = await openPhone(ben, path);
  await expect(mySet(phone)).toBeVisible();
  await phone.goOffline();
  for (let set = 0; set < 3; set++) await logSet(phone);

  await ben.api(authApi.signOut);
  await phone.goOnline();
  await expect(phone).toHaveURL(/sign-in/);
  await expect(phone.getByText("You were signed out")).toBeVisible();
  expect((await session.state(ana)).sets).toEqual([]);

  await signIn(phone, world, ben.email);
  await expectSetsDone(phone, "Ben", 3);
  await expect.poll(async () => (await session.state(ana)).sets).toHaveLength(3);
});
