import { withNextWeight } from "@samebar/core/one-bar/next-changes";
import { findExercise } from "@samebar/core/session/focus";
import type { SetRef } from "@samebar/core/session/set";
import { useStore } from "zustand";
import { plannedChanges } from "@/data/one-bar/changes";
import { useAccount } from "@/data/provider";
import { useLive } from "./use-live";

function useSharedBar(itemId: string) {
  const connected = useStore(useAccount().socket.connected);
  const exercise = useLive(({ state, view }) =>
    state.oneBar ? findExercise(view, itemId) : undefined,
  );
  return { exercise, connected };
}

/** By member, One bar's change of plates for their next set. Empty while One bar is off. */
export function useNextChanges(itemId: string) {
  const { exercise, connected } = useSharedBar(itemId);
  return exercise ? plannedChanges(exercise, connected) : {};
}

/** The change for one set, at a weight that may still be being typed. */
export function useNextChange({ itemId, userId }: SetRef, weightKg: number | null) {
  const { exercise, connected } = useSharedBar(itemId);
  if (!exercise || weightKg === null) return undefined;
  return plannedChanges(withNextWeight(exercise, userId, weightKg), connected)[userId];
}
