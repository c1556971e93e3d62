import { readFileSync } from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { isRefusal } from "../../contract/refusal";
import { MINUTE } from "../../time/durations";
import { tally } from "../tally";
import { readDuration, readTime } from "./dates";
import { readLog } from "./read-log";

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}.csv`, import.meta.url), "utf8");
const strong = (...rows) => ["Date;Exercise Name;Weight;Reps", ...rows].join("\n");
const setsOf = (log) => log.workouts.flatMap(({ sets }) => sets);
const startsOf = (log) =>
  log.workouts.map(({ start }) => new Date(start.at).toISOString().slice(0, 16));

test.each([
  ["strong-warmups-rest-timers", 2, 7, 3, 4865, undefined],
  ["strong-german", 2, 4, 0, 1477.5, undefined],
  ["strong-french", 2, 7, 0, 4444, undefined],
  ["strong-semicolon-unit-column", 2, 6, 0, 5375, "lb"],
  ["strong-no-duration", 2, 7, 0, 1838, undefined],
  ["strong-old-unit-header", 2, 7, 0, 2212.5, "kg"],
  ["hevy-lb", 2, 8, 2, 6010, "lb"],
  ["hevy-kg-portuguese", 3, 8, 2, 2586.5, "kg"],
  ["fitnotes-lb", 2, 8, 0, 6180, "lb"],
  ["fitnotes-unit-column", 2, 8, 0, 2811, "kg"],
])(
  "%s reads the same before and after a spreadsheet",
  async (name, workouts, sets, warmups, volume, unit) => {
    const log = await readLog(fixture(name));
    expect(tally(log)).toMatchObject({ workouts, sets, warmups, volume });
    expect(log.questions.unit ? undefined : tally(log).unit).toBe(unit);

    const { data } = Papa.parse(fixture(name).trim());
    const width = Math.max(...data.map((row) => row.length));
    const saved = [["My training"], [], ...data, []].map((row) =>
      Array.from({ length: width }, (_, at) => (row[at] ?? "").replace(/^(\d+)\.(\d+)$/, "$1,$2")),
    );
    const resaved = await readLog(Papa.unparse(saved, { delimiter: ";" }));
    expect(tally(resaved)).toEqual(tally(log));
    expect(startsOf(resaved)).toEqual(startsOf(log));
  },
);

test("columns are found by their headers, in any order", async () => {
  const reversed = Papa.parse(fixture("hevy-lb")).data.map((row) => row.reverse());
  expect(await readLog(Papa.unparse(reversed))).toEqual(await readLog(fixture("hevy-lb")));
});

test("FitNotes' unquoted comma stays in the name, and of two weights the typed one is taken", async () => {
  const names = setsOf(await readLog(fixture("fitnotes-unit-column"))).map(
    (set) => set.exercise.name,
  );
  expect(names).toContain("Cable Fly (Low, One Arm)");
  const dateLast =
    "Reps,Weight,Weight Unit,Category,Exercise,Date\n12,8.5,ｋｇｓ,Chest,Fly, Low,2026-01-05";
  expect(setsOf(await readLog(dateLast))).toMatchObject([
    { exercise: { name: "Fly, Low" }, unit: "kg" },
  ]);
  const both =
    "Date,Exercise,Category,Weight (kg),Weight (lbs),Reps\n2026-01-05,Squat,Legs,61.23,135.00,5";
  expect(setsOf(await readLog(both))).toMatchObject([{ weight: 135, unit: "lb" }]);
});

test.each([
  "2026-03-31 18:05:00",
  "2026-03-31T18:05",
  "2026/03/31 18:05",
  "31.03.2026 18:05",
  "31/03/26 6:05 PM",
  "31 Mar 2026, 18:05",
  "Tuesday, March 31, 2026 at 6:05 p.m.",
  "mar., 31 de marzo de 2026, 18:05",
  "31 März 2026, 18:05",
  "31 мар. 2026, 18:05",
  "31 3月 2026, 18:05",
  "2026年3月31日 18:05",
  "2026-03-31T20:05:00+02:00",
  "46112,753472",
])("%s is 31 March 2026 at 18:05", (cell) => {
  expect(readTime(cell, "day-first")?.at).toBe(Date.UTC(2026, 2, 31, 18, 5));
});

test.each(["", "Total", "2026-02-30", "2026-03-31 25:00", "0001-01-01", "12 Xyz 2026"])(
  "%j is no date",
  (cell) => {
    expect(readTime(cell, "day-first")).toBeUndefined();
  },
);

test("dates that read both ways are a question, unless another date settles it", async () => {
  const unclear = strong("03/04/2026 18:00;Squat;100;5");
  expect((await readLog(unclear)).questions.dateOrder).toBe("03/04/2026 18:00");
  expect(startsOf(await readLog(unclear, { dateOrder: "month-first" }))).toEqual([
    "2026-03-04T18:00",
  ]);

  const settled = await readLog(`${unclear}\n03/13/2026 18:00;Squat;100;5`);
  expect(settled.questions.dateOrder).toBeUndefined();
  expect(startsOf(settled)).toEqual(["2026-03-04T18:00", "2026-03-13T18:00"]);

  const mixed = strong("13/03/2026;Squat;100;5", "03/14/2026;Squat;100;5");
  await expect(readLog(mixed)).rejects.toThrow(/line 2 has the day first.*line 3 the month/);
});

test("a unit after a weight is that weight's", async () => {
  const log = await readLog(strong("2026-01-05;Squat;62,5 kg;5", "2026-01-05;Squat;135lbs;5"));
  expect(setsOf(log)).toMatchObject([
    { weight: 62.5, unit: "kg" },
    { weight: 135, unit: "lb" },
  ]);
  expect(log.questions.unit).toBeUndefined();
});

test("a weight with three digits after its mark goes by the file's other weights", async () => {
  const weightBeside = async (other) =>
    setsOf(await readLog(strong("2026-01-05;Leg Press;1,025;5", `2026-01-05;Curl;${other};5`)))[0]
      .weight;
  expect(await weightBeside("22.5")).toBe(1025);
  expect(await weightBeside("22,5")).toBe(1.025);
  await expect(weightBeside("20")).rejects.toThrow("“1,025” on line 2");
});

test("durations are read, cross midnight, and are unknown for a workout left running", async () => {
  expect(["1h 7min", "67m", "1:07:00", "4020"].map(readDuration)).toEqual(
    Array(4).fill(67 * MINUTE),
  );
  const minutesIn = async (name) =>
    (await readLog(fixture(name))).workouts.map(({ durationMs }) => durationMs / MINUTE);
  expect(await minutesIn("hevy-lb")).toEqual([65, 53]);
  expect(await minutesIn("strong-warmups-rest-timers")).toEqual([64, 0]);
});

test("every row is a set or is left out for a reason", async () => {
  expect((await readLog(fixture("strong-warmups-rest-timers"))).leftOut).toEqual([
    { reason: "rest", rows: 4, lines: [5, 7, 9, 12] },
    { reason: "empty", rows: 1, lines: [14] },
    { reason: "timed", rows: 1, lines: [15] },
  ]);
  const lifts = [
    "Push Up;;120",
    "Leg Press;620;5",
    "Pull Up;-20;5",
    "Squat;99999;5",
    "Squat;-20;5",
    "Squat;60;2.5",
    "Squat;#REF!;5",
    ";60;5",
  ];
  const log = await readLog(
    strong(...lifts.map((lift) => `2026-01-05;${lift}`), "Total;All;700;9"),
    { unit: "kg" },
  );
  expect(setsOf(log).map(({ weight, reps }) => [weight, reps])).toEqual([
    [0, 120],
    [620, 5],
    [-20, 5],
  ]);
  expect(log.leftOut).toEqual([
    { reason: "impossible", rows: 3, lines: [5, 6, 7] },
    { reason: "unreadable", rows: 3, lines: [8, 9, 10] },
  ]);
});

test.each([
  ["", "This file is empty."],
  [
    "Date,Payee,Amount\n2026-01-05,Gym,30",
    "CSV export of your workouts from Strong, Hevy, FitNotes",
  ],
  ["Date,Exercise Name,Weight\n2026-01-05,Squat,100", "no “Reps” column"],
  [strong(), "no workouts"],
  [strong("last Monday;Squat;100;5"), "“last Monday” on line 2"],
  ["PK\u0003\u0004\0\uFFFD", "isn't UTF-8"],
  [strong(...Array(2001).fill("2026-01-05;Squat;100;5")), "2,000 sets in one workout"],
])("a file that can't be imported says why (%#)", async (text, cause) => {
  await expect(readLog(text)).rejects.toThrow(cause);
});

test("a damaged file is read or refused, and never crashes the reader", async () => {
  const text = fixture("hevy-lb");
  const damage = fc.tuple(
    fc.nat(text.length),
    fc.nat(40),
    fc.string({ unit: fc.constantFrom(...'",;\n-9:e ') }),
  );
  await fc.assert(
    fc.asyncProperty(damage, async ([at, cut, inserted]) => {
      const damaged = text.slice(0, at) + inserted + text.slice(at + cut);
      const sound = (log) => Number.isFinite(tally(log).volume);
      expect(await readLog(damaged).then(sound, (thrown) => isRefusal(thrown))).toBe(true);
    }),
    { seed: 10, numRuns: 150 },
  );
});
