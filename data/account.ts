import { accountApi } from "@samebar/core/account/contract";
import type { Me } from "@samebar/core/account/profile";
import type { SignedIn } from "@samebar/core/auth/contract";
import { topicsChanged } from "@samebar/core/contract/event";
import { QueryObserver } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Device } from "@/platform/device";
import type { Services } from "@/platform/services";
import { accountStorage, type AccountStorage } from "./account-storage";
import { createApi, type Api } from "./api";
import { createCache, type Cache } from "./cache";
import { openSocket, type LiveSocket, type SocketTiming } from "./socket";

/** The little that the data layer needs of a phone, so that it also runs under Node. */
export interface DataServices extends Pick<
  Services,
  "apiUrl" | "clock" | "storage" | "tokenStore" | "connectivity"
> {
  device: Pick<Device, "onForeground">;
  socketTiming?: SocketTiming;
}

/** Everything that belongs to the signed-in member. It is closed at sign-out. */
export interface Account {
  userId: string;
  me: StoreApi<Me>;
  services: DataServices;
  api: Api;
  socket: LiveSocket;
  storage: AccountStorage;
  cache: Cache;
  onClose: (cleanUp: () => void) => void;
  close: () => void;
}

export function connectAccount(
  services: DataServices,
  signedIn: SignedIn,
  onSignedOut: () => void,
): Account {
  const { apiUrl, connectivity, device } = services;
  const { token } = signedIn;
  const api = createApi({ apiUrl, token, onSignedOut, isOnline: connectivity.isOnline });
  const socket = openSocket({ apiUrl, token, onSignedOut, timing: services.socketTiming });
  const storage = accountStorage(services.storage, signedIn.me.id);
  const cache = createCache(api, storage);
  const me = createStore(() => signedIn.me);
  const meOnServer = new QueryObserver(cache.client, {
    ...cache.read(accountApi.me),
    initialData: signedIn.me,
  });

  const cleanUps = [
    meOnServer.subscribe(({ data }) => data && me.setState(data, true)),
    socket.on(topicsChanged, (topics) => void cache.refresh(topics)),
    // Whatever changed while there was no link was not announced.
    socket.connected.subscribe((connected) => connected && void cache.refresh()),
    connectivity.onChange(socket.reconnect),
    device.onForeground(socket.reconnect),
  ];

  return {
    userId: signedIn.me.id,
    me,
    services,
    api,
    socket,
    storage,
    cache,
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    close() {
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
      socket.close();
      cache.client.clear();
    },
  };
}

/** Gives each account its own instance of a feature's state, made on first use. */
export function perAccount<State extends object, Needs extends unknown[] = []>(
  create: (account: Account, ...needs: Needs) => State,
): typeof create {
  const instances = new WeakMap<Account, State>();
  return (account, ...needs) => {
    const instance = instances.get(account) ?? create(account, ...needs);
    instances.set(account, instance);
    return instance;
  };
}
