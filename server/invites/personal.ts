import { Refusal } from "@samebar/core/contract/refusal";
import type { ReceivedInvite } from "@samebar/core/invites/contract";
import { statusAt } from "@samebar/core/invites/invite";
import { DAY } from "@samebar/core/time/durations";
import { and, desc, eq } from "drizzle-orm";
import { readMe } from "../account/me";
import type { Context } from "../context";
import { refreshCrew } from "../crews/crews";
import { isMember, requireOwner, requireRoom, withCrewLocked } from "../crews/membership";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { crews, invites } from "../db/tables/crews";
import { notify } from "../notifications/notify";
import { canReach } from "../people/blocks";
import type { RateLimit } from "../rate-limiter";
import {
  createInvite,
  INVITES_SENT,
  pendingAt,
  redeem,
  requirePending,
  type Invite,
} from "./invites";

const INVITES_TO_ONE_PERSON: RateLimit = {
  name: "invites-to-person",
  times: 10,
  perMs: DAY,
  of: "invites to this person",
};
const INVITES_SHOWN = 20;

export async function invitePerson(
  ctx: Context,
  userId: string,
  crewId: string,
  personId: string,
): Promise<void> {
  const crew = await requireOwner(ctx.db, crewId, userId);
  await ctx.limiter.spend(INVITES_SENT, userId);
  await ctx.limiter.spend(INVITES_TO_ONE_PERSON, userId + personId);
  if (!(await canReach(ctx.db, userId, personId)))
    throw new Refusal("conflict", "That person can't be invited.");

  const isNew = await withCrewLocked(ctx.db, crewId, async (tx) => {
    // Again, since the crew may have changed hands while this waited for the lock.
    await requireOwner(tx, crewId, userId);
    if (await isMember(tx, crewId, personId))
      throw new Refusal("conflict", "They are in this crew already.");
    await requireRoom(tx, crewId);
    const now = ctx.clock.now();
    const unanswered = and(
      eq(invites.crewId, crewId),
      eq(invites.toId, personId),
      eq(invites.status, "pending"),
    );
    if (await tx.$count(invites, and(unanswered, pendingAt(now)))) return false;
    await tx.update(invites).set({ status: "expired" }).where(unanswered);
    await createInvite(tx, now, { crewId, fromId: userId, toId: personId });
    return true;
  });
  if (!isNew) return;

  ctx.realtime.refresh([userId, personId], ["invites"]);
  const { name } = await readMe(ctx.db, userId);
  notify(ctx, [personId], {
    kind: "invite",
    title: "Crew invite",
    body: `${name} invites you to ${crew.name}.`,
    path: "/",
  });
}

export async function listReceived(
  { db, clock }: Context,
  userId: string,
): Promise<ReceivedInvite[]> {
  const rows = await db
    .select({ invite: invites, from: { id: users.id, name: users.name }, crewName: crews.name })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.fromId))
    .innerJoin(crews, eq(crews.id, invites.crewId))
    .where(and(eq(invites.toId, userId), eq(invites.status, "pending")))
    .orderBy(desc(invites.createdAt))
    .limit(INVITES_SHOWN);
  return rows.map(({ invite, ...names }) => ({
    ...invite,
    ...names,
    status: statusAt(clock.now(), invite),
  }));
}

async function requireMine(db: Db, userId: string, inviteId: string): Promise<Invite> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(and(eq(invites.id, inviteId), eq(invites.toId, userId)));
  if (!invite) throw new Refusal("not_found", "This invite is no longer there.");
  return invite;
}

export async function accept(
  ctx: Context,
  userId: string,
  inviteId: string,
): Promise<{ crewId: string }> {
  const { crewId } = await requireMine(ctx.db, userId, inviteId);
  await withCrewLocked(ctx.db, crewId, async (tx) => {
    if (await isMember(tx, crewId, userId)) return;
    // Read again, since it may have been revoked while this waited for the lock.
    const invite = await requireMine(tx, userId, inviteId);
    requirePending(invite, ctx.clock.now());
    await redeem(tx, invite, userId, ctx.clock.now());
  });
  await refreshCrew(ctx, crewId, ["crews", "invites", "history"]);
  return { crewId };
}

export async function decline(ctx: Context, userId: string, inviteId: string): Promise<void> {
  const invite = await requireMine(ctx.db, userId, inviteId);
  const status = statusAt(ctx.clock.now(), invite) === "expired" ? "expired" : "declined";
  await ctx.db
    .update(invites)
    .set({ status })
    .where(and(eq(invites.id, inviteId), eq(invites.status, "pending")));
  await refreshCrew(ctx, invite.crewId, ["invites"]);
}
