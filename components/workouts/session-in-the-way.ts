import { router } from "expo-router";
import { useOpenSessions } from "@/data/session/open-sessions";

/** Back from a session leads Home, not to the Generator. */
export function enterSession(sessionId: string): void {
  router.dismissTo("/");
  router.navigate(`/session/${sessionId}`);
}

/** The open session that keeps me from starting one with this crew, as a reason and a button. */
export function useSessionInTheWay(crewId: string) {
  const open = useOpenSessions();
  const ofCrew = open.find((session) => session.crewId === crewId);
  const session = ofCrew ?? open.find(({ myPresence }) => myPresence === "present");
  return (
    session && {
      reason: ofCrew
        ? "Your crew already has a session open."
        : "You are in another crew's session.",
      button: { label: "Go to that session", onPress: () => enterSession(session.id) },
    }
  );
}
