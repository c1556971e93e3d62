import type { Page } from "@playwright/test";
import { BENCH } from "@samebar/dev/testing/lifters";
import { plannedItem } from "@samebar/dev/testing/workouts";
import { button, field, group, heading, openTab, tap } from "./support/controls";
import { crewRow, expectExercise, joinSession, logSet, mySet, startLifting } from "./support/live";
import { signUp } from "./support/sign-up";
import { expect, test } from "./support/test";
import { weightOf } from "./support/workouts";

const SHORT_PUSH_DAY = [
  { exerciseId: BENCH, sets: 1, reps: 5, pct1rm: 0.75 },
  { exerciseId: "dumbbell-shoulder-press", sets: 2, reps: 5, pct1rm: 0.8 },
  { exerciseId: "push-up", sets: 1, reps: 10, pct1rm: 0.6 },
];

async function enterBench(phone: Page, kg: number) {
  await field(phone, "Barbell bench press weight").fill(String(kg));
  await tap(phone, "Continue");
}

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("main job: two newcomers form a crew, generate a Push workout, train it live and see the Summary", async ({
  world,
  openPhone,
}) => {
  const ada = await openPhone(null);
  await signUp(ada, world, { email: "ada@example.com", name: "Ada" });
  await enterBench(ada, 100);
  await tap(ada, "Create a crew");
  await field(ada, "Crew name").fill("Dawn Patrol");
  await tap(ada, "Create crew");
  await tap(ada, "Invite");
  const code = await ada.getByTestId("invite-code").innerText();
  await tap(ada, "Close");

  const ben = await openPhone(null, `/join/${code}`);
  await expect(ben.getByText("You're invited to a crew")).toBeVisible();
  await signUp(ben, world, { email: "ben@example.com", name: "Ben" });
  await enterBench(ben, 60);
  await expect(heading(ben, "Ada invites you to Dawn Patrol")).toBeVisible();
  await tap(ben, "Join crew");
  for (const phone of [ada, ben]) await expect(phone.getByText("2 of 8")).toBeVisible();
  await tap(ben, "Back");
  await expect(button(ben, "Start session")).toBeVisible();

  world.model.replyNext({ json: { items: SHORT_PUSH_DAY.map(plannedItem) } });
  await tap(ada, "Generate");
  await ada.getByRole("radio", { name: "Push" }).click();
  await tap(ada, "Generate");
  await expect(weightOf(ada, "Barbell bench press", "Ada")).toContainText("75 kg");
  await expect(weightOf(ada, "Barbell bench press", "Ben")).toContainText("45 kg");
  await tap(ada, "Start live");

  await expect(button(ben, "Join session")).toBeVisible();
  await expect(button(ben, "Start session")).toBeHidden();
  await joinSession(ben);
  await startLifting(ada);

  await expect(crewRow(ada, "Ben")).toContainText("Next up");
  await logSet(ben);
  await expect(crewRow(ada, "Ada")).toContainText("Next up");
  await logSet(ada, { weight: 95 });

  for (const [phone, firstKg, nextKg] of [
    [ben, 10, 9],
    [ada, 22.5, 20],
  ] as const) {
    await expectExercise(phone, "Dumbbell shoulder press");
    await logSet(phone, { weight: firstKg });
    await expect(field(mySet(phone), "Weight")).toHaveValue(String(nextKg));
    await logSet(phone);
  }
  for (const phone of [ben, ada]) {
    await expectExercise(phone, "Push-up");
    await logSet(phone);
  }

  for (const phone of [ada, ben]) {
    await expect(heading(phone, "Session complete")).toBeVisible();
    await expect(group(phone, "Crew volume")).toContainText(/Ada.*688 kg.*Ben.*320 kg/);
  }
  await expect(group(ada, "Totals")).toContainText(/4Sets25Reps1PR/);
  await tap(ben, "Done");
  await expect(button(ben, "Start session")).toBeVisible();
  await openTab(ben, "History");
  await expect(button(ben, /^Push 320 kg/)).toBeVisible();
});
