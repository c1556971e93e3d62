import { sessionsApi, type OpenSession } from "@samebar/core/session/contract";
import { useStore } from "zustand";
import { useRead } from "../requests";
import { useSessions } from "./hooks";

/** My crews' lobbies and live sessions. What this phone has joined, left or ended counts offline too. */
export function useOpenSessions(): OpenSession[] {
  const { data: listed = [] } = useRead(sessionsApi.listOpen);
  const followed = useStore(useSessions().store, ({ listings }) => listings);
  return [
    ...Object.values(followed).filter((session) => session !== null),
    ...listed.filter(({ id }) => !(id in followed)),
  ];
}
