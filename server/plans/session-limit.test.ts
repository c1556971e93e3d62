import { plansApi } from "@samebar/core/plans/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { DAY, SECOND } from "@samebar/core/time/durations";
import { buy, freeMember } from "@samebar/dev/testing/plans";
import { openLobby, startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { beforeEach, expect, test } from "vitest";

const world = useWorld();
beforeEach(() => world.clock.freeze("2027-03-02T12:00:00Z"));

const UPGRADE_NEEDED = { code: "upgrade_needed" };
const sessionsLeft = async (member: Member) => (await member.api(plansApi.standing)).left?.sessions;

test("a free member's third session is refused at the door, and holds up no one else", async () => {
  const [ada, ben] = [await freeMember(world, "Ada"), await world.member("Ben")];
  const cal = await world.member("Cal");
  const crewId = await world.crew(ada, ben, cal);
  await (await startSession(world, crewId, [ada, ben])).end();

  const second = await startSession(world, crewId, [ben, cal]);
  expect(await sessionsLeft(ada)).toBe(1);
  await second.join(ada);
  expect(await sessionsLeft(ada)).toBe(0);
  await second.send(ada, sessionEvents.leave, { userId: ada.id });
  await second.join(ada);
  await second.log(ada);
  await second.end();

  await expect(openLobby(world, crewId, [ada, ben])).rejects.toMatchObject(UPGRADE_NEEDED);
  const third = await openLobby(world, crewId, [ben, ada, cal]);
  await expect(third.join(ada)).rejects.toMatchObject(UPGRADE_NEEDED);
  await third.join(cal);
  await third.start();
  await expect(third.join(ada)).rejects.toMatchObject(UPGRADE_NEEDED);

  await buy(ada);
  await third.join(ada);
  await third.log(ada);
  expect((await third.state()).sets).toMatchObject([{ userId: ada.id }]);
});

test("a lobby that is called off costs nothing", async () => {
  const [ada, ben] = [await freeMember(world, "Ada"), await world.member("Ben")];
  await (await openLobby(world, await world.crew(ada, ben), [ada, ben])).end();
  expect(await sessionsLeft(ada)).toBe(2);
});

test("a session begun in the trial's last second stays the trial's", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  world.clock.advance(15 * DAY - SECOND);
  const session = await startSession(world, await world.crew(ada, ben), [ben, ada]);
  world.clock.advance(SECOND);
  await session.send(ada, sessionEvents.leave, { userId: ada.id });
  await session.join(ada);
  expect(await sessionsLeft(ada)).toBe(2);
});
