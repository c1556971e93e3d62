import { setTimeout } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { setKey } from "@samebar/core/session/set";
import type { SessionState } from "@samebar/core/session/state";
import { SECOND } from "@samebar/core/time/durations";
import { setLogs } from "@samebar/server/db/tables/session";
import { loadSession } from "@samebar/server/session/load";
import { eq } from "drizzle-orm";
import type { Phone } from "../testing/phone";
import type { World } from "../testing/world";
import type { Ledger } from "./ledger";

const PATIENCE_MS = 30 * SECOND;

/** Resolves to the phones that `findLaggards` still names once patience has run out. */
export async function waitOut(findLaggards: () => Phone[] | Promise<Phone[]>): Promise<Phone[]> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const laggards = await findLaggards();
    if (laggards.length === 0 || Date.now() > deadline) return laggards;
    await setTimeout(25);
  }
}

const comparable = (state?: SessionState) =>
  state && { ...state, sets: new Map(state.sets.map((set) => [setKey(set), set])) };

async function phonesOutOfStep(world: World, sessionId: string, phones: Phone[]): Promise<Phone[]> {
  const sending = phones.filter(
    ({ shown }) => !shown.connected || !shown.sessions[sessionId]?.synced,
  );
  if (sending.length > 0) return sending;
  const truth = comparable((await loadSession(world.db, sessionId)).state);
  return phones.filter(
    ({ shown }) => !isDeepStrictEqual(comparable(shown.sessions[sessionId]?.state), truth),
  );
}

/** Lets the phones catch up, then holds the database against them and against the ledger. */
export async function auditSession(
  world: World,
  sessionId: string,
  phones: Phone[],
  ledger: Ledger,
) {
  const diverged = await waitOut(() => phonesOutOfStep(world, sessionId, phones));
  const stored = await world.db.select().from(setLogs).where(eq(setLogs.sessionId, sessionId));
  return { ...ledger.audit(stored), diverged: diverged.length };
}
