import { expect, type Page } from "@playwright/test";
import { showAs, SIZES } from "../tour/looks";
import { axeViolations } from "./axe";
import { faultyControls, mainActions } from "./controls";
import { overflowing } from "./overflow";

/** These come before a unit is chosen, or offer the choice. */
const MAY_NAME_KG = /^(referral-link|sign-in|profile-setup|units)/;

/** Holds what is on screen, for a member who lifts in pounds, to what every screen promises. */
export async function audit(stop: string, page: Page): Promise<void> {
  const inFront = page.locator("#root, [role=dialog]").last();
  const expectNone = (what: string, found: string[]) =>
    expect.soft(found, `${stop}: ${what}`).toEqual([]);

  expectNone("axe in the dark theme", await axeViolations(page));
  expectNone("a second orange button", (await mainActions(inFront)).slice(1));
  if (!MAY_NAME_KG.test(stop)) {
    const seenAndHeard = `${await inFront.innerText()}\n${await inFront.ariaSnapshot()}`;
    expectNone("kg for a member who lifts in lb", seenAndHeard.match(/.*\bkg\b.*/g) ?? []);
  }

  await showAs(page, { scheme: "light", size: SIZES["320"] });
  expectNone("axe in the light theme", await axeViolations(page));
  expectNone("controls at 320 px", await faultyControls(inFront));
  expectNone("overflow at 320 px", await overflowing(inFront));

  await showAs(page, { scheme: "light", size: SIZES["320-large-text"] });
  expectNone("overflow with 200% text", await overflowing(inFront));
}
