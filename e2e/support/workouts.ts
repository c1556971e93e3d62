import { expect, type Page } from "@playwright/test";

export const itemCard = (page: Page, exercise: string) =>
  page.getByRole("group", { name: exercise, exact: true });

export const weightOf = (page: Page, exercise: string, member: string) =>
  itemCard(page, exercise).getByTestId("member-weight").filter({ hasText: member });

export const expectExercises = (page: Page, names: string[]) =>
  expect(page.getByTestId("workout-item").getByRole("heading")).toHaveText(
    names.map((name, index) => `${index + 1} ${name}`),
  );

export const exercisePicker = (page: Page) =>
  page.getByRole("dialog", { name: "Choose an exercise" });

/** In the open picker, takes the first exercise that a search finds. */
export async function pickExercise(page: Page, search: string): Promise<void> {
  const picker = exercisePicker(page);
  await picker.getByRole("searchbox").fill(search);
  await picker.getByRole("button", { name: search }).first().click();
  await expect(picker).toBeHidden();
}

/** Drags a row of the open reorder list by its handle. */
export async function dragExercise(page: Page, from: number, to: number): Promise<void> {
  const handle = (position: number) => page.getByTestId("drag-handle").nth(position);
  const centreOf = async (position: number) => {
    const box = await handle(position).boundingBox();
    if (!box) throw new Error(`Row ${position} is not on screen`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  };
  await handle(from).hover();
  const { x, y } = await centreOf(to);
  await page.mouse.down();
  // The rows take notice only of moves made after the drag has begun, a frame or more later.
  await expect(async () => {
    await page.mouse.move(x, y);
    await page.mouse.move(x, y + Math.sign(to - from) * 10, { steps: 3 });
    expect(Math.abs((await centreOf(to)).y - y)).toBeGreaterThan(20);
  }).toPass({ timeout: 15_000 });
  await page.mouse.up();
}
