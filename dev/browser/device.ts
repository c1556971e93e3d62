import type { Connectivity, Device, Unsubscribe } from "@/platform/device";
import { showBanner } from "./banner";

function listen(target: EventTarget, events: string[], listener: () => void): Unsubscribe {
  const listening = new AbortController();
  for (const event of events)
    target.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}

export const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  onChange: (listener) => listen(window, ["online", "offline"], () => listener(navigator.onLine)),
};

const announcements = document.body.appendChild(document.createElement("div"));
announcements.role = "log";
announcements.ariaLabel = "Announcements";
announcements.style.cssText =
  "position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)";

export const device: Device = {
  name: "Browser",
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  newId: () => crypto.randomUUID(),
  haptic: () => undefined,
  keepAwake() {
    // A hidden tab is refused the lock, and has no screen to keep on.
    const lock = navigator.wakeLock.request().catch(() => null);
    return () => void lock.then((held) => held?.release());
  },
  announce: (message) => announcements.replaceChildren(message),
  openSettings: () => showBanner("Settings", "A phone opens its settings for Samebar here."),
  onForeground: (listener) =>
    listen(document, ["visibilitychange"], () => {
      if (document.visibilityState === "visible") listener();
    }),
};
