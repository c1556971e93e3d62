import type { Located, Locator } from "@/platform/location";

const locate = (options?: PositionOptions) =>
  new Promise<Located>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: "found", position: { lat: coords.latitude, lon: coords.longitude } }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? "denied" : "unavailable" }),
      options,
    ),
  );

export const locator: Locator = {
  isAllowed: async () =>
    (await navigator.permissions.query({ name: "geolocation" })).state === "granted",
  // A browser prompts only when asked for a position. The time limit starts after the answer.
  requestPermission: async () => (await locate({ timeout: 1000 })).status !== "denied",
  locate: () => locate(),
};
