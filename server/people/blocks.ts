import { Refusal } from "@samebar/core/contract/refusal";
import { peopleApi } from "@samebar/core/people/contract";
import type { Person } from "@samebar/core/people/person";
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { invites } from "../db/tables/crews";
import { blocks } from "../db/tables/people";

const MAX_BLOCKS = 500;

/** A condition: neither the viewer nor the person in `column` has blocked the other. */
export function noBlockBetween(viewerId: string | SQLWrapper, column: SQLWrapper): SQL {
  return sql`not exists (
    select from ${blocks} as block
    where (block.user_id = ${viewerId} and block.blocked_id = ${column})
       or (block.user_id = ${column} and block.blocked_id = ${viewerId}))`;
}

/** False alike for a blocked person and for nobody, so that a block stays private. */
export async function canReach(db: Db, viewerId: string, personId: string): Promise<boolean> {
  return (
    (await db.$count(users, and(eq(users.id, personId), noBlockBetween(viewerId, users.id)))) > 0
  );
}

export function listBlocked(db: Db, userId: string): Promise<Person[]> {
  return db
    .select({ id: users.id, name: users.name })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, userId))
    .orderBy(users.nameKey);
}

const openInvites = (fromId: string, toId: string) =>
  and(eq(invites.fromId, fromId), eq(invites.toId, toId), eq(invites.status, "pending"));

export async function block(
  { db, clock, realtime }: Context,
  userId: string,
  personId: string,
): Promise<void> {
  if (personId === userId) throw new Refusal("invalid", "You can't block yourself.");
  if ((await db.$count(users, eq(users.id, personId))) === 0)
    throw new Refusal("not_found", "That person is no longer on Samebar.");
  if ((await db.$count(blocks, eq(blocks.userId, userId))) >= MAX_BLOCKS) {
    throw new Refusal("conflict", `You can block ${MAX_BLOCKS} people at most.`);
  }
  await db
    .insert(blocks)
    .values({ userId, blockedId: personId, createdAt: clock.now() })
    .onConflictDoNothing();
  await db.update(invites).set({ status: "declined" }).where(openInvites(personId, userId));
  await db.update(invites).set({ status: "revoked" }).where(openInvites(userId, personId));
  realtime.refresh([userId], peopleApi.block.changes);
}

export async function unblock(
  { db, realtime }: Context,
  userId: string,
  personId: string,
): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, personId)));
  realtime.refresh([userId], peopleApi.unblock.changes);
}
