import type { Context } from "../context";
import { onlyRow } from "../db/database";
import { users } from "../db/tables/account";

/** The id of the account with this proven address, which is created if there is none. */
export async function openAccount(ctx: Context, email: string): Promise<string> {
  const opened = await ctx.db
    .insert(users)
    .values({ email, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return onlyRow(opened).id;
}
