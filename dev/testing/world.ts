import type { Me } from "@samebar/core/account/profile";
import type { SignedIn } from "@samebar/core/auth/contract";
import { createCrew } from "@samebar/server/crews/crews";
import { admit } from "@samebar/server/crews/membership";
import { createApi } from "../../data/api";
import { openSocket, type LiveSocket } from "../../data/socket";
import { startDevServer, startStandIns, type Variables } from "../backend";
import { throwawayDatabase } from "../database";
import { createMember } from "./members";
import { finishPendingWork, runTimedWork } from "./timed-work";

export type World = Awaited<ReturnType<typeof startWorld>>;
export type Member = Awaited<ReturnType<World["member"]>>;

const PINO_ERROR = '"level":50';
/** Sweeps run when a server starts and at `runTimedWork`, never because a real minute has ended. */
const NO_ROUNDS = { minute: () => false, hour: () => false };

/** The real server on a throw-away database, with the stand-ins around it. */
export async function startWorld(variables: Variables = {}, startsAt?: number) {
  const database = await throwawayDatabase();
  const standIns = await startStandIns();
  if (startsAt) standIns.clock.set(startsAt);
  const logLines: string[] = [];
  const sockets: LiveSocket[] = [];
  const stops: (() => Promise<void>)[] = [];

  /** Starts one more server on the same database, and waits for its first sweeps. */
  async function addServer(overrides: Variables = {}) {
    const defaults = {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: "7",
      // Benchmarks load in bulk, and make thousands of requests as one member.
      DATABASE_TIMEOUT_SECONDS: "3600",
      REQUESTS_PER_MINUTE: "1000000",
      PORT: "0",
      PUBLIC_URL: "https://samebar.test",
    };
    const started = await startDevServer(
      standIns,
      { ...defaults, ...variables, ...overrides },
      {
        timetable: NO_ROUNDS,
        logTo: {
          write(line) {
            logLines.push(line);
            if (line.includes(PINO_ERROR)) process.stderr.write(line);
          },
        },
      },
    );
    let stopping: Promise<void> | undefined;
    const stop = () => (stopping ??= started.stop());
    stops.push(stop);
    await finishPendingWork(started);
    return { ...started, stop };
  }

  const server = await addServer();
  const { ctx, url } = server;
  const apiFor = (token?: string) => createApi({ apiUrl: url, token, isOnline: () => true });

  /** Drives the API as a signed-in member would. */
  function actAs({ token, me }: SignedIn) {
    return {
      id: me.id,
      name: me.name,
      email: me.email,
      me,
      token,
      api: apiFor(token),
      /** Opens a socket, and resolves once the server has admitted it. */
      connect: (apiUrl = url) =>
        new Promise<LiveSocket>((resolve, reject) => {
          const socket = openSocket({
            apiUrl,
            token,
            onSignedOut: () => reject(new Error("The token was refused")),
          });
          sockets.push(socket);
          socket.connected.subscribe(() => resolve(socket));
        }),
    };
  }

  return {
    ...standIns,
    server,
    ctx,
    url,
    logLines,
    addServer,
    actAs,
    db: ctx.db,
    databaseUrl: database.url,
    /** The API without a token. */
    publicApi: apiFor(),
    member: async (name: string, details?: Partial<Me>) =>
      actAs(await createMember(ctx, name, details)),
    /** A crew owned by the first of these members. Resolves to its id. */
    async crew(owner: { id: string }, ...others: { id: string }[]): Promise<string> {
      const { id } = await createCrew(ctx, owner.id, "Iron Circle");
      for (const member of others) {
        standIns.clock.advance(1);
        await admit(ctx.db, id, member.id, ctx.clock.now());
      }
      return id;
    },
    finishPendingWork: () => finishPendingWork(server),
    runTimedWork: () => runTimedWork(server),
    async close(): Promise<void> {
      for (const socket of sockets) socket.close();
      await Promise.all(stops.map((stop) => stop()));
      await Promise.all([standIns.close(), database.drop()]);
    },
  };
}
