import type { Page } from "@playwright/test";

export const SCHEMES = ["dark", "light"] as const;

export const SIZES = {
  "390": { width: 390, height: 844, textPercent: 100 },
  "320": { width: 320, height: 640, textPercent: 100 },
  "320-large-text": { width: 320, height: 640, textPercent: 200 },
};

export interface Look {
  scheme: (typeof SCHEMES)[number];
  size: (typeof SIZES)[keyof typeof SIZES];
}

const USUAL: Look = { scheme: "dark", size: SIZES["390"] };

/** Changes the phone's theme, screen and text size in place. What is left out is as usual again. */
export async function showAs(page: Page, look?: Partial<Look>): Promise<void> {
  const { scheme, size } = { ...USUAL, ...look };
  await page.emulateMedia({ colorScheme: scheme });
  await page.setViewportSize({ width: size.width, height: size.height });
  await page.evaluate(async (textPercent) => {
    document.documentElement.style.fontSize = `${textPercent}%`;
    // Lists and charts measure themselves and draw again, which takes them a few frames.
    for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
  }, size.textPercent);
}
