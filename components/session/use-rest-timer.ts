import { useStore } from "zustand";
import { useAccount } from "@/data/provider";
import { restTimerOf, type RestTimerView } from "@/data/rest/timer";
import { useServices } from "@/hooks/use-services";

export function useRestTimer() {
  return restTimerOf(useAccount(), useServices().alerts);
}

export function useRest<Selected>(select: (timer: RestTimerView) => Selected): Selected {
  return useStore(useRestTimer().store, select);
}
