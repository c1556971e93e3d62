import type { Person } from "@samebar/core/people/person";
import { fold } from "@samebar/core/text/fold";
import { HOUR } from "@samebar/core/time/durations";
import { and, ne, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/tables/account";
import type { RateLimit } from "../rate-limiter";
import { noBlockBetween } from "./blocks";

const NAMES_SHOWN = 8;
const SEARCHES: RateLimit = { name: "name-search", times: 600, perMs: HOUR, of: "searches" };

// Each is spelt as its index is, so that a search reads only the rows that it shows.
const WHOLE_NAME = sql`name_key collate "C"`;
const LAST_NAME = sql`regexp_replace(name_key, '^.* ', '') collate "C"`;

export async function searchPeople(ctx: Context, userId: string, name: string): Promise<Person[]> {
  await ctx.limiter.spend(SEARCHES, userId);
  // Folding leaves only letters, digits and spaces, so nothing typed acts as a wildcard.
  const pattern = `${fold(name)}%`;
  const startingSo = (key: SQL) =>
    ctx.db
      .select({ id: users.id, name: users.name })
      .from(users)
      .where(
        and(
          sql`${users.findableByName} and ${key} like ${pattern}`,
          ne(users.id, userId),
          noBlockBetween(userId, users.id),
        ),
      )
      .orderBy(key)
      .limit(NAMES_SHOWN);

  const found = await startingSo(WHOLE_NAME).unionAll(startingSo(LAST_NAME));
  return [...new Map(found.map((person) => [person.id, person])).values()].slice(0, NAMES_SHOWN);
}
