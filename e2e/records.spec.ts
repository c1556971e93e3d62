import type { Page } from "@playwright/test";
import { accountApi } from "@samebar/core/account/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { DAY } from "@samebar/core/time/durations";
import { usualRack } from "@samebar/core/weights/rack";
import { toKg } from "@samebar/core/weights/units";
import { BENCH, benchCrew, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { addPastLifting } from "@samebar/dev/testing/past-lifting";
import { startSession } from "@samebar/dev/testing/sessions";
import { makeWorkout } from "@samebar/dev/testing/workouts";
import type { World } from "@samebar/dev/testing/world";
import { button, field } from "./support/controls";
import { logSet, mySet } from "./support/live";
import { expect, test } from "./support/test";

const SQUAT = "barbell-back-squat";

async function adaAndCrew(world: World) {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60 });
  const train = (...items: string[]) => startSession(world, crewId, members, items);
  return { ada: members[0], crewId, train };
}

const recordToast = (page: Page) => page.getByRole("alert").filter({ hasText: "New PR" });
const recordPushes = (world: World) =>
  world.notifier.sent.filter(({ title }) => title === "New PR");

test("check 6: 105 × 3 over a best squat of 100 brings New PR, and Records shows 105", async ({
  world,
  openPhone,
}) => {
  const { ada, train } = await adaAndCrew(world);
  await enterOneRepMaxes(ada, { [SQUAT]: 100 });
  const session = await train(SQUAT);
  const phone = await openPhone(ada, `/session/${session.id}`);

  await logSet(phone, { weight: 105, reps: 3 });
  await expect(recordToast(phone)).toContainText("Barbell back squat 105 kg × 3");
  await expect.poll(() => recordPushes(world)).toMatchObject([{ userId: ada.id }]);
  await session.end();
  await expect(phone).toHaveURL(/\/summary\//);

  await phone.goto("/records");
  await phone.getByRole("searchbox").fill("squat");
  await expect(button(phone, /Barbell bench press/)).toBeHidden();
  await button(phone, /Barbell back squat.*105 kg × 3/).click();
  await expect(phone.getByRole("img", { name: /Estimated 1RM.*115\.5 kg/ })).toBeVisible();
  expect(recordPushes(world)).toHaveLength(1);
});

test("last performance, a note and a record all work offline", async ({ world, openPhone }) => {
  const { ada, train } = await adaAndCrew(world);
  await addPastLifting(world, ada.id, BENCH, [
    {
      daysAgo: 7,
      sets: [
        [75, 5],
        [75, 4],
      ],
    },
  ]);
  const session = await train(BENCH);
  const phone = await openPhone(ada, `/session/${session.id}`);
  await expect(phone.getByText("Last time 75 kg × 5, 4")).toBeVisible();
  await expect.poll(() => phone.evaluate("Object.keys(localStorage).join()")).toContain("/history");

  await phone.goOffline();
  await button(phone, "Add a note").click();
  await phone.getByRole("textbox", { name: "Note" }).fill("Hooks at 4");
  await button(phone, "Save note").click();
  await expect(phone.getByRole("dialog")).toBeHidden();
  await phone.reload();
  await expect(button(phone, "Edit note: Hooks at 4")).toBeVisible();
  await expect(phone.getByText("Beat it with 77.5 kg × 5")).toBeVisible();
  await logSet(phone, { weight: "102,5" });
  await expect(recordToast(phone)).toContainText("102.5 kg × 5");

  // History has never been opened, and shows no note.
  await phone.goto("/history");
  await expect(phone.getByTestId("history-list")).toContainText("75 kg × 5");
  await phone.goOnline();
  await expect.poll(() => ada.api(recordsApi.listNotes)).toMatchObject([{ text: "Hooks at 4" }]);
  await expect.poll(() => recordPushes(world)).toHaveLength(1);
});

test("progression: making every rep offers a raise, which the next session uses", async ({
  world,
  openPhone,
}) => {
  const { ada, train } = await adaAndCrew(world);
  const first = await train(BENCH);
  for (let set = 0; set < 3; set++) await first.log(ada);
  await first.end();

  const phone = await openPhone(ada, `/summary/${first.id}`);
  await expect(phone.getByText("You made every rep of 3 × 5")).toBeVisible();
  await expect(phone.getByText("1RM 100 → 103.5 kg")).toBeVisible();
  await button(phone, "Raise Barbell bench press").click();
  await expect(phone.getByText("Raised")).toBeVisible();

  await phone.goto(`/session/${(await train(BENCH)).id}`);
  await expect(field(mySet(phone), "Weight")).toHaveValue("77.5");
  expect(recordPushes(world)).toEqual([]);
});

test("1RMs are entered, estimated or skipped, and changed in the strength profile", async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.member("Ada", { unit: "lb" }), "/setup/lifts");
  const type = (name: string, text: string) => phone.getByRole("textbox", { name }).fill(text);
  await type("Barbell bench press weight", "2250");
  await type("Barbell back squat weight", "270");
  await type("Barbell back squat reps", "5");
  await expect(phone.getByText("Estimated 1RM 315 lb")).toBeVisible();
  await button(phone, "Continue").click();
  await expect(phone.getByText("Enter 3–1,102 lb.")).toBeVisible();
  await type("Barbell bench press weight", "225");
  await button(phone, "Continue").click();
  await expect(phone).toHaveURL("/");

  await phone.goto("/strength");
  await expect(button(phone, /back squat.*Estimated from 270 lb × 5.*315 lb/)).toBeVisible();
  await expect(button(phone, /deadlift/)).toBeHidden();
  await button(phone, /bench press.*Entered by you.*225 lb/).click();
  await type("Barbell bench press weight", "202,5");
  await button(phone, "Save 1RM").click();
  await expect(button(phone, /bench press.*202\.5 lb/)).toBeVisible();

  await button(phone, "Add a lift").click();
  await phone.getByRole("searchbox").fill("pull-up");
  await button(phone, /^Pull-up/).click();
  await type("Pull-up added weight", "45");
  await button(phone, "Save 1RM").click();
  await expect(button(phone, /Pull-up.*bodyweight included.*221\.4 lb/)).toBeVisible();
});

test("a weigh-in joins the bodyweight chart, which shows a value on touch", async ({
  world,
  openPhone,
}) => {
  const ada = await world.member("Ada");
  await ada.api(recordsApi.addWeighIn, { body: { bodyweightKg: 84 } });
  world.clock.advance(60 * DAY);
  const phone = await openPhone(ada, "/records");
  await button(phone, /Bodyweight 84 kg/).click();
  await button(phone, "Log a weigh-in").click();
  await phone.getByRole("textbox", { name: "Bodyweight" }).fill("81,5");
  await button(phone, "Save").click();

  const chart = phone.getByRole("img", { name: /^Bodyweight, from/ });
  const reading = phone.getByRole("status", { name: "Chosen value" });
  await expect(reading).toContainText("81.5 kg");
  await chart.click({ position: { x: 50, y: 50 } });
  await expect(reading).toContainText("84 kg");
  await phone.getByRole("radio", { name: "1M" }).click();
  await expect(chart).toHaveAccessibleName(/from 81\.5 kg/);
});

test("after a switch to pounds no screen says kg", async ({ world, openPhone }) => {
  const { ada, crewId, train } = await adaAndCrew(world);
  await ada.api(recordsApi.addWeighIn, { body: { bodyweightKg: 80 } });
  const past = await train(BENCH);
  await past.log(ada, { actualKg: toKg(225, "lb") });
  await past.end();
  await ada.api(accountApi.update, { body: usualRack("lb") });
  const workout = await makeWorkout(ada, crewId);

  const phone = await openPhone(ada, "/records");
  const expectPoundsOnly = async (path: string) => {
    await phone.goto(path);
    await expect(phone.getByText(/\d lb/).first(), path).toBeVisible();
    await expect(phone.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    expect(await phone.locator("body").ariaSnapshot(), path).not.toMatch(/\bkg\b/);
  };
  const ofRecords = ["/records", "/strength", "/bodyweight", `/exercises/${BENCH}`];
  const ofHistory = ["/history", `/history/${past.id}`, `/summary/${past.id}`];
  for (const path of [...ofRecords, ...ofHistory, `/crews/${crewId}`, `/workouts/${workout.id}`]) {
    await expectPoundsOnly(path);
  }
  await expectPoundsOnly(`/session/${(await train(BENCH)).id}`);
});
