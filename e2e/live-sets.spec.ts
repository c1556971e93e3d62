import { recordsApi } from "@samebar/core/records/contract";
import { DAY } from "@samebar/core/time/durations";
import { BENCH } from "@samebar/dev/testing/lifters";
import { addPastSessions } from "@samebar/dev/testing/past-sessions";
import { button, field } from "./support/controls";
import {
  crewRow,
  doneButton,
  expectExercise,
  expectSetsDone,
  logSet,
  mySet,
  startPair,
} from "./support/live";
import { expect, test } from "./support/test";

test("typing: any decimal mark is read, and a crewmate's set leaves the cursor alone", async ({
  world,
  openPhone,
}) => {
  const { session, ana, ben, path } = await startPair(world, [{ exerciseId: BENCH, sets: 5 }]);
  const phone = await openPhone(ana, path);
  const weight = field(mySet(phone), "Weight");

  await weight.click();
  await expect.poll(() => phone.evaluate("getSelection().toString()")).toBe("75");
  for (const [index, key] of [..."102.5"].entries()) {
    await phone.keyboard.type(key);
    await session.log(ben);
    await expectSetsDone(phone, "Ben", index + 1);
  }
  await expect(weight).toHaveValue("102.5");

  // What a small phone has left above its keyboard.
  await phone.setViewportSize({ width: 320, height: 330 });
  await expect(weight).toBeInViewport({ ratio: 1 });
  await expect(doneButton(phone)).toBeInViewport({ ratio: 1 });

  await logSet(phone);
  for (const typed of ["62,5", "62.5", " 62.5 "]) await logSet(phone, { weight: typed });
  const weightsStored = async () =>
    (await session.view()).exercises[0].rows[1].sets.map((set) => set.actualKg);
  await expect.poll(weightsStored).toEqual([102.5, 62.5, 62.5, 62.5]);
});

test("sets: a slip is refused or questioned, and a correction takes its record away", async ({
  world,
  openPhone,
}) => {
  const { session, ana, path } = await startPair(world, [BENCH, BENCH]);
  const phone = await openPhone(ana, path);

  await logSet(phone, { weight: 1000 });
  await expect(mySet(phone).getByRole("alert")).toHaveText("Enter 0–500 kg.");
  await expect(field(mySet(phone), "Weight")).toHaveValue("1000");

  await logSet(phone, { weight: 160 });
  await button(phone, "Log 160 kg").click();
  await expectSetsDone(phone, "Ana", 1);
  await expect(crewRow(phone, "Ana")).toContainText("PR");

  await button(phone, "Look ahead").click();
  await expectSetsDone(phone, "Ana", 0);
  await button(phone, "Back to the current exercise").click();

  await button(phone, /^Set 1, 160 kg × 5/).click();
  await field(phone.getByRole("dialog"), "Weight").fill("60");
  await phone.getByRole("radio", { name: "8.5" }).click();
  await button(phone, "Save").click();
  await expect(button(phone, "Set 1, 60 kg × 5, RPE 8.5")).toBeVisible();
  await expect(crewRow(phone, "Ana")).not.toContainText("PR");
  await expect(field(mySet(phone), "Weight")).toHaveValue("60");

  await button(phone, "Add set").click();
  await expect(mySet(phone)).toContainText("Set 2 of 4");
  await button(phone, "Skip exercise").click();
  await button(phone, "Warm up").click();
  await expect(mySet(phone)).toContainText("empty bar");
  await logSet(phone);
  await expect(field(mySet(phone), "Weight")).toHaveValue("37.5");
  await expectSetsDone(phone, "Ana", 0);

  await expect.poll(async () => (await session.state()).sets).toHaveLength(2);
  await session.end();
  expect(await ana.api(recordsApi.listLifts)).toMatchObject([{ oneRepMax: { valueKg: 100 } }]);
});

test("equipment: dumbbells, a machine without a 1RM, and weighted and assisted lifts", async ({
  world,
  openPhone,
}) => {
  const items = [
    "dumbbell-bench-press",
    "leg-press",
    { exerciseId: "pull-up", pct1rm: 0.8 },
    "chin-up",
  ];
  const { ana, path } = await startPair(world, items);
  const tooLongForAnEstimate = { userId: ana.id, actualKg: 120, reps: 15 };
  await addPastSessions(world.db, [
    {
      startedAt: world.clock.now() - DAY,
      items: [{ exerciseId: "leg-press", lifted: [tooLongForAnEstimate] }],
    },
  ]);
  const phone = await openPhone(ana, path);
  const myRow = crewRow(phone, "Ana");
  await expect(myRow).toContainText("No weight yet");
  await expect(phone.getByText("No past sets yet")).toBeVisible();
  await phone.goOffline();

  await logSet(phone, { weight: 30, reps: 10 });
  await expect(myRow).toContainText("30 kg each × 5");
  await expect(phone.getByText("per side")).toHaveCount(0);
  await button(phone, "Skip exercise").click();

  await expectExercise(phone, "Leg press");
  await logSet(phone);
  await expect(mySet(phone).getByRole("alert")).toHaveText("Enter the weight you lifted.");
  await expect(field(mySet(phone), "Weight")).toBeFocused();
  await button(phone, "120 kg again").click();
  await logSet(phone);
  await expect(mySet(phone)).toContainText("Target: 105 kg");
  await expect(mySet(phone)).toContainText("worked out from your last set");
  await button(phone, "Skip exercise").click();

  // 80 + 20 kg for 5 estimates 116.7 kg, of which 80% is bodyweight and 13.3.
  await expectExercise(phone, "Pull-up");
  await logSet(phone, { weight: 20 });
  await expect(myRow).toContainText("+12.5 kg × 5");
  await button(phone, "Skip exercise").click();

  await expectExercise(phone, "Chin-up");
  await phone.getByRole("radio", { name: "Assisted" }).click();
  await logSet(phone, { weight: 30 });
  await expect(button(phone, "Set 1, 30 kg assist × 5")).toBeVisible();
  await logSet(phone, { weight: 20 });
  await expect(button(phone, "Set 2, 20 kg assist × 5, PR")).toBeVisible();
});
