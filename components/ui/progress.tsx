import { Root } from "@rn-primitives/progress";
import { View } from "react-native";
import { cn } from "@/lib/cn";

const FILLS = {
  accent: "bg-accent",
  success: "bg-success",
  warning: "bg-warning",
  danger: "bg-danger",
  info: "bg-info",
  muted: "bg-outline",
};

interface ProgressProps {
  /** Only spoken. */
  label: string;
  value: number;
  max?: number;
  tone?: keyof typeof FILLS;
  className?: string;
}

export function Progress({ label, value, max = 1, tone = "accent", className }: ProgressProps) {
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <Root
      aria-label={label}
      value={Math.round(percent)}
      className={cn("h-1.5 overflow-hidden rounded-full bg-ink/10", className)}
    >
      <View className={cn("h-full rounded-full", FILLS[tone])} style={{ width: `${percent}%` }} />
    </Root>
  );
}
