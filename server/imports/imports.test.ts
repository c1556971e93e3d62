import { accountApi } from "@samebar/core/account/contract";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { MAX_OWN_EXERCISES } from "@samebar/core/exercises/own-exercise";
import { exportApi } from "@samebar/core/export/contract";
import { historyApi } from "@samebar/core/history/contract";
import { importsApi } from "@samebar/core/imports/contract";
import { MAX_FILE_BYTES } from "@samebar/core/imports/limits";
import { areOutdated, isTakenUnasked, proposeOneRepMaxes } from "@samebar/core/imports/proposals";
import { recordsApi } from "@samebar/core/records/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { castMembers, setScene } from "@samebar/dev/testing/access/scene";
import { importHistory, SMALL_EXPORT, strongExport } from "@samebar/dev/testing/imports";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { dumpTables, listTables } from "@samebar/dev/testing/tables";
import { exportFile } from "@samebar/dev/testing/export";
import { useWorld } from "@samebar/dev/testing/use-world";
import { sql } from "drizzle-orm";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { ownExercises } from "../db/tables/exercises";
import { imports } from "../db/tables/imports";

const world = useWorld({ LOG_LEVEL: "silent" });

const [LONG_AGO, MONDAY, FRIDAY] = [
  "2021-06-07 18:00:00",
  "2024-07-01 18:00:12",
  "2024-07-05 18:30:00",
];
const ROWS = [
  [LONG_AGO, "Bench Press (Barbell)", 140, 1],
  [MONDAY, "Bench Press (Barbell)", 120, 1, "W"],
  [MONDAY, "Bench Press (Barbell)", 90, 5],
  [MONDAY, "Bench Press (Barbell)", 90, 5],
  [MONDAY, "Pull Up (Assisted)", 20, 6],
  [MONDAY, "Frog Hop", 0, 80],
];
const text = strongExport(ROWS);

const preview = (member, body = { text }) => member.api(importsApi.preview, { body });
const undo = (member, { id }) => member.api(importsApi.undo, { params: { importId: id } });
const sessionsOf = async (member) => (await member.api(exportApi.sessions, { query: {} })).sessions;
const weightsOf = async (member) =>
  (await sessionsOf(member)).map(({ sets }) => sets.map(({ actualKg }) => actualKg));
const benchOf = async (member) =>
  (await member.api(recordsApi.listLifts)).find(({ exercise }) => exercise.id === BENCH);

async function dumpWithout(...names) {
  const skipped = ["rate_limits", ...names].map((name) => `public.${name}`);
  const tables = (await listTables(world.ctx)).filter(
    (name) => name.startsWith("public.") && !skipped.includes(name),
  );
  return dumpTables(world.ctx, tables);
}

test("a preview stores nothing, and proposes 1RMs from recent working sets", async () => {
  const ada = await world.member("Ada", { timeZone: "Europe/Berlin" });
  const before = await dumpWithout();
  const shown = await preview(ada);

  expect(await dumpWithout()).toEqual(before);
  const period = {
    from: Date.parse("2021-06-07T16:00:00Z"),
    to: Date.parse("2024-07-01T16:00:12Z"),
  };
  expect(shown).toMatchObject({ app: "Strong", workouts: 2, sets: 6, knownSets: 0, period });
  const member = { bodyweightKg: 80, oneRepMaxKg: (id) => (id === BENCH ? 110 : undefined) };
  const proposals = proposeOneRepMaxes(shown.matches, member);
  expect(proposals).toMatchObject([
    { name: "Bench Press (Barbell)", valueKg: 105, replacesKg: 110 },
    { name: "Pull Up (Assisted)", valueKg: 72, replacesKg: null },
  ]);
  expect(proposals.map(isTakenUnasked)).toEqual([false, true]);
  expect([300, 400].map((days) => areOutdated(proposals, period.to + days * DAY))).toEqual([
    false,
    true,
  ]);
});

test("imported workouts are history that can be opened, corrected and repeated, and touch nothing of a crew or plan", async () => {
  const ada = await world.member("Ada");
  const crewId = await world.crew(ada, await world.member("Ben"));
  const before = await dumpWithout();
  const done = await importHistory(world, ada, { text });

  expect(done).toMatchObject({ status: "done", progress: 1, workouts: 2, sets: 6 });
  const after = await dumpWithout();
  expect(after["public.usage"]).toBe(before["public.usage"]);
  expect(after["public.session_totals"]).not.toContain(crewId);
  expect(await benchOf(ada)).toMatchObject({
    oneRepMax: null,
    bestSet: { actualKg: 140 },
    last: { actualKg: 90, reps: [5, 5] },
  });

  const { sessions } = await ada.api(historyApi.list, { query: {} });
  expect(sessions).toMatchObject([{ title: "Evening workout", crewName: null, volumeKg: 900 }, {}]);
  const sessionId = sessions[0].id;
  const { sets } = await ada.api(historyApi.session, { params: { sessionId } });
  expect(sets.sort((a, b) => a.doneAt - b.doneAt)).toMatchObject([
    { warmUp: true, setNo: 1 },
    { warmUp: false, setNo: 1 },
    { warmUp: false, setNo: 2 },
    { exerciseId: "pull-up", actualKg: -20 },
    { actualKg: 0, reps: 80 },
  ]);

  const socket = await ada.connect();
  await socket.send(sessionEvents.setDone, {
    ...sets[1],
    sessionId,
    actualKg: 150,
    editedAt: world.clock.now(),
  });
  await world.finishPendingWork();
  expect(await benchOf(ada)).toMatchObject({ bestSet: { actualKg: 150 } });
  expect(await preview(ada)).toMatchObject({ sets: 0 });

  const { items } = await ada.api(workoutsApi.repeat, { params: { crewId }, body: { sessionId } });
  expect(items.map(({ exercise, sets, reps }) => [exercise.name, sets, reps])).toEqual([
    ["Barbell bench press", 2, 5],
    ["Pull-up", 1, 6],
    ["Frog Hop", 1, 50],
  ]);
});

test("an entered 1RM is replaced only by a member who saw it, and an undo leaves all as it was", async () => {
  const ada = await world.member("Ada");
  await enterOneRepMaxes(ada, { [BENCH]: 110 });
  const before = await dumpWithout("own_exercises");

  for (const [replacesKg, expectedKg] of [
    [null, 110],
    [110, 105],
  ]) {
    const oneRepMaxes = [{ name: "Bench Press (Barbell)", valueKg: 105, replacesKg }];
    const done = await importHistory(world, ada, { text, oneRepMaxes });
    expect((await benchOf(ada)).oneRepMax.valueKg).toBe(expectedKg);
    await undo(ada, done);
    expect(await dumpWithout("own_exercises")).toEqual(before);
    expect(await ada.api(exercisesApi.listOwn)).toEqual([]);
  }
});

test("nothing doubles after a change of time zone, match, language, spelling or a set", async () => {
  const ada = await world.member("Ada", { timeZone: "Europe/Berlin" });
  await importHistory(world, ada, {
    text,
    matches: [{ name: "Frog Hop", exerciseId: "bodyweight-squat" }],
  });
  const before = await sessionsOf(ada);
  await ada.api(accountApi.update, { body: { timeZone: "Asia/Kolkata" } });

  const changed = text
    .replaceAll(MONDAY, "01.07.2024 18:00")
    .replaceAll("Bench Press (Barbell)", "Supino (Barra)")
    .replace(",90,5,", ",92.5,4,");
  expect(await preview(ada, { text: changed })).toMatchObject({
    sets: 0,
    knownSets: 6,
    period: null,
  });
  await importHistory(world, ada, {
    text: changed,
    matches: [{ name: "Frog Hop", exerciseId: null }],
  });
  expect(await sessionsOf(ada)).toEqual(before);

  const later = strongExport([...ROWS, [FRIDAY, "Frog Hop", 0, 60]]);
  expect(await preview(ada, { text: later })).toMatchObject({
    workouts: 1,
    matches: [{ exercise: { id: "bodyweight-squat" } }],
  });
});

test("a later export adds new workouts and the rest of an old one, and each import is undone by itself", async () => {
  const ada = await world.member("Ada");
  const later = strongExport([
    ...ROWS.toSpliced(4, 0, ROWS[2]),
    [FRIDAY, "Squat (Barbell)", 100, 5],
  ]);
  const first = await importHistory(world, ada, { text });
  const second = await importHistory(world, ada, { text: later });
  expect(second.sets).toBe(2);
  expect((await weightsOf(ada)).map(({ length }) => length)).toEqual([1, 6, 1]);

  await undo(ada, second);
  expect(await weightsOf(ada)).toEqual([[140], [120, 90, 90, -20, 0]]);
  await importHistory(world, ada, { text: later });
  await undo(ada, first);
  expect(await weightsOf(ada)).toEqual([[90], [100]]);
  expect(await preview(ada, { text: later })).toMatchObject({ sets: 6, knownSets: 2 });
});

test("an exercise that two imports share goes with the last of them", async () => {
  const ada = await world.member("Ada");
  const first = await importHistory(world, ada, { text });
  const second = await importHistory(world, ada, {
    text: strongExport([[FRIDAY, "Frog Hop", 0, 60]]),
  });

  await undo(ada, first);
  expect(await ada.api(exercisesApi.listOwn)).toMatchObject([{ name: "Frog Hop" }]);
  await undo(ada, second);
  expect(await ada.api(exercisesApi.listOwn)).toEqual([]);
});

test("the same file sent twice at once comes in once", async () => {
  const ada = await world.member("Ada");
  await Promise.allSettled([1, 2].map(() => importHistory(world, ada, { text })));
  expect((await weightsOf(ada)).flat()).toHaveLength(6);
});

test("a member who sends many files at once keeps nobody else from importing", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await world.db.transaction(async (tx) => {
    await tx.execute(sql`lock table own_exercises`);
    const hers = [1, 2, 3].map(() => preview(ada).catch((thrown) => thrown));
    expect(await Promise.race(hers)).toMatchObject({ code: "conflict" });
    expect(await ben.api(importsApi.start, { body: SMALL_EXPORT })).toHaveProperty("id");
  });
  await world.finishPendingWork();
});

test("Samebar's own export adds nothing to its account, and the same sets to another", async () => {
  const { owner } = await setScene(world, await castMembers(world));
  await importHistory(world, owner, {
    text: strongExport([...ROWS, [FRIDAY, "=Squat, deep", 61.2349, 5]]),
  });
  const csvOf = (member) => exportFile(member, "csv", "lb");
  const setsIn = (csv) =>
    Papa.parse(csv, { header: true, skipEmptyLines: true })
      .data.map((row) =>
        JSON.stringify({ ...row, crew: 0, session_id: 0, item_id: 0, exercise_id: 0 }),
      )
      .sort();
  const exported = await csvOf(owner);
  expect(await preview(owner, { text: exported })).toMatchObject({
    app: "Samebar",
    sets: 0,
    knownSets: 10,
  });

  const newcomer = await world.member("Olga again");
  await importHistory(world, newcomer, { text: exported });
  const closed = (csv) => setsIn(csv).map((row) => row.replace(/"session_ended_at".*"split"/, ""));
  expect(closed(await csvOf(newcomer))).toEqual(closed(exported));
  expect(await preview(newcomer, { text: exported })).toMatchObject({ sets: 0 });
  expect(await preview(newcomer)).toMatchObject({ sets: 0 });
});

test("no lift is dropped for the limits on own exercises, items or sets", async () => {
  const ada = await world.member("Ada");
  const traits = {
    ownerId: ada.id,
    primaryMuscle: "back",
    equipment: "cable",
    loading: "single",
    createdAt: 0,
  };
  await world.db
    .insert(ownExercises)
    .values(
      Array.from({ length: MAX_OWN_EXERCISES - 1 }, (_, at) => ({ ...traits, name: `Mine ${at}` })),
    );
  const rows = [
    ...Array.from({ length: 35 }, (_, at) => [MONDAY, `Odd lift ${at}`, 20, 5]),
    ...Array(25).fill([MONDAY, "MINE 7", 20, 5]),
  ];
  await importHistory(world, ada, { text: strongExport(rows) });

  expect((await ada.api(historyApi.list, { query: {} })).sessions).toMatchObject([
    { sets: 60, exerciseCount: 36 },
  ]);
  expect(await ada.api(exercisesApi.listOwn)).toHaveLength(MAX_OWN_EXERCISES);
});

test("an import that fails halfway stores nothing, and can be tried again", async () => {
  const ada = await world.member("Ada");
  const long = strongExport([...Array(400).fill(ROWS[5]), [FRIDAY, "Squat", 100, 77]]);
  const before = await dumpWithout("imports");
  await world.db.execute(sql`alter table set_logs add constraint broken check (reps <> 77)`);
  const failed = await importHistory(world, ada, { text: long });
  await world.db.execute(sql`alter table set_logs drop constraint broken`);

  expect(failed.status).toBe("failed");
  expect(failed.progress).toBeGreaterThan(0);
  expect(await dumpWithout("imports")).toEqual(before);
  await importHistory(world, ada, { text: long });
  expect(await ada.api(importsApi.list)).toMatchObject([{ status: "done", sets: 401 }]);
});

test("an import whose server died is marked as failed, and blocks no other", async () => {
  const ada = await world.member("Ada");
  await world.db
    .insert(imports)
    .values({ userId: ada.id, app: "Hevy", fileName: "lost.csv", createdAt: world.clock.now() });
  await expect(importHistory(world, ada)).rejects.toMatchObject({ code: "conflict" });

  world.clock.advance(2 * MINUTE);
  await world.runTimedWork();
  expect(await ada.api(importsApi.list)).toMatchObject([{ status: "failed" }]);
  expect(await importHistory(world, ada)).toMatchObject({ status: "done" });
});

test("open questions, another's exercise and too large a file are refused, and the future is left out", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await importHistory(world, ben);
  const [{ id: exerciseId }] = await ben.api(exercisesApi.listOwn);
  const refusal = (order) => importHistory(world, ada, order).catch((thrown) => thrown);

  const vague = "Date,Exercise Name,Weight,Reps\n03/04/2024 18:00,Squat,225,5";
  expect((await refusal({ text: vague })).fields).toHaveProperty("unit");
  expect((await refusal({ text: vague, unit: "lb" })).fields).toHaveProperty("dateOrder");
  expect((await refusal({ matches: [{ name: "Sled Push", exerciseId }] })).code).toBe("not_found");
  expect((await refusal({ text: SMALL_EXPORT.text.padEnd(MAX_FILE_BYTES + 1) })).code).toBe(
    "too_large",
  );
  expect(await ada.api(importsApi.list)).toEqual([]);

  expect(
    await preview(ada, { text: strongExport([["2062-01-01 10:00:00", "Squat", 60, 5]]) }),
  ).toMatchObject({
    sets: 0,
    leftOut: [{ reason: "future", lines: [2] }],
  });
  await importHistory(world, ada, { text: vague, unit: "lb", dateOrder: "month-first" });
  expect(await sessionsOf(ada)).toMatchObject([
    { date: "2024-03-04", sets: [{ actualKg: 102.0583 }] },
  ]);
});
