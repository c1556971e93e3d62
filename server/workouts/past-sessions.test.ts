import { plansApi } from "@samebar/core/plans/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { DAY } from "@samebar/core/time/durations";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import { exerciseIdsOf, itemAt } from "@samebar/dev/testing/workouts";
import type { Member } from "@samebar/dev/testing/world";
import { expect, test } from "vitest";

const world = useWorld();

async function inSession() {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const crewId = await world.crew(ada, ben);
  return { ada, ben, crewId, session: await startSession(world, crewId, [ada, ben]) };
}

const repeat = (member: Member, crewId: string, sessionId: string) =>
  member.api(workoutsApi.repeat, { params: { crewId }, body: { sessionId } });

test("a repeat has the exercises as they were trained, at today's weights, for no generation", async () => {
  const { ada, crewId, session } = await inSession();
  const row = itemAt(await session.state(), 1);
  await session.send(ada, sessionEvents.swap, { itemId: row.id, exerciseId: "pull-up" });
  await session.log(ada);
  await session.end();
  world.clock.advance(16 * DAY);
  await enterOneRepMaxes(ada, { [BENCH]: 120 });

  const again = await repeat(ada, crewId, session.id);

  expect(exerciseIdsOf(again)).toEqual([BENCH, "pull-up", "barbell-back-squat"]);
  expect(itemAt(again, 0).targetsKg[ada.id]).toBe(90);
  expect((await ada.api(plansApi.standing)).left?.generations).toBe(3);
});

test("a member can take their own session to another crew, and a stranger can't", async () => {
  const { ada, session } = await inSession();
  const eve = await world.member("Eve");
  const otherCrewId = await world.crew(eve, ada);
  expect(await repeat(ada, otherCrewId, session.id)).toMatchObject({ crewId: otherCrewId });
  await expect(repeat(eve, otherCrewId, session.id)).rejects.toMatchObject({ code: "not_found" });
});

test("a crew's habits come from the working sets lifted in that crew", async () => {
  const { ada, ben, crewId, session } = await inSession();
  await session.log(ada, { item: 0 });
  await session.log(ben, { item: 2 });
  await session.log(ben, { item: 0, warmUp: true });
  await session.undo(ada, await session.log(ada, { item: 1 }));
  const { startedAt } = await session.state();
  await session.end();

  const { trained } = await ada.api(workoutsApi.habits, { params: { crewId } });
  expect(new Set(trained)).toEqual(
    new Set([
      { userId: ada.id, muscle: "chest", at: startedAt },
      { userId: ben.id, muscle: "quads", at: startedAt },
    ]),
  );
  const elsewhere = { params: { crewId: await world.crew(ada, ben) } };
  expect(await ada.api(workoutsApi.habits, elsewhere)).toMatchObject({
    trained: [],
    lastSplit: null,
  });
});
