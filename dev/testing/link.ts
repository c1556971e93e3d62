import { connect, createServer, type NetConnectOpts, type Socket } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";
import { listenOnLoopback, LOOPBACK } from "../loopback";

/** A TCP relay on loopback that can be cut and restored, like a cable. */
export async function startLink(target: NetConnectOpts | (() => NetConnectOpts)) {
  const open = new Map<Socket, Socket>();
  let state: "up" | "cut" | "silent" = "up";

  const swallow = (socket: Socket) => socket.unpipe().resume();

  const server = createServer({ noDelay: true }, (near) => {
    if (state === "cut") return void near.destroy();
    const far = connect(typeof target === "function" ? target() : target).setNoDelay();
    open.set(near, far);
    pipeline(near, far, near, () => {
      open.delete(near);
      far.destroy();
    });
    if (state === "silent") swallow(near);
  });

  function cut(): void {
    state = "cut";
    for (const socket of open.keys()) socket.destroy();
  }

  return {
    port: await listenOnLoopback(server),
    cut,
    /** Until the next cut, what is sent still arrives, and nothing comes back. */
    loseReplies: () => open.forEach(swallow),
    /** Connections stay open and carry nothing, ever again. After `restore`, new ones work. */
    goSilent(): void {
      state = "silent";
      [...open].flat().forEach(swallow);
    },
    restore: () => void (state = "up"),
    close(): void {
      cut();
      server.close();
    },
  };
}

/** A link to the database at `databaseUrl`, and the address that leads through it. */
export async function startDatabaseLink(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const link = await startLink(
    host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set("host", LOOPBACK);
  url.searchParams.set("port", String(link.port));
  return { ...link, url: url.href };
}
