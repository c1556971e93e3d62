import { setImmediate } from "node:timers/promises";
import type { DataServices } from "../../data/account";
import type { KeyValueStore } from "../../platform/storage";

/** A phone's storage. Writes take a moment, and fail while `isWritable` says no. */
export function createMemoryStorage(
  items = new Map<string, string>(),
  isWritable: (change: "set" | "remove") => boolean = () => true,
): KeyValueStore {
  async function write(change: "set" | "remove", apply: () => void): Promise<void> {
    await setImmediate();
    if (!isWritable(change)) throw new Error("database or disk is full");
    apply();
  }
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...items.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, items.get(key) ?? null])),
    setItem: (key, value) => write("set", () => items.set(key, value)),
    removeItem: (key) => write("remove", () => items.delete(key)),
    multiRemove: (keys) => write("remove", () => keys.forEach((key) => items.delete(key))),
  };
}

const never = () => () => undefined;

/** What the app's data layer needs to run under Node. It always believes that it is online. */
export function nodeServices(apiUrl: string): DataServices {
  let keychain: string | null = null;
  return {
    apiUrl,
    clock: { now: Date.now },
    storage: createMemoryStorage(),
    tokenStore: {
      read: () => Promise.resolve(keychain),
      write: (value) => Promise.resolve(void (keychain = value)),
      clear: () => Promise.resolve(void (keychain = null)),
    },
    connectivity: { isOnline: () => true, onChange: never },
    device: { onForeground: never },
  };
}
