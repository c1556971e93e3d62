import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { LOGO, LOGO_SIZE } from "@/constants/logo";
import { PALETTES, type Palette } from "@/constants/theme";

interface Picture {
  pixels: number;
  /** How much of the picture's width the logo takes. */
  share: number;
  colors: Palette;
  opaque?: boolean;
}

const { dark, light } = PALETTES;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.68, colors: dark, opaque: true },
  favicon: { pixels: 96, share: 0.84, colors: dark, opaque: true },
  // Android may crop all but a circle of 61% of the width, and of the splash screen's all but 96%.
  "adaptive-icon": { pixels: 1024, share: 0.46, colors: dark },
  "splash-dark": { pixels: 800, share: 0.6, colors: dark },
  "splash-light": { pixels: 800, share: 0.6, colors: light },
  "notification-icon": {
    pixels: 96,
    share: 0.92,
    colors: { ...dark, ink: "#FFFFFF", accent: "#FFFFFF" },
  },
};

function draw({ pixels, share, colors, opaque }: Picture): Buffer {
  const side = LOGO_SIZE / share;
  const corner = (LOGO_SIZE - side) / 2;
  const blocks = LOGO.map(
    ({ x, y, width, height, rx, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${colors[color]}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">${blocks.join("")}</svg>`;
  return new Resvg(svg, { background: opaque ? colors.page : undefined }).render().asPng();
}

for (const [name, picture] of Object.entries(PICTURES)) {
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), draw(picture));
}
