// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import defaults from "tailwindcss/defaultTheme";
import { FONTS, PALETTES, REM, TYPE } from "./constants/theme";

/** A rem grows with the text, which the space around the text should not. */
const inPixels = (scale: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith("rem") ? `${parseFloat(size) * REM}px` : size,
    ]),
  );

const isBrowser = (process.env.NATIVEWIND_OS ?? "web") === "web";

/** A phone enlarges type by itself, up to `maxFontSizeMultiplier`. For a browser, the size says how. */
function fontSize({ size, lineHeight, largest }: (typeof TYPE)["body"]): [string, string] {
  const length = (px: number) =>
    isBrowser
      ? `min(${px / REM}rem, ${px}px * min(${largest / size}, var(--most-growth, 2)))`
      : `${px}px`;
  return [length(size), length(lineHeight)];
}

export default {
  content: {
    relative: true,
    files: ["./{app,components}/**/*.{ts,tsx}", "./dev/{app,browser}/*.tsx"],
  },
  presets: [nativewind as Config],
  darkMode: "class",
  theme: {
    spacing: inPixels({ ...defaults.spacing }),
    borderRadius: inPixels({ ...defaults.borderRadius }),
    fontFamily: FONTS,
    fontWeight: {},
    fontSize: Object.fromEntries(
      Object.entries(TYPE).map(([name, type]) => [name, fontSize(type)]),
    ),
    extend: {
      colors: {
        ...Object.fromEntries(
          Object.keys(PALETTES.dark).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
        ),
        line: "rgb(var(--ink) / 0.07)",
        // Tailwind's reset gives every placeholder in a browser this colour.
        gray: { 400: "rgb(var(--muted))" },
      },
      maxWidth: { page: "560px" },
    },
  },
} satisfies Config;
