import { expect, type Page } from "@playwright/test";
import type { Unit } from "@samebar/core/weights/units";
import type { World } from "@samebar/dev/testing/world";

interface Newcomer {
  email: string;
  name: string;
  unit?: Unit;
  bodyweight?: string;
}

/** Goes through Sign-in with the code that was mailed. */
export async function signIn(
  phone: Page,
  { inbox }: Pick<World, "inbox">,
  email: string,
): Promise<void> {
  await phone.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await phone.getByRole("button", { name: "Send me a code" }).click();
  await expect(phone.getByRole("heading", { name: "Check your inbox" })).toBeVisible();
  await phone.getByRole("textbox", { name: "Code" }).fill(inbox.codeFor(email));
  await expect(phone).not.toHaveURL(/sign-in/);
}

/** Goes through Sign-in and Profile setup, and stops on the screen that asks for 1RMs. */
export async function signUp(
  phone: Page,
  world: Pick<World, "inbox">,
  { email, name, unit, bodyweight = "80" }: Newcomer,
): Promise<void> {
  await signIn(phone, world, email);
  await phone.getByRole("textbox", { name: "Name" }).fill(name);
  if (unit) await phone.getByRole("radio", { name: unit, exact: true }).click();
  await phone.getByRole("textbox", { name: "Bodyweight" }).fill(bodyweight);
  await phone.getByRole("button", { name: "Continue" }).click();
  await expect(phone).toHaveURL(/setup\/lifts/);
}
