import type { Topic } from "@samebar/core/contract/endpoint";
import { topicsChanged, type ServerEvent } from "@samebar/core/contract/event";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";

export const userRoom = (userId: string) => `user:${userId}`;
export const deviceRoom = (deviceId: string) => `device:${deviceId}`;

type Delivery = [rooms: string | string[], event: string, payload: unknown];

const RELAY = "relay";
const RELAY_EVERY_MS = 10;

export type Realtime = ReturnType<typeof createRealtime>;

/** Reaches phones, whichever server they are connected to. */
export function createRealtime(pool: Pool, log: Logger) {
  const io = new Server({
    serveClient: false,
    // Long polling would need sticky sessions between servers.
    transports: ["websocket"],
    adapter: createAdapter(pool, {
      errorHandler: (err) => log.warn({ err }, "could not reach the other servers"),
    }),
  });

  // The adapter's own broadcast holds local sockets back until its NOTIFY returns, and sends
  // one for each event. Here they hear at once, and the other servers get a batch.
  const deliver = ([rooms, event, payload]: Delivery) => io.local.to(rooms).emit(event, payload);
  const unrelayed: Delivery[] = [];
  const relay = () => unrelayed.length > 0 && io.serverSideEmit(RELAY, unrelayed.splice(0));
  io.on(RELAY, (batch: Delivery[]) => batch.forEach(deliver));

  function emit<Payload>(
    rooms: string | string[],
    event: ServerEvent<Payload>,
    payload: NoInfer<Payload>,
  ): void {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length === 0) return;
    const delivery: Delivery = [rooms, event.name, payload];
    deliver(delivery);
    if (unrelayed.push(delivery) === 1) setTimeout(relay, RELAY_EVERY_MS);
  }

  return {
    io,
    emit,
    /** Has these members' phones fetch the topics again. Call it after the change is committed. */
    refresh(userIds: readonly string[], topics: readonly Topic[]): void {
      emit(userIds.map(userRoom), topicsChanged, topics);
    },
    /** Drops every phone's link without ending its session, so that it reconnects elsewhere. */
    async close(): Promise<void> {
      relay();
      await io.close();
    },
  };
}
