import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import type { WebAuthnJson } from "@samebar/core/passkeys/contract";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const FLAGS = { userPresent: 0x01, userVerified: 0x04, holdsKey: 0x40 };

type Cbor = Parameters<typeof isoCBOR.encode>[0];

interface Circumstances {
  origin?: string;
  rpId?: string;
  userVerified?: boolean;
  /** Unless the format is "none", the key signs its own attestation. */
  attestation?: { format: string; certificates?: Uint8Array[] };
}

const bytesOf = (base64url = "") => new Uint8Array(Buffer.from(base64url, "base64url"));
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64url");
const cborMap = (...entries: [string | number, Cbor][]) => isoCBOR.encode(new Map(entries));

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

  const signature = (authData: Buffer, clientData: Buffer) =>
    sign("sha256", Buffer.concat([authData, hash("sha256", clientData, "buffer")]), privateKey);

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
      const { format, certificates } = circumstances.attestation ?? { format: "none" };
      const statement = new Map<string, Cbor>();
      if (format !== "none")
        statement.set("alg", -7).set("sig", new Uint8Array(signature(withKey, clientData)));
      if (certificates) statement.set("x5c", certificates);
      return credential({
        clientDataJSON: clientData,
        attestationObject: cborMap(
          ["fmt", format],
          ["attStmt", statement],
          ["authData", new Uint8Array(withKey)],
        ),
      });
    },
    get(options: WebAuthnJson, circumstances: Circumstances = {}) {
      const { clientData, authData } = begin("get", options, circumstances);
      return credential({
        clientDataJSON: clientData,
        authenticatorData: authData,
        signature: signature(authData, clientData),
      });
    },
  };
}
