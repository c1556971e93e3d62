import type { Unit } from "@samebar/core/weights/units";
import { expect, test, type Fixtures } from "../support/test";
import { createGuide, type AtStop } from "./guide";
import type { Leg } from "./leg";
import { crew } from "./legs/crew";
import { guest } from "./legs/guest";
import { gymsAndImport } from "./legs/gyms-and-import";
import { historyAndRecords } from "./legs/history-and-records";
import { newcomer } from "./legs/newcomer";
import { session } from "./legs/session";
import { settings } from "./legs/settings";
import { trouble } from "./legs/trouble";
import { showAs } from "./looks";
import { routeAt } from "./routes";

/** Every screen and sheet of the app, in the order in which a member meets them. */
export const LEGS = [
  newcomer,
  crew,
  session,
  guest,
  historyAndRecords,
  gymsAndImport,
  settings,
  trouble,
];

/** Late in a week and in a month, when the leaderboard and the heatmap are full. */
const TODAY = "2027-03-26T18:00:00Z";

export async function walk(
  leg: Leg,
  { world, openPhone }: Fixtures,
  { unit, atStop }: { unit: Unit; atStop: AtStop },
): Promise<void> {
  test.slow();
  world.clock.set(TODAY);
  const visited = new Set<string>();

  await leg.walk({
    world,
    unit,
    async open(member, path, options) {
      return createGuide(await openPhone(member, path, options), async (name, page) => {
        visited.add(routeAt(page.url()));
        await test.step(name, () => atStop(name, page));
        await showAs(page);
      });
    },
  });

  expect([...visited], "the routes at which it stopped").toEqual(
    expect.arrayContaining(leg.routes),
  );
}
