import type { Locator, Page } from "@playwright/test";

type Within = Page | Locator;
type Name = string | RegExp;

export const button = (within: Within, name: Name) =>
  within.getByRole("button", { name, exact: true });
export const group = (within: Within, name: Name) =>
  within.getByRole("group", { name, exact: true });
export const field = (within: Within, name: Name) => within.getByRole("textbox", { name });
export const heading = (within: Within, name: Name) => within.getByRole("heading", { name });

export const tap = (within: Within, name: Name) => button(within, name).click();
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
