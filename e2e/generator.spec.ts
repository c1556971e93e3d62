import { invitesApi } from "@samebar/core/invites/contract";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { makeWorkout, plannedItem } from "@samebar/dev/testing/workouts";
import { button } from "./support/controls";
import { expect, test } from "./support/test";
import { dragExercise, expectExercises, pickExercise, weightOf } from "./support/workouts";

test("check 2: bench at 75% is 75 kg for a 1RM of 100 and 45 kg for one of 60", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await enterOneRepMaxes(ada, { [BENCH]: 100 });
  await enterOneRepMaxes(ben, { [BENCH]: 60 });
  const items = [{ exerciseId: BENCH, pct1rm: 0.75 }, "arnold-press", "triceps-dip"];
  world.model.replyNext({ json: { items: items.map(plannedItem) } });
  const phone = await openPhone(ada, `/crews/${await world.crew(ada, ben)}`);

  await button(phone, "Generate").click();
  await phone.getByRole("radio", { name: "Push" }).click();
  await button(phone, "Generate").click();

  await expect(weightOf(phone, "Barbell bench press", "Ada")).toContainText("75 kg");
  await expect(weightOf(phone, "Barbell bench press", "Ben")).toContainText("45 kg");

  await button(phone, "Start live").click();
  await expect(phone).toHaveURL(/\/session\//);
  await button(phone, "Back").click();
  await expect(phone.getByRole("tab", { name: "Home" })).toBeVisible();

  await button(phone, /^Iron Circle/).click();
  await button(phone, "Generate").click();
  await button(phone, "Go to that session").click();
  await expect(button(phone, "Start lifting")).toBeVisible();
});

test("the Generator says what went wrong, and keeps every choice", async ({ world, openPhone }) => {
  const ada = await world.member("Ada");
  await world.crew(ada);
  const phone = await openPhone(ada, "/generate");
  const generate = () => button(phone, "Generate").click();
  const alert = (text: string) => phone.getByRole("alert").filter({ hasText: text }).first();

  await phone.getByRole("radio", { name: "Custom" }).click();
  await generate();
  await expect(alert("Choose at least one muscle group.")).toBeVisible();
  for (const name of ["Back", "Biceps", "Barbell"]) {
    await phone.getByRole("checkbox", { name }).click();
  }

  await phone.goOffline();
  await generate();
  await expect(alert("needs a connection")).toBeVisible();

  await phone.goOnline();
  await expect(alert("needs a connection")).toBeHidden();
  world.model.replyNext({ status: 500 });
  await generate();
  await expect(alert("Couldn't build a workout, try again")).toBeVisible();

  await generate();
  await expect(phone.getByRole("heading", { name: "Back & Biceps" })).toBeVisible();
  await expect(phone.getByTestId("workout-item").filter({ hasText: "Barbell" })).toHaveCount(0);
  await expect(phone.getByText("A live session needs a second member.")).toBeVisible();

  world.model.replyNext({
    json: { items: ["chin-up", "machine-row", "cable-curl"].map(plannedItem) },
  });
  await button(phone, "Regenerate").click();
  await expectExercises(phone, ["Chin-up", "Machine row", "Cable curl"]);

  const ben = await world.member("Ben");
  await enterOneRepMaxes(ben, { "machine-row": 80 });
  await button(phone, "Invite someone").click();
  const code = await phone.getByText(/^\w{4}-\w{4}$/).innerText();
  await ben.api(invitesApi.join, { body: { code } });
  await button(phone, "Close").click();
  await expect(weightOf(phone, "Machine row", "Ben")).toContainText("60 kg");
  await expect(button(phone, "Start live")).toBeVisible();
});

test("exercises are swapped and reordered before the session", async ({ world, openPhone }) => {
  const ada = await world.member("Ada");
  await enterOneRepMaxes(ada, { "pendlay-row": 80 });
  const workout = await makeWorkout(ada, await world.crew(ada), [
    "barbell-row",
    "pull-up",
    "crunch",
  ]);
  const phone = await openPhone(ada, `/workouts/${workout.id}`);
  await expectExercises(phone, ["Barbell row", "Pull-up", "Crunch"]);

  await phone.goOffline();
  await button(phone, "Swap Barbell row").click();
  await expect(phone.getByRole("dialog")).toContainText("needs a connection");
  await phone.goOnline();
  const alternatives = phone.getByRole("group", { name: "Alternatives" }).getByRole("button");
  await expect(alternatives).toContainText([/Pendlay row.*60 kg/, "Back", "Back"]);
  await alternatives.first().click();
  await expectExercises(phone, ["Pendlay row", "Pull-up", "Crunch"]);

  await button(phone, "Reorder").click();
  await dragExercise(phone, 0, 2);
  await expectExercises(phone, ["Pull-up", "Crunch", "Pendlay row"]);
  await button(phone, "Move up Crunch").click();
  await button(phone, "Done").click();
  await expectExercises(phone, ["Crunch", "Pull-up", "Pendlay row"]);

  world.model.replyNext({ status: 500 });
  await button(phone, "Swap Crunch").click();
  await expect(phone.getByText("Couldn't find alternatives, try again")).toBeVisible();
  await button(phone, "Browse all exercises").click();
  await pickExercise(phone, "ab wheel");
  await expectExercises(phone, ["Ab wheel rollout", "Pull-up", "Pendlay row"]);
  await expect(phone.getByRole("dialog")).toBeHidden();
});
