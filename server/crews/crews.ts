import type { Crew } from "@samebar/core/crews/contract";
import { eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { onlyRow, type Db } from "../db/database";
import { users } from "../db/tables/account";
import { crewMembers, crews } from "../db/tables/crews";
import { admit } from "./membership";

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

  const crewsById = new Map<string, Crew>();
  for (const { crew, member } of rows) {
    const members = crewsById.get(crew.id)?.members ?? [];
    crewsById.set(crew.id, { ...crew, members: [...members, member] });
  }
  return [...crewsById.values()];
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
