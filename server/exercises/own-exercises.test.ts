import { deletionApi } from "@samebar/core/deletion/contract";
import { exercisesApi } from "@samebar/core/exercises/contract";
import type { NewExercise } from "@samebar/core/exercises/own-exercise";
import { recordsApi } from "@samebar/core/records/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { itemAt, makeWorkout, plannedItem } from "@samebar/dev/testing/workouts";
import type { Member } from "@samebar/dev/testing/world";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { users } from "../db/tables/account";
import { findExercise } from "./lookup";
import { eraseOrphanedExercises } from "./own-exercises";

const world = useWorld();
const NOT_FOUND = { code: "not_found" };

const create = (member: Member, name: string, details?: Partial<NewExercise>) =>
  member.api(exercisesApi.create, {
    body: { name, primaryMuscle: "quads", equipment: "machine", loading: "single", ...details },
  });

test("a member's exercise is theirs alone to see, change and use", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const crewId = await world.crew(ada, ben);
  const { id } = await create(ada, "Pendulum squat");
  const change = {
    params: { exerciseId: id },
    body: { name: "Belt squat", primaryMuscle: "glutes" as const },
  };

  expect(await ben.api(exercisesApi.listOwn)).toEqual([]);
  await expect(ben.api(exercisesApi.update, change)).rejects.toMatchObject(NOT_FOUND);
  await expect(ben.api(exercisesApi.archive, { params: change.params })).rejects.toMatchObject(
    NOT_FOUND,
  );
  await expect(makeWorkout(ben, crewId, [id])).rejects.toMatchObject(NOT_FOUND);

  await ada.api(exercisesApi.update, change);
  expect(await ada.api(exercisesApi.listOwn)).toMatchObject([{ id, ...change.body }]);
});

test("once in a routine it serves the crew, even after its owner removes it or is gone", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const [shared, unused] = [await create(ada, "Pendulum squat"), await create(ada, "Belt squat")];
  const routine = await makeWorkout(ada, await world.crew(ben, ada), [shared.id]);
  const params = { workoutId: routine.id };
  await ada.api(workoutsApi.save, { params, body: { name: "Legs" } });
  await ada.api(exercisesApi.archive, { params: { exerciseId: shared.id } });
  expect(await ada.api(exercisesApi.listOwn)).toEqual([unused]);

  await world.db.delete(users).where(eq(users.id, ada.id));
  await eraseOrphanedExercises(world.db);

  await ben.api(workoutsApi.putItem, {
    params: { ...params, itemId: itemAt(routine, 0).id },
    body: plannedItem({ exerciseId: shared.id, sets: 4 }),
  });
  expect((await ben.api(workoutsApi.get, { params })).items).toMatchObject([
    { exercise: shared, sets: 4 },
  ]);
  expect(await findExercise(world.db, unused.id)).toMatchObject({ name: "Removed exercise" });
});

test("a session outlives the owner of an exercise that it swapped away, and takes a late set of it", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const { id } = await create(ada, "Pendulum squat");
  const session = await startSession(world, await world.crew(ada, ben), [ada, ben], [id]);
  const itemId = itemAt(await session.state(), 0).id;
  await session.send(ada, sessionEvents.swap, { itemId, exerciseId: "barbell-back-squat" });
  await ada.api(deletionApi.deleteAccount);
  await world.finishPendingWork();

  await session.log(ben, { exerciseId: id, actualKg: 90 });
  await world.finishPendingWork();
  expect(await ben.api(recordsApi.listLifts)).toMatchObject([
    { exercise: { id, name: "Removed exercise" }, bestSet: { actualKg: 90 } },
  ]);
});

test("a name that is taken, blank or too long, or an impossible loading, is refused beside its field", async () => {
  const ada = await world.member("Ada");
  const first = await create(ada, "Pendulum squat");
  for (const name of [" pendulum  SQUAT", "Pull up", "   ", "x".repeat(81), "a\u0000b"]) {
    await expect(create(ada, name), name).rejects.toMatchObject({
      fields: { name: expect.any(String) },
    });
  }
  await expect(create(ada, "Sled push", { loading: "bar" })).rejects.toMatchObject({
    fields: { loading: expect.any(String) },
  });

  await ada.api(exercisesApi.archive, { params: { exerciseId: first.id } });
  await expect(create(ada, "Pendulum squat")).resolves.toMatchObject({ name: "Pendulum squat" });
});
