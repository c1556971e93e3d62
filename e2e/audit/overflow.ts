import type { Locator } from "@playwright/test";

/** The texts and controls that reach past a side of the screen, other than in a row that scrolls. */
export const overflowing = (within: Locator): Promise<string[]> =>
  within
    .locator("[dir=auto], [tabindex='0'], input")
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          if (left > -1 && right < innerWidth + 1) return false;
          for (let around = element.parentElement; around; around = around.parentElement)
            if (getComputedStyle(around).overflowX === "auto") return false;
          return true;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );
