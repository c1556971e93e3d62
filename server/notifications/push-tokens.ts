import { eq, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { devices } from "../db/tables/auth";
import { pushTokens } from "../db/tables/notifications";

/** A token moves with the phone: whoever was signed in on it before hears nothing more there. */
export function savePushToken(db: Db, deviceId: string, token: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .delete(pushTokens)
      .where(or(eq(pushTokens.token, token), eq(pushTokens.deviceId, deviceId)));
    await tx.insert(pushTokens).values({ deviceId, token }).onConflictDoNothing();
  });
}

/** Where a `Notifier` reaches this member. */
export function pushTargets(db: Db, userId: string) {
  return db
    .select({ deviceId: pushTokens.deviceId, token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(devices, eq(devices.id, pushTokens.deviceId))
    .where(eq(devices.userId, userId));
}
