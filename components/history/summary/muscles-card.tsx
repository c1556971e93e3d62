import { MUSCLE_LABELS } from "@samebar/core/catalogue/labels";
import { musclesWorked } from "@samebar/core/history/muscles";
import type { Block } from "@samebar/core/history/part";
import { countOf } from "@samebar/core/text/count";
import BicepsFlexed from "lucide-react-native/icons/biceps-flexed";
import { View } from "react-native";
import { BodyMap, opacityFor } from "@/components/exercises/body-map";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

export function MusclesCard({ blocks }: { blocks: Block[] }) {
  const worked = musclesWorked(blocks);
  if (worked.length === 0) return null;
  return (
    <Card role="group" aria-label="Muscles worked" title="Muscles worked" icon={BicepsFlexed}>
      <BodyMap worked={worked} />
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {worked.map(({ muscle, sets, share }) => (
          <View
            key={muscle}
            className="max-w-full flex-row items-center gap-1.5 rounded-xl bg-inset px-2.5 py-1"
          >
            <View
              className="h-2 w-2 rounded-full bg-accent"
              style={{ opacity: opacityFor(share) }}
            />
            <Text variant="caption" className="shrink">
              {MUSCLE_LABELS[muscle]} <Text tone="muted">{countOf(sets, "set")}</Text>
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        A set counts half for a muscle that only helps.
      </Text>
    </Card>
  );
}
