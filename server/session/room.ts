import { sessionChanged } from "@samebar/core/session/events";
import type { SessionChange } from "@samebar/core/session/state";
import type { Context } from "../context";

export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export function broadcast(ctx: Context, change: SessionChange): void {
  ctx.realtime.emit(sessionRoom(change.sessionId), sessionChanged, change);
}
