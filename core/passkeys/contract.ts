import * as z from "zod";
import { deviceName, signedIn } from "../auth/contract";
import { endpoints } from "../contract/endpoint";
import { id, instant } from "../contract/fields";

/** WebAuthn options or a credential, in their JSON form. The app passes them on unread. */
const webAuthnJson = z.record(z.string(), z.unknown());
export type WebAuthnJson = z.infer<typeof webAuthnJson>;

const proof = z.object({ credential: webAuthnJson, deviceName });
export type PasskeyProof = z.infer<typeof proof>;

const passkey = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkey>;

export const passkeysApi = endpoints({
  mine: {
    method: "GET",
    path: "/me/passkeys",
    summary: "My passkeys, oldest first",
    topic: "account",
    response: z.array(passkey),
  },
  beginAdding: {
    method: "POST",
    path: "/me/passkeys/options",
    summary: "WebAuthn options for creating a passkey",
    response: webAuthnJson,
  },
  add: {
    method: "POST",
    path: "/me/passkeys",
    summary: "Verify and keep a new passkey",
    body: proof,
    changes: ["account"],
  },
  remove: {
    method: "DELETE",
    path: "/me/passkeys/:passkeyId",
    summary: "Remove one of my passkeys",
    params: z.object({ passkeyId: id }),
    changes: ["account"],
  },
  beginSignIn: {
    method: "POST",
    path: "/auth/passkey/options",
    summary: "WebAuthn options for signing in without an address",
    public: true,
    response: webAuthnJson,
  },
  signIn: {
    method: "POST",
    path: "/auth/passkey",
    summary: "Trade a passkey's signature for a token",
    public: true,
    body: proof,
    response: signedIn,
  },
});
