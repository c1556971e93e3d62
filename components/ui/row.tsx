import { View, type ViewProps } from "react-native";
import { cn } from "@/lib/cn";

/** Things side by side, centred on one line. */
export function Row({ className, ...props }: ViewProps) {
  return <View className={cn("flex-row items-center gap-3", className)} {...props} />;
}
