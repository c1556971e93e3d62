import type { Page } from "@playwright/test";
import { SECOND } from "@samebar/core/time/durations";
import { BENCH } from "@samebar/dev/testing/lifters";
import { button } from "./support/controls";
import { doneButton, expectSetsDone, logSet, startPair } from "./support/live";
import { expect, test } from "./support/test";

const FIVE_SETS = [{ exerciseId: BENCH, sets: 5, reps: 5, pct1rm: 0.75, restSec: 90 }];

async function wearWatch(phone: Page): Promise<Page> {
  const watch = await phone.context().newPage();
  await watch.addInitScript(`window.name = "watch"`);
  await watch.goto("/watch-face");
  return watch;
}

const inReach = (watch: Page) => watch.getByLabel("In reach of the phone");
const healthSwitch = (phone: Page) => phone.getByRole("switch", { name: "Use Health" });
const heartRate = (phone: Page) => phone.getByRole("img", { name: /^Heart rate/ });

test("watch: Done reaches a crewmate, the timers agree, and no set is lost or doubled", async ({
  world,
  openPhone,
}) => {
  world.clock.set("2031-03-03T18:00:00Z");
  const { session, ana, ben, path } = await startPair(world, FIVE_SETS);
  const [phone, bensPhone] = await Promise.all([openPhone(ana, path), openPhone(ben, path)]);
  const watch = await wearWatch(phone);
  for (const words of ["Set 1 of 5 · Ben is up", "75 kg × 5", "per side: 25 + 2.5"])
    await expect(watch.getByText(words)).toBeVisible();

  // From here, time on Ana's phone and watch moves only when the test moves it.
  await expect(doneButton(phone)).toBeEnabled();
  const start = (await phone.evaluate<number>("Date.now()")) + 20 * SECOND;
  await phone.clock.pauseAt(start);
  world.clock.advance(600 * SECOND);
  const expectTimers = async (text: string) => {
    for (const device of [phone, watch]) await expect(device.getByRole("timer")).toHaveText(text);
  };

  await button(watch, "Done").dblclick();
  await expectSetsDone(bensPhone, "Ana", 1);
  await phone.clock.fastForward(10 * SECOND);
  await expectTimers("1:20");
  await button(phone, "+15 s of rest").click();
  await expectTimers("1:35");

  await inReach(watch).uncheck();
  await logSet(phone);
  await phone.clock.fastForward(5 * SECOND);
  await button(watch, "Done").click();
  await expect(watch.getByText("Set 3 of 5")).toBeVisible();
  await phone.clock.fastForward(5 * SECOND);
  await button(watch, "Done").click();
  await expect(watch.getByRole("status")).toHaveText("2 sets saved on this watch");

  await phone.clock.fastForward(5 * SECOND);
  await inReach(watch).check();
  await expect(watch.getByRole("status")).toBeEmpty();
  await expectTimers("1:25");
  await phone.clock.resume();
  await expectSetsDone(bensPhone, "Ana", 3);
  const { sets } = await session.state();
  expect(sets.map(({ doneAt }) => (doneAt - start) / SECOND).sort()).toEqual([0, 10, 20]);
});

test("watch: heart rate is stored only with permission, and the workout goes to the health store", async ({
  world,
  openPhone,
}) => {
  const { session, ana, path } = await startPair(world, FIVE_SETS);
  const phone = await openPhone(ana, "/settings");
  const watch = await wearWatch(phone);
  await phone.evaluate(`localStorage.setItem("samebar-health-permission", "denied")`);
  await button(phone, /^Watch and health/).click();
  await healthSwitch(phone).click();
  await expect(phone.getByText("Samebar has no permission")).toBeVisible();
  await expect(healthSwitch(phone)).not.toBeChecked();

  await phone.goto(path);
  await button(watch, "Done").click();
  await expect(phone.getByText("Set 2 of 5")).toBeVisible();
  await expect(heartRate(phone)).toBeHidden();

  await phone.evaluate(`localStorage.setItem("samebar-health-permission", "granted")`);
  await phone.evaluate(`document.dispatchEvent(new Event("visibilitychange"))`);
  await watch.getByLabel("Pulse").fill("142");
  await expect(heartRate(phone)).toHaveText("142");
  await logSet(phone);
  await expect(watch.getByText("Set 3 of 5")).toBeVisible();
  await watch.getByLabel("Pulse").fill("155");
  await button(watch, "Done").click();
  await expect.poll(async () => (await session.state()).sets).toHaveLength(3);

  await session.end();
  await expect(watch.getByRole("heading")).toHaveText("No session");
  await expect
    .poll(() => phone.evaluate(`JSON.parse(localStorage.getItem("samebar-health-workouts"))`))
    .toMatchObject([{ id: session.id }]);
  await phone.goto(`/history/${session.id}`);
  await expect(phone.getByText(/\d+ bpm/)).toContainText(["142 bpm", "155 bpm"]);
  await expect(phone.getByText(/\d+ bpm/)).toHaveCount(2);
});
