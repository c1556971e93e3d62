import { bigint, index, pgTable, text } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { ownedByUser } from "../references";

export const passkeys = pgTable(
  "passkeys",
  {
    id: primaryId(),
    userId: ownedByUser(),
    credentialId: text().notNull().unique("passkeys_credential_id_unique"),
    /** A COSE key, in base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: "number" }).notNull(),
    /** The device that it was made on. */
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (passkey) => [index().on(passkey.userId)],
);

export const passkeyChallenges = pgTable("passkey_challenges", {
  /** Of the challenge together with what it was issued for. */
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
