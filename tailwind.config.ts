// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import defaults from "tailwindcss/defaultTheme";
import { FONTS, PALETTES } from "./constants/theme";

const REM = 16;

/** Only type is in rem, so that larger text does not also enlarge the space around it. */
const inPixels = (scale: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith("rem") ? `${parseFloat(size) * REM}px` : size,
    ]),
  );

const type = (size: number, lineHeight: number): [string, string] => [
  `${size / REM}rem`,
  `${lineHeight / REM}rem`,
];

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
    fontSize: {
      hero: type(48, 56),
      display: type(32, 38),
      title: type(28, 34),
      heading: type(22, 28),
      subheading: type(20, 26),
      lead: type(17, 22),
      body: type(15, 21),
      caption: type(12, 16),
    },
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
