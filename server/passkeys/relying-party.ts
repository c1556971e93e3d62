import type { Settings } from "../settings";

/** An Android app's origin is the SHA-256 of the certificate that signed it. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

/** The domain that passkeys belong to. */
export const relyingPartyId = (settings: Settings) => new URL(settings.publicUrl).hostname;

/** Where a credential must say that it was used. */
export function expectedRelyingParty(settings: Settings) {
  const id = relyingPartyId(settings);
  return {
    expectedRPID: id,
    expectedOrigin: [
      `https://${id}`,
      ...settings.browserOrigins,
      ...settings.apps.androidFingerprints.map(androidOrigin),
    ],
  };
}
