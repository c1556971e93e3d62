import { sessionEvents } from "@samebar/core/session/events";
import { membershipOf } from "@samebar/server/crews/membership";
import { crewMembers } from "@samebar/server/db/tables/crews";
import type { Dice } from "../dice";
import { benchCrew } from "../testing/lifters";
import { startPhone } from "../testing/phone";
import { startSession } from "../testing/sessions";
import type { World } from "../testing/world";
import { EXERCISE_IDS } from "./moves";

/**
 * A live session with 2–8 phones, spread over `servers`. One member may have two phones, one may
 * have none, and one may be late.
 */
export async function fillGym(world: World, servers: { port: number }[], dice: Dice) {
  const names = ["Ada", "Ben", "Cy", "Dee", "Eli", "Fay", "Gus", "Hana"].slice(
    0,
    dice.between(2, 8),
  );
  const strengths = names.map(
    (name) => [name, dice.oneIn(4) ? null : dice.between(40, 140)] as const,
  );
  const { crewId, members } = await benchCrew(world, Object.fromEntries(strengths));

  const phoneless = members.length > 2 && dice.oneIn(2) ? members.slice(-1) : [];
  const withPhone = members.filter((member) => !phoneless.includes(member));
  for (const { id } of [...phoneless, ...withPhone.filter(() => dice.oneIn(4))]) {
    await world.db.update(crewMembers).set({ crewMayLog: true }).where(membershipOf(crewId, id));
  }

  const items = EXERCISE_IDS.slice(0, dice.between(2, 4)).map((exerciseId) => ({
    exerciseId,
    sets: dice.between(1, 4),
  }));
  const session = await startSession(
    world,
    crewId,
    dice.oneIn(3) ? withPhone.slice(0, -1) : withPhone,
    items,
  );
  for (const { id: userId } of phoneless)
    await session.send(session.host, sessionEvents.bringAlong, { userId });
  await session.disconnect();

  const owners = [...withPhone, ...(withPhone.length < 8 && dice.oneIn(2) ? [session.host] : [])];
  const phones = await Promise.all(
    owners.map((owner) =>
      startPhone({ clock: world.clock, server: dice.pick(servers) ?? world.server }, owner),
    ),
  );
  return { sessionId: session.id, phones };
}
