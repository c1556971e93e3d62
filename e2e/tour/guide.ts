import type { Locator, Page } from "@playwright/test";
import { tap } from "../support/controls";
import { expect, type Phone } from "../support/test";

type Words = string | RegExp;

export type AtStop = (name: string, page: Page) => Promise<void>;
export type Guide = ReturnType<typeof createGuide>;

export function createGuide(phone: Phone, atStop: AtStop) {
  const dialog = phone.getByRole("dialog");
  const inFront = async () => ((await dialog.count()) > 0 ? dialog : phone.getByRole("main"));
  const press = async (name: Words) => tap(await inFront(), name);
  const text = (words: Words) => phone.getByText(words).filter({ visible: true });

  /** Stops as soon as `shown` is on screen and nothing is loading. */
  async function stop(name: string, shown: Words | Locator): Promise<void> {
    const sign = typeof shown === "string" || shown instanceof RegExp ? text(shown) : shown;
    await expect(sign.first()).toBeVisible();
    await expect(phone.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
    await atStop(name, phone);
  }

  /** Opens a sheet by the button `opener`, and stops there. */
  async function openSheet(name: string, opener: Words, title: Words): Promise<void> {
    await press(opener);
    await stop(name, phone.getByRole("dialog", { name: title }));
  }

  async function closeSheet(): Promise<void> {
    const sheets = phone.getByTestId("sheet-scrim");
    const open = await sheets.count();
    await tap(dialog, "Close");
    await expect(sheets).toHaveCount(open - 1);
    await expect(dialog).toHaveCount(Math.min(open - 1, 1));
  }

  return {
    phone,
    press,
    stop,
    openSheet,
    closeSheet,
    /** Opens a sheet at which the tour has already stopped. */
    reopen: (opener: Words) => press(opener).then(() => dialog.waitFor()),
    stopAsItIs: (name: string) => atStop(name, phone),
    choose: (name: Words) => phone.getByRole("radio", { name, exact: true }).click(),
    /** Opens a sheet, stops there and closes it. */
    sheet: async (...opening: Parameters<typeof openSheet>) => {
      await openSheet(...opening);
      await closeSheet();
    },
    /** Opens a screen, stops there and goes back. */
    screen: async (name: string, opener: Words, shown: Words) => {
      await press(opener);
      await stop(name, shown);
      await press("Back");
    },
  };
}
