import { me, type Me } from "@samebar/core/account/profile";
import { weekAround } from "@samebar/core/leaderboards/week";
import { DAY } from "@samebar/core/time/durations";
import { fromKg, toKg } from "@samebar/core/weights/units";
import type { Context } from "@samebar/server/context";
import { createCrew } from "@samebar/server/crews/crews";
import { admit } from "@samebar/server/crews/membership";
import { users } from "@samebar/server/db/tables/account";
import { devices } from "@samebar/server/db/tables/auth";
import { weighIns } from "@samebar/server/db/tables/records";
import { grantProDays } from "@samebar/server/plans/grant";
import { eq, inArray } from "drizzle-orm";
import { createMember } from "../testing/members";
import { addPastSessions } from "../testing/past-sessions";
import { shareSampleGym } from "./gyms";
import { SAMPLE_CREW_NAME, SAMPLE_PEOPLE, type SamplePerson } from "./people";
import { PROGRAMME } from "./programme";
import { luck, trainingUntil, WEEKS_OF_HISTORY, type SampleLifter } from "./training";

/** So that the free plan hides none of the history. */
const PRO_DAYS = 730;

function weighInsOf({ id, name, unit, bodyweightKg }: SampleLifter, now: number) {
  return Array.from({ length: WEEKS_OF_HISTORY }, (_, weeksAgo) => {
    const wobbleKg = weeksAgo === 0 ? 0 : 0.7 * (luck(name, weeksAgo) - 0.5);
    const onScales = fromKg(bodyweightKg - 0.08 * weeksAgo + wobbleKg, unit).toFixed(1);
    return {
      userId: id,
      at: now - (7 * weeksAgo + 1) * DAY,
      valueKg: toKg(Number(onScales), unit),
    };
  });
}

async function signUp(ctx: Context, person: SamplePerson, now: number): Promise<SampleLifter> {
  const { strength, gain, attendance, ...profile } = person;
  const { me } = await createMember(ctx, person.name, {
    ...profile,
    daysPerWeek: PROGRAMME.length,
  });
  const lifter = { ...me, ...person };
  await ctx.db.delete(devices).where(eq(devices.userId, me.id));
  await ctx.db.insert(weighIns).values(weighInsOf(lifter, now));
  await grantProDays(ctx.db, { email: me.email, days: PRO_DAYS }, ctx.clock.now());
  return lifter;
}

function createSampleCrew(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  let then = weekAround(now, WEEKS_OF_HISTORY).from;
  return ctx.db.transaction(async (db) => {
    const backThen = { ...ctx, db, clock: { now: () => (then += 1) } };
    const [first, ...others] = SAMPLE_PEOPLE;
    const owner = await signUp(backThen, first, now);
    const { id: crewId } = await createCrew(backThen, owner.id, SAMPLE_CREW_NAME);
    const crew = [owner];
    for (const person of others) {
      const member = await signUp(backThen, person, now);
      await admit(db, crewId, member.id, backThen.clock.now());
      crew.push(member);
    }
    await shareSampleGym(backThen, crew);
    await addPastSessions(db, trainingUntil(now, crewId, crew));
  });
}

/** Gives a database the sample crew, unless it has any of its members. Resolves to them, owner first. */
export async function seedSampleCrew(ctx: Context): Promise<Me[]> {
  const isSample = inArray(
    users.email,
    SAMPLE_PEOPLE.map(({ email }) => email),
  );
  if ((await ctx.db.$count(users, isSample)) === 0) await createSampleCrew(ctx);
  const rows = await ctx.db.select().from(users).where(isSample).orderBy(users.createdAt);
  return rows.map((row) => me.parse(row));
}
