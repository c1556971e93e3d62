import type { Me } from "@samebar/core/account/profile";
import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useMemo, useState, useSyncExternalStore, type ReactNode } from "react";
import { useStore } from "zustand";
import type { Account, DataServices } from "./account";
import { createAuth, type Auth } from "./auth";
import { createQueryClient } from "./cache";

type AuthView = Omit<Auth, "state" | "restore"> &
  ReturnType<Auth["state"]["getState"]> & { hasProfile: boolean };

const AuthContext = createContext<AuthView | null>(null);

const noChanges = () => () => undefined;

const auths = new WeakMap<DataServices, Auth>();

/** Android mounts the app anew in the same runtime, which must not start a second set queue. */
function authOf(services: DataServices): Auth {
  const running = auths.get(services);
  if (running) return running;
  const auth = createAuth(services);
  auths.set(services, auth);
  void auth.restore();
  return auth;
}

export function DataProvider({
  services,
  children,
}: {
  services: DataServices;
  children: ReactNode;
}) {
  const auth = authOf(services);
  const [signedOutClient] = useState(createQueryClient);

  const state = useStore(auth.state);
  const me = state.account?.me;
  const hasProfile = useSyncExternalStore(
    me?.subscribe ?? noChanges,
    () => me?.getState().hasProfile ?? false,
  );
  const view = useMemo(() => ({ ...auth, ...state, hasProfile }), [auth, state, hasProfile]);

  return (
    <AuthContext value={view}>
      <QueryClientProvider client={state.account?.cache.client ?? signedOutClient}>
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}

export function useAuth(): AuthView {
  const auth = use(AuthContext);
  if (!auth) throw new Error("useAuth needs a DataProvider above it");
  return auth;
}

/** For screens behind the sign-in guard. */
export function useAccount(): Account {
  const { account } = useAuth();
  if (!account) throw new Error("useAccount was called while signed out");
  return account;
}

/** My profile and preferences, there at once and offline. It serves as a `Rack`. */
export function useMe(): Me {
  return useStore(useAccount().me);
}
