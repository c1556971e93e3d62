import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ReactNode;
  tone?: "accent" | "muted";
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = "accent",
  className,
}: EmptyStateProps) {
  return (
    <View className={cn("grow items-center justify-center gap-4 py-8", className)}>
      <View
        className={cn(
          "h-16 w-16 items-center justify-center rounded-full border",
          tone === "accent" ? "border-accent/20 bg-accent/10" : "border-line bg-inset",
        )}
      >
        <Icon as={icon} size={28} tone={tone} />
      </View>
      <View className="w-full max-w-xs gap-1.5">
        <Text level={2} variant="subheading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <View className="mt-1 max-w-full gap-2">{action}</View> : null}
    </View>
  );
}
