import type { Refusal } from "@samebar/core/contract/refusal";
import type { LoggedSet } from "@samebar/core/session/set";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "../provider";
import { sessionsOf, type Sessions } from "./sessions";
import type { RefusedSet, Shown, ShownSession } from "./shown";

export function useSessions(): Sessions {
  return sessionsOf(useAccount());
}

function useShown<Selected>(select: (shown: Shown) => Selected): Selected {
  return useStore(useSessions().store, useShallow(select));
}

/** Loads a session and keeps it live while the component is mounted. */
export function useFollowSession(sessionId: string): void {
  const { follow } = useSessions();
  useEffect(() => follow(sessionId), [follow, sessionId]);
}

/**
 * Part of a session, undefined until it is loaded. Results are compared one level deep, so `select`
 * may gather existing values into a new array or object.
 */
export function useSession<Selected>(
  sessionId: string,
  select: (session: ShownSession) => Selected,
): Selected | undefined {
  return useShown(({ sessions }) => {
    const session = sessions[sessionId];
    return session && select(session);
  });
}

/** Why there is nothing to show of a session. */
export function useSessionError(sessionId: string): Refusal | undefined {
  return useStore(useSessions().store, ({ errors }) => errors[sessionId]);
}

/** The open session that I take part in, offline too. Undefined until storage has been read. */
export function useMySessionId(): string | null | undefined {
  return useShown(({ restored, mySessionId }) => (restored ? mySessionId : undefined));
}

export function useSyncStatus() {
  return useShown(({ connected, storageFull, queued }) => ({
    connected,
    storageFull,
    queuedSets: queued.filter(({ set }) => !set.undone).length,
  }));
}

/** Each is either put right with `correctSet` or given up with `discard`. */
export function useRefusedSets(): RefusedSet[] {
  return useShown(({ refused }) => refused);
}

/** New, corrected and undone sets of a session that reads of the server may not show yet. */
export function useQueuedSets(sessionId: string): LoggedSet[] {
  return useShown(({ queued }) =>
    queued.flatMap((each) => (each.sessionId === sessionId ? each.set : [])),
  );
}
