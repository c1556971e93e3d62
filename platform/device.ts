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
  onForeground: (listener: () => void) => Unsubscribe;
}
