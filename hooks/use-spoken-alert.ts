import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say a message when it appears, as a browser's does for `role="alert"`. */
export function useSpokenAlert(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
