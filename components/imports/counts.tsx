import { formatNumber } from "@samebar/core/weights/format";
import { View } from "react-native";
import { Figure } from "@/components/ui/figure";

/** Large figures side by side, by their labels. */
export function Counts({ of }: { of: Record<string, number> }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {Object.entries(of).map(([label, count]) => (
        <Figure
          key={label}
          size="title"
          value={formatNumber(count)}
          label={label}
          className="grow"
        />
      ))}
    </View>
  );
}
