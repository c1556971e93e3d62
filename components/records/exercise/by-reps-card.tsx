import type { LiftDetail } from "@samebar/core/records/contract";
import { countOf } from "@samebar/core/text/count";
import { formatWeight } from "@samebar/core/weights/format";
import Repeat from "lucide-react-native/icons/repeat";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { formatDate } from "@/lib/dates";

export function ByRepsCard({ detail: { exercise, byReps } }: { detail: LiftDetail }) {
  const { unit } = useMe();
  if (byReps.length === 0) return null;
  const heaviestKg = Math.max(...byReps.map(({ valueKg }) => valueKg));
  return (
    <Card title="Best weight by reps" icon={Repeat}>
      {byReps.map(({ reps, actualKg, valueKg, at }) => (
        <View key={reps} accessible role="group" className="gap-1.5">
          <Row className="flex-wrap items-baseline gap-x-2 gap-y-0">
            <Text variant="label">{countOf(reps, "rep")}</Text>
            <Text variant="caption" tone="muted" className="grow">
              {formatDate(at)}
            </Text>
            <Text variant="label" tabular>
              {formatWeight(actualKg, unit, exercise.loading)}
            </Text>
          </Row>
          <View className="h-1.5 rounded-full bg-inset">
            <View
              className="h-full rounded-full bg-accent"
              style={{ width: `${(100 * valueKg) / heaviestKg}%` }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
