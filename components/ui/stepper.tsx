import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { AccessibilityInfo, View } from "react-native";
import { cn } from "@/lib/cn";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface StepperProps {
  label: string;
  hideLabel?: boolean;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  className?: string;
}

/** A label, then a number between − and +. */
export function Stepper({
  label,
  hideLabel,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  className,
}: StepperProps) {
  function moveBy(change: number) {
    // Rounded, because steps such as 0.05 do not add up exactly.
    const next = Math.min(max, Math.max(min, Number((value + change).toFixed(6))));
    AccessibilityInfo.announceForAccessibility(format(next));
    onChange(next);
  }

  return (
    <View
      role="group"
      aria-label={label}
      className={cn("flex-row flex-wrap items-center justify-between gap-2", className)}
    >
      {!hideLabel && (
        <Text variant="label" className="max-w-full">
          {label}
        </Text>
      )}
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          variant="secondary"
          disabled={value <= min}
          onPress={() => moveBy(-step)}
        />
        <Text aria-live="polite" variant="subheading" tabular className="min-w-16 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          variant="secondary"
          disabled={value >= max}
          onPress={() => moveBy(step)}
        />
      </View>
    </View>
  );
}
