import type { SignedIn } from "@samebar/core/auth/contract";
import type { Clock } from "@samebar/core/time/clock";
import { createAuth } from "../../data/auth";
import { sessionsOf } from "../../data/session/sessions";
import { LOOPBACK } from "../loopback";
import { createMemoryStorage, nodeServices } from "../stand-ins/node-services";
import { startLink } from "./link";

const QUICK_RETRIES = { acknowledgeWithinMs: 10_000, firstRetryMs: 20, slowestRetryMs: 150 };

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** The app's real data layer on a phone whose link, storage and clock can be made to misbehave. */
export async function startPhone(
  { server, clock }: { server: { port: number }; clock: Clock },
  { token, me }: SignedIn,
) {
  const link = await startLink({ host: LOOPBACK, port: server.port });
  const faults = { clockAheadMs: 0, storageFull: false };
  const stored = new Map<string, string>();
  const services = nodeServices(`http://${LOOPBACK}:${link.port}`);

  async function launch() {
    let running = true;
    const auth = createAuth({
      ...services,
      clock: { now: () => clock.now() + faults.clockAheadMs },
      storage: createMemoryStorage(
        stored,
        (change) => running && (change === "remove" || !faults.storageFull),
      ),
      socketTiming: QUICK_RETRIES,
    });
    await auth.restore();
    function kill(): void {
      running = false;
      auth.state.getState().account?.close();
    }
    return { auth, kill };
  }

  let app = await launch();
  await app.auth.signIn({ token, me });
  const phone = {
    link,
    faults,
    stored,
    get auth() {
      return app.auth;
    },
    get account() {
      const { account } = app.auth.state.getState();
      if (!account) throw new Error("Nobody is signed in on this phone");
      return account;
    },
    get sessions() {
      return sessionsOf(this.account);
    },
    get shown() {
      return this.sessions.store.getState();
    },
    /** Kills the app, losing any write under way, and opens it again. */
    async restart(): Promise<void> {
      app.kill();
      app = await launch();
      await this.sessions.ready;
    },
    close(): void {
      app.kill();
      link.close();
    },
  };
  await phone.sessions.ready;
  return phone;
}
