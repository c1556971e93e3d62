import type { SessionItem } from "@samebar/core/session/state";
import { useFocusEffect } from "expo-router";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import { memo, useDeferredValue } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useShowOnWatch } from "@/components/watch/use-watch";
import { useServices } from "@/hooks/use-services";
import { LiftingOrder } from "./crew/lifting-order";
import { MySetsCard } from "./crew/my-sets-card";
import { Dock } from "./dock/dock";
import { ExerciseHeading } from "./exercise-heading";
import { LiveHeader } from "./live-header";
import { TakeOverNotice } from "./manage/take-over-notice";
import { QuietLines } from "./quiet-lines";
import { RefusedSets } from "./refused-sets";
import { useShownItem } from "./use-shown-item";

/** Each part follows the session by itself, so a set re-renders only what it changes. */
export function LiveScreen() {
  const { device } = useServices();
  useFocusEffect(device.keepAwake);
  return (
    <Screen scroll={false} className="gap-0 px-0 pt-1">
      <ShownExercise />
    </Screen>
  );
}

function ShownExercise() {
  const { item, isAway, show } = useShownItem();
  useShowOnWatch(item?.id ?? null);
  // On a change of exercise the dock answers the tap at once, and the larger part above follows.
  const itemAbove = useDeferredValue(item);
  if (!item || !itemAbove) return null;
  return (
    <>
      <AboveDock item={itemAbove} isAway={isAway} onShow={show} />
      <QuietLines />
      <Dock item={item} onShow={show} />
    </>
  );
}

interface AboveDockProps {
  item: SessionItem;
  isAway: boolean;
  onShow: (itemId: string | null) => void;
}

const AboveDock = memo(function AboveDock({ item, isAway, onShow }: AboveDockProps) {
  return (
    <>
      <LiveHeader itemId={item.id} onShow={onShow} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="min-h-[18%] flex-1"
        contentContainerClassName="gap-2 px-4 pb-2"
      >
        <ExerciseHeading item={item} />
        {isAway && (
          <Button
            label="Back to the current exercise"
            icon={CornerUpLeft}
            variant="secondary"
            size="sm"
            onPress={() => onShow(null)}
          />
        )}
        <RefusedSets />
        <TakeOverNotice />
        <LiftingOrder itemId={item.id} />
        <MySetsCard item={item} />
      </ScrollView>
    </>
  );
});
