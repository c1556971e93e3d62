import { deepStrictEqual } from "node:assert";
import { setTimeout } from "node:timers/promises";
import { isRefusal } from "@samebar/core/contract/refusal";
import { abandon } from "@samebar/core/session/lifecycle";
import { viewSession } from "@samebar/core/session/view";
import { changeSession } from "@samebar/server/session/change";
import { createDice } from "../dice";
import type { Phone } from "../testing/phone";
import type { World } from "../testing/world";
import { auditSession, waitOut } from "./agreement";
import { fillGym } from "./gym";
import { createLedger } from "./ledger";
import { mendLink, MOVES, type Turn } from "./moves";

const TURNS = 80;
/** The last turns race whatever ends the session. */
const ENDING_TURN = 68;

function endSomehow(
  { world, dice, race }: Pick<Turn, "world" | "dice" | "race">,
  sessionId: string,
  phones: Phone[],
): void {
  const hosts = phones.filter(
    ({ shown, account }) => shown.sessions[sessionId]?.state.hostId === account.userId,
  );
  const ending = dice.pick(["host", "host", "abandoned", "none"]);
  if (ending === "host") for (const phone of hosts) phone.sessions.end(sessionId);
  if (ending === "abandoned")
    race(
      changeSession(world.ctx, sessionId, ({ state }) =>
        state.status === "live" ? abandon(state) : state,
      ),
    );
}

/** One session full of faults. The seed fixes who does what; real sockets decide who wins each race. */
export async function simulate(world: World, servers: { port: number }[], seed: number) {
  const [dice, ledger] = [createDice(seed), createLedger()];
  const { sessionId, phones } = await fillGym(world, servers, dice);
  const racing: Promise<unknown>[] = [];
  const race = (request: Promise<unknown>) =>
    void racing.push(request.catch((error: unknown) => error));

  try {
    for (const phone of phones) phone.sessions.follow(sessionId);
    await waitOut(() => phones.filter(({ shown }) => !shown.sessions[sessionId]));

    for (let turn = 0; turn < TURNS; turn++) {
      // A move has dice of its own, so the way a race went doesn't change who does what next.
      const [phone, move, moveDice] = [
        dice.pick(phones),
        dice.pick(MOVES),
        createDice(seed * TURNS + turn),
      ];
      const shown = phone?.shown.sessions[sessionId];
      if (phone && shown) {
        deepStrictEqual(shown.view, viewSession(shown.state, shown.viewer));
        await move?.({ ...shown, world, dice: moveDice, ledger, phone, race });
      }
      // After a restart, the member opens the session's screen again.
      phone?.sessions.follow(sessionId);
      if (turn === ENDING_TURN) endSomehow({ world, dice, race }, sessionId, phones);
      await Promise.all([phone?.sessions.saved(), setTimeout(dice.between(1, 12))]);
    }

    phones.forEach(mendLink);
    const failure = (await Promise.all(racing)).find(
      (result) => result instanceof Error && (!isRefusal(result) || result.code === "internal"),
    );
    if (failure) throw new Error(`Seed ${seed} made the server fail`, { cause: failure });

    return await auditSession(world, sessionId, phones, ledger);
  } finally {
    for (const phone of phones) phone.close();
  }
}
