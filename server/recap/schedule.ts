import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { setHours } from "date-fns/setHours";
import { gt, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { weekOf } from "../leaderboards/weeks";
import { sendRecap } from "./send";

const SENT_FROM_HOUR = 8;
/** With the queue's backoff this is a week of tries, by when the next recap is due. */
const ATTEMPTS = 37;
/** Behind all other work, which has 0. */
const PRIORITY = 10;
/** A statement for everyone would outlast the database's time limit. */
export const MEMBERS_PER_STATEMENT = 1000;
/** With a member's id, the queue's name for the recap that waits for them. */
const KEY_PREFIX = "recap:";

type Monday = ReturnType<typeof lastMonday>;

/** The last Monday whose morning has come in this time zone. */
function lastMonday(now: number, timeZone: string) {
  const local = { in: tz(timeZone) };
  const isEarly = now < setHours(weekOf(now, timeZone).from, SENT_FROM_HOUR, local).getTime();
  const weekEnd = weekOf(now, timeZone, isEarly ? 1 : 0).from;
  return { timeZone, weekEnd, monday: format(weekEnd, "yyyy-MM-dd", local) };
}

/**
 * Marks each member's Monday and queues their recap in one statement, so that no number of servers
 * queues it twice. Those who haven't opted in are marked too, or opting in on a Thursday would
 * bring a recap that day.
 */
async function queueFor(db: Db, userIds: string[], mondays: Monday[]): Promise<void> {
  await db.execute(sql`
    with due as (
      select users.id, users.recap_opt_in, zone.*
      from json_to_recordset(${JSON.stringify(mondays)})
        as zone ("timeZone" text, "weekEnd" bigint, monday date)
      join users on users.time_zone = zone."timeZone"
      left join recaps on recaps.user_id = users.id
      where users.id = any(${sql.param(userIds)})
        and users.created_at < to_timestamp(zone."weekEnd" / 1000)
        and (recaps.monday is null or recaps.monday < zone.monday)
    ), marked as (
      insert into recaps (user_id, monday) select id, monday from due order by id
      on conflict (user_id) do update set monday = excluded.monday
        where recaps.monday < excluded.monday
      returning user_id
    )
    select count(graphile_worker.add_job(
      ${sendRecap.name},
      json_build_object('userId', id, 'timeZone', "timeZone", 'weekEnd', "weekEnd"),
      job_key => ${KEY_PREFIX} || id,
      max_attempts => ${ATTEMPTS},
      priority => ${PRIORITY}))
    from due
    where recap_opt_in and id in (select user_id from marked)`);
}

export async function queueDueRecaps({ db, clock }: Context): Promise<void> {
  const zones = await db.selectDistinct({ timeZone: users.timeZone }).from(users);
  const mondays = zones.map(({ timeZone }) => lastMonday(clock.now(), timeZone));
  let after: string | undefined;
  do {
    const members = await db
      .select({ id: users.id })
      .from(users)
      .where(after ? gt(users.id, after) : undefined)
      .orderBy(users.id)
      .limit(MEMBERS_PER_STATEMENT);
    await queueFor(
      db,
      members.map(({ id }) => id),
      mondays,
    );
    after = members[MEMBERS_PER_STATEMENT - 1]?.id;
  } while (after);
}

export async function dropWaitingRecap(db: Db, userId: string): Promise<void> {
  await db.execute(sql`select graphile_worker.remove_job(${KEY_PREFIX + userId})`);
}
