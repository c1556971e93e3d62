import { expect, type Page } from "@playwright/test";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import type { ItemSketch } from "@samebar/dev/testing/workouts";
import type { World } from "@samebar/dev/testing/world";
import { button, field } from "./controls";

/** A live session of Ana, who hosts and benches 100 kg, and Ben, who benches 60. */
export async function startPair(world: World, items: ItemSketch[]) {
  const [ana, ben] = [await world.member("Ana"), await world.member("Ben")];
  await enterOneRepMaxes(ana, { [BENCH]: 100 });
  await enterOneRepMaxes(ben, { [BENCH]: 60 });
  const members = [ana, ben];
  const session = await startSession(world, await world.crew(ana, ben), members, items);
  return { ana, ben, members, session, path: `/session/${session.id}` };
}

export const mySet = (page: Page) => page.getByRole("region", { name: "My set" });
export const doneButton = (page: Page) => button(mySet(page), "Done");

export const crewRows = (page: Page) =>
  page.getByRole("list", { name: "Lifting order" }).getByRole("listitem");
export const crewRow = (page: Page, name: string) =>
  crewRows(page).filter({ has: page.getByText(name, { exact: true }) });

export const expectExercise = (page: Page, name: string) =>
  expect(page.getByRole("heading", { level: 1, name, exact: true })).toBeVisible();

export const expectSetsDone = (page: Page, name: string, count: number) =>
  expect(crewRow(page, name).getByRole("img")).toHaveAccessibleName(new RegExp(`^${count} of `));

/** Logs my next set: in one tap, or after typing what differs. */
export async function logSet(page: Page, typed: { weight?: number | string; reps?: number } = {}) {
  await expect(doneButton(page)).toBeEnabled();
  if (typed.weight !== undefined) await field(mySet(page), "Weight").fill(String(typed.weight));
  if (typed.reps !== undefined) await field(mySet(page), "Reps").fill(String(typed.reps));
  await doneButton(page).click();
}

/** From Home, a crew or the lobby. */
export async function joinSession(page: Page) {
  await button(page, "Join session").click();
  await expect(button(page, "Join session")).toBeHidden();
}

export async function startLifting(host: Page) {
  await button(host, "Start lifting").click();
  await expect(mySet(host)).toBeVisible();
}

export async function endSession(host: Page) {
  await button(host, "Session menu").click();
  await button(host, "End session").click();
  await button(host, "End for everyone").click();
  await expect(host).toHaveURL(/\/summary\//);
}
