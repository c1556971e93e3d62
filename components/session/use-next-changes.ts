import { withNextWeight } from "@samebar/core/one-bar/next-changes";
import { findExercise } from "@samebar/core/session/focus";
import type { SetRef } from "@samebar/core/session/set";
import type { ExerciseView } from "@samebar/core/session/view";
import { useStore } from "zustand";
import { plannedChanges } from "@/data/one-bar/changes";
import { useAccount } from "@/data/provider";
import { useLive } from "./use-live";

const useConnected = () => useStore(useAccount().socket.connected);

/** By member, One bar's change of plates for their next set. Empty while One bar is off. */
export function useNextChanges(exercise: ExerciseView) {
  const connected = useConnected();
  return useLive(({ state }) => state.oneBar) ? plannedChanges(exercise, connected) : {};
}

/** The change for one set, at a weight that may still be being typed. */
export function useNextChange({ itemId, userId }: SetRef, weightKg: number | null) {
  const connected = useConnected();
  const exercise = useLive(({ state, view }) => state.oneBar && findExercise(view, itemId));
  if (!exercise || weightKg === null) return undefined;
  return plannedChanges(withNextWeight(exercise, userId, weightKg), connected)[userId];
}
