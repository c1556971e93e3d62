import { checked, Refusal } from "@samebar/core/contract/refusal";
import type { Passkey, PasskeyProof, WebAuthnJson } from "@samebar/core/passkeys/contract";
import { HOUR } from "@samebar/core/time/durations";
import { generateRegistrationOptions, verifyRegistrationResponse } from "@simplewebauthn/server";
import { and, eq } from "drizzle-orm";
import { readMe } from "../account/me";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { passkeys } from "../db/tables/passkeys";
import type { RateLimit } from "../rate-limiter";
import { CHALLENGE_LIFETIME, keepChallenge, redeemChallenge } from "./challenges";
import { newCredential } from "./credentials";
import { expectedRelyingParty, relyingPartyId } from "./relying-party";

const MAX_PASSKEYS = 20;
const ADDITIONS: RateLimit = {
  name: "passkey-add",
  times: 30,
  perMs: HOUR,
  of: "tries to add a passkey",
};

/** WebAuthn's limit of 1023 bytes, in base64url. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;

export function listPasskeys(
  db: Db,
  userId: string,
): Promise<(Passkey & { credentialId: string })[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export async function beginAddingPasskey(ctx: Context, userId: string): Promise<WebAuthnJson> {
  await ctx.limiter.spend(ADDITIONS, userId);
  const existing = await listPasskeys(ctx.db, userId);
  if (existing.length >= MAX_PASSKEYS)
    throw new Refusal(
      "conflict",
      `You can keep ${MAX_PASSKEYS} passkeys at most. Remove one first.`,
    );

  const me = await readMe(ctx.db, userId);
  const options = await generateRegistrationOptions({
    rpName: "Samebar",
    rpID: relyingPartyId(ctx.settings),
    userID: Buffer.from(userId),
    userName: me.email,
    userDisplayName: me.name,
    timeout: CHALLENGE_LIFETIME,
    excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
    // Discoverable, so that signing in needs no address.
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await keepChallenge(ctx, `add for ${userId}`, options.challenge);
  return { ...options };
}

export async function addPasskey(ctx: Context, userId: string, proof: PasskeyProof): Promise<void> {
  const verdict = await verifyRegistrationResponse({
    response: checked(newCredential, proof.credential),
    expectedChallenge: (challenge) => redeemChallenge(ctx, `add for ${userId}`, challenge),
    ...expectedRelyingParty(ctx.settings),
  }).catch(() => undefined);
  const credential = verdict?.registrationInfo?.credential;
  if (!credential || credential.id.length > MAX_CREDENTIAL_ID_LENGTH)
    throw new Refusal("invalid", "We couldn't verify that passkey. Try adding it again.");

  const added = await ctx.db
    .insert(passkeys)
    .values({
      userId,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString("base64url"),
      counter: credential.counter,
      name: proof.deviceName,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning({ id: passkeys.id });
  if (added.length === 0) throw new Refusal("conflict", "That passkey is already in use.");
  ctx.realtime.refresh([userId], ["account"]);
}

export async function removePasskey(
  ctx: Context,
  userId: string,
  passkeyId: string,
): Promise<void> {
  const removed = await ctx.db
    .delete(passkeys)
    .where(and(eq(passkeys.userId, userId), eq(passkeys.id, passkeyId)))
    .returning({ id: passkeys.id });
  if (removed.length === 0) throw new Refusal("not_found", "That passkey is already removed.");
  ctx.realtime.refresh([userId], ["account"]);
}
