import { Refusal } from "@samebar/core/contract/refusal";
import type { SharedCode } from "@samebar/core/invites/contract";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { and, eq, gte, isNull, notExists } from "drizzle-orm";
import type { Context } from "../context";
import { refreshCrew } from "../crews/crews";
import { crewMemberIds, requireOwner, requireRoom, withCrewLocked } from "../crews/membership";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { crewRemovals, crews, invites } from "../db/tables/crews";
import { noBlockBetween } from "../people/blocks";
import type { RateLimit } from "../rate-limiter";
import { createInvite, INVITES_SENT, pendingAt, redeem, requirePending } from "./invites";

const GUESSES_PER_MEMBER: RateLimit = {
  name: "invite-guesses",
  times: 40,
  perMs: HOUR,
  of: "codes tried",
};
const GUESSES_PER_NETWORK: RateLimit = {
  name: "invite-guesses-network",
  times: 1000,
  perMs: HOUR,
  of: "codes tried from this network",
};

interface CodeAttempt {
  userId: string;
  ip: string;
  code: string;
}

/** Reuses the owner's own code while it has a day left and would let anyone in. */
export async function shareCode(ctx: Context, userId: string, crewId: string): Promise<SharedCode> {
  await requireOwner(ctx.db, crewId, userId);
  await ctx.limiter.spend(INVITES_SENT, userId);
  const now = ctx.clock.now();
  const invite = await withCrewLocked(ctx.db, crewId, async (tx) => {
    // Again, since the crew may have changed hands while this waited for the lock.
    await requireOwner(tx, crewId, userId);
    const laterRemovals = tx
      .select()
      .from(crewRemovals)
      .where(and(eq(crewRemovals.crewId, crewId), gte(crewRemovals.removedAt, invites.createdAt)));
    const [current] = await tx
      .select()
      .from(invites)
      .where(
        and(
          eq(invites.crewId, crewId),
          eq(invites.fromId, userId),
          isNull(invites.toId),
          pendingAt(now + DAY),
          notExists(laterRemovals),
        ),
      );
    return current ?? createInvite(tx, now, { crewId, fromId: userId, toId: null });
  });
  return { ...invite, link: `${ctx.settings.publicUrl}/join/${invite.code}` };
}

/** What the code leads to, if this member may use it or is in the crew already. */
async function requireUsableCode(db: Db, now: number, { userId, code }: CodeAttempt) {
  const [found] = await db
    .select({
      invite: invites,
      crewId: crews.id,
      crewName: crews.name,
      fromName: users.name,
      removedAt: crewRemovals.removedAt,
    })
    .from(invites)
    .innerJoin(crews, eq(crews.id, invites.crewId))
    .innerJoin(users, eq(users.id, invites.fromId))
    .leftJoin(crewRemovals, and(eq(crewRemovals.crewId, crews.id), eq(crewRemovals.userId, userId)))
    .where(
      and(eq(invites.code, code), isNull(invites.toId), noBlockBetween(userId, crews.ownerId)),
    );
  if (!found)
    throw Refusal.ofField("code", "No crew has that code. Check it and try again.", "not_found");

  const memberIds = await crewMemberIds(db, found.crewId);
  const isMember = memberIds.includes(userId);
  const removedSince = found.removedAt !== null && found.removedAt >= found.invite.createdAt;
  if (!isMember) {
    requirePending(removedSince ? { ...found.invite, status: "revoked" } : found.invite, now);
    await requireRoom(db, found.crewId);
  }
  return { ...found, isMember, memberCount: memberIds.length };
}

export async function lookUpCode(ctx: Context, attempt: CodeAttempt) {
  await ctx.limiter.spend(GUESSES_PER_MEMBER, attempt.userId);
  await ctx.limiter.spend(GUESSES_PER_NETWORK, attempt.ip);
  return requireUsableCode(ctx.db, ctx.clock.now(), attempt);
}

export async function joinByCode(ctx: Context, attempt: CodeAttempt): Promise<{ crewId: string }> {
  const { crewId } = await lookUpCode(ctx, attempt);
  await withCrewLocked(ctx.db, crewId, async (tx) => {
    const { invite, isMember } = await requireUsableCode(tx, ctx.clock.now(), attempt);
    if (!isMember) await redeem(tx, invite, attempt.userId, ctx.clock.now());
  });
  await refreshCrew(ctx, crewId, ["crews", "invites", "history"]);
  return { crewId };
}
