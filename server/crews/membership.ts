import { MAX_CREW_SIZE, MAX_CREWS_PER_MEMBER } from "@samebar/core/crews/contract";
import { Refusal } from "@samebar/core/contract/refusal";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { crewMembers, crews } from "../db/tables/crews";

export const membershipOf = (crewId: string, userId: string) =>
  and(eq(crewMembers.crewId, crewId), eq(crewMembers.userId, userId));

/** Gives the crew. An outsider can't tell it from one that doesn't exist. */
export async function requireMember(db: Db, crewId: string, userId: string) {
  const [crew] = await db
    .select(getTableColumns(crews))
    .from(crewMembers)
    .innerJoin(crews, eq(crews.id, crewMembers.crewId))
    .where(membershipOf(crewId, userId));
  if (!crew) throw new Refusal("not_found", "You are not in this crew.");
  return crew;
}

export async function requireOwner(db: Db, crewId: string, userId: string) {
  const crew = await requireMember(db, crewId, userId);
  if (crew.ownerId !== userId) throw new Refusal("forbidden", "Only the crew's owner can do that.");
  return crew;
}

/** Earliest joined first. */
export async function crewMemberIds(db: Db, crewId: string): Promise<string[]> {
  const members = await db
    .select({ userId: crewMembers.userId })
    .from(crewMembers)
    .where(eq(crewMembers.crewId, crewId))
    .orderBy(crewMembers.joinedAt, crewMembers.userId);
  return members.map((member) => member.userId);
}

/** Runs `change` in a transaction that other changes to this crew's people wait for. */
export function withCrewLocked<Result>(
  db: Db,
  crewId: string,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.select({ id: crews.id }).from(crews).where(eq(crews.id, crewId)).for("no key update");
    return change(tx);
  });
}

/** Adds a member within both limits. `tx` has the crew locked, or has just created it. */
export async function admit(tx: Db, crewId: string, userId: string, now: number): Promise<void> {
  // Locked, so that two crews can't both be the member's tenth.
  const [user] = await tx
    .select({ hasProfile: users.hasProfile })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user?.hasProfile) throw new Refusal("conflict", "Finish your profile first.");
  if ((await tx.$count(crewMembers, eq(crewMembers.userId, userId))) >= MAX_CREWS_PER_MEMBER) {
    throw new Refusal(
      "conflict",
      `You can be in ${MAX_CREWS_PER_MEMBER} crews at most. Leave one first.`,
    );
  }
  await requireRoom(tx, crewId);
  await tx.insert(crewMembers).values({ crewId, userId, joinedAt: now });
}

export async function requireRoom(db: Db, crewId: string): Promise<void> {
  if ((await db.$count(crewMembers, eq(crewMembers.crewId, crewId))) >= MAX_CREW_SIZE) {
    throw new Refusal("conflict", `This crew is full: it has ${MAX_CREW_SIZE} members.`);
  }
}

export async function isMember(db: Db, crewId: string, userId: string): Promise<boolean> {
  return (await db.$count(crewMembers, membershipOf(crewId, userId))) > 0;
}
