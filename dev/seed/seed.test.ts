import { historyApi } from "@samebar/core/history/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { DAY } from "@samebar/core/time/durations";
import { issueToken } from "@samebar/server/auth/devices";
import { setLogs } from "@samebar/server/db/tables/session";
import { expect, test } from "vitest";
import { useWorld } from "../testing/use-world";
import { seedSampleCrew } from "./seed";

const world = useWorld();

test("the sample crew has months of progress up to this week, and is seeded once", async () => {
  const members = await seedSampleCrew(world.ctx);
  const sets = await world.db.$count(setLogs);
  expect(members.map(({ unit }) => unit)).toEqual(["kg", "kg", "lb", "lb"]);
  expect(await seedSampleCrew(world.ctx)).toEqual(members);
  expect(await world.db.$count(setLogs)).toBe(sets);

  const [me] = members;
  if (!me) throw new Error("The crew has no owner");
  const owner = world.actAs({ me, token: await issueToken(world.ctx, me.id, "Test phone") });
  const { sessions } = await owner.api(historyApi.list, { query: {} });
  expect(sessions[0]?.startedAt).toBeGreaterThan(world.clock.now() - 7 * DAY);
  expect(sessions.some(({ records }) => records > 0)).toBe(true);

  const { trend } = await owner.api(recordsApi.getLift, {
    params: { exerciseId: "barbell-back-squat" },
  });
  expect(trend[0]?.at).toBeLessThan(world.clock.now() - 150 * DAY);
  expect(trend.at(-1)?.valueKg).toBeGreaterThan(1.15 * (trend[0]?.valueKg ?? Infinity));
});
