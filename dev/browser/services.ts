import type { Services } from "@/platform/services";
import { createAlerts } from "./alerts";
import { connectivity, device } from "./device";
import { DrawnMap } from "./drawn-map";
import { files, sharing } from "./files";
import { locator } from "./locator";
import { passkeys } from "./passkeys";
import { storage, tokenStore } from "./storage";
import { watch } from "./watch/service";

declare global {
  interface Window {
    /** Set by browser tests, each of which has a backend of its own. */
    samebarApiUrl?: string;
  }
}

export const browserServices: Services = {
  apiUrl: window.samebarApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
  clock: { now: () => Date.now() },
  storage,
  tokenStore,
  connectivity,
  device,
  alerts: createAlerts(),
  files,
  sharing,
  locator,
  passkeys,
  watch,
  MapView: DrawnMap,
};
