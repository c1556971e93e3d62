import type { Page } from "@playwright/test";
import { DAY } from "@samebar/core/time/durations";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { addPastSessions } from "@samebar/dev/testing/past-sessions";
import { startSession } from "@samebar/dev/testing/sessions";
import type { Member } from "@samebar/dev/testing/world";
import { button, field, group } from "./support/controls";
import { endSession, logSet, mySet } from "./support/live";
import { expect, test } from "./support/test";

const entries = (page: Page) => page.getByTestId("history-entry").filter({ visible: true });
const lift = (member: Member, exerciseId: string, ...weights: number[]) => ({
  exerciseId,
  lifted: weights.map((actualKg) => ({ userId: member.id, actualKg })),
});

test("history: the heatmap and filters find a session, and the free plan says what waits", async ({
  world,
  openPhone,
}) => {
  world.clock.set("2027-02-01T12:00Z");
  const ada = await world.member("Ada");
  const crewId = await world.crew(ada);
  world.clock.set("2027-04-20T12:00Z");
  const items = [lift(ada, BENCH, 60)];
  await addPastSessions(world.db, [
    { startedAt: Date.parse("2027-04-19T18:00Z"), crewId, split: "push", items },
    {
      startedAt: Date.parse("2027-04-12T23:40Z"),
      endedAt: Date.parse("2027-04-13T00:30Z"),
      split: "upper",
      items,
    },
    {
      startedAt: Date.parse("2027-03-30T18:00Z"),
      split: "pull",
      status: "abandoned",
      items: [lift(ada, "pendlay-row", 50)],
    },
    { startedAt: Date.parse("2027-02-10T18:00Z"), split: "full", items },
    { startedAt: Date.parse("2027-02-08T18:00Z"), split: "full", items },
  ]);
  const page = await openPhone(ada, "/history");
  const filter = (name: string) => button(group(page, "Filters"), name).click();

  await expect(entries(page)).toHaveText([
    /^Push300 kgYesterday · Iron Circle/,
    /^Upper/,
    /^Pull.*Unfinished/,
  ]);
  await expect(page.getByText("2 older sessions are waiting")).toBeVisible();

  await page.getByRole("button", { name: "2 training days in April 2027" }).click();
  await page.getByRole("checkbox", { name: "12 Apr 2027, 1 session" }).click();
  await button(page, "Show 12 Apr").click();
  await expect(entries(page)).toHaveText([/^Upper.*Mon 12 Apr.*50 min/]);

  await filter("Split");
  await page.getByRole("radio", { name: "Legs" }).click();
  await expect(page.getByText("No sessions match")).toBeVisible();
  await button(page, "Show all sessions").click();

  await filter("Crew");
  await page.getByRole("radio", { name: "Iron Circle" }).click();
  await expect(entries(page)).toHaveText([/^Push/]);
  await filter("Clear filters");

  await filter("Exercise");
  await page.getByRole("searchbox").fill("pendlay");
  await page.getByRole("dialog").getByRole("button", { name: "Pendlay row" }).click();
  await expect(entries(page)).toHaveText([/^Pull/]);
  await filter("Pendlay row");

  await button(page, "Unlock full history").click();
  await expect(page).toHaveURL(/\/upgrade/);
});

test("history: corrections show at once offline, and totals and records follow", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const lifted = [
    { userId: ada.id, actualKg: 40, warmUp: true },
    { userId: ada.id, actualKg: 60, rpe: 8, heartRate: 142 },
    { userId: ada.id, actualKg: 160, loggedBy: ben.id },
    { userId: ada.id, actualKg: 50 },
    { userId: ben.id, actualKg: 45, heartRate: 171 },
  ];
  await addPastSessions(world.db, [
    {
      crewId: await world.crew(ada, ben),
      startedAt: world.clock.now() - DAY,
      items: [{ exerciseId: BENCH, lifted }],
    },
  ]);
  const page = await openPhone(ada, "/history");
  await expect(entries(page)).toHaveText([/1,350 kg.*3 sets.*1 PR/]);
  await entries(page).click();
  await expect(button(page, /^Warm-up 1: 40 kg × 5/)).toBeVisible();
  await expect(button(page, /^Set 1: 60 kg × 5/)).toContainText("RPE 8 · 142 bpm");

  await page.getByRole("radio", { name: "Ben" }).click();
  await expect(group(page, /^Set 1: 45 kg × 5/)).not.toContainText("bpm");
  await page.getByRole("radio", { name: "You" }).click();

  await page.goOffline();
  await button(page, /^Set 2: 160 kg × 5.*PR.*Logged by Ben/).click();
  const weight = field(page.getByRole("dialog"), "Weight");
  await weight.fill("600");
  await button(page, "Save").click();
  await expect(page.getByText("Enter 0–500 kg.")).toBeVisible();
  await weight.fill("57,5");
  await button(page, "Save").click();
  await button(page, /^Set 3/).click();
  await button(page, "Delete this set").click();
  await expect(group(page, "Totals")).toContainText("588 kg");

  await page.goOnline();
  await expect(button(page, /^Set 2: 57.5 kg × 5/)).not.toContainText("PR");
  await button(page, "Back").click();
  await expect(entries(page)).toHaveText([/588 kg.*2 sets · 12 min$/]);
});

test("summary: it is right when the host ends offline, and gains the comparison once online", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const crewId = await world.crew(ada, ben);
  await addPastSessions(world.db, [
    {
      crewId,
      split: "custom",
      name: "Chest",
      startedAt: world.clock.now() - 3 * DAY,
      items: [lift(ada, BENCH, 80)],
    },
  ]);
  await enterOneRepMaxes(ben, { [BENCH]: 60 });
  const session = await startSession(world, crewId, [ada, ben], [BENCH]);
  await session.log(ben, { actualKg: 45 });

  const page = await openPhone(ada, `/session/${session.id}`);
  await expect(mySet(page)).toBeVisible();
  await expect(page.getByText(/80 kg/).first()).toBeVisible();
  await page.goOffline();
  await logSet(page, { weight: 88 });
  await endSession(page);

  await expect(group(page, "Ada (you), 440 kg")).toBeVisible();
  await expect(group(page, "Ben, 225 kg")).toBeVisible();
  await expect(group(page, "New records")).toContainText("Heaviest weight+8 kg");
  await expect(group(page, "Muscles worked")).toContainText("Chest 1 set");

  await page.goOnline();
  await expect(group(page, "Totals")).toContainText("+10%Chest last time: 400 kg");
  await expect(group(page, "Top sets")).toContainText("88 kg × 5 · was 80 kg × 5");
  await button(page, "Done").click();
  await page.getByRole("tab", { name: "History" }).click();
  await expect(entries(page)).toHaveText([/440 kg.*1 PR/, /400 kg/]);
});

test("leaderboard: weeks and units are the viewer's, and it moves when a session ends", async ({
  world,
  openPhone,
}) => {
  world.clock.set("2027-03-30T12:00Z");
  const ada = await world.member("Ada", { timeZone: "Europe/London", unit: "lb" });
  const [ben, cy] = [await world.member("Ben"), await world.member("Cy")];
  const crewId = await world.crew(ada, ben, cy);
  world.clock.set("2027-04-07T12:00Z");
  await addPastSessions(world.db, [
    { crewId, startedAt: Date.parse("2027-04-05T00:55+05:30"), items: [lift(ben, BENCH, 100)] },
  ]);

  const page = await openPhone(ada, `/crews/${crewId}`);
  await expect(page.getByText("Nothing lifted yet")).toBeVisible();
  await button(page, "Previous week").click();
  await expect(group(page, "Rank 1, Ben, 1,102 lb")).toBeVisible();
  await expect(button(page, "Previous week")).toBeDisabled();
  await button(page, "Next week").click();
  await page.getByRole("radio", { name: "Sessions" }).click();

  const session = await startSession(world, crewId, [ben, cy], [BENCH]);
  for (const member of [ben, cy]) await session.log(member);
  await session.end();
  for (const row of [
    "Rank 1, Ben, 1 session",
    "Rank 1, Cy, 1 session",
    "Rank 3, Ada (you), 0 sessions",
  ]) {
    await expect(group(page, row)).toBeVisible();
  }
});
