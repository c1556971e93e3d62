import { accountApi } from "@samebar/core/account/contract";
import { topicsChanged } from "@samebar/core/contract/event";
import { usualRack } from "@samebar/core/weights/rack";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";
import { listWeighIns } from "../records/weigh-ins";
import { readMe } from "./me";

const world = useWorld();

const update = (member, body) => member.api(accountApi.update, { body });

test("setting up stores the profile, its search key and a first weigh-in", async () => {
  const newcomer = await world.member("", { hasProfile: false });
  const profile = { ...usualRack("lb"), bodyweightKg: 81.6466, goal: "endurance", daysPerWeek: 7 };
  await newcomer.api(accountApi.setUp, { body: { ...profile, name: "  Zoë   Ørsted " } });

  expect(await readMe(world.db, newcomer.id)).toMatchObject({
    ...profile,
    hasProfile: true,
    name: "Zoë Ørsted",
    nameKey: "zoe orsted",
  });
  expect(await listWeighIns(world.db, newcomer.id)).toMatchObject([{ valueKg: 81.6466 }]);
});

test("a change touches only what it names, and never the address", async () => {
  const ada = await world.member("Ada");
  await update(ada, { email: "other@example.com", hasProfile: false });
  await update(ada, { recapOptIn: true, timeZone: "Asia/Calcutta" });
  expect(await ada.api(accountApi.me)).toEqual({
    ...ada.me,
    recapOptIn: true,
    timeZone: "Asia/Calcutta",
  });
  expect(await readMe(world.db, ada.id)).toHaveProperty("nameKey", "ada");
});

test.each([
  ["name", " ", "Fill this in."],
  ["name", "x".repeat(31), "Use 1–30 characters."],
  ["bodyweightKg", 29.9, "Enter 30–300 kg."],
  ["bodyweightKg", 300.1, "Enter 30–300 kg."],
  ["daysPerWeek", 8, "Choose 1–7 days."],
  ["barKg", 0, "Enter 5–35 kg."],
  ["timeZone", "Mars/Olympus", "Give a time zone such as Europe/Berlin."],
  ["timeZone", "+05:30", "Give a time zone such as Europe/Berlin."],
])("%s of %j is refused beside its field", async (field, value, message) => {
  await expect(update(await world.member("Ada"), { [field]: value })).rejects.toMatchObject({
    code: "invalid",
    fields: { [field]: message },
  });
});

test("crewmates get a new name and rack at once, also in the middle of a session", async () => {
  const [ada, bo] = [await world.member("Ada"), await world.member("Bo")];
  const session = await startSession(world, await world.crew(ada, bo), [ada, bo]);
  const stale = [];
  (await session.socketOf(bo)).on(topicsChanged, (topics) => stale.push(...topics));

  await update(ada, { name: "Ada L.", ...usualRack("lb") });

  await expect.poll(() => stale).toContain("crews");
  expect((await session.state(bo)).members).toContainEqual(
    expect.objectContaining({ name: "Ada L.", rack: usualRack("lb") }),
  );
});
