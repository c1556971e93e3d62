import type {
  Acknowledgement,
  ClientEvent,
  PayloadOf,
  ReplyOf,
  ServerEvent,
} from "@samebar/core/contract/event";
import { Refusal, type RefusalBody } from "@samebar/core/contract/refusal";
import { SECOND } from "@samebar/core/time/durations";
import { io } from "socket.io-client";
import { createStore } from "zustand/vanilla";
import type { Unsubscribe } from "@/platform/device";
import { noConnection } from "./api";

export interface SocketTiming {
  acknowledgeWithinMs: number;
  firstRetryMs: number;
  slowestRetryMs: number;
}

const USUAL_TIMING: SocketTiming = {
  acknowledgeWithinMs: 10 * SECOND,
  firstRetryMs: 500,
  slowestRetryMs: 10 * SECOND,
};

interface SocketOptions {
  apiUrl: string;
  token: string;
  onSignedOut?: () => void;
  timing?: SocketTiming;
}

export type LiveSocket = ReturnType<typeof openSocket>;

/** A member's link to the server. It keeps reconnecting until it is closed or the token is refused. */
export function openSocket({ apiUrl, token, onSignedOut, timing = USUAL_TIMING }: SocketOptions) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    timeout: 2 * timing.acknowledgeWithinMs,
    reconnectionDelay: timing.firstRetryMs,
    reconnectionDelayMax: timing.slowestRetryMs,
  });
  const connected = createStore<boolean>(() => false);
  let closed = false;

  function reconnect(): void {
    if (!closed) socket.disconnect().connect();
  }

  // Socket.IO retries a broken link by itself, but not one that the server refused or ended.
  function retryAfter(ms: number): void {
    if (!closed && !socket.active) setTimeout(() => socket.active || reconnect(), ms);
  }

  // Engine.IO leaves a handshake that it has given up on open, and later ones queue behind it.
  const dropTransport = () => void socket.io.engine.transport.close();
  socket.io.on("error", dropTransport).on("close", dropTransport);

  socket.on("connect", () => connected.setState(true));
  socket.on("disconnect", () => {
    connected.setState(false);
    retryAfter(timing.firstRetryMs);
  });
  socket.on("connect_error", (error: Error & { data?: RefusalBody }) => {
    if (error.data?.code === "signed_out") onSignedOut?.();
    else retryAfter(timing.firstRetryMs * (2 + 4 * Math.random()));
  });

  return {
    connected,
    timing,
    /** Replaces the link at once, for when the old one may be dead without knowing it. */
    reconnect,
    /** Resolves to the server's reply. Never buffered: without a link it rejects as `offline`. */
    async send<E extends ClientEvent>(event: E, payload: PayloadOf<E>): Promise<ReplyOf<E>> {
      if (!socket.connected) throw noConnection();
      const link = socket.id;
      const answer = (await socket
        .timeout(timing.acknowledgeWithinMs)
        .emitWithAck(event.name, payload)
        .catch(() => {
          if (socket.id === link) reconnect();
          throw noConnection();
        })) as Acknowledgement<ReplyOf<E>>;
      if (!answer.ok) throw Refusal.from(answer.error);
      return answer.reply;
    },
    on<Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void): Unsubscribe {
      socket.on(event.name, listener);
      return () => socket.off(event.name, listener);
    },
    close(): void {
      closed = true;
      socket.disconnect();
    },
  };
}
