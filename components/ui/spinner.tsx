import { ActivityIndicator } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { colorOfTone, type Tone } from "./tone";

/** Without a label it is decoration, for a control that itself says that it is busy. */
export function Spinner({ label, tone = "accent" }: { label?: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label} aria-hidden={!label} color={colorOfTone(tone, colors)} />
  );
}
