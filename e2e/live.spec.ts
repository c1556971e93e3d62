import { findInCatalogue } from "@samebar/core/catalogue/catalogue";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { openLobby } from "@samebar/dev/testing/sessions";
import { button, field } from "./support/controls";
import {
  crewRow,
  crewRows,
  doneButton,
  endSession,
  expectExercise,
  expectSetsDone,
  joinSession,
  logSet,
  mySet,
  startLifting,
  startPair,
} from "./support/live";
import { expect, test } from "./support/test";
import { dragExercise, pickExercise } from "./support/workouts";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("check 4: a crewmate sees my set within 2 seconds, and the marker moves", async ({
  world,
  openPhone,
}) => {
  const { crewId, members } = await benchCrew(world, { Ana: 60, Ben: 100 });
  const session = await openLobby(world, crewId, members, [{ exerciseId: BENCH, sets: 2 }]);
  const [ana, ben] = await Promise.all(
    members.map((member) => openPhone(member, `/session/${session.id}`)),
  );
  await joinSession(ben);
  await expect(ben.getByText("Waiting for Ana to start")).toBeVisible();
  await startLifting(ana);
  await expect(crewRow(ben, "Ana")).toContainText("Next up");
  const placeOfDone = await doneButton(ben).boundingBox();

  await doneButton(ana).dblclick();
  await expect(crewRow(ben, "Ben")).toContainText("Next up", { timeout: 2000 });
  await expect(crewRow(ben, "Ana")).not.toContainText("Next up");
  await expect(ben.getByRole("log")).toContainText("You're up");
  expect(await doneButton(ben).boundingBox()).toEqual(placeOfDone);
  await expect(doneButton(ana)).toBeEnabled();
  await expectSetsDone(ben, "Ana", 1);

  await button(ana, "Undo last set").click();
  await expectSetsDone(ben, "Ana", 0);
  await button(ana, "Restore").click();
  await expectSetsDone(ben, "Ana", 1);
  await logSet(ana, { weight: 65 });
  await expect(crewRow(ben, "Ana")).toContainText("PR");

  await logSet(ben);
  await logSet(ben);
  for (const phone of [ana, ben]) await expect(phone).toHaveURL(`/summary/${session.id}`);
});

test("check 8: 100 kg reads “per side: 20 + 20”, among eight rows that all fit", async ({
  world,
  openPhone,
}) => {
  const crew = { Ana: 134, Ben: 60, Cy: 90, Dee: 110, Eli: 78, Femi: 180, Gus: null, Hana: 24 };
  const { crewId, members } = await benchCrew(world, crew);
  const session = await openLobby(world, crewId, members);
  for (const member of members) await session.join(member);
  const phone = await openPhone(members[0], `/session/${session.id}`);
  await startLifting(phone);

  await expect(field(mySet(phone), "Weight")).toHaveValue("100");
  await expect(mySet(phone).getByText("per side: 20 + 20", { exact: true })).toBeVisible();
  await expect(crewRow(phone, "Ana")).toContainText("per side: 20 + 20");
  await expect(crewRow(phone, "Hana")).toContainText("lighter than your bar");
  await expect(crewRows(phone)).toContainText([
    "Hana",
    "Ben",
    "Eli",
    "Cy",
    "Dee",
    "Ana",
    "Femi",
    "Gus",
  ]);
  await expect(crewRow(phone, "Gus").getByRole("img")).toBeInViewport({ ratio: 1 });

  await button(phone, "Increase weight").click();
  await expect(mySet(phone)).toContainText("per side: 25 + 15 + 1.25");
});

test("check 7: a swap offers three back exercises and changes the row for everyone", async ({
  world,
  openPhone,
}) => {
  const { session, members, path } = await startPair(world, ["barbell-row", BENCH]);
  const [ana, ben] = await Promise.all(members.map((member) => openPhone(member, path)));

  await button(ben, "Swap").click();
  const alternatives = ben.getByRole("group", { name: "Alternatives" }).getByRole("button");
  await expect(alternatives).toHaveText([/Back/, /Back/, /Back/]);
  await alternatives.first().click();
  await expect(ben.getByRole("dialog")).toBeHidden();

  const { id, name } = (await session.state()).items[0].exercise;
  expect(id).not.toBe("barbell-row");
  expect(findInCatalogue(id)?.primaryMuscle).toBe("back");
  for (const phone of [ana, ben]) await expectExercise(phone, name);

  await button(ana, "Exercises").click();
  await dragExercise(ana, 1, 0);
  await expectExercise(ben, "Barbell bench press");

  await button(ana, "Add exercise").click();
  await pickExercise(ana, "leg press");
  await expect(ben.getByText("1 of 3", { exact: true })).toBeVisible();

  await button(ana, "Remove").click();
  await button(ana, "Remove Barbell bench press").click();
  await button(ana, "Remove").click();
  await expectExercise(ben, name);
});

test("a latecomer joins where the crew is, and takes over when the host leaves", async ({
  world,
  openPhone,
}) => {
  const { crewId, members } = await benchCrew(world, { Ana: 100, Ben: 60 });
  const session = await openLobby(world, crewId, members, [
    { exerciseId: BENCH, sets: 1 },
    "barbell-row",
  ]);
  await session.start();
  await session.log(members[0]);
  const [ana, ben] = await Promise.all([
    openPhone(members[0], `/session/${session.id}`),
    openPhone(members[1]),
  ]);

  await joinSession(ben);
  await expect(crewRows(ana)).toHaveCount(2);
  await expectExercise(ana, "Barbell row");
  await expectExercise(ben, "Barbell row");
  await button(ben, "Look back").click();
  await button(ben, "Do it after all").click();
  await expect(field(mySet(ben), "Weight")).toHaveValue("45");
  await expectExercise(ana, "Barbell row");

  await button(ana, "Session menu").click();
  await button(ana, "End session").click();
  await button(ana, "Leave and pass on hosting").click();
  await expect(crewRow(ben, "Ana")).toContainText("Left");
  await button(ana, "Rejoin").click();
  await expect(crewRow(ben, "Ana")).toContainText("Finished");

  await endSession(ben);
  await expect(ana).toHaveURL(`/summary/${session.id}`);
});
