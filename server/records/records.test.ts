import { accountApi } from "@samebar/core/account/contract";
import { topicsChanged } from "@samebar/core/contract/event";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { DAY } from "@samebar/core/time/durations";
import { BENCH, benchCrew, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { addPastLifting } from "@samebar/dev/testing/past-lifting";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { describe, expect, test } from "vitest";
import { weighIns } from "../db/tables/records";

const world = useWorld();
const params = { exerciseId: BENCH };

describe("the strength profile", () => {
  test("takes known and estimated 1RMs, and lets one be removed", async () => {
    const ada = await world.member("Ada");
    const lifts = [
      { exerciseId: BENCH, actualKg: 100, reps: 1 },
      { exerciseId: "pull-up", actualKg: 20, reps: 5 },
    ];
    await ada.api(recordsApi.enterOneRepMaxes, { body: { lifts } });
    expect(await ada.api(recordsApi.listLifts)).toMatchObject([
      { oneRepMax: { valueKg: 100, source: "entered" } },
      { oneRepMax: { valueKg: 116.6667, source: "estimated", basis: { actualKg: 20, reps: 5 } } },
    ]);

    await ada.api(recordsApi.removeOneRepMax, { params });
    expect(await ada.api(recordsApi.listLifts)).toMatchObject([{ exercise: { id: "pull-up" } }]);
  });

  test.each([0, -20, 501])(
    "refuses %d kg by naming the limit, and stores none of the batch",
    async (kg) => {
      const ada = await world.member("Ada");
      await expect(enterOneRepMaxes(ada, { "barbell-row": 80, [BENCH]: kg })).rejects.toMatchObject(
        {
          code: "invalid",
          fields: { "lifts.1.actualKg": "Enter 1–500 kg." },
        },
      );
      expect(await ada.api(recordsApi.listLifts)).toEqual([]);
    },
  );

  test("does not reveal a stranger's own exercise", async () => {
    const [ada, eve] = [await world.member("Ada"), await world.member("Eve")];
    const { id } = await ada.api(exercisesApi.create, {
      body: { name: "Rehab press", primaryMuscle: "chest", equipment: "cable", loading: "single" },
    });
    const refused = { code: "not_found" };
    await expect(eve.api(recordsApi.getLift, { params: { exerciseId: id } })).rejects.toMatchObject(
      refused,
    );
    await expect(enterOneRepMaxes(eve, { [id]: 50 })).rejects.toMatchObject(refused);
  });
});

test.each([
  ["1RM", (member) => enterOneRepMaxes(member, { [BENCH]: 100 })],
  ["weigh-in", (member) => member.api(recordsApi.addWeighIn, { body: { bodyweightKg: 70 } })],
])("a new %s has a crewmate's Generator fetch its weights again", async (_, change) => {
  const [ada, ben] = (await benchCrew(world, { Ada: null, Ben: 60 })).members;
  const heard = [];
  (await ben.connect()).on(topicsChanged, (topics) => heard.push(...topics));
  await change(ada);
  await expect.poll(() => heard).toEqual(["workouts"]);
});

test("past sets are paged, and the free plan's window limits them and the chart but no best", async () => {
  const ada = await world.member("Ada");
  await addPastLifting(world, ada.id, BENCH, [
    { daysAgo: 100, sets: [...Array(19).fill([100, 1]), [120, 1]] },
    { daysAgo: 1, sets: Array(3).fill([90, 5]) },
  ]);
  const pastSets = (cursor?: string) =>
    ada.api(recordsApi.listPastSets, { params, query: { cursor } });
  const first = await pastSets();
  const second = await pastSets(first.nextCursor);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(23);
  expect([second.items.length, second.nextCursor]).toEqual([3, null]);
  expect(first.items.filter((set) => set.isRecord).map((set) => set.actualKg)).toEqual([90, 120]);

  world.clock.advance(16 * DAY);
  expect((await pastSets()).items).toHaveLength(3);
  expect(await ada.api(recordsApi.getLift, { params })).toMatchObject({
    trend: [{ valueKg: 105 }],
    hasLockedHistory: true,
    bests: { weight: { actualKg: 120 } },
    byReps: [
      { reps: 1, actualKg: 120 },
      { reps: 5, actualKg: 90 },
    ],
  });
});

test("two sessions of misses bring the offer of a cut, which is taken once and by its owner", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60 });
  const [ada, ben] = [members[0], members[1]];
  const missReps = async () => {
    const session = await startSession(world, crewId, members, [BENCH]);
    await session.log(ada, { reps: 3 });
    await session.end();
    return { params: { ...params, sessionId: session.id } };
  };
  expect(await ada.api(recordsApi.listOffers, await missReps())).toEqual([]);

  const second = await missReps();
  expect(await ada.api(recordsApi.listOffers, second)).toMatchObject([
    { direction: "cut", offeredKg: 90 },
  ]);
  await expect(ben.api(recordsApi.takeOffer, second)).rejects.toMatchObject({ code: "not_found" });
  await ada.api(recordsApi.takeOffer, second);
  await ada.api(recordsApi.takeOffer, second);
  expect(await ada.api(recordsApi.listLifts)).toMatchObject([
    { oneRepMax: { valueKg: 90, source: "progression" }, toBeatKg: { weight: 100 } },
  ]);
});

test("a note is its writer's alone, and an empty one is removed", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const save = (text: string) => ada.api(recordsApi.saveNote, { params, body: { text } });
  await save("Seat at 3");
  await save(" Seat at 4 ");
  await expect(save("x".repeat(301))).rejects.toThrow("Use at most 300 characters.");
  expect(await ada.api(recordsApi.listNotes)).toEqual([{ ...params, text: "Seat at 4" }]);
  expect(await ben.api(recordsApi.listNotes)).toEqual([]);
  await save("");
  expect(await ada.api(recordsApi.listNotes)).toEqual([]);
});

describe("weigh-ins", () => {
  test("keep the member's bodyweight current, and one soon after another corrects it", async () => {
    const ada = await world.member("Ada");
    const weighIn = (bodyweightKg: number) =>
      ada.api(recordsApi.addWeighIn, { body: { bodyweightKg } });
    await weighIn(82);
    world.clock.advance(DAY);
    await weighIn(181);
    await weighIn(81);
    const logged = await ada.api(recordsApi.listWeighIns);
    expect(logged.map(({ valueKg }) => valueKg)).toEqual([82, 81]);
    expect((await ada.api(accountApi.me)).bodyweightKg).toBe(81);

    const remove = (index: number) => ada.api(recordsApi.removeWeighIn, { params: logged[index] });
    await remove(1);
    await expect(remove(0)).rejects.toThrow("your only weigh-in");
    expect((await ada.api(accountApi.me)).bodyweightKg).toBe(82);
  });

  test("of ten years come as a hundred points, from the first to the latest", async () => {
    const ada = await world.member("Ada");
    const days = Array.from({ length: 3650 }, (_, day) => ({ at: (day + 1) * DAY, valueKg: 80 }));
    await world.db.insert(weighIns).values(days.map((day) => ({ ...day, userId: ada.id })));
    const points = await ada.api(recordsApi.listWeighIns);
    expect([points.length, points[0], points.at(-1)]).toEqual([100, days[0], days.at(-1)]);
  });
});
