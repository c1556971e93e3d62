import type { Acknowledgement } from "@samebar/core/contract/event";
import { checked, Refusal } from "@samebar/core/contract/refusal";
import pLimit from "p-limit";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Socket } from "socket.io";
import { identify, type Caller } from "../auth/devices";
import { createBackground } from "../background";
import type { Context } from "../context";
import { refusalFor } from "../refusals";
import type { EventHandler } from "./event-handler";
import { deviceRoom, userRoom } from "./realtime";

const MAX_EVENT_CHARACTERS = 16 * 1024;
/** Room for a phone to resend a whole crew's workout at once. */
export const EVENT_RATE = { points: 400, duration: 10 };
/**
 * Each admitted phone reloads its session and sends its queue. When thousands return together, the
 * rest wait at the door, so that those inside are answered before they would give up and start again.
 */
const ADMISSIONS_AT_ONCE = 16;

function isTooLarge(payload: unknown): boolean {
  try {
    return JSON.stringify([payload]).length > MAX_EVENT_CHARACTERS;
  } catch {
    // Nested deeper than the stack allows.
    return true;
  }
}

/** Admits signed-in sockets, and answers each of their events in its acknowledgement. */
export function serveEvents(ctx: Context, handlers: EventHandler[]) {
  const handlersByName = new Map(handlers.map((handler) => [handler.event.name, handler]));
  // In memory, since a device's events all come through one server.
  const rate = new RateLimiterMemory(EVENT_RATE);
  const answering = createBackground(ctx.log);

  async function answer(socket: Socket, name: string, sent: unknown): Promise<Acknowledgement> {
    const caller = socket.data as Caller;
    try {
      await rate.consume(caller.deviceId).catch(() => {
        throw new Refusal("too_frequent", "Too many changes at once. Try again in a few seconds.");
      });
      const handler = handlersByName.get(name);
      if (!handler) throw new Refusal("not_found", "The server doesn't know that event.");
      if (isTooLarge(sent)) throw new Refusal("too_large", "An event holds at most 16 KB.");
      const payload = checked(handler.event.payload, sent) as never;
      return { ok: true, reply: await handler.handle(ctx, { ...caller, payload, socket }) };
    } catch (thrown) {
      return { ok: false, error: refusalFor(thrown, ctx.log).body };
    }
  }

  const inTurn = pLimit(ADMISSIONS_AT_ONCE);
  // One that has hung up while waiting is not worth a query.
  const tokenOf = ({ conn, handshake }: Socket): unknown =>
    conn.readyState === "open" && handshake.auth.token;

  ctx.realtime.io.use((socket, next) => {
    inTurn(() => identify(ctx, tokenOf(socket))).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (thrown: unknown) => {
        const refusal = refusalFor(thrown, ctx.log);
        next(Object.assign(new Error(refusal.message), { data: refusal.body }));
      },
    );
  });

  ctx.realtime.io.on("connection", (socket) => {
    const { userId, deviceId } = socket.data as Caller;
    void socket.join([userRoom(userId), deviceRoom(deviceId)]);
    // A sign-out may have passed while the socket was in no room.
    answering.run("checking a token again", () =>
      identify(ctx, tokenOf(socket)).catch(() => socket.conn.close()),
    );
    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge =
        typeof args.at(-1) === "function"
          ? (args.pop() as (answer: Acknowledgement) => void)
          : undefined;
      answering.run("answering an event", async () => {
        const event = handlersByName.has(name) ? name : "unknown";
        const timed = ctx.metrics.events.startTimer();
        const answered = await answer(socket, name, args[0]);
        acknowledge?.(answered);
        timed({ event, outcome: answered.ok ? "ok" : answered.error.code });
      });
    });
  });

  return {
    async close(): Promise<void> {
      await ctx.realtime.io.close();
      await answering.finished();
    },
  };
}
