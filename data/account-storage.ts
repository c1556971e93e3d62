import type { KeyValueStore } from "@/platform/storage";

/** Raise it only together with a migration of what phones have stored. */
const FORMAT = "v1";

export type AccountStorage = ReturnType<typeof accountStorage>;

/** One account's corner of the phone's storage. Another account never reads it. */
export function accountStorage(store: KeyValueStore, userId: string) {
  const root = `samebar:${FORMAT}:${userId}:`;
  const keysUnder = async (prefix: string) =>
    (await store.getAllKeys()).filter((key) => key.startsWith(root + prefix));

  return {
    getItem: (key: string) => store.getItem(root + key),
    setItem: (key: string, value: string) => store.setItem(root + key, value),
    removeItem: (key: string) => store.removeItem(root + key),
    entries: async (prefix: string): Promise<[key: string, value: string][]> => {
      const keys = await keysUnder(prefix);
      const stored = keys.length > 0 ? await store.multiGet(keys) : [];
      return stored.flatMap(([key, value]) =>
        value === null ? [] : [[key.slice(root.length), value]],
      );
    },
    /** Removes every key that starts with `prefix`. */
    clear: async (prefix: string): Promise<void> => {
      const keys = await keysUnder(prefix);
      if (keys.length > 0) await store.multiRemove(keys);
    },
  };
}
