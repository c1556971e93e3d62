import type { Notifier } from "@samebar/core/notifications/notifier";
import type { Context } from "@samebar/server/context";
import { pushTargets } from "@samebar/server/notifications/push-tokens";
import { deviceRoom } from "@samebar/server/realtime/realtime";
import { pushed, type Push } from "./push";

/** Records notifications in memory, and shows them on the member's registered phones. */
export function createMemoryNotifier() {
  const sent: Push[] = [];
  return {
    sent,
    /** A server is handed its notifier before it exists, so it is asked for at each send. */
    through: (server: () => Promise<{ ctx: Context }>): Pick<Notifier, "send"> => ({
      async send(userId, title, body, path) {
        const push = { userId, title, body, path };
        sent.push(push);
        const { db, realtime } = (await server()).ctx;
        const rooms = (await pushTargets(db, userId)).map(({ deviceId }) => deviceRoom(deviceId));
        realtime.emit(rooms, pushed, push);
      },
    }),
  };
}
