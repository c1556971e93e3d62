import type { PlanStanding } from "@samebar/core/plans/contract";
import { FREE_PER_MONTH } from "@samebar/core/plans/limits";
import { View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { formatShortDate } from "@/lib/dates";

const METERS = [
  { allowance: "generations", label: "AI workouts left" },
  { allowance: "sessions", label: "Sessions left" },
] as const;

export function AllowanceMeters({ left }: { left: NonNullable<PlanStanding["left"]> }) {
  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap gap-2">
        {METERS.map(({ allowance, label }) => (
          <View key={allowance} className="grow basis-[7rem] gap-2 rounded-xl bg-inset p-3">
            <Figure
              value={left[allowance]}
              unit={`of ${FREE_PER_MONTH[allowance]}`}
              label={label}
            />
            <Progress label={label} value={left[allowance]} max={FREE_PER_MONTH[allowance]} />
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        Both start afresh on {formatShortDate(left.resetsAt)}.
      </Text>
    </View>
  );
}
