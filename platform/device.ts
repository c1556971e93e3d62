export type Unsubscribe = () => void;

export interface Connectivity {
  isOnline: () => boolean;
  onChange: (listener: (online: boolean) => void) => Unsubscribe;
}

export interface Device {
  /** As listed under signed-in devices, such as "Pixel 9". */
  name: string;
  /** An IANA name such as "Europe/Berlin". */
  timeZone: () => string;
  newId: () => string;
  haptic: (strength: "light" | "strong") => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Has a screen reader say `message`. */
  announce: (message: string) => void;
  /** Opens this app's page in the system's settings, where a denied permission can be granted. */
  openSettings: () => void;
  onForeground: (listener: () => void) => Unsubscribe;
}
