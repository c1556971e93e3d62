import type { Palette } from "@/constants/theme";

/** The colours that text and icons come in. */
export const TEXT_TONES = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent-ink",
  "on-accent": "text-on-accent",
  page: "text-page",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  info: "text-info",
};

export type Tone = keyof typeof TEXT_TONES;

export const colorOfTone = (tone: Tone, colors: Palette): string =>
  colors[tone === "accent" ? "accent-ink" : tone];
