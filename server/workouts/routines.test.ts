import { randomUUID } from "node:crypto";
import { sessionsApi } from "@samebar/core/session/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { DAY } from "@samebar/core/time/durations";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { MAX_WORKOUT_ITEMS } from "@samebar/core/workouts/workout";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { driveSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import {
  exerciseIdsOf,
  itemAt,
  makeWorkout,
  plannedItem,
  type ItemSketch,
} from "@samebar/dev/testing/workouts";
import type { Member } from "@samebar/dev/testing/world";
import { expect, test } from "vitest";

const world = useWorld();
const NOT_FOUND = { code: "not_found" };

async function drafted(items: ItemSketch[] = [BENCH, "barbell-row"]) {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const crewId = await world.crew(ada, ben);
  const workout = await makeWorkout(ada, crewId, items);
  const itemIds = workout.items.map(({ id }) => id) as [string, string];
  return { ada, ben, crewId, itemIds, params: { workoutId: workout.id } };
}

const save = (member: Member, workoutId: string, name: string) =>
  member.api(workoutsApi.save, { params: { workoutId }, body: { name } });

const put = (member: Member, workoutId: string, itemId: string, item: ItemSketch) =>
  member.api(workoutsApi.putItem, { params: { workoutId, itemId }, body: plannedItem(item) });

test("a draft is its maker's alone, and a routine is the whole crew's and nobody else's", async () => {
  const { ada, ben, crewId, params, itemIds } = await drafted();
  const listFor = (member: Member) => member.api(workoutsApi.list, { params: { crewId } });
  expect((await listFor(ada)).draft?.title).toBe("Chest & Back");
  expect(await listFor(ben)).toEqual({ routines: [], draft: null });
  await expect(ben.api(workoutsApi.get, { params })).rejects.toMatchObject(NOT_FOUND);

  await save(ada, params.workoutId, "  Monday   heavy ");

  expect((await listFor(ben)).routines).toEqual([
    {
      id: params.workoutId,
      title: "Monday heavy",
      exerciseNames: ["Barbell bench press", "Barbell row"],
    },
  ]);
  const eve = await world.member("Eve");
  await expect(listFor(eve)).rejects.toMatchObject(NOT_FOUND);
  await expect(eve.api(workoutsApi.get, { params })).rejects.toMatchObject(NOT_FOUND);
  await expect(put(eve, params.workoutId, itemIds[0], "crunch")).rejects.toMatchObject(NOT_FOUND);
});

test("a routine's weights are always today's", async () => {
  const { ada, ben, params } = await drafted();
  await save(ada, params.workoutId, "Monday");
  const bensBench = async () =>
    (await ada.api(workoutsApi.get, { params })).items[0].targetsKg[ben.id];
  expect(await bensBench()).toBeNull();
  await enterOneRepMaxes(ben, { [BENCH]: 80 });
  expect(await bensBench()).toBe(60);
});

test("two routines of a crew can't share a name, even when saved at once", async () => {
  const { ada, ben, crewId, params } = await drafted();
  const other = await makeWorkout(ben, crewId);
  const outcomes = await Promise.allSettled([
    save(ada, params.workoutId, "Monday"),
    save(ben, other.id, "MONDAY"),
  ]);
  expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { fields: { name: "Your crew already has a routine of that name." } } },
  ]);
});

test("items are added once, changed in place, reordered and removed", async () => {
  const { ada, params, itemIds } = await drafted();
  const [bench, row] = itemIds;
  const curl = randomUUID();
  await put(ada, params.workoutId, curl, "barbell-curl");
  await put(ada, params.workoutId, curl, "barbell-curl");
  await put(ada, params.workoutId, row, { exerciseId: "pull-up", sets: 5 });
  // Sent by a phone that has not yet heard of the curl.
  await ada.api(workoutsApi.reorder, { params, body: { itemIds: [row, bench] } });
  expect(exerciseIdsOf(await ada.api(workoutsApi.get, { params }))).toEqual([
    "pull-up",
    BENCH,
    "barbell-curl",
  ]);

  await ada.api(workoutsApi.removeItem, { params: { ...params, itemId: bench } });
  expect(await ada.api(workoutsApi.get, { params })).toMatchObject({
    muscleGroups: ["back", "biceps"],
    items: [{ id: row, sets: 5 }, { id: curl }],
  });
});

test("an item of another workout can't be reached through one's own", async () => {
  const [theirs, mine] = [await drafted(), await drafted()];
  const [itemId] = theirs.itemIds;
  await expect(put(mine.ada, mine.params.workoutId, itemId, "crunch")).rejects.toMatchObject({
    code: "conflict",
  });
  await mine.ada.api(workoutsApi.removeItem, { params: { ...mine.params, itemId } });
  const untouched = await theirs.ada.api(workoutsApi.get, { params: theirs.params });
  expect(exerciseIdsOf(untouched)).toEqual([BENCH, "barbell-row"]);
});

test("a full workout can still be edited, but not added to", async () => {
  const { ada, params, itemIds } = await drafted(Array(MAX_WORKOUT_ITEMS).fill(BENCH));
  await put(ada, params.workoutId, itemIds[0], "crunch");
  await expect(put(ada, params.workoutId, randomUUID(), "crunch")).rejects.toThrow(
    "30 exercises at most",
  );
  await expect(put(ada, params.workoutId, itemIds[0], "moon-press")).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test("a session and the routine it came from never alter each other", async () => {
  const { ada, ben, crewId, params, itemIds } = await drafted();
  await save(ada, params.workoutId, "Monday");
  const { sessionId } = await ben.api(sessionsApi.openLobby, {
    params: { crewId },
    body: { ...params, attendeeIds: [ada.id] },
  });
  const session = driveSession(world, sessionId, ben);
  const copy = await session.state();

  await session.send(ben, sessionEvents.swap, {
    itemId: itemAt(copy, 1).id,
    exerciseId: "pull-up",
  });
  expect(exerciseIdsOf(await ada.api(workoutsApi.get, { params }))).toEqual([BENCH, "barbell-row"]);

  await put(ada, params.workoutId, itemIds[0], "push-up");
  await ada.api(workoutsApi.remove, { params });
  await expect(put(ben, copy.workoutId, itemAt(copy, 0).id, "crunch")).rejects.toMatchObject(
    NOT_FOUND,
  );
  expect(exerciseIdsOf(await session.state())).toEqual([BENCH, "pull-up"]);
});

test("a draft is swept after a week, and a routine stays", async () => {
  const { ada, crewId, params } = await drafted();
  await save(ada, (await makeWorkout(ada, crewId)).id, "Monday");
  world.clock.advance(6 * DAY);
  await world.runTimedWork();
  await expect(ada.api(workoutsApi.get, { params })).resolves.toMatchObject({ name: null });

  world.clock.advance(2 * DAY);
  await world.runTimedWork();
  await expect(ada.api(workoutsApi.get, { params })).rejects.toMatchObject(NOT_FOUND);
  expect(await ada.api(workoutsApi.list, { params: { crewId } })).toMatchObject({
    routines: [{ title: "Monday" }],
    draft: null,
  });
});
