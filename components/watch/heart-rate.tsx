import { SECOND } from "@samebar/core/time/durations";
import { freshBpm, type HeartReading } from "@samebar/core/watch/health";
import Heart from "lucide-react-native/icons/heart";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { WatchBridge } from "@/data/watch/bridge";
import { useNow } from "@/hooks/use-now";
import { useWatch } from "./use-watch";

/** Shows only while the watch reports one. A reading re-renders nothing around it. */
export function HeartRate() {
  const bridge = useWatch();
  return bridge && <LatestReading heart={bridge.heart} />;
}

function LatestReading({ heart }: Pick<WatchBridge, "heart">) {
  const reading = useStore(heart);
  return reading && <Reading reading={reading} />;
}

function Reading({ reading }: { reading: HeartReading }) {
  const bpm = freshBpm(reading, useNow(5 * SECOND));
  if (bpm === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Heart rate: ${bpm} beats a minute`}
      className="mr-1 min-w-9 items-center"
    >
      <Icon as={Heart} size={14} tone="danger" strokeWidth={2.5} />
      <Text variant="label" tabular maxFontSizeMultiplier={1.3}>
        {bpm}
      </Text>
    </View>
  );
}
