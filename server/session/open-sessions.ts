import type { OpenSession } from "@samebar/core/session/contract";
import { isPresent } from "@samebar/core/session/state";
import { workoutTitle } from "@samebar/core/workouts/splits";
import { and, desc, eq, inArray, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { crewMembers, crews } from "../db/tables/crews";
import { sessionMembers, sessions } from "../db/tables/session";
import { workouts } from "../db/tables/workouts";
import { titleColumns } from "../workouts/store";

/** Written out, so that the index of open sessions serves it. */
export const sessionIsOpen = sql`${sessions.status} in ('lobby', 'live')`;

export async function listOpenSessions(db: Db, userId: string): Promise<OpenSession[]> {
  const open = await db
    .select({
      id: sessions.id,
      crewId: crews.id,
      crewName: crews.name,
      hostId: sessions.hostId,
      wentLive: sessions.wentLive,
      startedAt: sessions.startedAt,
      workout: titleColumns,
    })
    .from(crewMembers)
    .innerJoin(sessions, and(eq(sessions.crewId, crewMembers.crewId), sessionIsOpen))
    .innerJoin(crews, eq(crews.id, crewMembers.crewId))
    .innerJoin(workouts, eq(workouts.id, sessions.workoutId))
    .where(eq(crewMembers.userId, userId))
    .orderBy(desc(sessions.startedAt));
  if (open.length === 0) return [];

  const seats = await db
    .select({
      sessionId: sessionMembers.sessionId,
      userId: users.id,
      name: users.name,
      presence: sessionMembers.presence,
    })
    .from(sessionMembers)
    .innerJoin(users, eq(users.id, sessionMembers.userId))
    .where(
      inArray(
        sessionMembers.sessionId,
        open.map(({ id }) => id),
      ),
    )
    .orderBy(sessionMembers.joinedAt);

  return open.map(({ workout, wentLive, startedAt, ...session }) => {
    const members = seats.filter((seat) => seat.sessionId === session.id);
    return {
      ...session,
      title: workoutTitle(workout),
      status: wentLive ? "live" : "lobby",
      startedAt: wentLive ? startedAt : null,
      present: members.filter(isPresent),
      myPresence: members.find((member) => member.userId === userId)?.presence ?? null,
    };
  });
}
