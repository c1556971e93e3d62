import type { Topic } from "@samebar/core/contract/endpoint";
import { Refusal } from "@samebar/core/contract/refusal";
import type { Crew } from "@samebar/core/crews/contract";
import { groupedBy } from "@samebar/core/lists/grouped-by";
import { eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { onlyRow, type Db } from "../db/database";
import { users } from "../db/tables/account";
import { crewMembers, crews } from "../db/tables/crews";
import { refreshInSessions } from "../session/crew-changes";
import {
  admit,
  crewMemberIds,
  isMember,
  membershipOf,
  requireMember,
  requireOwner,
  withCrewLocked,
} from "./membership";

export async function listCrews(db: Db, userId: string): Promise<Crew[]> {
  const mine = alias(crewMembers, "mine");
  const rows = await db
    .select({
      crew: { id: crews.id, name: crews.name, ownerId: crews.ownerId },
      member: {
        id: users.id,
        name: users.name,
        joinedAt: crewMembers.joinedAt,
        crewMayLog: crewMembers.crewMayLog,
      },
    })
    .from(mine)
    .innerJoin(crews, eq(crews.id, mine.crewId))
    .innerJoin(crewMembers, eq(crewMembers.crewId, mine.crewId))
    .innerJoin(users, eq(users.id, crewMembers.userId))
    .where(eq(mine.userId, userId))
    .orderBy(mine.joinedAt, crewMembers.joinedAt, crewMembers.userId);

  return [...groupedBy(rows, ({ crew }) => crew.id).values()].map((ofCrew) => ({
    ...ofCrew[0].crew,
    members: ofCrew.map(({ member }) => member),
  }));
}

export async function createCrew(
  ctx: Context,
  userId: string,
  name: string,
): Promise<{ id: string }> {
  const now = ctx.clock.now();
  const created = await ctx.db.transaction(async (tx) => {
    const crew = onlyRow(
      await tx
        .insert(crews)
        .values({ name, ownerId: userId, createdAt: now })
        .returning({ id: crews.id }),
    );
    await admit(tx, crew.id, userId, now);
    return crew;
  });
  ctx.realtime.refresh([userId], ["crews"]);
  return created;
}

export async function refreshCrew(ctx: Context, crewId: string, topics: Topic[]): Promise<void> {
  ctx.realtime.refresh(await crewMemberIds(ctx.db, crewId), topics);
}

export async function renameCrew(
  ctx: Context,
  userId: string,
  crewId: string,
  name: string,
): Promise<void> {
  await requireOwner(ctx.db, crewId, userId);
  await ctx.db.update(crews).set({ name }).where(eq(crews.id, crewId));
  await refreshCrew(ctx, crewId, ["crews", "sessions", "history"]);
}

export async function handOverCrew(
  ctx: Context,
  userId: string,
  crewId: string,
  memberId: string,
): Promise<void> {
  await withCrewLocked(ctx.db, crewId, async (tx) => {
    await requireOwner(tx, crewId, userId);
    if (!(await isMember(tx, crewId, memberId)))
      throw new Refusal("conflict", "They are no longer in this crew.");
    await tx.update(crews).set({ ownerId: memberId }).where(eq(crews.id, crewId));
  });
  await refreshCrew(ctx, crewId, ["crews"]);
}

export async function allowLogging(
  ctx: Context,
  userId: string,
  crewId: string,
  crewMayLog: boolean,
): Promise<void> {
  await requireMember(ctx.db, crewId, userId);
  await ctx.db.update(crewMembers).set({ crewMayLog }).where(membershipOf(crewId, userId));
  await refreshInSessions(ctx, userId);
  await refreshCrew(ctx, crewId, ["crews"]);
}
