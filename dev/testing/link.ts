import { connect, createServer, type NetConnectOpts, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { listenOnLoopback } from "../loopback";

/** A TCP relay on loopback that can be cut and restored, like a cable. */
export async function startLink(target: NetConnectOpts) {
  const open = new Map<Socket, Socket>();
  let up = true;

  const server = createServer({ noDelay: true }, (near) => {
    if (!up) return void near.destroy();
    const far = connect(target).setNoDelay();
    open.set(near, far);
    pipeline(near, far, near, () => {
      open.delete(near);
      far.destroy();
    });
  });

  function cut(): void {
    up = false;
    for (const socket of open.keys()) socket.destroy();
  }

  return {
    port: await listenOnLoopback(server),
    cut,
    /** Until the next cut, what is sent still arrives, and nothing comes back. */
    loseReplies: () => open.forEach((far) => far.unpipe().resume()),
    restore: () => void (up = true),
    close(): void {
      cut();
      server.close();
    },
  };
}
