import { randomUUID } from "node:crypto";
import { plansApi } from "@samebar/core/plans/contract";
import { FAIR_USE_PER_DAY } from "@samebar/core/plans/limits";
import { DAY, MINUTE, SECOND } from "@samebar/core/time/durations";
import { buy, freeMember, generateWorkouts } from "@samebar/dev/testing/plans";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { workouts } from "../db/tables/workouts";
import {
  chooseModel,
  countSession,
  historyStart,
  requireSessionAllowance,
  withGeneration,
} from "./allowances";
import { readPlanStanding } from "./standing";

const world = useWorld();
beforeEach(() => world.clock.freeze("2027-03-02T12:00:00Z"));

const UPGRADE_NEEDED = { code: "upgrade_needed" };
const leftFor = async (member: Member) => (await member.api(plansApi.standing)).left;
const lastModel = () => world.model.requests.at(-1)?.model;

describe("generations", () => {
  test("the trial has no limit to its last second, and uses none of the free month", async () => {
    const ada = await world.member("Ada");
    const crewId = await world.crew(ada);
    world.clock.advance(15 * DAY - SECOND);
    await generateWorkouts(ada, crewId, 4);
    expect([await leftFor(ada), lastModel()]).toEqual([null, "priority"]);

    world.clock.advance(SECOND);
    expect(await leftFor(ada)).toMatchObject({ generations: 3, sessions: 2 });
    await generateWorkouts(ada, crewId, 3);
    expect(lastModel()).toBe("standard");
    await expect(generateWorkouts(ada, crewId)).rejects.toMatchObject(UPGRADE_NEEDED);

    await buy(ada);
    await generateWorkouts(ada, crewId);
    expect([await leftFor(ada), lastModel()]).toEqual([null, "priority"]);
  });

  test("ten at once with one left give one workout, for one call to the model", async () => {
    const ada = await freeMember(world, "Ada");
    const crewId = await world.crew(ada);
    await generateWorkouts(ada, await world.crew(ada), 2);
    const asked = world.model.requests.length;

    const outcomes = await Promise.allSettled(
      Array.from({ length: 10 }, () => generateWorkouts(ada, crewId)),
    );

    expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject(
      Array.from({ length: 9 }, () => ({ reason: UPGRADE_NEEDED })),
    );
    expect(await world.db.$count(workouts, eq(workouts.crewId, crewId))).toBe(1);
    expect(world.model.requests).toHaveLength(asked + 1);
  });

  test("one counts for whoever asked, and only if it succeeded", async () => {
    const [ada, ben] = [await freeMember(world, "Ada"), await freeMember(world, "Ben")];
    const crewId = await world.crew(ada, ben);
    world.model.replyNext({ status: 500 });
    await expect(generateWorkouts(ben, crewId)).rejects.toMatchObject({ code: "model_failed" });
    await generateWorkouts(ben, crewId);
    expect([await leftFor(ada), await leftFor(ben)]).toMatchObject([
      { generations: 3 },
      { generations: 2 },
    ]);
  });

  test("one that a dead server never finished comes back", async () => {
    const ada = await freeMember(world, "Ada");
    await new Promise((started) => {
      void withGeneration(world.ctx, ada.id, (model) => new Promise(() => started(model)));
    });
    expect(await leftFor(ada)).toMatchObject({ generations: 2 });
    world.clock.advance(2 * MINUTE);
    expect(await leftFor(ada)).toMatchObject({ generations: 3 });
  });

  test.each([
    ["Pacific/Auckland", "2027-03-31T11:00:00Z"],
    ["Asia/Kolkata", "2027-03-31T18:30:00Z"],
    ["America/Los_Angeles", "2027-04-01T07:00:00Z"],
  ])("the month turns at midnight in %s", async (timeZone, midnight) => {
    const ada = await freeMember(world, "Ada", { timeZone });
    const crewId = await world.crew(ada);
    await generateWorkouts(ada, crewId, 3);
    expect(await leftFor(ada)).toMatchObject({ generations: 0, resetsAt: Date.parse(midnight) });

    world.clock.set(Date.parse(midnight) - SECOND);
    await expect(generateWorkouts(ada, crewId)).rejects.toMatchObject(UPGRADE_NEEDED);
    world.clock.advance(SECOND);
    await generateWorkouts(ada, crewId);
    expect(await leftFor(ada)).toMatchObject({ generations: 2 });
  });

  test("fair use holds on Pro too, and says what it is", async () => {
    const ada = await world.member("Ada");
    await buy(ada);
    for (let used = 0; used < FAIR_USE_PER_DAY.generations; used++)
      await chooseModel(world.ctx, ada.id, "generations");
    await expect(generateWorkouts(ada, await world.crew(ada))).rejects.toThrow(
      "Too many generations: fair use is 100 a day.",
    );
  });
});

test("of ten racing claims to a session, two get through", async () => {
  const { id } = await freeMember(world, "Ada");
  const takePart = (sessionId: string) =>
    world.db.transaction(async (tx) => {
      await requireSessionAllowance(world.ctx, tx, id, sessionId);
      await countSession(world.ctx, tx, [id], sessionId);
    });
  const outcomes = await Promise.allSettled(
    Array.from({ length: 10 }, () => takePart(randomUUID())),
  );
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(2);
});

test("a club's server with PLAN_LIMITS off limits no one", async () => {
  const { id } = await freeMember(world, "Ada");
  const { ctx, stop } = await world.addServer({ PLAN_LIMITS: "off" });
  for (let made = 0; made < 4; made++)
    expect(await withGeneration(ctx, id, (model) => Promise.resolve(model))).toBe("priority");
  expect(await historyStart(ctx, id)).toBe(0);
  expect(await readPlanStanding(ctx, id)).toMatchObject({ plansApply: false, left: null });
  await stop();
});
