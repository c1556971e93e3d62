import { connect, createServer, type NetConnectOpts, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { listenOnLoopback } from "../loopback";

/** A TCP relay on loopback that can be cut and restored, like a cable. */
export async function startLink(target: NetConnectOpts) {
  const open = new Set<Socket>();
  let up = true;

  const server = createServer({ noDelay: true }, (near) => {
    if (!up) return void near.destroy();
    const far = connect(target).setNoDelay();
    open.add(near);
    pipeline(near, far, near, () => {
      open.delete(near);
      far.destroy();
    });
  });

  function cut(): void {
    up = false;
    for (const socket of open) socket.destroy();
  }

  return {
    port: await listenOnLoopback(server),
    cut,
    restore: () => void (up = true),
    close(): void {
      cut();
      server.close();
    },
  };
}
