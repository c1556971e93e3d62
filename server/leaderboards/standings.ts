import type { Standing } from "@samebar/core/leaderboards/ranks";
import { and, count, eq, gt, gte, inArray, lt, or, sql } from "drizzle-orm";
import { requireMember } from "../crews/membership";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { crewMembers } from "../db/tables/crews";
import { sessionTotals } from "../db/tables/history";
import type { Week } from "./weeks";

/** The rows of `sessionTotals` that count for a week. A session belongs to the one it started in. */
export const countedIn = ({ from, to }: Week) =>
  and(
    eq(sessionTotals.ranked, true),
    gte(sessionTotals.startedAt, from),
    lt(sessionTotals.startedAt, to),
  );

/** Sums over grouped rows of `sessionTotals`. */
export const summedTotals = {
  volumeKg: sql`coalesce(sum(${sessionTotals.volumeKg}), 0)`.mapWith(Number),
  sessions: count(sessionTotals.sessionId),
  records: sql`coalesce(sum(${sessionTotals.records}), 0)`.mapWith(Number),
};

/** The week of each member of these crews, earliest joined first, without those who came after it. */
export function readStandings(
  db: Db,
  crewIds: string[],
  week: Week,
): Promise<(Standing & { crewId: string })[]> {
  return db
    .select({ crewId: crewMembers.crewId, id: users.id, name: users.name, ...summedTotals })
    .from(crewMembers)
    .innerJoin(users, eq(users.id, crewMembers.userId))
    .leftJoin(
      sessionTotals,
      and(
        eq(sessionTotals.crewId, crewMembers.crewId),
        eq(sessionTotals.userId, crewMembers.userId),
        countedIn(week),
      ),
    )
    .where(inArray(crewMembers.crewId, crewIds))
    .groupBy(crewMembers.crewId, crewMembers.userId, users.id)
    .having(or(lt(crewMembers.joinedAt, week.to), gt(summedTotals.sessions, 0)))
    .orderBy(crewMembers.joinedAt, users.id);
}

export async function readLeaderboard(db: Db, userId: string, crewId: string, week: Week) {
  const crew = await requireMember(db, crewId, userId);
  return {
    standings: await readStandings(db, [crewId], week),
    hasEarlierWeek: crew.createdAt < week.from,
  };
}
