import { authApi, type SignedIn } from "@samebar/core/auth/contract";
import { deletionApi } from "@samebar/core/deletion/contract";
import { createStore } from "zustand/vanilla";
import { connectAccount, type Account, type DataServices } from "./account";
import { createApi } from "./api";

type AuthState =
  | { status: "loading" | "signed-out"; account?: undefined; tokenRefused?: boolean }
  | { status: "signed-in"; account: Account; tokenRefused?: undefined };

export type Auth = ReturnType<typeof createAuth>;

/** Who is signed in on this phone. The profile is kept beside the token, so the app opens offline. */
export function createAuth(services: DataServices) {
  const { apiUrl, tokenStore, connectivity, device } = services;
  const state = createStore<AuthState>(() => ({ status: "loading" }));
  const remember = (signedIn: SignedIn) => tokenStore.write(JSON.stringify(signedIn));

  function enter(signedIn: SignedIn): void {
    state.getState().account?.close();
    const account = connectAccount(
      services,
      signedIn,
      () => void leave(account, { tokenRefused: true }),
    );
    // If this write fails, the next start shows the older profile until the server answers.
    account.onClose(
      account.me.subscribe((me) => void remember({ ...signedIn, me }).catch(() => undefined)),
    );
    state.setState({ status: "signed-in", account }, true);
    void account.cache.dropExpired();
  }

  /** Queued sets stay on the phone, for when this account signs in again. */
  async function leave(account: Account, why?: { tokenRefused: true }): Promise<void> {
    if (state.getState().account !== account) return;
    state.setState({ status: "signed-out", ...why }, true);
    account.close();
    await Promise.all([tokenStore.clear(), account.cache.dropStored()]);
  }

  async function restore(): Promise<void> {
    const stored = await tokenStore.read().catch(() => undefined);
    if (stored) enter(JSON.parse(stored) as SignedIn);
    else if (stored === null) state.setState({ status: "signed-out" }, true);
    else {
      // A locked keychain is not a sign-out. It is open again once the member is back.
      const stopWaiting = device.onForeground(() => {
        stopWaiting();
        void restore();
      });
    }
  }

  return {
    state,
    restore,
    /** For the endpoints that are open to signed-out callers. */
    publicApi: createApi({ apiUrl, isOnline: connectivity.isOnline }),
    signIn: async (signedIn: SignedIn): Promise<void> => {
      await remember(signedIn);
      enter(signedIn);
    },
    signOut: async (): Promise<void> => {
      const { account } = state.getState();
      if (!account) return;
      // Offline, the phone still forgets the token; it can be revoked from another device.
      void account.api(authApi.signOut).catch(() => undefined);
      await leave(account);
    },
    signOutEverywhere: async (account: Account): Promise<void> => {
      await account.api(authApi.signOutEverywhere);
      await leave(account);
    },
    /** Also clears all that the phone holds for the account, queued sets included. */
    deleteAccount: async (account: Account): Promise<void> => {
      await account.api(deletionApi.deleteAccount);
      await leave(account);
      await account.storage.clear("");
    },
  };
}
