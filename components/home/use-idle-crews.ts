import type { Crew } from "@samebar/core/crews/contract";
import { sessionsApi } from "@samebar/core/session/contract";
import { useRead } from "@/data/requests";

/** The crews that can start a session. With one open already, a generation would go to waste. */
export function useIdleCrews(crews: Crew[]): Crew[] {
  const { data: open = [] } = useRead(sessionsApi.listOpen);
  return crews.filter(({ id }) => !open.some(({ crewId }) => crewId === id));
}
