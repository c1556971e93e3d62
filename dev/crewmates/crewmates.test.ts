import { sessionEvents } from "@samebar/core/session/events";
import { isPresent } from "@samebar/core/session/state";
import { expect, onTestFinished, test } from "vitest";
import { benchCrew } from "../testing/lifters";
import { openLobby } from "../testing/sessions";
import { useWorld } from "../testing/use-world";
import { startCrewmates } from "./crewmates";

const world = useWorld();

test("simulated crewmates join, lift in turn, and go when the host does", async () => {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60, Cy: null });
  const [ada, ben, cy] = members;
  onTestFinished((await startCrewmates(world.url, [ben.token, cy.token], 10)).stop);
  const session = await openLobby(world, crewId, members);
  const lifted = async () =>
    (await session.view()).exercises[0].rows.map((row) => row.sets.map((set) => set.actualKg));
  await expect.poll(async () => (await session.state()).members.every(isPresent)).toBe(true);

  await session.start();
  await expect.poll(lifted).toEqual([[45], [], []]);
  await session.log(ada);
  await expect.poll(lifted).toEqual([[45, 45], [75], [30]]);

  await session.send(ada, sessionEvents.leave);
  await expect.poll(() => session.state()).toMatchObject({ status: "ended" });
});
