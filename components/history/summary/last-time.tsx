import { compareTopSets, type LastTime, type TopSet } from "@samebar/core/history/last-time";
import type { Block } from "@samebar/core/history/part";
import { countOf } from "@samebar/core/text/count";
import { HOUR } from "@samebar/core/time/durations";
import { formatChange, formatSet, formatVolume } from "@samebar/core/weights/format";
import type { Unit } from "@samebar/core/weights/units";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { useNow } from "@/hooks/use-now";
import { formatDay } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";

const signOf = (change: number) => (change < 0 ? "−" : "+");

/** A lighter day is often the plan, so less is grey rather than red. */
function Change({ by, label }: { by: number; label: string }) {
  if (by === 0) return <Badge label="Same" />;
  return by > 0 ? (
    <Badge label={label} tone="success" icon={TrendingUp} />
  ) : (
    <Badge label={label} icon={TrendingDown} />
  );
}

export function VolumeChange({
  volumeKg,
  last,
}: {
  volumeKg: number;
  last: NonNullable<LastTime["session"]>;
}) {
  const { unit } = useMe();
  const now = useNow(HOUR);
  if (last.volumeKg === 0) return null;
  const percent = Math.round((volumeKg / last.volumeKg - 1) * 100);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Change by={percent} label={`${signOf(percent)}${Math.abs(percent)}%`} />
      <Text variant="caption" tone="muted" className="shrink">
        {joinFacts(
          `${last.title} last time: ${formatVolume(last.volumeKg, unit)}`,
          formatDay(last.startedAt, now),
        )}
      </Text>
    </View>
  );
}

function describeGain({ gainedKg, gainedReps }: TopSet, unit: Unit): string {
  return gainedKg === 0
    ? signOf(gainedReps) + countOf(Math.abs(gainedReps), "rep")
    : formatChange(gainedKg, unit);
}

interface TopSetsProps {
  blocks: Block[];
  /** Undefined until the server has answered. */
  earlier?: LastTime["topSets"];
  onSeeAll: () => void;
}

export function TopSets({ blocks, earlier, onSeeAll }: TopSetsProps) {
  const { unit } = useMe();
  const topSets = compareTopSets(blocks, earlier ?? {});
  if (topSets.length === 0) return null;
  return (
    <Card
      role="group"
      aria-label="Top sets"
      title="Top sets"
      icon={Dumbbell}
      className="gap-1 pb-1"
    >
      <List>
        {topSets.map((top) => {
          const { exercise, now, before } = top;
          const gain = top.gainedKg + top.gainedReps;
          return (
            <ListRow
              key={exercise.id}
              title={exercise.name}
              subtitle={joinFacts(
                formatSet(now, unit, exercise.loading),
                before
                  ? gain !== 0 && `was ${formatSet(before, unit, exercise.loading)}`
                  : earlier && "first time",
              )}
              value={before && <Change by={gain} label={describeGain(top, unit)} />}
            />
          );
        })}
        <Button label="See every set" variant="link" onPress={onSeeAll} />
      </List>
    </Card>
  );
}
