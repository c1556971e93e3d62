import { createServer } from "node:net";
import { listenOnLoopback } from "./loopback";

/** The port that `variable` names, or `usual`. Throws a line that says what to do if it is taken. */
async function freePort(variable: string, usual: number): Promise<number> {
  const port = Number(process.env[variable] || usual);
  const probe = createServer();
  await listenOnLoopback(probe, port).catch((cause: unknown) => {
    throw new Error(
      `Port ${port} is taken. Stop what is using it, or set ${variable} to another port.`,
      { cause },
    );
  });
  await new Promise((closed) => probe.close(closed));
  return port;
}

export async function claimPorts() {
  return {
    api: await freePort("PORT", 3000),
    app: await freePort("APP_PORT", 8081),
    inbox: await freePort("INBOX_PORT", 8025),
  };
}
