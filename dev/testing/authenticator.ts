import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import type { WebAuthnJson } from "@samebar/core/passkeys/contract";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const FLAGS = { userPresent: 0x01, userVerified: 0x04, holdsKey: 0x40 };

interface Circumstances {
  origin?: string;
  rpId?: string;
  userVerified?: boolean;
}

const bytesOf = (base64url = "") => new Uint8Array(Buffer.from(base64url, "base64url"));
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64url");
const cborMap = (...entries: [string | number, Parameters<typeof isoCBOR.encode>[0]][]) =>
  isoCBOR.encode(new Map(entries));

/** One ES256 passkey in software, which answers as a phone would for `https://samebar.test`. */
export function createAuthenticator() {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const { x, y } = publicKey.export({ format: "jwk" });
  const coseKey = cborMap([1, 2], [3, -7], [-1, 1], [-2, bytesOf(x)], [-3, bytesOf(y)]);

  function begin(
    step: "create" | "get",
    { challenge }: WebAuthnJson,
    circumstances: Circumstances,
  ) {
    const {
      origin = "https://samebar.test",
      rpId = "samebar.test",
      userVerified = true,
    } = circumstances;
    const flags =
      FLAGS.userPresent |
      (userVerified ? FLAGS.userVerified : 0) |
      (step === "create" ? FLAGS.holdsKey : 0);
    return {
      clientData: Buffer.from(JSON.stringify({ type: `webauthn.${step}`, challenge, origin })),
      // A synced passkey's counter stays at zero.
      authData: Buffer.concat([hash("sha256", rpId, "buffer"), Buffer.of(flags, 0, 0, 0, 0)]),
    };
  }

  const credential = (response: Record<string, Uint8Array>) => ({
    id: encoded(id),
    rawId: encoded(id),
    type: "public-key",
    response: Object.fromEntries(
      Object.entries(response).map(([name, bytes]) => [name, encoded(bytes)]),
    ),
  });

  return {
    create(options: WebAuthnJson, circumstances: Circumstances = {}) {
      const { clientData, authData } = begin("create", options, circumstances);
      const withKey = Buffer.concat([
        authData,
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        coseKey,
      ]);
      return credential({
        clientDataJSON: clientData,
        attestationObject: cborMap(
          ["fmt", "none"],
          ["attStmt", new Map<string, string>()],
          ["authData", new Uint8Array(withKey)],
        ),
      });
    },
    get(options: WebAuthnJson, circumstances: Circumstances = {}) {
      const { clientData, authData } = begin("get", options, circumstances);
      const signed = Buffer.concat([authData, hash("sha256", clientData, "buffer")]);
      return credential({
        clientDataJSON: clientData,
        authenticatorData: authData,
        signature: sign("sha256", signed, privateKey),
      });
    },
  };
}
