import { MUSCLE_LABELS } from "@samebar/core/catalogue/labels";
import type { Lift } from "@samebar/core/records/lift";
import { DAY } from "@samebar/core/time/durations";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { EQUIPMENT_ICONS } from "@/components/exercises/equipment-icons";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { formatAgo } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";
import { SetFigure } from "./set-figure";

const FRESH_FOR = 7 * DAY;

export function BestSetRow({ lift: { exercise, bestSet }, now }: { lift: Lift; now: number }) {
  if (!bestSet) return null;
  const isFresh = !bestSet.isEntered && now - bestSet.at < FRESH_FOR;
  const when = bestSet.isEntered ? "entered" : formatAgo(bestSet.at, now);
  return (
    <ListRow
      className="py-1"
      leading={
        isFresh ? (
          <IconDisc as={Trophy} />
        ) : (
          <IconDisc as={EQUIPMENT_ICONS[exercise.equipment]} tone="muted" />
        )
      }
      title={exercise.name}
      subtitle={joinFacts(MUSCLE_LABELS[exercise.primaryMuscle], when)}
      value={<SetFigure set={bestSet} loading={exercise.loading} />}
      chevron={false}
      onPress={() => router.navigate(`/exercises/${exercise.id}`)}
    />
  );
}
