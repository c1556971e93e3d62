/** WebAuthn options and responses, as JSON. Only the server and the authenticator look inside. */
type WebAuthnJson = Record<string, unknown>;

/** Both calls resolve to null when the member dismisses the system's prompt. */
export interface Passkeys {
  isSupported: () => boolean;
  create: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  get: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}
