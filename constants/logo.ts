import type { Palette } from "./theme";

interface Block {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
  color: keyof Palette;
}

/** The side of the square that the logo is drawn in. */
export const LOGO_SIZE = 100;

function barbell(color: Block["color"], middle: number, plateHeights: number[]): Block[] {
  const block = (centre: number, width: number, height: number): Block => ({
    x: LOGO_SIZE / 2 + centre - width / 2,
    y: middle - height / 2,
    width,
    height,
    rx: 3,
    color,
  });
  const plates = plateHeights.flatMap((height, index) =>
    [-1, 1].map((side) => block(side * (26 + index * 12), 9.5, height)),
  );
  return [block(0, LOGO_SIZE, 8), ...plates];
}

/** An equals sign made of one bar twice, loaded for two lifters. */
export const LOGO = [...barbell("ink", 24, [26]), ...barbell("accent", 67, [44, 32])];
