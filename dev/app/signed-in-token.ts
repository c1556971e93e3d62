import type { SignedIn } from "@samebar/core/auth/contract";
import type { TokenStore } from "@/platform/storage";

export async function signedInToken(tokenStore: TokenStore): Promise<string | undefined> {
  const stored = await tokenStore.read();
  return stored === null ? undefined : (JSON.parse(stored) as SignedIn).token;
}
