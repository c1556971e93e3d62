import { recordsApi } from "@samebar/core/records/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { HOUR, SECOND } from "@samebar/core/time/durations";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sessionTotals } from "../db/tables/history";
import { lifts, personalRecords } from "../db/tables/records";
import { readStandings } from "../leaderboards/standings";
import { rebuildMember } from "./rebuild";
import { settleAll } from "./settle";

const world = useWorld();

const EXERCISES = [BENCH, "pull-up", BENCH];
const SESSIONS = 3;

/** Two reports of one slot are a correction or undo if they share an attempt, else a set logged anew. */
const report = fc.record({
  session: fc.nat(SESSIONS - 1),
  item: fc.nat(EXERCISES.length - 1),
  setNo: fc.constantFrom(1, 2),
  attempt: fc.constantFrom(0, 0, 0, 1),
  actualKg: fc.integer({ min: 8, max: 24 }).map((fives) => fives * 5),
  reps: fc.integer({ min: 1, max: 14 }),
  undone: fc.constantFrom(false, false, false, true),
  /** Sent during this session, or after them all if there is no such session. */
  delay: fc.nat(SESSIONS),
  turn: fc.nat(),
  thenSettle: fc.boolean(),
});

async function derivedFor({ id, api }: Member, crewId: string) {
  const { kind, exerciseId, valueKg, previousKg, achievedAt } = personalRecords;
  const standings = await readStandings(world.db, [crewId], { from: 0, to: world.clock.now() });
  const { volumeKg, sessions, records } = standings.find((member) => member.id === id);
  return {
    leaderboard: { volumeKg, sessions, records },
    lifts: await api(recordsApi.listLifts),
    pages: await Promise.all(
      EXERCISES.map((exerciseId) => api(recordsApi.getLift, { params: { exerciseId } })),
    ),
    records: await world.db
      .select({ kind, exerciseId, valueKg, previousKg, achievedAt })
      .from(personalRecords)
      .where(eq(personalRecords.userId, id))
      .orderBy(achievedAt, kind),
  };
}

test("records, 1RMs and leaderboards are the same in any order of arrival, and after a rebuild", async () => {
  world.clock.freeze();
  let recordsSeen = 0;

  // Ada and Ben lift alike. Her reports arrive as they happen, his late and shuffled.
  const property = fc.asyncProperty(
    fc.array(report, { minLength: 20, maxLength: 30 }),
    async (sketches) => {
      const { crewId, members } = await benchCrew(world, { Ada: 80, Ben: 80 });
      const [ada, ben] = members as [Member, Member];
      const inTransit: { due: number; turn: number; deliver: () => Promise<void> }[] = [];
      const deliverDue = async (now: number) => {
        const due = inTransit.filter(({ due }) => Math.min(due, SESSIONS) === now);
        for (const { deliver } of due.sort((a, b) => a.turn - b.turn)) await deliver();
      };

      for (let index = 0; index < SESSIONS; index++) {
        const session = await startSession(world, crewId, members, EXERCISES);
        const { items } = await session.state();
        const startedAt = world.clock.now();
        world.clock.advance(HOUR);
        for (const [edit, sketch] of sketches.filter((each) => each.session === index).entries()) {
          const { item, setNo, attempt, actualKg, reps, undone } = sketch;
          const doneAt = startedAt + (attempt * 100 + item * 10 + setNo) * SECOND;
          const slot = {
            itemId: items[item].id,
            exerciseId: EXERCISES[item],
            setNo,
            targetKg: null,
          };
          const set = { ...slot, actualKg, reps, undone, doneAt, editedAt: doneAt + edit };
          await session.send(ada, sessionEvents.setDone, { ...set, userId: ada.id });
          const deliver = async () => {
            await session.send(ben, sessionEvents.setDone, { ...set, userId: ben.id });
            if (sketch.thenSettle) await settleAll(world.ctx);
          };
          inTransit.push({ due: index + sketch.delay, turn: sketch.turn, deliver });
        }
        await deliverDue(index);
        await session.send(ada, sessionEvents.end);
        await settleAll(world.ctx);
      }
      await deliverDue(SESSIONS);
      await world.finishPendingWork();

      const inOrder = await derivedFor(ada, crewId);
      expect(await derivedFor(ben, crewId)).toEqual(inOrder);

      await world.db.transaction(async (tx) => {
        for (const table of [lifts, personalRecords, sessionTotals]) {
          await tx.delete(table).where(eq(table.userId, ben.id));
        }
        await rebuildMember(tx, ben.id);
      });
      expect(await derivedFor(ben, crewId)).toEqual(inOrder);
      recordsSeen += inOrder.leaderboard.records;
    },
  );

  await fc.assert(property, { seed: 6, numRuns: 6, unbiased: true, endOnFailure: true });
  expect(recordsSeen).toBeGreaterThan(10);
});
