import type { Page } from "@playwright/test";
import { expect, test } from "../support/test";
import { showAs } from "../tour/looks";
import { crew } from "../tour/legs/crew";
import { gymsAndImport } from "../tour/legs/gyms-and-import";
import { historyAndRecords } from "../tour/legs/history-and-records";
import { newcomer } from "../tour/legs/newcomer";
import { session } from "../tour/legs/session";
import { settings } from "../tour/legs/settings";
import { walk } from "../tour/tour";
import { fileFor } from "./file";
import { drawHero } from "./hero";

/** The stops that the pages of `docs/guide` show. */
const IN_GUIDE = [
  ...["settings", "crew", "generator", "workout", "live", "history", "exercise"],
  ...["upgrade", "gyms", "import-review", "watch"],
];
const IN_HERO = ["workout", "live", "summary", "exercise"];

const pictures = new Map<string, Buffer>();

async function shoot(stop: string, page: Page): Promise<void> {
  if (![...IN_GUIDE, ...IN_HERO].includes(stop)) return;
  await showAs(page);
  const path = IN_GUIDE.includes(stop) ? fileFor(stop) : undefined;
  pictures.set(stop, await page.screenshot({ path }));
}

test.describe.configure({ mode: "serial" });

for (const leg of [newcomer, crew, session, historyAndRecords, gymsAndImport, settings]) {
  test(leg.name, ({ world, openPhone }) =>
    walk(leg, { world, openPhone }, { unit: "kg", atStop: shoot }),
  );
}

test("four phones side by side", async ({ page }) => {
  expect([...pictures.keys()]).toEqual(expect.arrayContaining([...IN_GUIDE, ...IN_HERO]));
  const hero = await drawHero(
    page,
    IN_HERO.flatMap((stop) => pictures.get(stop) ?? []),
  );
  await hero.screenshot({ path: fileFor("hero"), omitBackground: true });
});
