import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { crewsApi } from "@samebar/core/crews/contract";
import { toKg } from "@samebar/core/weights/units";
import { beforeAll, expect, test } from "vitest";

const world = useWorld({ PLAN_LIMITS: "off" });
let ada: Member, ben: Member, cal: Member;

const recapOf = ({ email }: Member) => world.inbox.mails.findLast((mail) => mail.to === email);

beforeAll(async () => {
  world.clock.set("2027-02-22T12:00:00Z");
  ada = await world.member("Ada", { recapOptIn: true, timeZone: "Asia/Kolkata" });
  ben = await world.member("Ben", { recapOptIn: true, timeZone: "Europe/London", unit: "lb" });
  cal = await world.member("<b>Cal</b>", { recapOptIn: true });
  const crewId = await world.crew(ada, ben, cal);
  await ada.api(crewsApi.rename, { params: { crewId }, body: { name: "Iron & <Oak>" } });
  await enterOneRepMaxes(ben, { [BENCH]: 200 });

  for (const [startedAt, adaKg, benLb] of [
    ["2027-02-24T12:00:00Z", 80, 315],
    ["2027-03-02T12:00:00Z", 85, 135],
    ["2027-03-04T12:00:00Z", 90, 135],
    // Monday 00:55 in Kolkata, and still Sunday in London.
    ["2027-03-07T19:25:00Z", 20, 225],
  ] as const) {
    world.clock.set(startedAt);
    const session = await startSession(world, crewId, [ada, ben]);
    await session.log(ada, { actualKg: adaKg, reps: 10 });
    await session.log(ben, { actualKg: toKg(benLb, "lb"), reps: 10 });
    await session.end();
  }
  world.clock.set("2027-03-08T09:00:00Z");
  await world.runTimedWork();
});

test("it reports the member's own week, the change, their records and their rank", () => {
  const { subject, text, html } = recapOf(ada) ?? {};
  expect(subject).toBe("Your Samebar recap: 2 sessions, 1,750 kg, 2 PRs");
  expect(text).toContain(`Your week, Ada
1 Mar – 7 Mar

Volume: 1,750 kg. Up 950 kg on the week before.
Sessions: 2. Up 1 on the week before.
PRs: 2. Up 2 on the week before.

New PRs
- Barbell bench press: 90 kg × 10

Crew ranks by volume
- Iron & <Oak>: 1st of 3`);
  for (const fact of ["1,750", "Up 950 kg", "90 kg × 10", "1st of 3"]) expect(html).toContain(fact);
});

test("a member who lifts in pounds reads no kg", () => {
  const { subject, text, html } = recapOf(ben) ?? {};
  expect(subject).toBe("Your Samebar recap: 3 sessions, 4,950 lb");
  expect(`${text} ${html}`).not.toMatch(/\bkg\b/);
});

test("a week off says so, and names stay text", () => {
  const { subject, text, html } = recapOf(cal) ?? {};
  expect(subject).toBe("Your Samebar recap: a week off");
  expect(text).toContain("Iron & <Oak>: No sessions");
  expect(html).toContain("Iron &amp; &lt;Oak&gt;");
  expect(html).not.toContain("<b>");
});
