import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { SECOND } from "@samebar/core/time/durations";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatDuration } from "@/lib/dates";
import { goBack } from "@/lib/go-back";
import { ExerciseList } from "./manage/exercise-list";
import { SessionSheet } from "./manage/session-sheet";
import { useLive } from "./use-live";

interface LiveHeaderProps {
  itemId: string;
  onShow: (itemId: string | null) => void;
}

/** The exercise's place in the workout, and the ways to everything that is rarely needed. */
export function LiveHeader({ itemId, onShow }: LiveHeaderProps) {
  const itemIds = useLive(({ state }) => state.items.map(({ id }) => id));
  const [sheet, setSheet] = useState<"exercises" | "session" | null>(null);
  const place = itemIds.indexOf(itemId);
  const [previous = null, next = null] = [itemIds[place - 1], itemIds[place + 1]];
  const close = () => setSheet(null);

  return (
    <View className="flex-row items-center gap-1.5 px-4 pt-1">
      <IconButton
        icon={ChevronDown}
        label="Minimise"
        variant="secondary"
        onPress={() => goBack()}
      />
      <View className="flex-1 flex-row items-center justify-center">
        <IconButton
          icon={ChevronLeft}
          label="Look back"
          disabled={!previous}
          onPress={() => onShow(previous)}
        />
        {/* It may reach into the blank edges of the arrows. */}
        <View className="pointer-events-none -mx-3 min-w-[64px] shrink items-center">
          <Text variant="label" tabular growsLess>{`${place + 1} of ${itemIds.length}`}</Text>
          <Elapsed />
        </View>
        <IconButton
          icon={ChevronRight}
          label="Look ahead"
          disabled={!next}
          onPress={() => onShow(next)}
        />
      </View>
      <IconButton
        icon={ListOrdered}
        label="Exercises"
        variant="secondary"
        onPress={() => setSheet("exercises")}
      />
      <IconButton
        icon={Ellipsis}
        label="Session menu"
        variant="secondary"
        onPress={() => setSheet("session")}
      />

      <Sheet open={sheet === "exercises"} onClose={close} title="Exercises">
        <ExerciseList
          shownId={itemId}
          onShow={(id) => {
            onShow(id);
            close();
          }}
        />
      </Sheet>
      <SessionSheet open={sheet === "session"} onClose={close} />
    </View>
  );
}

function Elapsed() {
  const now = useNow(20 * SECOND);
  const startedAt = useLive(({ state }) => state.startedAt) ?? now;
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} growsLess>
      {formatDuration(Math.max(now - startedAt, 0))}
    </Text>
  );
}
