import { once } from "node:events";
import { createServer, type Socket } from "node:net";
import { MINUTE } from "@samebar/core/time/durations";
import { listenOnLoopback, LOOPBACK } from "@samebar/dev/loopback";
import { expect, onTestFinished, test } from "vitest";
import { openSocket } from "./socket";

/** A socket whose first handshake has arrived at a server that never answers. */
async function hangHandshake(acknowledgeWithinMs: number) {
  const server = createServer((connection) => connection.on("error", () => undefined).resume());
  const apiUrl = `http://${LOOPBACK}:${await listenOnLoopback(server)}`;
  const timing = { acknowledgeWithinMs, firstRetryMs: 50, slowestRetryMs: 50 };
  const socket = openSocket({ apiUrl, token: "token", timing });
  onTestFinished(() => {
    socket.close();
    server.close();
  });
  const [handshake] = (await once(server, "connection")) as [Socket];
  return { socket, handshake };
}

test("a handshake that gets no answer is hung up", async () => {
  const { handshake } = await hangHandshake(100);
  await expect.poll(() => handshake.closed).toBe(true);
});

test("replacing the link hangs up a handshake under way", async () => {
  const { socket, handshake } = await hangHandshake(MINUTE);
  socket.reconnect();
  await expect.poll(() => handshake.closed).toBe(true);
});
