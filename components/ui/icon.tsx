import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { colorOfTone, type Tone } from "./tone";

interface IconProps {
  /** Imported by itself: `import Plus from "lucide-react-native/icons/plus"`. */
  as: LucideIcon;
  size?: number;
  tone?: Tone;
  strokeWidth?: number;
}

/** Decoration: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  as: Glyph,
  size = 20,
  tone = "ink",
  strokeWidth,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorOfTone(tone, colors)} strokeWidth={strokeWidth} />
    </View>
  );
});

/** The 36 px disc at the start of a row. */
export function IconDisc({ as, tone = "accent" }: Pick<IconProps, "as" | "tone">) {
  return (
    <View
      className={cn(
        "h-9 w-9 items-center justify-center rounded-full",
        tone === "accent" ? "bg-accent/10" : "bg-inset",
      )}
    >
      <Icon as={as} size={18} tone={tone} />
    </View>
  );
}
