import { HOUR } from "@samebar/core/time/durations";
import { and, eq, getTableColumns, ne } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { onlyRow } from "../db/database";
import { users } from "../db/tables/account";
import { devices } from "../db/tables/auth";
import { crewMembers, crewRemovals, crews, invites } from "../db/tables/crews";
import { ownExercises } from "../db/tables/exercises";
import { gyms, homeGyms } from "../db/tables/gyms";
import { imports } from "../db/tables/imports";
import { pushTokens } from "../db/tables/notifications";
import { passkeys } from "../db/tables/passkeys";
import { blocks } from "../db/tables/people";
import { paidPeriods, proGifts, usage } from "../db/tables/plans";
import { recaps } from "../db/tables/recap";
import {
  exerciseNotes,
  lifts,
  oneRepMaxEntries,
  personalRecords,
  weighIns,
} from "../db/tables/records";
import { referralCodes, referrals } from "../db/tables/referrals";
import { workoutItems, workouts } from "../db/tables/workouts";
import { readHomeGym } from "../gyms/home-gym";
import { pushTargets } from "../notifications/push-tokens";
import { readPlanStanding } from "../plans/standing";
import type { RateLimit } from "../rate-limiter";
import { readReferrals } from "../referrals/referrals";
import { itemsOf } from "../workouts/store";

const EXPORTS: RateLimit = { name: "export", times: 20, perMs: HOUR, of: "exports" };

interface Section {
  tables: PgTable[];
  read: (ctx: Context, userId: string) => Promise<unknown>;
}

/** The rows that `owner` ties to the member, with every other column that is not `withheld`. */
function rowsOf(owner: PgColumn, ...withheld: PgColumn[]) {
  const table: PgTable = owner.table;
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => column !== owner && !withheld.includes(column),
  );
  return {
    tables: [table],
    read: ({ db }: Context, userId: string) =>
      db.select(Object.fromEntries(columns)).from(table).where(eq(owner, userId)),
  };
}

const readAccount = async ({ db }: Context, userId: string) =>
  onlyRow(await db.select().from(users).where(eq(users.id, userId)));

const readCrews = ({ db }: Context, userId: string) =>
  db
    .select({
      id: crews.id,
      name: crews.name,
      owned: eq(crews.ownerId, userId),
      joinedAt: crewMembers.joinedAt,
      crewMayLog: crewMembers.crewMayLog,
    })
    .from(crewMembers)
    .innerJoin(crews, eq(crews.id, crewMembers.crewId))
    .where(eq(crewMembers.userId, userId));

/** Drafts and routines. A routine that stayed behind in a former crew is that crew's. */
async function readWorkouts({ db }: Context, userId: string) {
  const made = await db
    .select(getTableColumns(workouts))
    .from(workouts)
    .innerJoin(
      crewMembers,
      and(eq(crewMembers.crewId, workouts.crewId), eq(crewMembers.userId, userId)),
    )
    .where(and(eq(workouts.createdBy, userId), ne(workouts.kind, "session")));
  const items = await itemsOf(
    db,
    made.map(({ id }) => id),
  );
  return made.map((workout) => ({
    ...workout,
    items: items.filter((item) => item.workoutId === workout.id),
  }));
}

/** A test fails when a table that refers to members is missing here. */
export const SECTIONS: Record<string, Section> = {
  account: { tables: [users], read: readAccount },
  devices: rowsOf(devices.userId, devices.tokenHash),
  pushTokens: { tables: [pushTokens], read: ({ db }, userId) => pushTargets(db, userId) },
  passkeys: rowsOf(passkeys.userId),
  crews: { tables: [crews, crewMembers], read: readCrews },
  crewRemovals: rowsOf(crewRemovals.userId),
  invitesSent: rowsOf(invites.fromId, invites.code),
  invitesReceived: rowsOf(invites.toId, invites.code),
  blocks: rowsOf(blocks.userId),
  homeGym: { tables: [homeGyms], read: ({ db }, userId) => readHomeGym(db, userId) },
  gymsAdded: rowsOf(gyms.addedBy, gyms.nameKey),
  weighIns: rowsOf(weighIns.userId),
  oneRepMaxEntries: rowsOf(oneRepMaxEntries.userId, oneRepMaxEntries.id),
  lifts: rowsOf(lifts.userId, lifts.ledger, lifts.resumeAfter),
  personalRecords: rowsOf(personalRecords.userId),
  exerciseNotes: rowsOf(exerciseNotes.userId),
  ownExercises: rowsOf(ownExercises.ownerId),
  imports: rowsOf(imports.userId, imports.progress, imports.oneRepMaxEntryIds),
  workouts: { tables: [workouts, workoutItems], read: readWorkouts },
  plan: { tables: [], read: readPlanStanding },
  paidPeriods: rowsOf(paidPeriods.userId),
  proGifts: rowsOf(proGifts.userId, proGifts.earnedBy),
  usage: rowsOf(usage.userId, usage.heldUntil),
  recaps: rowsOf(recaps.userId, recaps.unsubscribeToken),
  referrals: { tables: [referralCodes, referrals], read: readReferrals },
};

export async function exportSections(ctx: Context, userId: string) {
  await ctx.limiter.spend(EXPORTS, userId);
  const exported: Record<string, unknown> = { exportedAt: ctx.clock.now() };
  for (const [name, { read }] of Object.entries(SECTIONS)) exported[name] = await read(ctx, userId);
  return exported;
}
