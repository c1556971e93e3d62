import { Refusal } from "@samebar/core/contract/refusal";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { crewMembers, crewRemovals, crews, invites } from "../db/tables/crews";
import { closeCrewSession, removeFromCrewSessions } from "../session/crew-changes";
import { listCrews } from "./crews";
import {
  crewMemberIds,
  membershipOf,
  requireMember,
  requireOwner,
  withCrewLocked,
} from "./membership";

const CHANGED_BY_A_DEPARTURE = ["crews", "invites", "sessions", "history"] as const;

/** Resolves to the people who held a personal one. */
async function withdrawInvites(db: Db, crewId: string, fromId?: string): Promise<string[]> {
  const withdrawn = await db
    .delete(invites)
    .where(and(eq(invites.crewId, crewId), fromId ? eq(invites.fromId, fromId) : undefined))
    .returning();
  return withdrawn.flatMap(({ toId }) => toId ?? []);
}

/** What follows once a member's departure is committed. */
async function seeOut(ctx: Context, crewId: string, memberId: string, uninvited: string[]) {
  await removeFromCrewSessions(ctx, crewId, memberId);
  const remaining = await crewMemberIds(ctx.db, crewId);
  ctx.realtime.refresh([memberId, ...remaining, ...uninvited], CHANGED_BY_A_DEPARTURE);
}

/** Sessions and workouts only lose their link to the crew, so everyone's history stays. */
async function disband(ctx: Context, crewId: string): Promise<void> {
  const memberIds = await crewMemberIds(ctx.db, crewId);
  const uninvited = await withdrawInvites(ctx.db, crewId);
  await closeCrewSession(ctx, crewId);
  await ctx.db.delete(crews).where(eq(crews.id, crewId));
  ctx.realtime.refresh([...memberIds, ...uninvited], CHANGED_BY_A_DEPARTURE);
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
  const uninvited = await withCrewLocked(ctx.db, crewId, async (tx) => {
    await requireOwner(tx, crewId, userId);
    if (memberId === userId) throw new Refusal("invalid", "To remove yourself, leave the crew.");
    const removed = await tx.delete(crewMembers).where(membershipOf(crewId, memberId)).returning();
    if (removed.length === 0) return null;
    const removedAt = ctx.clock.now();
    await tx
      .insert(crewRemovals)
      .values({ crewId, userId: memberId, removedAt })
      .onConflictDoUpdate({
        target: [crewRemovals.crewId, crewRemovals.userId],
        set: { removedAt },
      });
    // A former owner may have invites out.
    return withdrawInvites(tx, crewId, memberId);
  });
  if (uninvited) await seeOut(ctx, crewId, memberId, uninvited);
}

/** An owner who leaves passes the crew to its earliest member. The last one out deletes it. */
export async function leaveCrew(ctx: Context, userId: string, crewId: string): Promise<void> {
  const { heirId, uninvited } = await withCrewLocked(ctx.db, crewId, async (tx) => {
    const { ownerId } = await requireMember(tx, crewId, userId);
    await tx.delete(crewMembers).where(membershipOf(crewId, userId));
    const [heirId] = await crewMemberIds(tx, crewId);
    if (heirId && ownerId === userId)
      await tx.update(crews).set({ ownerId: heirId }).where(eq(crews.id, crewId));
    return { heirId, uninvited: await withdrawInvites(tx, crewId, userId) };
  });
  await seeOut(ctx, crewId, userId, uninvited);
  if (!heirId) await disband(ctx, crewId);
}

/** For account deletion. Safe to run again after an interruption. */
export async function leaveAllCrews(ctx: Context, userId: string): Promise<void> {
  for (const crew of await listCrews(ctx.db, userId)) await leaveCrew(ctx, userId, crew.id);
  for (const emptied of await ctx.db.select().from(crews).where(eq(crews.ownerId, userId)))
    await disband(ctx, emptied.id);
}
