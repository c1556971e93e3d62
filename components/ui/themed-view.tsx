import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PALETTES, type Palette } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** "255 107 44". Classes such as `bg-accent/10` need the channels apart. */
const channelsOf = (hex: string) =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");

const variablesOf = (palette: Palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, hex]) => [`--${name}`, channelsOf(hex)]),
    ),
  );

const VARIABLES = { dark: variablesOf(PALETTES.dark), light: variablesOf(PALETTES.light) };

/** Gives the colour classes their values. The app needs one, and so does each modal. */
export function ThemedView({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  );
}
