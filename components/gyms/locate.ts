import { SECOND } from "@samebar/core/time/durations";
import type { Located, Locator } from "@/platform/location";

const PATIENCE_MS = 10 * SECOND;

export const OBSTACLES = {
  denied: "Location access is denied",
  unavailable: "Location is off or unavailable",
  slow: "Finding you takes too long",
};
export type Obstacle = keyof typeof OBSTACLES;

/** Asks for permission if needed, and gives up on a position that is slow to come. */
export async function locate(locator: Locator): Promise<Located | { status: Obstacle }> {
  const allowed = (await locator.isAllowed()) || (await locator.requestPermission());
  if (!allowed) return { status: "denied" };
  return new Promise((resolve) => {
    const deadline = setTimeout(() => resolve({ status: "slow" }), PATIENCE_MS);
    void locator.locate().then((located) => {
      clearTimeout(deadline);
      resolve(located);
    });
  });
}
