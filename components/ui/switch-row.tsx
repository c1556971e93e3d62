import { Root } from "@rn-primitives/switch";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { SPRING } from "@/constants/theme";
import { cn } from "@/lib/cn";
import { ROW_LAYOUT, RowContent, type RowContentProps } from "./list-row";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, "title" | "subtitle" | "icon" | "leading"> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <Root
      checked={value}
      onCheckedChange={onChange}
      disabled={disabled}
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      className={cn(ROW_LAYOUT, "active:opacity-70", disabled && "opacity-40")}
    >
      <RowContent {...content} />
      <View
        className={cn(
          "w-[50px] items-start rounded-full p-[3px]",
          value ? "bg-accent" : "bg-outline",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Root>
  );
}
