import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "../storage";

const KEY = "token";
// By default iOS refuses to read while the phone is locked, which is when the watch wakes the app.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
