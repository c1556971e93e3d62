import { FORMER_MEMBER } from "@samebar/core/people/person";
import { eq, inArray } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/tables/account";
import { devices, emailCodes } from "../db/tables/auth";
import { passkeys } from "../db/tables/passkeys";
import { startErasing } from "./erase-account";

/**
 * Takes away an account's name, address and every way in, all at once. The rest follows in the
 * background, or by a sweep if the server stops first.
 */
export async function closeAccount(ctx: Context, userId: string): Promise<void> {
  const theirs = eq(users.id, userId);
  const revoked = await ctx.db.transaction(async (tx) => {
    const address = tx.select({ email: users.email }).from(users).where(theirs);
    await tx.delete(emailCodes).where(inArray(emailCodes.email, address));
    await tx.delete(passkeys).where(eq(passkeys.userId, userId));
    await tx
      .update(users)
      .set({
        closedAt: ctx.clock.now(),
        // Unique, and no address that anyone could sign in with.
        email: userId,
        name: FORMER_MEMBER,
        nameKey: "",
        findableByName: false,
        recapOptIn: false,
      })
      .where(theirs);
    return tx.delete(devices).where(eq(devices.userId, userId)).returning({ id: devices.id });
  });
  ctx.realtime.disconnectDevices(revoked.map(({ id }) => id));
  startErasing(ctx, userId);
}
