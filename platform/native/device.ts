import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo, AppState, Linking } from "react-native";
import type { Device } from "../device";

const IMPACTS = {
  light: Haptics.ImpactFeedbackStyle.Light,
  strong: Haptics.ImpactFeedbackStyle.Heavy,
};

export const device: Device = {
  name: modelName ?? "Phone",
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  newId: randomUUID,
  haptic: (strength) => void Haptics.impactAsync(IMPACTS[strength]),
  keepAwake() {
    const tag = randomUUID();
    const activated = activateKeepAwakeAsync(tag);
    return () => void activated.then(() => deactivateKeepAwake(tag));
  },
  // Unless it is queued, VoiceOver cuts off whatever it is saying, such as a new record.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  openSettings: () => void Linking.openSettings(),
  onForeground(listener) {
    // A glance at iOS's Control Centre makes the app only inactive, and breaks no connection.
    let wasAway = AppState.currentState !== "active";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && wasAway) listener();
      if (state !== "inactive") wasAway = state !== "active";
    });
    return () => subscription.remove();
  },
};
