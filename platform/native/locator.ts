import { MINUTE } from "@samebar/core/time/durations";
import * as Location from "expo-location";
import type { Locator } from "../location";

/** There at once, also in a basement, and close enough to place a new gym by. */
const RECENT_FIX = { maxAge: 2 * MINUTE, requiredAccuracy: 100 };

const isAllowed = async () => (await Location.getForegroundPermissionsAsync()).granted;

export const locator: Locator = {
  isAllowed,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async locate() {
    if (!(await isAllowed())) return { status: "denied" };
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
      return { status: "found", position: { lat: coords.latitude, lon: coords.longitude } };
    } catch {
      return { status: "unavailable" };
    }
  },
};
