import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { topicsChanged } from "@samebar/core/contract/event";
import { plansApi } from "@samebar/core/plans/contract";
import { DAY, SECOND } from "@samebar/core/time/durations";
import { storeApi } from "@samebar/dev/stand-ins/store/contract";
import { buy, freeMember } from "@samebar/dev/testing/plans";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { paidPeriods } from "../db/tables/plans";
import { grantProDays } from "./grant";
import { startPaidPeriod } from "./paid-periods";

const world = useWorld();
beforeEach(() => world.clock.reset());

const standingOf = (member: Member) => member.api(plansApi.standing);

test("a paid month runs into grace and then into the free limits, to the second", async () => {
  world.clock.freeze("2027-05-10T12:00:00Z");
  const ada = await freeMember(world, "Ada");
  await buy(ada);
  const periodEnd = Date.parse("2027-06-10T12:00:00Z");

  for (const [at, status, left] of [
    [periodEnd - SECOND, "active", null],
    [periodEnd, "grace", null],
    [periodEnd + 3 * DAY - SECOND, "grace", null],
    [periodEnd + 3 * DAY, "expired", { generations: 3, sessions: 2 }],
  ] as const) {
    world.clock.set(at);
    expect(await standingOf(ada)).toMatchObject({
      entitlement: { plan: "pro_monthly", status, periodEnd },
      left,
    });
  }
});

test("a receipt delivered many times starts one period, for one account", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const receipt = world.store.sell(ada.id, "pro_yearly");
  await Promise.all([1, 2, 3, 4].map(() => startPaidPeriod(world.ctx, ada.id, receipt)));

  expect(await world.db.$count(paidPeriods, eq(paidPeriods.userId, ada.id))).toBe(1);
  await expect(startPaidPeriod(world.ctx, ben.id, receipt)).rejects.toThrow(
    "another Samebar account",
  );
  expect((await standingOf(ben)).entitlement.plan).toBe("trial");
});

test.each([0, 30])(
  "renewals that arrive early each count in their turn, and leave %d gifted days banked",
  async (days) => {
    world.clock.freeze();
    const ada = await freeMember(world, "Ada");
    const start = world.clock.now();
    const month = (index: number) => start + index * 30 * DAY;
    if (days > 0) await grantProDays(world.db, { email: ada.email, days }, start);
    for (const index of [0, 1, 2, 3]) {
      const period = { startsAt: month(index), endsAt: month(index + 1) };
      const receipt = { ...world.store.sell(ada.id, "pro_monthly"), ...period };
      await startPaidPeriod(world.ctx, ada.id, receipt);
    }

    world.clock.set(month(2));
    expect((await standingOf(ada)).entitlement).toMatchObject({
      status: "active",
      periodEnd: month(3),
      freeProDaysBanked: days,
    });
  },
);

test("restoring delivers a lost purchase, and the member's phones hear of it", async () => {
  const ada = await freeMember(world, "Ada");
  const socket = await ada.connect();
  const heard = new Promise((resolve) => socket.on(topicsChanged, resolve));
  world.store.sell(ada.id, "pro_monthly");
  expect((await standingOf(ada)).entitlement.plan).toBe("free");

  await ada.api(storeApi.restore);
  expect((await standingOf(ada)).entitlement.plan).toBe("pro_monthly");
  expect(await heard).toEqual(["plan", "history", "records"]);
});

describe("the operator's command", () => {
  const grant = (...args: string[]) =>
    promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "server/commands/grant-pro.ts", ...args],
      { env: { ...process.env, DATABASE_URL: world.databaseUrl } },
    );

  test("grants Pro days", async () => {
    const ada = await freeMember(world, "Ada");
    const { stdout } = await grant(ada.email.toUpperCase(), "90");
    const { entitlement, asOf, left } = await standingOf(ada);
    expect(stdout).toContain("Granted 90 days. Pro until");
    expect(left).toBeNull();
    expect((Number(entitlement.periodEnd) - asOf) / DAY).toBeCloseTo(90, 1);
  });

  test("says what is wrong with its arguments", async () => {
    await Promise.all([
      expect(grant("nobody@example.com", "30")).rejects.toThrow(
        "No member has that e-mail address",
      ),
      expect(grant("ada@example.com", "0")).rejects.toThrow("DAYS: give a whole number from 1 to"),
    ]);
  });
});
