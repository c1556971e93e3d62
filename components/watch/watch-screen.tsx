import { useQuery } from "@tanstack/react-query";
import { SECOND } from "@samebar/core/time/durations";
import WatchIcon from "lucide-react-native/icons/watch";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Watch, WatchStatus } from "@/platform/watch";
import { HealthCard } from "./health-card";
import { useWatch } from "./use-watch";

const STATUSES = {
  ready: {
    label: "Ready",
    tone: "success",
    advice: "Out of your phone's reach, the watch keeps your sets and sends them when you're back.",
  },
  "no-app": {
    label: "No app",
    tone: "warning",
    advice: "Install Samebar from your watch's app store.",
  },
  "no-watch": {
    label: "Not found",
    tone: "muted",
    advice: "Pair a watch with this phone, then install Samebar on it.",
  },
} as const satisfies Record<WatchStatus, object>;

export function WatchScreen() {
  const bridge = useWatch();
  return (
    <Screen title="Watch and health" back="/settings">
      {bridge ? (
        <>
          <WatchCard watch={bridge.watch} />
          <HealthCard access={bridge.health} store={bridge.watch.health} />
        </>
      ) : (
        <EmptyState
          icon={WatchIcon}
          tone="muted"
          title="No watch in this build"
          message="Install Samebar from your app store to use it with a watch."
        />
      )}
    </Screen>
  );
}

function WatchCard({ watch }: { watch: Watch }) {
  const { data } = useQuery({
    queryKey: ["watch-status"],
    queryFn: watch.status,
    staleTime: 0,
    refetchInterval: 3 * SECOND,
  });
  const status = data && STATUSES[data];
  return (
    <Card
      title="Your watch"
      icon={WatchIcon}
      action={status && <Badge label={status.label} tone={status.tone} />}
    >
      <Text tone="muted">
        See your set, its plates and who is up. Press Done on your wrist, and feel a tap when the
        rest is over.
      </Text>
      {status && <Text>{status.advice}</Text>}
    </Card>
  );
}
