import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface PagerProps {
  title: string;
  subtitle?: string;
  /** What one step is, such as "week". */
  step: string;
  hasEarlier?: boolean;
  hasLater: boolean;
  onStep: (by: 1 | -1) => void;
}

/** The name of a week or month, with arrows to the one before and after. */
export function Pager({ title, subtitle, step, hasEarlier = true, hasLater, onStep }: PagerProps) {
  return (
    <View className="-mr-3 flex-row items-center">
      <View aria-live="polite" className="flex-1">
        <Text variant={subtitle ? "label" : "lead"}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${step}`}
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${step}`}
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
