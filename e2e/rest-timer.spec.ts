import type { Page } from "@playwright/test";
import { SECOND } from "@samebar/core/time/durations";
import { BENCH } from "@samebar/dev/testing/lifters";
import { button } from "./support/controls";
import { doneButton, logSet, startPair } from "./support/live";
import { expect, test } from "./support/test";

const FIVE_SETS = [{ exerciseId: BENCH, sets: 5, restSec: 90 }];

const alertTimes = (phone: Page, kind: "scheduled" | "fired") =>
  phone.evaluate<number[]>(
    `samebarAlerts.${kind}.filter((alert) => alert.channel === "rest").map((alert) => alert.firedAt ?? alert.at)`,
  );

/** Time on the phone then moves only when the test moves it. */
async function stopClock(phone: Page): Promise<number> {
  await expect(doneButton(phone)).toBeEnabled();
  const now = (await phone.evaluate<number>("Date.now()")) + 20 * SECOND;
  await phone.clock.pauseAt(now);
  return now;
}

test.beforeEach(({ world }) => world.clock.set("2031-03-03T18:00:00Z"));

test("check 10: the alert fires at 90 seconds, and after a lock the timer reads 0", async ({
  world,
  openPhone,
}) => {
  const { ana, path } = await startPair(world, FIVE_SETS);
  const phone = await openPhone(ana, path);
  const start = await stopClock(phone);

  await logSet(phone);
  await expect(phone.getByRole("timer")).toHaveText("1:30");
  await expect.poll(() => alertTimes(phone, "scheduled")).toEqual([start + 90 * SECOND]);

  // As on a locked phone, time jumps and the app gets no ticks in between.
  await phone.clock.fastForward(89 * SECOND);
  expect(await alertTimes(phone, "fired")).toEqual([]);
  await phone.clock.fastForward(SECOND);
  expect(await alertTimes(phone, "fired")).toEqual([start + 90 * SECOND]);
  await expect(phone.getByRole("timer")).toHaveText("0:00");
  await expect(phone.getByRole("log")).toContainText("Rest over");

  await phone.clock.resume();
  await phone.goto("/");
  await expect(phone.getByRole("timer")).toHaveText("0:00");
  expect(await alertTimes(phone, "scheduled")).toEqual([]);
});

test("timer: the alert follows ±15 s and the next set, and none is left behind", async ({
  world,
  openPhone,
}) => {
  const { session, ana, path } = await startPair(world, FIVE_SETS);
  const phone = await openPhone(ana, path);
  const start = await stopClock(phone);
  const expectAlertsAt = (...seconds: number[]) =>
    expect
      .poll(() => alertTimes(phone, "scheduled"))
      .toEqual(seconds.map((second) => start + second * SECOND));

  await logSet(phone);
  await button(phone, "+15 s of rest").click();
  await expect(phone.getByRole("timer")).toHaveText("1:45");
  await expectAlertsAt(105);
  await button(phone, "−15 s of rest").click();
  await expectAlertsAt(90);

  await phone.clock.fastForward(30 * SECOND);
  await logSet(phone);
  await expectAlertsAt(120);
  await button(phone, "Skip rest").click();
  await expectAlertsAt();

  await phone.clock.fastForward(10 * SECOND);
  await logSet(phone);
  await expectAlertsAt(130);
  await phone.clock.resume();
  await session.end();
  await expectAlertsAt();
  expect(await alertTimes(phone, "fired")).toEqual([]);
});

test("timer: with notifications denied it still runs, and says so once", async ({
  world,
  openPhone,
}) => {
  const { ana, path } = await startPair(world, FIVE_SETS);
  const phone = await openPhone(ana, path);
  await phone.evaluate(`localStorage.setItem("samebar-alert-permission", "denied")`);
  const warning = phone.getByText("can't alert you when the phone is locked");

  await logSet(phone);
  await expect(warning).toBeVisible();
  await logSet(phone);
  await expect(doneButton(phone)).toBeEnabled();
  await expect(phone.getByRole("timer")).toBeVisible();
  await expect(warning).toBeHidden();
});
