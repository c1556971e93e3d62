import { Refusal } from "@samebar/core/contract/refusal";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import { crewMembers, crewRemovals, crews, invites } from "../db/tables/crews";
import { closeCrewSession, removeFromCrewSessions } from "../session/crew-changes";
import {
  crewMemberIds,
  membershipOf,
  requireMember,
  requireOwner,
  withCrewLocked,
} from "./membership";

const CHANGED_BY_A_DEPARTURE = ["crews", "invites", "sessions", "history"] as const;

async function seeOut(ctx: Context, crewId: string, memberId: string): Promise<void> {
  await removeFromCrewSessions(ctx, crewId, memberId);
  ctx.realtime.refresh(
    [memberId, ...(await crewMemberIds(ctx.db, crewId))],
    CHANGED_BY_A_DEPARTURE,
  );
}

/** Sessions and workouts only lose their link to the crew, so everyone's history stays. */
async function disband(ctx: Context, crewId: string): Promise<void> {
  const memberIds = await crewMemberIds(ctx.db, crewId);
  const withdrawn = await ctx.db.delete(invites).where(eq(invites.crewId, crewId)).returning();
  await closeCrewSession(ctx, crewId);
  await ctx.db.delete(crews).where(eq(crews.id, crewId));
  ctx.realtime.refresh(
    [...memberIds, ...withdrawn.flatMap(({ toId }) => toId ?? [])],
    CHANGED_BY_A_DEPARTURE,
  );
}

export async function deleteCrew(ctx: Context, userId: string, crewId: string): Promise<void> {
  await requireOwner(ctx.db, crewId, userId);
  await disband(ctx, crewId);
}

export async function removeMember(
  ctx: Context,
  userId: string,
  crewId: string,
  memberId: string,
): Promise<void> {
  const wasMember = await withCrewLocked(ctx.db, crewId, async (tx) => {
    await requireOwner(tx, crewId, userId);
    if (memberId === userId) throw new Refusal("invalid", "To remove yourself, leave the crew.");
    const removed = await tx.delete(crewMembers).where(membershipOf(crewId, memberId)).returning();
    if (removed.length === 0) return false;
    const removedAt = ctx.clock.now();
    await tx
      .insert(crewRemovals)
      .values({ crewId, userId: memberId, removedAt })
      .onConflictDoUpdate({
        target: [crewRemovals.crewId, crewRemovals.userId],
        set: { removedAt },
      });
    return true;
  });
  if (wasMember) await seeOut(ctx, crewId, memberId);
}

/** An owner who leaves passes the crew to its earliest member. The last one out deletes it. */
export async function leaveCrew(ctx: Context, userId: string, crewId: string): Promise<void> {
  const heirId = await withCrewLocked(ctx.db, crewId, async (tx) => {
    const { ownerId } = await requireMember(tx, crewId, userId);
    await tx.delete(crewMembers).where(membershipOf(crewId, userId));
    await tx.delete(invites).where(and(eq(invites.crewId, crewId), eq(invites.fromId, userId)));
    const [earliest] = await crewMemberIds(tx, crewId);
    if (earliest && ownerId === userId)
      await tx.update(crews).set({ ownerId: earliest }).where(eq(crews.id, crewId));
    return earliest;
  });
  await seeOut(ctx, crewId, userId);
  if (!heirId) await disband(ctx, crewId);
}

/** For account deletion. Safe to run again after an interruption. */
export async function leaveAllCrews(ctx: Context, userId: string): Promise<void> {
  for (const { crewId } of await ctx.db
    .select()
    .from(crewMembers)
    .where(eq(crewMembers.userId, userId))) {
    await leaveCrew(ctx, userId, crewId);
  }
  for (const emptied of await ctx.db.select().from(crews).where(eq(crews.ownerId, userId)))
    await disband(ctx, emptied.id);
}
