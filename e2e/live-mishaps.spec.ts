import { crewsApi } from "@samebar/core/crews/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { openLobby, startSession } from "@samebar/dev/testing/sessions";
import { button, tap } from "./support/controls";
import { expectSetsDone, logSet } from "./support/live";
import { expect, test } from "./support/test";

test("a bad evening: called off, a refused set, a full phone and a host out of reach", async ({
  world,
  openPhone,
}) => {
  const { crewId, members } = await benchCrew(world, { Ana: 100, Ben: 60 });
  const [ana, ben] = members;
  const allowCrew = (crewMayLog: boolean) =>
    ana.api(crewsApi.allowLogging, { params: { crewId }, body: { crewMayLog } });

  const lobby = await openLobby(world, crewId, members, [BENCH]);
  await lobby.join(ben);
  const phone = await openPhone(ben, `/session/${lobby.id}`);
  await expect(button(phone, "Leave the lobby")).toBeVisible();
  await lobby.end();
  await expect(phone.getByText("This session was called off")).toBeVisible();
  await tap(phone, "Go to Home");
  await expect(phone.getByText("Lobby open")).toBeHidden();
  await lobby.disconnect();

  await allowCrew(true);
  const session = await startSession(world, crewId, members, [BENCH]);
  const storedSets = async () => (await session.state(ben)).sets;
  await tap(phone, "Back to session");
  await expectSetsDone(phone, "Ana", 0);

  await phone.goOffline();
  await tap(phone, "Log a set for Ana");
  await allowCrew(false);
  await phone.goOnline();
  await expect(phone.getByText("for Ana, 75 kg × 5, is not saved yet")).toBeVisible();
  await expectSetsDone(phone, "Ana", 0);
  await allowCrew(true);
  await tap(phone, "Fix this set");
  await button(phone, "Send again").click({ trial: true });
  await tap(phone, "Send again");
  await expect.poll(storedSets).toMatchObject([{ userId: ana.id, loggedBy: ben.id }]);
  await expect(phone.getByText("is not saved yet")).toBeHidden();

  await phone.goOffline();
  await phone.evaluate(`Storage.prototype.setItem = () => { throw new Error("Full") }; undefined`);
  await logSet(phone);
  await expect(phone.getByText("storage is full. Keep the app open")).toBeVisible();
  await expect(phone.getByText("saved on this phone")).toBeHidden();
  await phone.emulateMedia({ colorScheme: "light" });
  await phone.waitForTimeout(600);

  world.clock.advance(10 * MINUTE);
  await phone.goOnline();
  await expect.poll(storedSets).toHaveLength(2);
  await expect(phone.getByText("Your sets so far have been sent")).toBeVisible();
  await button(phone, "Take over as host").waitFor();
  await tap(phone, "Take over as host");
  await expect(button(phone, "Take over as host")).toBeHidden();
  await tap(phone, "Session menu");
  await expect(button(phone, "End session")).toBeVisible();
});
