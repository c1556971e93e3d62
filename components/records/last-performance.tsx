import type { Exercise } from "@samebar/core/catalogue/exercise";
import { setToBeat } from "@samebar/core/records/last-performance";
import { formatSet, formatSets } from "@samebar/core/weights/format";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { useLift } from "@/data/records/lifts";

interface LastPerformanceProps {
  exercise: Exercise;
  /** Today's. */
  reps: number;
  targetKg: number | null;
}

export function LastPerformance({
  exercise: { id, loading },
  reps,
  targetKg,
}: LastPerformanceProps) {
  const me = useMe();
  const lift = useLift(id);
  if (lift === undefined) return null;
  if (!lift?.last) {
    return (
      <Text variant="caption" tone="muted">
        No past sets yet
      </Text>
    );
  }

  const { actualKg, reps: lastReps } = lift.last;
  const lastSets = lastReps.map((reps) => ({ actualKg, reps }));
  const toBeat = setToBeat({ actualKg, reps: Math.max(...lastReps) }, reps, loading, me);
  const isOnCourse = targetKg !== null && targetKg >= toBeat.actualKg && reps >= toBeat.reps;
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="caption" tone="muted">
        Last time <Text tone="ink">{formatSets(lastSets, me.unit, loading)}</Text>
      </Text>
      {isOnCourse ? (
        <Text variant="caption" tone="accent">
          Today's target beats it
        </Text>
      ) : (
        <Text variant="caption" tone="muted">
          Beat it with <Text tone="accent">{formatSet(toBeat, me.unit, loading)}</Text>
        </Text>
      )}
    </View>
  );
}
