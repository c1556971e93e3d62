import { Refusal } from "@samebar/core/contract/refusal";
import type { ClaimedLift } from "@samebar/core/records/contract";
import { claimedEntry, type Entry } from "@samebar/core/records/one-rep-max";
import { oneRepMaxLimit } from "@samebar/core/weights/limits";
import { loadKg } from "@samebar/core/weights/load";
import { and, eq } from "drizzle-orm";
import { tellCrewmates } from "../account/crewmates";
import { readMe } from "../account/me";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { oneRepMaxEntries } from "../db/tables/records";
import { rebuildTotals } from "../history/totals";
import { requireLift } from "./lifts";
import { rebuildLift } from "./rebuild";
import type { LiftKey } from "./spans";
import { lockMember } from "./standings";

type NewEntry = Entry & { exerciseId: string };

export async function addEntries(tx: Db, userId: string, entries: NewEntry[]): Promise<void> {
  await lockMember(tx, userId);
  for (const entry of entries) {
    const { exerciseId } = entry;
    // Only the latest raise or cut matters, and one comes after most sessions.
    if (entry.source === "progression") {
      await tx
        .delete(oneRepMaxEntries)
        .where(
          and(
            eq(oneRepMaxEntries.userId, userId),
            eq(oneRepMaxEntries.exerciseId, exerciseId),
            eq(oneRepMaxEntries.source, "progression"),
          ),
        );
    }
    await tx.insert(oneRepMaxEntries).values({ ...entry, userId });
    await rebuildTotals(tx, await rebuildLift(tx, { userId, exerciseId }));
  }
}

export async function saveEntries(ctx: Context, userId: string, entries: NewEntry[]) {
  await ctx.db.transaction((tx) => addEntries(tx, userId, entries));
  ctx.realtime.refresh([userId], ["records", "workouts"]);
  await tellCrewmates(ctx, userId);
}

export async function enterOneRepMaxes(ctx: Context, userId: string, claimed: ClaimedLift[]) {
  const { unit, bodyweightKg } = await readMe(ctx.db, userId);
  const entries: NewEntry[] = [];
  for (const [index, { exerciseId, actualKg, reps }] of claimed.entries()) {
    const { exercise } = await requireLift(ctx.db, { userId, exerciseId });
    const claim = { actualKg, reps, loadKg: loadKg(actualKg, exercise.loading, bodyweightKg) };
    if (claim.loadKg < oneRepMaxLimit.minKg) {
      throw Refusal.ofField(`lifts.${index}.actualKg`, oneRepMaxLimit.message(unit));
    }
    entries.push({ exerciseId, ...claimedEntry(claim, ctx.clock.now()) });
  }
  await saveEntries(ctx, userId, entries);
}

export async function removeOneRepMax(ctx: Context, { userId, exerciseId }: LiftKey) {
  await requireLift(ctx.db, { userId, exerciseId });
  const removal: Entry = { at: ctx.clock.now(), source: "entered", valueKg: null, claim: null };
  await saveEntries(ctx, userId, [{ exerciseId, ...removal }]);
}
