import { createStore } from "zustand/vanilla";
import type { HealthStore } from "@/platform/watch";
import type { Account } from "../account";

const AGREED_KEY = "watch:health";

export type HealthAccess = ReturnType<typeof createHealthAccess>;

/** The system's permission is the whole phone's, so each account must also agree for itself. */
export function createHealthAccess({ storage, services, onClose }: Account, health: HealthStore) {
  const allowed = createStore<boolean>(() => false);

  const read = async () =>
    (await storage.getItem(AGREED_KEY)) !== null && (await health.permission()) === "granted";
  const refresh = async () => allowed.setState(await read().catch(() => false));
  onClose(services.device.onForeground(() => void refresh()));

  return {
    allowed,
    ready: refresh(),
    /** Turning it on asks the system, and leaves it off if that is refused. */
    choose: async (isOn: boolean): Promise<void> => {
      await (isOn ? storage.setItem(AGREED_KEY, "true") : storage.removeItem(AGREED_KEY));
      if (isOn) await health.requestPermission();
      await refresh();
    },
  };
}
