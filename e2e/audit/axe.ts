import type { Page } from "@playwright/test";
import axe from "axe-core";

declare const window: { axe?: typeof axe };

export async function axeViolations(page: Page): Promise<string[]> {
  // Parsing axe takes longer than running it, so a page gets it once.
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });

  // A toast that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    [...document.querySelectorAll(":has([role=alert])")].every(
      (element) => getComputedStyle(element).opacity === "1",
    ),
  );

  const violations = await page.evaluate(async () => {
    const behindSheet = document.querySelector("[role=dialog]") ? ["#root"] : [];
    const results = await window.axe?.run(
      { exclude: behindSheet },
      { resultTypes: ["violations"] },
    );
    return results?.violations;
  });
  if (!violations) throw new Error("axe did not load");

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
