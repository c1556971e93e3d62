import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";

// Coloured text on a tint of itself falls short of WCAG AA, so only the border is tinted.
const BORDERS = {
  muted: "border-line",
  accent: "border-accent/30",
  success: "border-success/30",
  warning: "border-warning/30",
  danger: "border-danger/30",
  info: "border-info/30",
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof BORDERS;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = "muted", icon, className }: BadgeProps) {
  return (
    <View className={cn("max-w-full flex-row", className)}>
      <View
        className={cn(
          "shrink flex-row items-center gap-1 rounded-xl border bg-inset px-2 py-0.5",
          BORDERS[tone],
        )}
      >
        {icon && <Icon as={icon} size={12} tone={tone} strokeWidth={2.5} />}
        <Text variant="caption" tone={tone} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
