import { sessionChanged } from "@samebar/core/session/events";
import type { SessionChange } from "@samebar/core/session/state";
import type { Context } from "../context";

export const SESSION_ROOMS = "session:";
export const sessionRoom = (sessionId: string) => SESSION_ROOMS + sessionId;

export function broadcast(ctx: Context, change: SessionChange): void {
  ctx.realtime.emit(sessionRoom(change.sessionId), sessionChanged, change);
}
