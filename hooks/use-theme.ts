import { createContext, use } from "react";
import type { Palette, Scheme } from "@/constants/theme";

export type ThemePreference = Scheme | "system";

interface Theme {
  scheme: Scheme;
  /** For what a class name cannot reach, such as SVG. */
  colors: Palette;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme needs a ThemeProvider above it.");
  return theme;
}
