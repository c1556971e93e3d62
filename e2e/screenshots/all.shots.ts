import type { Page } from "@playwright/test";
import { test } from "../support/test";
import { SCHEMES, showAs, SIZES } from "../tour/looks";
import { LEGS, walk } from "../tour/tour";
import { fileFor } from "./file";

async function shootEveryLook(stop: string, page: Page): Promise<void> {
  for (const [sizeName, size] of Object.entries(SIZES)) {
    for (const scheme of SCHEMES) {
      await showAs(page, { scheme, size });
      // Sortable rows slide to their new places.
      await page.waitForTimeout(150);
      await page.screenshot({ path: fileFor(`${stop}.${sizeName}.${scheme}`) });
    }
  }
}

for (const leg of LEGS) {
  test(leg.name, ({ world, openPhone }) =>
    walk(leg, { world, openPhone }, { unit: "kg", atStop: shootEveryLook }),
  );
}
