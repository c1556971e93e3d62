import { useEffect } from "react";
import { useAccount } from "@/data/provider";
import { watchBridgeOf, type WatchBridge } from "@/data/watch/bridge";
import { useServices } from "@/hooks/use-services";

/** Undefined in a build without the watch module. */
export function useWatch(): WatchBridge | undefined {
  const account = useAccount();
  const { watch, alerts } = useServices();
  return watch && watchBridgeOf(account, watch, alerts);
}

/** Keeps the watch on the exercise that is on screen, so that Done means the same on both. */
export function useShowOnWatch(itemId: string | null): void {
  const shownItemId = useWatch()?.shownItemId;
  useEffect(() => shownItemId?.setState(itemId), [shownItemId, itemId]);
  useEffect(() => () => shownItemId?.setState(null), [shownItemId]);
}
