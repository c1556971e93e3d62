import { countOf } from "@samebar/core/text/count";
import { SECOND } from "@samebar/core/time/durations";
import type { LucideIcon } from "lucide-react-native";
import BellOff from "lucide-react-native/icons/bell-off";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/components/ui/tone";
import { useSyncStatus } from "@/data/session/hooks";
import { useDebounced } from "@/hooks/use-debounced";
import { joinFacts } from "@/lib/facts";
import { useRest } from "./use-rest-timer";

/** What a lifter should know and need not act on. */
export function QuietLines() {
  const cannotAlert = useRest((timer) => timer.cannotAlert);
  return (
    <View role="status">
      {cannotAlert && (
        <Line
          icon={BellOff}
          text="Notifications are off, so the timer can't alert you when the phone is locked."
        />
      )}
      <SyncLines />
    </View>
  );
}

function SyncLines() {
  const { connected, queuedSets, storageFull } = useSyncStatus();
  // Every set is queued for an instant on its way out, which is not worth a word.
  const isSlow = useDebounced(queuedSets > 0, 2 * SECOND);
  const saved =
    queuedSets > 0 && (isSlow || !connected) && `${countOf(queuedSets, "set")} saved on this phone`;
  const sync = joinFacts(!connected && "Offline", !storageFull && saved);
  const remedy =
    queuedSets > 0
      ? "Keep the app open until your sets are sent."
      : "Your sets so far have been sent.";

  return (
    <>
      {storageFull && (
        <Line
          icon={TriangleAlert}
          tone="warning"
          text={`This phone's storage is full. ${remedy}`}
        />
      )}
      {sync ? <Line icon={CloudOff} text={sync} /> : null}
    </>
  );
}

function Line({ icon, text, tone = "muted" }: { icon: LucideIcon; text: string; tone?: Tone }) {
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-4 py-1">
      <Icon as={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
