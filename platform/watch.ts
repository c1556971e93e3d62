import type { HealthWorkout } from "@samebar/core/watch/health";
import type { Permission } from "./alerts";
import type { Unsubscribe } from "./device";

export type WatchStatus = "ready" | "no-app" | "no-watch";

/** HealthKit or Health Connect. */
export interface HealthStore {
  name: string;
  /** How to give a permission that was refused, since the system does not ask again. */
  howToAllow: string;
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  saveWorkout: (workout: HealthWorkout) => Promise<void>;
}

/** Carries the text of `core/watch/protocol` to and from the watch app. */
export interface Watch {
  status: () => Promise<WatchStatus>;
  /** Delivered once the watch is in reach, unless a newer state has replaced it. */
  show: (state: string) => Promise<void>;
  /** Also reports presses that arrived while nobody listened. Any message may come twice. */
  onMessage: (listener: (message: string) => void) => Unsubscribe;
  /** Only on iOS, which lets an app with health permission open its watch app for a workout. */
  openApp?: () => Promise<void>;
  health: HealthStore;
}
