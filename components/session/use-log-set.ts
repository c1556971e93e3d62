import type { PlannedSet } from "@samebar/core/session/next-set";
import { setName } from "@samebar/core/session/set-names";
import { toast } from "@/components/ui/toast";
import { useWatch } from "@/components/watch/use-watch";
import { platesFor } from "@/data/one-bar/changes";
import { useSessions } from "@/data/session/hooks";
import { useServices } from "@/hooks/use-services";
import type { SetResult } from "./entry/use-set-draft";
import { useSessionId } from "./use-live";

export function useLogSet() {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const { device } = useServices();
  const watch = useWatch();

  return (set: PlannedSet, result: SetResult & { rpe?: number | null }): void => {
    const perSide = platesFor(sessions.store.getState(), sessionId, set, result.actualKg);
    const heartRate = watch?.heartRateOf(set.userId);
    if (sessions.logSet(sessionId, set, { ...result, perSide, heartRate })) device.haptic("light");
    else toast.info(`${setName(set)} was already logged`, { detail: "Tap it to correct it." });
  };
}
