import { crewsApi } from "@samebar/core/crews/contract";
import { historyApi } from "@samebar/core/history/contract";
import { DAY } from "@samebar/core/time/durations";
import { addPastSessions } from "@samebar/dev/testing/past-sessions";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { users } from "../db/tables/account";

const world = useWorld();

/** Both do pull-ups, and each one's second set is a record. */
async function pullUpDay() {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const crewId = await world.crew(ada, ben);
  const lifted = [0, 10].flatMap((actualKg) => [
    { userId: ada.id, actualKg, bodyweightKg: 61.37, heartRate: 151 },
    { userId: ben.id, actualKg, bodyweightKg: 93.71, heartRate: 163, loggedBy: ada.id, rpe: 8.5 },
  ]);
  const [sessionId = ""] = await addPastSessions(world.db, [
    { crewId, startedAt: world.clock.now() - DAY, items: [{ exerciseId: "pull-up", lifted }] },
  ]);
  const logFor = (member: Member) => member.api(historyApi.session, { params: { sessionId } });
  return { ada, ben, crewId, sessionId, logFor };
}

test("crewmates see each other's sets and which are records, but no heart rate, bodyweight or record value", async () => {
  const { ada, ben, logFor } = await pullUpDay();
  const log = await logFor(ada);

  expect(log.sets.filter((set) => set.userId === ben.id)).toMatchObject([
    { loggedBy: ada.id, rpe: 8.5 },
    {},
  ]);
  expect(log.recordSets).toHaveLength(2);
  expect(Object.values(log.myHeartRates)).toEqual([151, 151]);
  expect(Object.values(log.myRecords)).toEqual([
    expect.arrayContaining([{ kind: "weight", valueKg: 71.37, previousKg: 61.37 }]),
  ]);
  expect(JSON.stringify(log)).not.toMatch(/3\.71|heartRate"|bodyweightKg|@/);
});

test("an outsider can't tell a session from none", async () => {
  const { sessionId, logFor } = await pullUpDay();
  const eve = await world.member("Eve");
  await expect(logFor(eve)).rejects.toMatchObject({ code: "not_found" });
  await expect(eve.api(historyApi.lastTime, { params: { sessionId } })).rejects.toMatchObject({
    code: "not_found",
  });
});

test.each(["removed from the crew", "left without a crew"])(
  "a member who is %s keeps their own part alone",
  async (fate) => {
    const { ada, ben, crewId, sessionId, logFor } = await pullUpDay();
    if (fate === "removed from the crew")
      await ada.api(crewsApi.removeMember, { params: { crewId, memberId: ben.id } });
    else await ada.api(crewsApi.delete, { params: { crewId } });

    expect((await ben.api(historyApi.list, { query: {} })).sessions).toMatchObject([
      { id: sessionId, crewName: null, volumeKg: 50, records: 1 },
    ]);
    expect(await logFor(ben)).toMatchObject({
      crewId: null,
      crewName: null,
      members: [{ name: "Ben" }],
      sets: [{ userId: ben.id }, { userId: ben.id }],
      recordSets: [expect.stringContaining(ben.id)],
    });
  },
);

test("a deleted account leaves a former member without a name or sets", async () => {
  const { ada, ben, logFor } = await pullUpDay();
  await world.db.delete(users).where(eq(users.id, ben.id));
  expect(await logFor(ada)).toMatchObject({
    members: [{ name: "Ada" }],
    formerMembers: 1,
    sets: [{ userId: ada.id }, { userId: ada.id }],
  });
});

test("an open session shows its sets with their own times, without undone ones or those who never came", async () => {
  const [ada, ben, cy] = [
    await world.member("Ada"),
    await world.member("Ben"),
    await world.member("Cy"),
  ];
  const session = await startSession(world, await world.crew(ada, ben, cy), [ada, ben]);
  const kept = await session.log(ada);
  await session.undo(ada, await session.log(ada));

  expect(await cy.api(historyApi.session, { params: { sessionId: session.id } })).toMatchObject({
    status: "live",
    members: [{ name: "Ada" }, { name: "Ben" }],
    sets: [{ doneAt: kept.doneAt }],
  });
});
