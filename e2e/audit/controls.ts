import type { Locator } from "@playwright/test";

const THUMB = 44;
const ROLES = ["button", "checkbox", "link", "radio", "searchbox", "switch", "tab", "textbox"];
const CONTROLS = ["[tabindex='0']", "input", "textarea", ...ROLES.map((role) => `[role=${role}]`)];

/** The controls that lack a role, a label or room for a thumb. */
export async function faultyControls(within: Locator): Promise<string[]> {
  const controls = await within
    .locator(CONTROLS.join())
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        // A scrolling area takes the focus too, so that a keyboard can move it.
        .filter(
          (element) =>
            element.matches("textarea") || getComputedStyle(element).overflowY !== "auto",
        )
        .map((element) => ({
          role: element.role ?? (element.matches("input, textarea") ? "textbox" : ""),
          label: element.ariaLabel ?? element.textContent,
          width: Math.round(element.getBoundingClientRect().width),
          height: Math.round(element.getBoundingClientRect().height),
        })),
    );
  if (controls.length === 0) return ["There is nothing to tap"];

  return controls
    .filter(
      ({ role, label, width, height }) =>
        !ROLES.includes(role) || !label || Math.min(width, height) < THUMB,
    )
    .map(
      ({ role, label, width, height }) =>
        `${role || "no role"} "${label}", ${width} × ${height} px`,
    );
}

/** The labels of the orange buttons. */
export const mainActions = (within: Locator): Promise<string[]> =>
  within.locator("[role=button].bg-accent").filter({ visible: true }).allInnerTexts();
