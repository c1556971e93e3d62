import type { Notifier } from "@samebar/core/notifications/notifier";
import type { Clock } from "@samebar/core/time/clock";
import type { Alerts } from "./alerts";
import type { Billing } from "./billing";
import type { Connectivity, Device } from "./device";
import type { Files, Sharing } from "./files";
import type { Locator, MapView } from "./location";
import type { Passkeys } from "./passkeys";
import type { KeyValueStore, TokenStore } from "./storage";
import type { Watch } from "./watch";

/** Everything outside the app's own code. An entry point builds this and hands it in. */
export interface Services {
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStore;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  device: Device;
  alerts: Alerts;
  files: Files;
  sharing: Sharing;
  locator: Locator;
  passkeys: Passkeys;
  /** Absent where no map can be drawn, such as Android without a Google Maps key. */
  MapView?: MapView;
  /** Absent in Expo Go, which cannot load the native module. */
  watch?: Watch;
  billing?: Billing;
  notifier?: Pick<Notifier, "register">;
}
