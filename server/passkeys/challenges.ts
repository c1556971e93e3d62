import { MINUTE } from "@samebar/core/time/durations";
import { eq, lte } from "drizzle-orm";
import type { Context } from "../context";
import { passkeyChallenges } from "../db/tables/passkeys";
import { sha256 } from "../secrets";

export const CHALLENGE_LIFETIME = 5 * MINUTE;

type Purpose = "sign-in" | `add for ${string}`;

const hashOf = (purpose: Purpose, challenge: string) => sha256(`${purpose}: ${challenge}`);

export async function keepChallenge(
  ctx: Context,
  purpose: Purpose,
  challenge: string,
): Promise<void> {
  await ctx.db
    .insert(passkeyChallenges)
    .values({ hash: hashOf(purpose, challenge), expiresAt: ctx.clock.now() + CHALLENGE_LIFETIME });
}

/** Uses the challenge up. False unless it was issued for this purpose and is still fresh. */
export async function redeemChallenge(
  ctx: Context,
  purpose: Purpose,
  challenge: string,
): Promise<boolean> {
  const [issued] = await ctx.db
    .delete(passkeyChallenges)
    .where(eq(passkeyChallenges.hash, hashOf(purpose, challenge)))
    .returning();
  return issued !== undefined && issued.expiresAt > ctx.clock.now();
}

export async function forgetExpiredChallenges(ctx: Context): Promise<void> {
  await ctx.db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, ctx.clock.now()));
}
