import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useMySessionId } from "@/data/session/hooks";
import { useRestTimer } from "./use-rest-timer";

/** Starts the set queue and the rest timer, and opens the app into the session that I am in. */
export function ResumeSession() {
  useRestTimer();
  const sessionId = useMySessionId();
  const pathname = usePathname();
  const hasDecided = useRef(false);

  useEffect(() => {
    if (hasDecided.current || sessionId === undefined || pathname === "/sign-in") return;
    hasDecided.current = true;
    // A link that launched the app comes first.
    if (sessionId && pathname === "/") router.push(`/session/${sessionId}`);
  }, [sessionId, pathname]);

  return null;
}
