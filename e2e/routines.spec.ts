import { DAY } from "@samebar/core/time/durations";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { button } from "./support/controls";
import { expect, test } from "./support/test";
import {
  exercisePicker,
  expectExercises,
  itemCard,
  pickExercise,
  weightOf,
} from "./support/workouts";

test("routines: one built by hand is saved, and a crewmate gets that day's weights", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await enterOneRepMaxes(ben, { [BENCH]: 60 });
  const generator = `/generate?crewId=${await world.crew(ada, ben)}`;
  const phone = await openPhone(ada, generator);
  const textbox = (name: string) => phone.getByRole("textbox", { name });

  await button(phone, "Build by hand").click();
  await pickExercise(phone, "bench press");
  await button(phone, "Edit Barbell bench press").click();
  await textbox("Sets").fill("5");
  await textbox("Reps").fill("5");
  await textbox("Rest").fill("180");
  await textbox("Share of 1RM").fill("825");
  await button(phone, "Save changes").click();
  await expect(phone.getByText("Enter 40–95%.")).toBeVisible();
  await textbox("Share of 1RM").fill("82,5");
  await button(phone, "Save changes").click();
  await expect(itemCard(phone, "Barbell bench press")).toContainText("5 × 5 · 82.5% · 3 min rest");
  await expect(weightOf(phone, "Barbell bench press", "Ben")).toContainText("47.5 kg");

  await button(phone, "Add exercise").click();
  await exercisePicker(phone).getByRole("searchbox").fill("Viking press");
  await button(phone, "Add your own").click();
  await phone.getByRole("radio", { name: "Shoulders" }).click();
  await button(phone, "Save exercise").click();
  await expectExercises(phone, ["Barbell bench press", "Viking press"]);

  await button(phone, "Save as a routine").click();
  await textbox("Name").fill("Monday heavy");
  await button(phone, "Save routine").click();
  await expect(phone.getByRole("heading", { name: "Monday heavy" })).toBeVisible();

  await enterOneRepMaxes(ben, { [BENCH]: 80 });
  const bens = await openPhone(ben, generator);
  await button(bens, "Routines").click();
  await button(bens, /Monday heavy/).click();
  await expect(weightOf(bens, "Barbell bench press", "Ben")).toContainText("65 kg");
  await button(bens, "Edit Viking press").click();
  await button(bens, "Remove from workout").click();
  await expectExercises(phone, ["Barbell bench press"]);
  await button(bens, "Start live").click();
  await expect(bens).toHaveURL(/\/session\//);
  await expect(button(phone, "Go to that session")).toBeVisible();

  await button(phone, "Rename or delete routine").click();
  await button(phone, "Delete routine").click();
  await button(phone, "Delete").click();
  await button(phone, "Routines").click();
  await expect(phone.getByText("No routines yet")).toBeVisible();
  expect(world.model.requests).toEqual([]);
});

test("routines: a past session is repeated, and shapes the next suggestion", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const crewId = await world.crew(ada, ben);
  const session = await startSession(world, crewId, [ada, ben], [BENCH, "barbell-row"]);
  await session.log(ada, { item: 0 });
  await session.log(ben, { item: 1 });
  await session.end();
  world.clock.advance(2 * DAY);
  await enterOneRepMaxes(ada, { [BENCH]: 120 });
  const phone = await openPhone(ada, `/history/${session.id}`);

  await button(phone, "Repeat").click();
  await expectExercises(phone, ["Barbell bench press", "Barbell row"]);
  await expect(weightOf(phone, "Barbell bench press", "Ada")).toContainText("90 kg");
  await button(phone, "Add 1RM for Barbell row").click();
  await phone.getByRole("dialog").getByRole("textbox").first().fill("80");
  await button(phone, "Save 1RM").click();
  await expect(weightOf(phone, "Barbell row", "Ada")).toContainText("60 kg");
  expect(world.model.requests).toEqual([]);

  await phone.goto(`/generate?crewId=${crewId}`);
  await expect(phone.getByRole("radio", { name: "Legs", checked: true })).toContainText(
    "Suggested",
  );
  await phone.getByRole("checkbox", { name: "Ben" }).click();
  await expect(phone.getByRole("radio", { name: "Pull" })).toBeChecked();
});

test("a member adds, renames and removes an exercise of their own", async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.member("Ada"), "/settings/exercises");
  const saveAs = async (name: string) => {
    await phone.getByRole("textbox", { name: "Name" }).fill(name);
    await button(phone, "Save exercise").click();
  };

  await button(phone, "New exercise").click();
  await saveAs("Leg press");
  await expect(phone.getByText("Choose the muscle that it works most.")).toBeVisible();
  await phone.getByRole("radio", { name: "Quads" }).click();
  await button(phone, "Save exercise").click();
  await expect(phone.getByText("Samebar already has an exercise of that name.")).toBeVisible();
  await saveAs("Pendulum sqat");

  await button(phone, /^Pendulum sqat/).click();
  await saveAs("Pendulum squat");
  await button(phone, "Remove Pendulum squat").click();
  await button(phone, "Remove").click();
  await expect(phone.getByText("None of your own yet")).toBeVisible();
});
