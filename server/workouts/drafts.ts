import { equipment, type Equipment } from "@samebar/core/catalogue/exercise";
import { Refusal } from "@samebar/core/contract/refusal";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { withinLimits } from "@samebar/core/workouts/prescription";
import { musclesIn } from "@samebar/core/workouts/splits";
import { MAX_WORKOUT_ITEMS, type PlannedItem, type Workout } from "@samebar/core/workouts/workout";
import { and, eq, getTableColumns, gte, isNotNull, isNull, lt, ne, or } from "drizzle-orm";
import type { Context } from "../context";
import { requireMember, withCrewLocked } from "../crews/membership";
import type { Db } from "../db/database";
import { sessionMembers, sessions } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { requireUsableExercise } from "../exercises/lookup";
import { historyStart } from "../plans/allowances";
import { readWorkout } from "./read";
import { insertWorkout, itemsOf } from "./store";

const DRAFT_KEPT_MS = 7 * DAY;
const DRAFTS = { name: "drafts", times: 120, perMs: HOUR, of: "new workouts" };

interface Draft extends Pick<Workout, "crewId" | "split" | "muscleGroups" | "equipment"> {
  items: PlannedItem[];
  generated?: true;
}

export async function storeDraft(
  ctx: Context,
  userId: string,
  { items, ...draft }: Draft,
): Promise<Workout> {
  const row = { ...draft, kind: "draft" as const, createdBy: userId, createdAt: ctx.clock.now() };
  const workoutId = await withCrewLocked(ctx.db, draft.crewId, async (tx) => {
    // The crew may have gone, or lost the member, while the model was at work.
    await requireMember(tx, draft.crewId, userId);
    return insertWorkout(tx, row, items);
  });
  return readWorkout(ctx.db, userId, workoutId);
}

export async function buildWorkout(
  ctx: Context,
  userId: string,
  crewId: string,
  plan: { items: PlannedItem[]; equipment: Equipment[] },
): Promise<Workout> {
  await requireMember(ctx.db, crewId, userId);
  await ctx.limiter.spend(DRAFTS, userId);
  const exercises = [];
  for (const { exerciseId } of plan.items) {
    exercises.push(await requireUsableExercise(ctx.db, userId, exerciseId));
  }
  return storeDraft(ctx, userId, {
    ...plan,
    crewId,
    split: "custom",
    muscleGroups: musclesIn(exercises),
  });
}

/** Any session of this crew can be repeated, and any of the member's own from elsewhere. */
export async function repeatSession(
  ctx: Context,
  userId: string,
  crewId: string,
  sessionId: string,
): Promise<Workout> {
  await requireMember(ctx.db, crewId, userId);
  await ctx.limiter.spend(DRAFTS, userId);
  const tookPart = and(eq(sessionMembers.userId, userId), isNotNull(sessionMembers.joinedAt));
  const [source] = await ctx.db
    .select(getTableColumns(workouts))
    .from(sessions)
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .leftJoin(sessionMembers, and(eq(sessionMembers.sessionId, sessions.id), tookPart))
    .where(
      and(
        eq(sessions.id, sessionId),
        or(eq(sessions.crewId, crewId), tookPart),
        gte(sessions.startedAt, await historyStart(ctx, userId)),
      ),
    );
  if (!source) throw new Refusal("not_found", "That session is not in your history.");

  const items = await itemsOf(ctx.db, [source.id]);
  return storeDraft(ctx, userId, {
    crewId,
    split: source.split,
    muscleGroups: source.muscleGroups,
    // Imported history doesn't say what the gym had.
    equipment: source.crewId === null ? equipment.options : source.equipment,
    items: items.slice(0, MAX_WORKOUT_ITEMS).map(withinLimits),
  });
}

/** Deletes old drafts, and whatever a deleted account or crew has left outside its sessions. */
export async function deleteStaleWorkouts(db: Db, now: number): Promise<void> {
  const staleDraft = and(
    eq(workouts.kind, "draft"),
    or(lt(workouts.createdAt, now - DRAFT_KEPT_MS), isNull(workouts.createdBy)),
  );
  await db
    .delete(workouts)
    .where(and(ne(workouts.kind, "session"), or(staleDraft, isNull(workouts.crewId))));
}
