import { expect, test } from "vitest";
import { PALETTES } from "./theme";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((channel) => {
    const share = parseInt(channel, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const TEXTS = ["ink", "muted", "accent-ink", "success", "warning", "danger", "info"];

test.for(Object.entries(PALETTES))("the %s palette reaches WCAG AA", ([, colors]) => {
  for (const ground of ["page", "card", "inset"]) {
    for (const text of TEXTS) {
      expect(contrast(colors[text], colors[ground]), `${text} on ${ground}`).toBeGreaterThanOrEqual(
        4.5,
      );
    }
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  }
  expect(contrast(colors["on-accent"], colors.accent)).toBeGreaterThanOrEqual(4.5);
});
