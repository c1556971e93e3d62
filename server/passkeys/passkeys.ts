import { checked, Refusal } from "@samebar/core/contract/refusal";
import type { Passkey, PasskeyProof, WebAuthnJson } from "@samebar/core/passkeys/contract";
import { HOUR } from "@samebar/core/time/durations";
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from "@simplewebauthn/server";
import {
  decodeAttestationObject,
  isoBase64URL,
  type AttestationObject,
} from "@simplewebauthn/server/helpers";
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

async function verified(ctx: Context, userId: string, response: RegistrationResponseJSON) {
  // We ask for no certificates, and checking them would fetch from addresses that they name.
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(response.response.attestationObject),
  );
  if (attestation.get("fmt") !== "none" && !isSelfAttested(attestation)) return undefined;

  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    expectedChallenge: (challenge) => redeemChallenge(ctx, `add for ${userId}`, challenge),
    ...expectedRelyingParty(ctx.settings),
  });
  return registrationInfo?.credential;
}

const isSelfAttested = (attestation: AttestationObject) =>
  attestation.get("fmt") === "packed" && !attestation.get("attStmt").get("x5c");

export async function addPasskey(ctx: Context, userId: string, proof: PasskeyProof): Promise<void> {
  const response = checked(newCredential, proof.credential);
  const credential = await verified(ctx, userId, response).catch(() => undefined);
  if (!credential || credential.id.length > MAX_CREDENTIAL_ID_LENGTH)
    throw new Refusal("invalid", "We couldn't verify that passkey. Try adding it again.");

  const added = await ctx.db
    .insert(passkeys)
    .values({
      userId,
      credentialId: credential.id,
      publicKey: isoBase64URL.fromBuffer(credential.publicKey),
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
