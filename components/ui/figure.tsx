import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Text, type TextVariant } from "./text";
import type { Tone } from "./tone";

const UNIT_VARIANTS = {
  hero: "lead",
  display: "label",
  title: "label",
  heading: "caption",
  subheading: "caption",
  lead: "caption",
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface FigureProps {
  value: string | number;
  unit?: string;
  /** What the number is, written under it. */
  label?: string;
  size?: keyof typeof UNIT_VARIANTS;
  tone?: Tone;
  className?: string;
}

/** A large number with a small grey unit. */
export function Figure({ value, unit, label, size = "heading", tone, className }: FigureProps) {
  return (
    <View className={cn("max-w-full", className)}>
      <Text variant={size} tone={tone} tabular>
        {value}
        {unit ? (
          <Text variant={UNIT_VARIANTS[size]} tone="muted" className="tracking-[0px]">
            {` ${unit}`}
          </Text>
        ) : null}
      </Text>
      {label ? (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      ) : null}
    </View>
  );
}
