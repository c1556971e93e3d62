import type { Topic } from "@samebar/core/contract/endpoint";
import { topicsChanged, type ServerEvent } from "@samebar/core/contract/event";
import { Server } from "socket.io";
import type { Context } from "../context";
import { startRelay } from "./relay";

export const userRoom = (userId: string) => `user:${userId}`;
export const deviceRoom = (deviceId: string) => `device:${deviceId}`;

type Rooms = string | string[];

/** What every server does to its own sockets in some rooms. */
type Order =
  | { to: Rooms; event: string; payload: unknown }
  | { to: string; leave: string }
  | { to: Rooms; disconnect: true };

/** Reaches phones, whichever server they are connected to. */
export interface Realtime {
  /** This server's own sockets. */
  io: Server;
  emit: <Payload>(to: Rooms, event: ServerEvent<Payload>, payload: NoInfer<Payload>) => void;
  /** Has these members' phones fetch the topics again. Call it after the change is committed. */
  refresh: (userIds: readonly string[], topics: readonly Topic[]) => void;
  /** Out of every room whose name has this prefix. */
  takeOutOfRooms: (userId: string, prefix: string) => void;
  disconnectDevices: (deviceIds: string[]) => void;
  /** Tells the other servers what is left to tell. */
  closeRelay: () => Promise<void>;
}

export async function startRealtime(
  parts: Pick<Context, "pool" | "log" | "settings">,
): Promise<Realtime> {
  // Long polling would need sticky sessions between servers.
  const io = new Server({ serveClient: false, transports: ["websocket"] });

  function roomsBeside(room: string, prefix: string): string[] {
    const { rooms, sids } = io.sockets.adapter;
    const theirs = [...(rooms.get(room) ?? [])].flatMap((id) => [...(sids.get(id) ?? [])]);
    return theirs.filter((name) => name.startsWith(prefix));
  }

  function carryOut(order: Order): void {
    const sockets = io.to(order.to);
    if ("event" in order) sockets.emit(order.event, order.payload);
    else if ("leave" in order) sockets.socketsLeave(roomsBeside(order.to, order.leave));
    else sockets.disconnectSockets(true);
  }

  const relay = await startRelay(parts, {
    onMessage: carryOut,
    // A sign-out or removal may be among them. Phones reconnect, prove their access and catch up.
    onMissed: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
  });

  function give(order: Order): void {
    // To Socket.IO, no rooms means everyone.
    if (order.to.length === 0) return;
    carryOut(order);
    relay.send(order);
  }

  return {
    io,
    emit: (to, event, payload) => give({ to, event: event.name, payload }),
    refresh: (userIds, topics) =>
      give({ to: userIds.map(userRoom), event: topicsChanged.name, payload: topics }),
    takeOutOfRooms: (userId, prefix) => give({ to: userRoom(userId), leave: prefix }),
    disconnectDevices: (deviceIds) => give({ to: deviceIds.map(deviceRoom), disconnect: true }),
    closeRelay: () => relay.close(),
  };
}
