import { crewsApi } from "@samebar/core/crews/contract";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { openLobby } from "@samebar/dev/testing/sessions";
import { button, field } from "./support/controls";
import { crewRow, crewRows, expectSetsDone, logSet, mySet, startLifting } from "./support/live";
import { expect, test } from "./support/test";

test("one bar: every phone shows the same changes, offline too, and replans from the bar", async ({
  world,
  openPhone,
}) => {
  const { crewId, members } = await benchCrew(world, { Ana: 80, Ben: 87, Cy: 107 });
  const session = await openLobby(world, crewId, members, [BENCH]);
  for (const member of members) await session.join(member);
  const [ana, ben] = await Promise.all(
    members.slice(0, 2).map((member) => openPhone(member, `/session/${session.id}`)),
  );

  await ana.getByRole("switch", { name: "One bar" }).click();
  await expect(ana.getByRole("switch", { name: "One bar" })).toBeChecked();
  await startLifting(ana);
  const plan = [
    /Ana.*60 kg.*Add 20$/,
    /Ben.*65 kg.*Add 2\.5$/,
    /Cy.*80 kg.*Take off 2\.5, add 10$/,
  ];
  for (const phone of [ana, ben]) await expect(crewRows(phone)).toHaveText(plan);

  await logSet(ana, { weight: 50 });
  await expectSetsDone(ben, "Ana", 1);
  await ben.goOffline();
  for (const phone of [ana, ben]) await expect(crewRow(phone, "Ben")).toContainText("Add 5 + 2.5");

  await field(mySet(ben), "Weight").fill("70");
  await expect(mySet(ben)).toContainText("Add 10");
  await expect(mySet(ben)).toContainText("Makes 15 + 10 per side");
  await logSet(ben);
  await ben.goOnline();
  for (const phone of [ana, ben]) await expect(crewRow(phone, "Cy")).toHaveText(/Add 5$/);
});

test("one phone: the crew logs for a member who allows it, until they withdraw", async ({
  world,
  openPhone,
}) => {
  const { crewId, members } = await benchCrew(world, { Ana: 100, Ben: 60 });
  const allowCrew = (crewMayLog: boolean) =>
    members[1].api(crewsApi.allowLogging, { params: { crewId }, body: { crewMayLog } });
  const session = await openLobby(world, crewId, members, [BENCH]);
  const ana = await openPhone(members[0], `/session/${session.id}`);
  await expect(ana.getByText("Not here yet")).toBeVisible();
  await expect(button(ana, "Check in Ben")).toBeHidden();

  await allowCrew(true);
  await button(ana, "Check in Ben").click();
  await expect(ana.getByText("Here, without a phone")).toBeVisible();
  await startLifting(ana);
  await ana.goOffline();
  await button(ana, "Log a set for Ben").dblclick();
  await expectSetsDone(ana, "Ben", 1);
  await expect(crewRow(ana, "Ana")).toContainText("Next up");
  await ana.goOnline();

  const ben = await openPhone(members[1], `/session/${session.id}`);
  await button(ben, "Set 1, 45 kg × 5, Logged by Ana").click();
  await button(ben.getByRole("dialog"), "Decrease reps").click();
  await button(ben, "Save").click();
  await expect.poll(async () => (await session.state()).sets).toMatchObject([{ reps: 4 }]);

  await allowCrew(false);
  await expect(button(ana, "Log a set for Ben")).toBeHidden();
});
