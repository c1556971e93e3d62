import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore, TokenStore } from "@/platform/storage";

/** Frames of one page share localStorage, so each named frame keeps to its own keys. */
export const systemKey = (key: string) => `${window.name}samebar-${key}`;
const appKey = (key: string) => `${window.name}samebar/${key}`;
const withoutPrefix = (key: string) => key.slice(appKey("").length);

export const storage: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(appKey(key)),
  setItem: (key, value) => AsyncStorage.setItem(appKey(key), value),
  removeItem: (key) => AsyncStorage.removeItem(appKey(key)),
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(appKey("")))
      .map(withoutPrefix),
  multiGet: async (keys) =>
    (await AsyncStorage.multiGet(keys.map(appKey))).map(([key, value]) => [
      withoutPrefix(key),
      value,
    ]),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(appKey)),
};

const TOKEN_KEY = systemKey("token");

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (value) => AsyncStorage.setItem(TOKEN_KEY, value),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};
