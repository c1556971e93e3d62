import { createContext, use, useDeferredValue } from "react";
import { useAccount } from "@/data/provider";
import { useSession } from "@/data/session/hooks";
import type { ShownSession } from "@/data/session/shown";

/** Provided only while that session is loaded. */
export const LoadedSessionId = createContext("");

export const useSessionId = () => use(LoadedSessionId);

/** Part of the session on screen. A component re-renders only when its part changes. */
export function useLive<Selected>(select: (session: ShownSession) => Selected): Selected {
  return useSession(useSessionId(), select) as Selected;
}

/** For what can follow a frame behind a tap. What shows it must be memoised to gain by that. */
export function useLiveDeferred<Selected>(select: (session: ShownSession) => Selected): Selected {
  return useDeferredValue(useLive(select));
}

export function useIsHost(): boolean {
  const { userId } = useAccount();
  return useLive(({ state }) => state.hostId === userId);
}
