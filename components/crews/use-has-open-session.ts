import { sessionsApi } from "@samebar/core/session/contract";
import { useRead } from "@/data/requests";

/** In this crew, or in any of mine. Joining it is then the main action, not starting another. */
export function useHasOpenSession(crewId?: string): boolean {
  const { data: open = [] } = useRead(sessionsApi.listOpen);
  return open.some((session) => !crewId || session.crewId === crewId);
}
