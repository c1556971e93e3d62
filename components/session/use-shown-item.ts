import { findExercise, focusItemId } from "@samebar/core/session/focus";
import { useState } from "react";
import { useAccount } from "@/data/provider";
import { useLive } from "./use-live";

/** The exercise on screen: the one that I am at, unless I have turned to another. */
export function useShownItem() {
  const { userId } = useAccount();
  const [wasAt, setWasAt] = useState<string | null>(null);
  const [turnedTo, setTurnedTo] = useState<string | null>(null);
  const { at, myItemId, item } = useLive(({ view }) => {
    const at = focusItemId(view, userId, wasAt);
    const shown = findExercise(view, turnedTo) ?? findExercise(view, at);
    return { at, myItemId: view.myItemId, item: shown?.item };
  });

  // Turning to my own next exercise is moving on, and from there the screen follows me again.
  if (turnedTo !== null && (turnedTo === myItemId || turnedTo === at)) {
    setWasAt(turnedTo);
    setTurnedTo(null);
  } else if (at !== wasAt) {
    setWasAt(at);
  }

  return { item, isAway: item?.id !== at, show: setTurnedTo };
}
