import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { MAX_FILE_BYTES } from "@samebar/core/imports/limits";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { plannedItem } from "@samebar/dev/testing/workouts";
import { button, group, tap } from "./support/controls";
import { expect, test } from "./support/test";
import { pickExercise, weightOf } from "./support/workouts";

const FIXTURES = join(import.meta.dirname, "../core/imports/fixtures");

/** Picks a fixture, or a new file with this content. */
async function chooseFile(phone: Page, name: string, content?: string): Promise<void> {
  const path = content ? test.info().outputPath(name) : join(FIXTURES, name);
  if (content) await writeFile(path, content);
  const chooser = phone.waitForEvent("filechooser");
  await tap(phone, "Choose a file");
  await (await chooser).setFiles(path);
}

test("import: a Strong export sets the weights of the first generated workout", async ({
  world,
  openPhone,
}) => {
  world.clock.set("2027-06-20T10:00:00Z");
  const ada = await world.member("Ada", { unit: "lb" });
  const crewId = await world.crew(ada, await world.member("Ben"));
  const phone = await openPhone(ada, "/setup/lifts");

  await tap(phone, /Import your history/);
  await chooseFile(phone, "strong-warmups-rest-timers.csv");
  await expect(group(phone, "What comes in")).toContainText(
    /2Workouts8Sets.*2 Mar 2026 to 5 Mar 2026/,
  );
  for (const name of ["Pounds", "Use them"]) {
    const answer = phone.getByRole("radio", { name });
    await expect(answer).toBeEnabled();
    await expect(button(phone, "Answer to continue")).toBeDisabled();
    await answer.click();
  }
  await expect(phone.getByText("Rest timers and notes")).toBeVisible();
  await expect(phone.getByRole("switch", { name: "Barbell bench press" })).toBeChecked();

  await tap(phone, /^Squat \(Barbell\)/);
  await tap(phone, "Choose another exercise");
  await pickExercise(phone, "Barbell front squat");
  await world.ctx.pool.query("alter table set_logs add constraint broken check (false)");
  await tap(phone, "Import 2 workouts");
  await tap(phone, "Try again");
  await world.ctx.pool.query("alter table set_logs drop constraint broken");
  await tap(phone, "Import 2 workouts");
  await expect(group(phone, "Imported")).toContainText("8Sets");
  await tap(phone, "Done");
  await expect(phone.getByText("1RM 192.5 lb")).toBeVisible();

  const items = [
    { exerciseId: BENCH, pct1rm: 0.75 },
    { exerciseId: "barbell-front-squat", pct1rm: 0.8 },
    "barbell-row",
  ];
  world.model.replyNext({ json: { items: items.map(plannedItem) } });
  await phone.goto(`/generate?crewId=${crewId}`);
  await phone.getByRole("radio", { name: "Full body" }).click();
  await tap(phone, "Generate");
  await expect(weightOf(phone, "Barbell bench press", "Ada")).toContainText("140 lb");
  await expect(weightOf(phone, "Barbell front squat", "Ada")).toContainText("205 lb");
});

test("import: a wrong file is refused, an entered 1RM stays, nothing doubles, and undo takes it all back", async ({
  world,
  openPhone,
}) => {
  world.clock.set("2026-03-20T10:00:00Z");
  const ada = await world.member("Ada");
  await enterOneRepMaxes(ada, { [BENCH]: 100 });
  const phone = await openPhone(ada, "/history");
  await tap(phone, /^Import/);

  await chooseFile(phone, "bank.csv", "Date,Payee,Amount\n2026-01-05,Gym,30");
  await expect(phone.getByText("This file isn't a workout export.")).toBeVisible();
  await chooseFile(phone, "video.csv", "x".repeat(MAX_FILE_BYTES + 1));
  await expect(phone.getByText("This file is over 40 MB")).toBeVisible();
  await phone.goOffline();
  await chooseFile(phone, "hevy-lb.csv");
  await expect(phone.getByText("This needs a connection.")).toBeVisible();
  await phone.goOnline();

  await chooseFile(phone, "hevy-lb.csv");
  const bench = phone.getByRole("switch", { name: "Barbell bench press" });
  await expect(bench).toContainText("Replaces your 100 kg");
  await expect(bench).not.toBeChecked();
  await tap(phone, "Import 2 workouts");
  await tap(phone, "Done");
  await phone.getByText("Late push").click();
  await expect(group(phone, "Totals")).toContainText("53 min");

  await phone.goto("/import");
  await chooseFile(phone, "hevy-lb.csv");
  await expect(phone.getByText("Nothing new")).toBeVisible();
  await tap(phone, "Choose another file");
  await tap(phone, "Undo hevy-lb.csv");
  await tap(phone, "Undo import");
  await expect(phone.getByText("Your imports")).toBeHidden();
  await phone.goto("/history");
  await expect(phone.getByText("No sessions yet")).toBeVisible();
});
