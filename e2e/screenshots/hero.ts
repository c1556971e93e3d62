import type { Locator, Page } from "@playwright/test";

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; gap: 28px; padding: 2px }
  div {
    padding: 14px 0 12px;
    overflow: hidden;
    background: #0a0a0f;
    border: 8px solid #1c1c24;
    border-radius: 44px;
    outline: 1px solid #68686d;
  }
  img { display: block; width: 390px }
`;

/** Lays pictures of the app side by side, each in a phone's frame. */
export async function drawHero(page: Page, pictures: Buffer[]): Promise<Locator> {
  const phones = pictures.map(
    (picture) => `<div><img src="data:image/png;base64,${picture.toString("base64")}"></div>`,
  );
  await page.setContent(`<style>${STYLE}</style><main>${phones.join("")}</main>`);
  return page.getByRole("main");
}
