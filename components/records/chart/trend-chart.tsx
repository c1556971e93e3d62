import type { TrendPoint } from "@samebar/core/records/trend";
import { DAY } from "@samebar/core/time/durations";
import { estimateParts, formatChange, formatEstimate } from "@samebar/core/weights/format";
import type { Unit } from "@samebar/core/weights/units";
import { useState } from "react";
import { View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatDate, formatDay } from "@/lib/dates";
import { Plot } from "./plot";

const RANGES = [
  { label: "1M", value: 30 * DAY },
  { label: "3M", value: 91 * DAY },
  { label: "1Y", value: 365 * DAY },
  { label: "All", value: Infinity },
];
const SHORTEST_PERIOD = 7 * DAY;

interface TrendChartProps {
  /** What the values are, for a screen reader. */
  name: string;
  /** Oldest first. */
  trend: TrendPoint[];
  unit: Unit;
}

/** A weight over time. The figure above it follows the finger, and rests on the latest value. */
export function TrendChart({ name, trend, unit }: TrendChartProps) {
  const now = useNow();
  const [range, setRange] = useState(Infinity);
  const [chosenAt, setChosenAt] = useState<number>();
  const points = trend.filter(({ at }) => at >= now - range);
  const [first, latest] = [points[0], points.at(-1)];
  const chosen = points.find(({ at }) => at === chosenAt) ?? latest;
  const spoken = ({ valueKg, at }: TrendPoint) =>
    `${formatEstimate(valueKg, unit)} on ${formatDate(at)}`;

  return (
    <View className="gap-3">
      {first && latest && chosen ? (
        <>
          <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1">
            <View role="status" aria-label="Chosen value">
              <Figure
                size="display"
                value={estimateParts(chosen.valueKg, unit).figure}
                unit={unit}
                label={formatDay(chosen.at, now)}
              />
            </View>
            {latest !== first && (
              <Figure
                size="lead"
                className="items-end"
                value={formatChange(latest.valueKg - first.valueKg, unit)}
                label={`since ${formatDate(first.at)}`}
              />
            )}
          </View>
          <View
            accessible
            role="img"
            aria-label={`${name}, from ${spoken(first)} to ${spoken(latest)}`}
          >
            <Plot
              {...{ points, unit, chosen }}
              period={[
                range === Infinity ? Math.min(first.at, now - SHORTEST_PERIOD) : now - range,
                Math.max(now, latest.at),
              ]}
              onChoose={({ at }) => setChosenAt(at)}
            />
          </View>
        </>
      ) : (
        <View className="min-h-60 justify-center">
          <Text tone="muted" className="text-center">
            Nothing in this period. Choose a longer one.
          </Text>
        </View>
      )}
      <Segmented label="Period" hideLabel options={RANGES} value={range} onChange={setRange} />
    </View>
  );
}
