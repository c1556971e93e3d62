import type { Alert, Alerts, Permission } from "@/platform/alerts";
import { showBanner } from "./banner";
import { systemKey } from "./storage";

declare global {
  interface Window {
    /** What browser tests look at. */
    samebarAlerts: { scheduled: Alert[]; fired: (Alert & { firedAt: number })[] };
  }
}

const PERMISSION_KEY = systemKey("alert-permission");
const SCHEDULED_KEY = systemKey("scheduled-alerts");

const permission = () => (localStorage.getItem(PERMISSION_KEY) ?? "undetermined") as Permission;

/** Alerts that outlast a reload. Permission is granted on request, unless stored as "denied". */
export function createAlerts(): Alerts {
  const log: Window["samebarAlerts"] = (window.samebarAlerts = { scheduled: [], fired: [] });
  const listeners = new Set<(path: string) => void>();

  function replaceScheduled(id: string, ...replacement: Alert[]): void {
    log.scheduled = [...log.scheduled.filter((alert) => alert.id !== id), ...replacement];
    localStorage.setItem(SCHEDULED_KEY, JSON.stringify(log.scheduled));
  }

  function fire(alert: Alert): void {
    if (!log.scheduled.includes(alert)) return;
    replaceScheduled(alert.id);
    if (permission() !== "granted") return;
    log.fired.push({ ...alert, firedAt: Date.now() });
    const { title, body, path } = alert;
    showBanner(title, body, () => listeners.forEach((listener) => path && listener(path)));
  }

  function schedule(alert: Alert): void {
    replaceScheduled(alert.id, alert);
    setTimeout(() => fire(alert), Math.max(0, (alert.at ?? 0) - Date.now()));
  }

  (JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? "[]") as Alert[]).forEach(schedule);

  return {
    permission: () => Promise.resolve(permission()),
    requestPermission() {
      if (permission() === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted");
      return Promise.resolve(permission());
    },
    schedule: (alert) => Promise.resolve(alert).then(schedule),
    cancel: (id) => Promise.resolve(id).then(replaceScheduled),
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
