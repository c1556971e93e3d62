import { randomUUID } from "node:crypto";
import { crewsApi } from "@samebar/core/crews/contract";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { notificationsApi } from "@samebar/core/notifications/contract";
import { DAY } from "@samebar/core/time/durations";
import { toKg } from "@samebar/core/weights/units";
import { castMembers, PRIVATE, setScene } from "@samebar/dev/testing/access/scene";
import { BENCH } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { exportFile } from "@samebar/dev/testing/export";
import { useWorld } from "@samebar/dev/testing/use-world";
import { getTableName } from "drizzle-orm";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { sessionMembers, sessions, setLogs } from "../db/tables/session";
import { sha256 } from "../secrets";
import { insertWorkout } from "../workouts/store";
import { SECTIONS } from "./sections";
import { SESSION_TABLES, SESSIONS_PER_PAGE } from "./sessions";

const world = useWorld();

const LEFT_OUT = {
  session_totals: "sums of the exported sets",
  exercise_totals: "sums of the exported sets",
  imported_workouts: "marks by which the exported sets are recognised in a later file",
};

const csvOf = async (member) =>
  Papa.parse(await exportFile(member, "csv"), { header: true, skipEmptyLines: true }).data;

test("every table that refers to members, directly or not, is exported or left out for a reason", async () => {
  const { rows } = await world.ctx.pool.query(`
    with recursive referring(name) as (
      select 'users'::regclass
      union select conrelid::regclass from pg_constraint join referring on confrelid = name
    ) select name::text from referring`);
  const inExport = [
    ...SESSION_TABLES,
    ...Object.values(SECTIONS).flatMap(({ tables }) => tables),
  ].map(getTableName);
  expect(new Set([...inExport, ...Object.keys(LEFT_OUT)])).toEqual(
    new Set(rows.map(({ name }) => name)),
  );
});

test("the JSON is complete on the free plan, and holds no secret and nobody else's sets", async () => {
  world.clock.set("2027-03-01T10:00:00Z");
  const { owner, member } = await setScene(world, await castMembers(world));
  await owner.api(notificationsApi.register, { body: { token: "push-to-olga" } });
  world.clock.advance(60 * DAY);
  const text = await exportFile(owner, "json");

  expect(JSON.parse(text)).toMatchObject({
    format: "samebar-export",
    version: 1,
    account: {
      email: PRIVATE.email,
      name: "Olga Quist",
      createdAt: expect.stringMatching(/^2027-03-01T10:.*Z$/),
    },
    plan: { entitlement: { plan: "free" } },
    crews: [{ name: "Iron Circle", owned: true }],
    pushTokens: [{ token: "push-to-olga" }],
    passkeys: [{ name: "Olga Quist's phone" }],
    exerciseNotes: [{ exerciseId: BENCH, text: PRIVATE.note }],
    weighIns: [{ valueKg: PRIVATE.bodyweightKg }],
    ownExercises: [{ name: "Olga Quist press" }],
    personalRecords: expect.arrayContaining([
      expect.objectContaining({ valueKg: PRIVATE.pullUpLoadKg }),
    ]),
    workouts: expect.arrayContaining([expect.objectContaining({ name: "Monday" })]),
    sessions: [
      {
        status: "ended",
        hosted: true,
        sets: [{ heartRate: PRIVATE.heartRate }, { heartRate: PRIVATE.heartRate }],
      },
      { sets: [{ exerciseId: BENCH, actualKg: 105, reps: 5, editedAt: null }] },
    ],
    exercises: expect.arrayContaining([
      expect.objectContaining({ id: BENCH, name: "Barbell bench press" }),
    ]),
  });
  for (const absent of [sha256(owner.token), member.id]) expect(text).not.toContain(absent);
});

test("the CSV gives sets in the member's unit and day, exactly, and formulas as text", async () => {
  world.clock.freeze("2027-06-07T02:30:00.250Z");
  const ada = await world.member("Ada", { unit: "lb", timeZone: "America/Chicago" });
  const bo = await world.member("Bo");
  const crewId = await world.crew(ada, bo);
  await ada.api(crewsApi.rename, { params: { crewId }, body: { name: "'@Zoë" } });
  const own = await ada.api(exercisesApi.create, {
    body: { name: '=SUM(1,"2")', primaryMuscle: "chest", equipment: "machine", loading: "single" },
  });
  const session = await startSession(world, crewId, [ada, bo], [own.id, "pull-up"]);
  await session.log(ada, { actualKg: toKg(225, "lb"), warmUp: true, rpe: 7.5 });
  await session.undo(ada, await session.log(ada));
  world.clock.advance(1000);
  await session.log(ada, { item: 1, actualKg: toKg(-40, "lb") });

  expect(await csvOf(ada)).toMatchObject([
    {
      date: "2027-06-06",
      crew: "''@Zoë",
      exercise: `'=SUM(1,"2")`,
      exercise_id: own.id,
      warm_up: "true",
      weight: "225",
      unit: "lb",
      weight_kg: "102.0583",
      reps: "5",
      rpe: "7.5",
      done_at: "2027-06-07T02:30:00.251Z",
    },
    { exercise: "Pull-up", warm_up: "false", weight: "-40", rpe: "" },
  ]);
});

test.each([0, SESSIONS_PER_PAGE, 2 * SESSIONS_PER_PAGE + 1])(
  "each of %i sessions that began together is exported once",
  async (count) => {
    const ada = await world.member("Ada");
    const workoutId = await insertWorkout(
      world.db,
      { split: "push", muscleGroups: [], equipment: [], createdAt: 0 },
      [],
    );
    const ids = Array.from({ length: count }, () => randomUUID()).sort();
    const insert = (table, row) =>
      count &&
      world.db
        .insert(table)
        .values(ids.map((id) => ({ id, sessionId: id, userId: ada.id, ...row })));
    await insert(sessions, { workoutId, status: "ended", startedAt: DAY });
    await insert(sessionMembers, { presence: "left", joinedAt: DAY });
    await insert(setLogs, {
      itemId: randomUUID(),
      setNo: 1,
      exerciseId: BENCH,
      actualKg: 60,
      reps: 5,
      doneAt: DAY,
      settled: true,
    });

    expect((await csvOf(ada)).map((line) => line.session_id)).toEqual(ids);
    expect(JSON.parse(await exportFile(ada, "json")).sessions.map(({ id }) => id)).toEqual(ids);
  },
);
