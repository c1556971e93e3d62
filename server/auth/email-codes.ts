import { scrypt } from "node:crypto";
import { promisify } from "node:util";
import { EMAIL_CODE } from "@samebar/core/auth/contract";
import { Refusal } from "@samebar/core/contract/refusal";
import { countOf } from "@samebar/core/text/count";
import { DAY, HOUR, MINUTE } from "@samebar/core/time/durations";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { emailCodes } from "../db/tables/auth";
import type { RateLimit } from "../rate-limiter";
import { randomCode, randomToken } from "../secrets";
import { codeMail, type CodePurpose } from "./code-mail";

const BURST_PER_ADDRESS: RateLimit = {
  name: "code-burst",
  times: 5,
  perMs: 15 * MINUTE,
  of: "codes for this address",
};
const DAILY_PER_ADDRESS: RateLimit = {
  name: "code-daily",
  times: 20,
  perMs: DAY,
  of: "codes for this address",
};
// A whole gym shares one network address.
const CODES_PER_NETWORK: RateLimit = {
  name: "code-network",
  times: 300,
  perMs: HOUR,
  of: "codes from this network",
};
const TRIES_PER_NETWORK: RateLimit = {
  name: "code-tries",
  times: 1000,
  perMs: HOUR,
  of: "tries from this network",
};

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  ip: string;
}

// A slow hash, because a million codes are few enough to try them all against a fast one.
async function hashCode(code: string, salt: string): Promise<string> {
  const key = await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
  return key.toString("base64url");
}

/** Does the same whether or not the address has an account. A new code replaces the last. */
export async function sendEmailCode(
  ctx: Context,
  { email, purpose, ip }: CodeRequest,
): Promise<void> {
  await ctx.limiter.spend(CODES_PER_NETWORK, ip);
  await ctx.limiter.spend(BURST_PER_ADDRESS, email);
  await ctx.limiter.spend(DAILY_PER_ADDRESS, email);

  const code = randomCode("0123456789", EMAIL_CODE.digits);
  const salt = randomToken();
  const fresh = {
    salt,
    codeHash: await hashCode(code, salt),
    triesLeft: EMAIL_CODE.tries,
    expiresAt: ctx.clock.now() + EMAIL_CODE.minutes * MINUTE,
  };

  try {
    await ctx.mailer.send(codeMail(email, purpose, code));
  } catch (err) {
    ctx.log.warn({ err }, "a code could not be mailed");
    throw new Refusal(
      "try_again",
      "We couldn't send the e-mail. Check the address, or try again in a few minutes.",
    );
  }
  // Only now, so that a failed resend leaves the code in the member's inbox working.
  await ctx.db
    .insert(emailCodes)
    .values({ email, purpose, ...fresh })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: fresh });
}

/** Uses the code up, or refuses it. */
export async function redeemEmailCode(
  ctx: Context,
  { email, purpose, ip, code }: CodeRequest & { code: string },
): Promise<void> {
  await ctx.limiter.spend(TRIES_PER_NETWORK, ip);
  const issued = and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose));

  // The try is spent before the code is compared, so that parallel guesses gain nothing.
  const [open] = await ctx.db
    .update(emailCodes)
    .set({ triesLeft: sql`${emailCodes.triesLeft} - 1` })
    .where(and(issued, gt(emailCodes.triesLeft, 0), gt(emailCodes.expiresAt, ctx.clock.now())))
    .returning();
  if (!open)
    throw Refusal.ofField("code", "That code no longer works. Ask for a new one.", "expired");

  const redeemed = await ctx.db
    .delete(emailCodes)
    .where(and(issued, eq(emailCodes.codeHash, await hashCode(code, open.salt))))
    .returning({ email: emailCodes.email });
  if (redeemed.length > 0) return;
  const next =
    open.triesLeft > 0 ? `${countOf(open.triesLeft, "try", "tries")} left.` : "Ask for a new one.";
  throw Refusal.ofField("code", `That code isn't right. ${next}`);
}

export async function forgetExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(emailCodes).where(lte(emailCodes.expiresAt, ctx.clock.now()));
}
