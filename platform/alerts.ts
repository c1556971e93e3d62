import type { Unsubscribe } from "./device";

export type Permission = "granted" | "denied" | "undetermined";

export interface Alert {
  /** Scheduling another alert with the same id replaces this one. */
  id: string;
  channel: "rest" | "records";
  title: string;
  body: string;
  /** When it fires; at once if left out or past. */
  at?: number;
  /** The screen that tapping it opens. */
  path?: string;
}

/** Local notifications, which fire while the phone is locked or in another app. */
export interface Alerts {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  schedule: (alert: Alert) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also reports the notification that launched the app, and pushed ones. */
  onOpened: (listener: (path: string) => void) => Unsubscribe;
  /** Only on Android 12 and later, where alerts may be late until "Alarms & reminders" is allowed. */
  openExactTimingSettings?: () => Promise<void>;
}
