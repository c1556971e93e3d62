import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useWatch } from "@/components/watch/use-watch";
import { useBackgroundSync } from "@/data/background";
import { useMySessionId } from "@/data/session/hooks";
import { useRestTimer } from "./use-rest-timer";

/** Starts what runs behind every screen, and opens the app into my session. */
export function ResumeSession() {
  useRestTimer();
  useWatch();
  useBackgroundSync();
  const sessionId = useMySessionId();
  const pathname = usePathname();
  const hasDecided = useRef(false);

  useEffect(() => {
    if (hasDecided.current || sessionId === undefined || pathname === "/sign-in") return;
    hasDecided.current = true;
    // A link that launched the app comes first.
    if (sessionId && pathname === "/") router.navigate(`/session/${sessionId}`);
  }, [sessionId, pathname]);

  return null;
}
