import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";

interface CardProps extends ViewProps {
  title?: string;
  icon?: LucideIcon;
  /** At the end of the title's line. */
  action?: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

const SURFACE = "gap-3 rounded-2xl border border-line bg-card p-4";

export function Card({ title, icon, action, onPress, className, children, ...props }: CardProps) {
  const header = title !== undefined && (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
      <View className="max-w-full grow basis-[5.5rem] flex-row items-center gap-2">
        {icon && <Icon as={icon} size={18} tone="accent" />}
        <Text variant="lead" level={onPress ? undefined : 2} className="min-w-0 flex-1">
          {title}
        </Text>
      </View>
      {action ? <View className="-my-2.5 max-w-full">{action}</View> : null}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(SURFACE, "active:opacity-70", className)}
      {...props}
    >
      {header}
      {children}
    </Pressable>
  ) : (
    <View className={cn(SURFACE, className)} {...props}>
      {header}
      {children}
    </View>
  );
}
