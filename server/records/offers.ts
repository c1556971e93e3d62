import type { Exercise } from "@samebar/core/catalogue/exercise";
import { Refusal } from "@samebar/core/contract/refusal";
import { groupedBy } from "@samebar/core/lists/grouped-by";
import type { Offer } from "@samebar/core/records/contract";
import { offerAfter, type Attempt } from "@samebar/core/records/progression";
import { and, eq, inArray, sql } from "drizzle-orm";
import { readMe } from "../account/me";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { lifts } from "../db/tables/records";
import { setLogs } from "../db/tables/session";
import { workoutItems, workouts } from "../db/tables/workouts";
import { lookUpExercises } from "../exercises/lookup";
import { saveEntries } from "./entries";
import type { LiftKey } from "./spans";
import { isWorkingSet } from "./working-sets";

type PrescribedSet = Awaited<ReturnType<typeof prescribedSets>>[number];

/** Sets of an exercise that was then swapped away have no prescription left, and drop out. */
function prescribedSets(db: Db, userId: string, sessionIds: string[]) {
  const { sessionId, exerciseId, setNo, targetKg, actualKg, reps, doneAt } = setLogs;
  const set = { sessionId, setNo, targetKg, actualKg, reps, doneAt };
  const isItsItem = and(
    eq(workoutItems.id, setLogs.itemId),
    eq(workoutItems.exerciseId, exerciseId),
  );
  return db
    .select({ set, item: workoutItems, equipment: workouts.equipment })
    .from(setLogs)
    .innerJoin(workoutItems, isItsItem)
    .innerJoin(workouts, eq(workouts.id, workoutItems.workoutId))
    .where(and(inArray(sessionId, sessionIds), eq(setLogs.userId, userId), isWorkingSet));
}

function attemptsAt(exercise: Exercise, sessionId: string | null, all: PrescribedSet[]): Attempt[] {
  const own = all.filter(
    ({ set, item }) => set.sessionId === sessionId && item.exerciseId === exercise.id,
  );
  return [...groupedBy(own, ({ item }) => item.id).values()].map((rows) => ({
    item: { ...rows[0].item, exercise },
    equipment: rows[0].equipment,
    sets: rows.map(({ set }) => set),
  }));
}

/** A session's offers stand until the member trains that lift again. */
export async function listOffers(db: Db, userId: string, sessionId: string): Promise<Offer[]> {
  const trained = await db
    .select({
      exerciseId: lifts.exerciseId,
      oneRepMax: lifts.oneRepMax,
      previousId: sql<string | null>`${lifts.ledger} ->> 'previousSessionId'`,
    })
    .from(lifts)
    .where(and(eq(lifts.userId, userId), sql`${lifts.last} ->> 'sessionId' = ${sessionId}`))
    .orderBy(sql`${lifts.last} -> 'at'`);
  if (trained.length === 0) return [];

  const sessionIds = [sessionId, ...trained.flatMap(({ previousId }) => previousId ?? [])];
  const exerciseIds = trained.map(({ exerciseId }) => exerciseId);
  const [me, sets, exerciseOf] = await Promise.all([
    readMe(db, userId),
    prescribedSets(db, userId, sessionIds),
    lookUpExercises(db, exerciseIds),
  ]);
  return trained.flatMap(({ exerciseId, oneRepMax, previousId }) => {
    const attemptsIn = (id: string | null) => attemptsAt(exerciseOf(exerciseId), id, sets);
    return offerAfter(attemptsIn(sessionId), attemptsIn(previousId), oneRepMax, me) ?? [];
  });
}

export async function takeOffer(ctx: Context, { userId, exerciseId }: LiftKey, sessionId: string) {
  const offers = await listOffers(ctx.db, userId, sessionId);
  const offer = offers.find(({ exercise }) => exercise.id === exerciseId);
  if (!offer) {
    throw new Refusal(
      "not_found",
      "That offer has lapsed. Change the 1RM in your strength profile.",
    );
  }
  if (offer.offeredKg === null) return;
  await saveEntries(ctx, userId, [
    {
      exerciseId,
      at: ctx.clock.now(),
      source: "progression",
      valueKg: offer.offeredKg,
      claim: null,
    },
  ]);
}
