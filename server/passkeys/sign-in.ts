import type { SignedIn } from "@samebar/core/auth/contract";
import { checked, Refusal } from "@samebar/core/contract/refusal";
import type { PasskeyProof, WebAuthnJson } from "@samebar/core/passkeys/contract";
import { HOUR } from "@samebar/core/time/durations";
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from "@simplewebauthn/server";
import { isoBase64URL } from "@simplewebauthn/server/helpers";
import { eq } from "drizzle-orm";
import { admitDevice } from "../auth/devices";
import type { Context } from "../context";
import { passkeys } from "../db/tables/passkeys";
import type { RateLimit } from "../rate-limiter";
import { CHALLENGE_LIFETIME, keepChallenge, redeemChallenge } from "./challenges";
import { usedCredential } from "./credentials";
import { expectedRelyingParty, relyingPartyId } from "./relying-party";

const SIGN_INS_PER_NETWORK: RateLimit = {
  name: "passkey-network",
  times: 1000,
  perMs: HOUR,
  of: "tries from this network",
};

export async function beginPasskeySignIn(ctx: Context, ip: string): Promise<WebAuthnJson> {
  await ctx.limiter.spend(SIGN_INS_PER_NETWORK, ip);
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(ctx.settings),
    timeout: CHALLENGE_LIFETIME,
    userVerification: "required",
  });
  await keepChallenge(ctx, "sign-in", options.challenge);
  return { ...options };
}

export async function signInWithPasskey(ctx: Context, proof: PasskeyProof): Promise<SignedIn> {
  const response = checked(usedCredential, proof.credential);
  const [passkey] = await ctx.db
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, response.id));
  if (!passkey)
    throw new Refusal(
      "not_found",
      "That passkey no longer works. Sign in with your e-mail address.",
    );

  const verdict = await verifyAuthenticationResponse({
    response,
    credential: {
      id: passkey.credentialId,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.counter,
    },
    expectedChallenge: (challenge) => redeemChallenge(ctx, "sign-in", challenge),
    ...expectedRelyingParty(ctx.settings),
  }).catch(() => undefined);
  if (!verdict?.verified)
    throw new Refusal(
      "invalid",
      "We couldn't verify that passkey. Try again, or use your e-mail address.",
    );

  await ctx.db
    .update(passkeys)
    .set({ counter: verdict.authenticationInfo.newCounter, lastUsedAt: ctx.clock.now() })
    .where(eq(passkeys.id, passkey.id));
  return admitDevice(ctx, passkey.userId, proof.deviceName);
}
