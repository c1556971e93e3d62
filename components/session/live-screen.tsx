import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import { useEffect } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useServices } from "@/hooks/use-services";
import { CrewRows } from "./crew/crew-rows";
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
  useEffect(() => device.keepAwake(), [device]);
  const { item, isAway, show } = useShownItem();
  if (!item) return null;

  return (
    <Screen scroll={false} className="gap-0 px-0 pt-1">
      <LiveHeader itemId={item.id} onShow={show} />
      <ScrollView
        tabIndex={0}
        keyboardDismissMode="on-drag"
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
            onPress={() => show(null)}
          />
        )}
        <RefusedSets />
        <TakeOverNotice />

        <CrewRows itemId={item.id} />
        <MySetsCard item={item} />
      </ScrollView>
      <QuietLines />
      <Dock item={item} onShow={show} />
    </Screen>
  );
}
