const dark = {
  page: "#0A0A0F",
  card: "#141419",
  inset: "#1C1C24",
  ink: "#F5F5F7",
  muted: "#8E8E93",
  accent: "#FF6B2C",
  "accent-ink": "#FF6B2C",
  "on-accent": "#0A0A0F",
  success: "#30D158",
  warning: "#FFD60A",
  danger: "#FF453A",
  info: "#0A84FF",
  outline: "#68686D",
};

export type Palette = typeof dark;

const light: Palette = {
  page: "#FAFAFA",
  card: "#FFFFFF",
  inset: "#F4F4F5",
  ink: "#18181B",
  muted: "#6F6F78",
  accent: "#E85D20",
  "accent-ink": "#BD4C1A",
  "on-accent": "#0A0A0F",
  success: "#1D8036",
  warning: "#846E05",
  danger: "#D82525",
  info: "#006BE0",
  outline: "#8C8C8D",
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;

/** On a phone each weight of Inter is a family of its own. */
export const FONTS = {
  normal: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
} as const;

/**
 * In px. `largest` is as far as a size follows the system's text size: small type doubles, and
 * headings grow only enough to stay ahead of it.
 */
export const TYPE = {
  hero: { size: 48, lineHeight: 56, largest: 56 },
  display: { size: 32, lineHeight: 38, largest: 40 },
  title: { size: 28, lineHeight: 34, largest: 35 },
  heading: { size: 22, lineHeight: 28, largest: 33 },
  subheading: { size: 20, lineHeight: 26, largest: 32 },
  lead: { size: 17, lineHeight: 22, largest: 30 },
  body: { size: 15, lineHeight: 21, largest: 30 },
  caption: { size: 12, lineHeight: 16, largest: 24 },
};

export const REM = 16;

export const SPRING = { damping: 20, stiffness: 300, mass: 0.8 };
