import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { Refusal, REFUSAL_STATUS } from "@samebar/core/contract/refusal";

const unreadable = (isTooLarge: boolean) =>
  isTooLarge
    ? new Refusal("too_large", "That is more than the server takes in one request.")
    : new Refusal("invalid", "The server couldn't read that request.");

/** Fastify's own objections, in the contract's form. */
export function unreadableRequest(error: Error & { statusCode?: number }): Refusal | undefined {
  if (error instanceof Refusal || (error.statusCode ?? 500) >= 500) return undefined;
  return unreadable(error.statusCode === 413);
}

/** Node's objections, such as an overlong URL, which come before there is a request to reply to. */
export function refuseConnection(error: NodeJS.ErrnoException, socket: Socket): void {
  const refusal = unreadable(error.code === "HPE_HEADER_OVERFLOW");
  const [status, body] = [REFUSAL_STATUS[refusal.code], JSON.stringify(refusal.body)];
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "content-type: application/json",
    `content-length: ${Buffer.byteLength(body)}`,
    "connection: close",
  ];
  if (socket.writable) socket.write([...head, "", body].join("\r\n"));
  socket.destroy();
}
