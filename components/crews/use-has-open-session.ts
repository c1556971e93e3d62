import { useOpenSessions } from "@/data/session/open-sessions";

/** In this crew, or in any of mine. Joining it is then the main action, not starting another. */
export function useHasOpenSession(crewId?: string): boolean {
  const open = useOpenSessions();
  return open.some((session) => !crewId || session.crewId === crewId);
}
