import { Platform } from "react-native";
import { healthStore, watchLink } from "@/modules/watch";
import type { Watch } from "../watch";

const APPLE_HEALTH = {
  name: "Apple Health",
  howToAllow: "In the Health app, tap your picture, then Apps, then Samebar.",
};
const HEALTH_CONNECT = {
  name: "Health Connect",
  howToAllow:
    "In Health Connect, tap App permissions, then Samebar. Before Android 14, get it from Google Play first.",
};

const isApple = Platform.OS === "ios";

export const watch: Watch = {
  status: () => watchLink.status(),
  show: (state) => watchLink.show(state),
  onMessage(listener) {
    const subscription = watchLink.addListener("onMessage", ({ text }) => listener(text));
    return () => subscription.remove();
  },
  openApp: isApple ? () => healthStore.openWatchApp() : undefined,
  health: {
    ...(isApple ? APPLE_HEALTH : HEALTH_CONNECT),
    permission: () => healthStore.permission(),
    requestPermission: () => healthStore.requestPermission(),
    saveWorkout: (workout) => healthStore.saveWorkout(workout),
  },
};
