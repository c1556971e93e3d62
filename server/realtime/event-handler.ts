import type { CheckedPayloadOf, ClientEvent, ReplyOf } from "@samebar/core/contract/event";
import type { Socket } from "socket.io";
import type { Caller } from "../auth/devices";
import type { Context } from "../context";

type Received<Payload> = Caller & { payload: Payload; socket: Socket };

export interface EventHandler {
  event: ClientEvent;
  handle: (ctx: Context, received: Received<never>) => Promise<unknown>;
}

/** Handles an event. The payload arrives validated; the result or refusal is the acknowledgement. */
export function on<E extends ClientEvent>(
  event: E,
  handle: (ctx: Context, received: Received<CheckedPayloadOf<E>>) => Promise<ReplyOf<E>>,
): EventHandler {
  return { event, handle };
}
