import { hash, randomBytes, randomInt } from "node:crypto";
import { SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from "@samebar/core/text/share-code";

export const sha256 = (text: string) => hash("sha256", text, "base64url");

export const randomToken = () => randomBytes(32).toString("base64url");

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join("");
}

export const randomShareCode = () => randomCode(SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH);
