import type { Crew } from "@samebar/core/crews/contract";
import { useOpenSessions } from "@/data/session/open-sessions";

/** The crews that can start a session. With one open already, a generation would go to waste. */
export function useIdleCrews(crews: Crew[]): Crew[] {
  const open = useOpenSessions();
  return crews.filter(({ id }) => !open.some(({ crewId }) => crewId === id));
}
