import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { cn } from "@/lib/cn";
import { Card } from "./card";

/** A grey block in the shape of what is coming. Size it with `className`. */
export function Skeleton({ className }: { className?: string }) {
  return <View className={cn("h-4 rounded-lg bg-ink/10", className)} />;
}

/** Makes the skeletons inside it pulse, and tells a screen reader that something is loading. */
export function SkeletonGroup({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      <View className={cn("gap-4", className)}>{children}</View>
    </Animated.View>
  );
}

/** A card of rows. */
export function SkeletonRows({ count = 3 }: { count?: number }) {
  return (
    <Card className="gap-5">
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-2.5 w-2/5" />
          </View>
        </View>
      ))}
    </Card>
  );
}
