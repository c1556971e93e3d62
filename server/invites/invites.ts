import { Refusal } from "@samebar/core/contract/refusal";
import type { SentInvite } from "@samebar/core/invites/contract";
import { INVITE_LIFETIME, statusAt, type InviteStatus } from "@samebar/core/invites/invite";
import { DAY } from "@samebar/core/time/durations";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { admit, requireOwner, withCrewLocked } from "../crews/membership";
import { onlyRow, type Db } from "../db/database";
import { users } from "../db/tables/account";
import { invites } from "../db/tables/crews";
import type { RateLimit } from "../rate-limiter";
import { randomShareCode } from "../secrets";

export type Invite = typeof invites.$inferSelect;

export const INVITES_SENT: RateLimit = { name: "invites", times: 200, perMs: DAY, of: "invites" };
const INVITES_LISTED = 30;
const KEPT_AFTER_EXPIRY = 14 * DAY;

const WHY_CLOSED: Record<Exclude<InviteStatus, "pending">, string> = {
  expired: "This invite has expired. Ask for a new one.",
  revoked: "This invite was withdrawn. Ask for a new one.",
  declined: "You declined this invite. Ask for a new one.",
  accepted: "This invite has been used. Ask for a new one.",
};

export const pendingAt = (time: number) =>
  and(eq(invites.status, "pending"), gt(invites.expiresAt, time));

export function requirePending(invite: Invite, now: number): void {
  const status = statusAt(now, invite);
  if (status !== "pending") throw Refusal.ofField("code", WHY_CLOSED[status], "expired");
}

export async function createInvite(
  db: Db,
  now: number,
  invite: Pick<Invite, "crewId" | "fromId" | "toId">,
): Promise<Invite> {
  const values = {
    ...invite,
    code: randomShareCode(),
    createdAt: now,
    expiresAt: now + INVITE_LIFETIME,
  };
  return onlyRow(await db.insert(invites).values(values).returning());
}

/** Adds the member, and closes any personal invite of theirs, whichever way they came in. */
export async function redeem(
  tx: Db,
  { id, crewId }: Invite,
  userId: string,
  now: number,
): Promise<void> {
  await admit(tx, crewId, userId, now);
  await tx
    .update(invites)
    .set({ timesUsed: sql`${invites.timesUsed} + 1` })
    .where(eq(invites.id, id));
  await tx
    .update(invites)
    .set({ status: "accepted" })
    .where(
      and(eq(invites.crewId, crewId), eq(invites.toId, userId), eq(invites.status, "pending")),
    );
}

export async function listSent(
  { db, clock }: Context,
  userId: string,
  crewId: string,
): Promise<SentInvite[]> {
  await requireOwner(db, crewId, userId);
  const now = clock.now();
  const rows = await db
    .select({ invite: invites, to: { id: users.id, name: users.name } })
    .from(invites)
    .leftJoin(users, eq(users.id, invites.toId))
    .where(eq(invites.crewId, crewId))
    .orderBy(sql`${pendingAt(now)} desc`, desc(invites.createdAt))
    .limit(INVITES_LISTED);
  return rows.map(({ invite, to }) => ({ ...invite, to, status: statusAt(now, invite) }));
}

export async function revoke(
  ctx: Context,
  userId: string,
  crewId: string,
  inviteId: string,
): Promise<void> {
  const [revoked] = await withCrewLocked(ctx.db, crewId, async (tx) => {
    await requireOwner(tx, crewId, userId);
    return tx
      .update(invites)
      .set({ status: "revoked" })
      .where(
        and(eq(invites.id, inviteId), eq(invites.crewId, crewId), eq(invites.status, "pending")),
      )
      .returning();
  });
  ctx.realtime.refresh([userId, revoked?.toId ?? userId], ["invites"]);
}

export async function forgetOldInvites({ db, clock }: Context): Promise<void> {
  await db.delete(invites).where(lt(invites.expiresAt, clock.now() - KEPT_AFTER_EXPIRY));
}
