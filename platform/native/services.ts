import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../services";
import { createAlerts } from "./alerts";
import { createConnectivity } from "./connectivity";
import { device } from "./device";
import { files, sharing } from "./files";
import { locator } from "./locator";
import { canDrawMap, MapView } from "./map-view";
import { tokenStore } from "./token-store";

/**
 * The services that the Expo SDK provides. Those with native code from elsewhere are added by the
 * entry point, because Expo Go cannot even import them.
 */
export function createExpoServices(): Omit<Services, "passkeys"> {
  const clock = { now: () => Date.now() };
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    clock,
    storage: AsyncStorage,
    tokenStore,
    connectivity: createConnectivity(),
    device,
    alerts: createAlerts(clock),
    files,
    sharing,
    locator,
    MapView: canDrawMap ? MapView : undefined,
  };
}
