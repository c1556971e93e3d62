import { randomUUID } from "node:crypto";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import { setMark, type Addition } from "@samebar/core/imports/additions";
import { asWorkout } from "@samebar/core/imports/as-workout";
import { eq } from "drizzle-orm";
import { readMe } from "../account/me";
import { onlyRow, type Db } from "../db/database";
import { insertMany } from "../db/insert-many";
import { importedWorkouts } from "../db/tables/imports";
import { sessionMembers, sessions, setLogs } from "../db/tables/session";
import { workoutItems, workouts } from "../db/tables/workouts";
import { listWeighIns } from "../records/weigh-ins";
import { gentlePace } from "./pace";

const SETS_PER_BATCH = 100;

interface Destination {
  importId: string;
  userId: string;
  /** By the file's names. */
  exercises: Map<string, Exercise>;
}

interface Place extends Destination {
  sessionId: string;
  workoutId: string;
  bodyweightKg: number;
}

function rowsOf(addition: Addition, place: Place) {
  const { importId, userId, sessionId, workoutId } = place;
  const { key, title, startedAt, durationMs, unfinished, continues } = addition;
  const { items: planned, ...workout } = asWorkout(addition, (name) => {
    const exercise = place.exercises.get(name);
    if (!exercise) throw new Error("A set's name was never matched");
    return exercise;
  });
  const items = planned.map((item) => ({ ...item, id: randomUUID() }));
  const status = unfinished ? ("abandoned" as const) : ("ended" as const);
  const endedAt = startedAt + durationMs;
  return {
    isNew: !continues,
    workout: { ...workout, id: workoutId, name: title || null, createdAt: startedAt },
    session: { id: sessionId, workoutId, importId, hostId: userId, status, startedAt, endedAt },
    member: { sessionId, userId, presence: "present" as const, joinedAt: startedAt },
    source: {
      importId,
      sessionId,
      key,
      setMarks: addition.sets.map(setMark),
      itemIds: items.map(({ id }) => id),
    },
    items: items.map(({ id, plan }, index) => ({
      ...plan,
      id,
      workoutId,
      position: (continues?.sets ?? 0) + index,
    })),
    sets: items.flatMap(({ id: itemId, sets }) =>
      sets.map((set) => ({
        sessionId,
        userId,
        itemId,
        exerciseId: set.exercise.id,
        warmUp: set.warmUp,
        setNo: set.setNo,
        targetKg: set.targetKg,
        actualKg: set.actualKg,
        reps: set.reps,
        rpe: set.rpe,
        heartRate: set.heartRate,
        bodyweightKg: set.bodyweightKg ?? place.bodyweightKg,
        doneAt: set.doneAt,
        loggedBy: userId,
        settled: true,
        settledExerciseId: set.exercise.id,
        settledDoneAt: set.doneAt,
      })),
    ),
  };
}

async function insertBatch(tx: Db, batch: ReturnType<typeof rowsOf>[]): Promise<void> {
  const fresh = batch.filter(({ isNew }) => isNew);
  await insertMany(
    tx,
    workouts,
    fresh.map((rows) => rows.workout),
  );
  await insertMany(
    tx,
    sessions,
    fresh.map((rows) => rows.session),
  );
  await insertMany(
    tx,
    sessionMembers,
    fresh.map((rows) => rows.member),
  );
  await insertMany(
    tx,
    importedWorkouts,
    batch.map((rows) => rows.source),
  );
  await insertMany(
    tx,
    workoutItems,
    batch.flatMap((rows) => rows.items),
  );
  await insertMany(
    tx,
    setLogs,
    batch.flatMap((rows) => rows.sets),
  );
}

async function idsFor(tx: Db, { continues }: Addition) {
  if (!continues) return { sessionId: randomUUID(), workoutId: randomUUID() };
  const ids = { sessionId: sessions.id, workoutId: sessions.workoutId };
  return onlyRow(await tx.select(ids).from(sessions).where(eq(sessions.id, continues.sessionId)));
}

/** Stores workouts a few at a time, and yields how many sets are in after each batch. */
export async function* storeWorkouts(tx: Db, destination: Destination, additions: Addition[]) {
  const me = await readMe(tx, destination.userId);
  const weighIns = await listWeighIns(tx, destination.userId);
  const pace = gentlePace();
  const batch: ReturnType<typeof rowsOf>[] = [];
  let [batched, stored] = [0, 0];
  for (const addition of additions) {
    const weighIn = weighIns.findLast(({ at }) => at <= addition.startedAt) ?? weighIns[0];
    const bodyweightKg = weighIn?.valueKg ?? me.bodyweightKg;
    batch.push(rowsOf(addition, { ...destination, ...(await idsFor(tx, addition)), bodyweightKg }));
    batched += addition.sets.length;
    await pace();
    if (batched - stored < SETS_PER_BATCH && addition !== additions.at(-1)) continue;
    await insertBatch(tx, batch.splice(0));
    stored = batched;
    yield stored;
  }
}
