import { findExercise, stillLifting } from "@samebar/core/session/focus";
import type { SessionItem } from "@samebar/core/session/state";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { listNames } from "../labels";
import { FinishSheet } from "../manage/finish-sheet";
import { useLive } from "../use-live";
import { DockLayout } from "./dock-layout";

interface NoSetLeftProps {
  item: SessionItem;
  skipped: boolean;
  settling: boolean;
  onShow: (itemId: string) => void;
}

/** The dock once I have finished or skipped the exercise on screen. */
export function NoSetLeft({ item, skipped, settling, onShow }: NoSetLeftProps) {
  const [finishing, setFinishing] = useState(false);
  const next = useLive(({ view }) => findExercise(view, view.myItemId)?.item);
  const lifting = useLive(({ view }) => {
    const exercise = findExercise(view, item.id);
    return exercise ? listNames(stillLifting(view, exercise)) : "";
  });

  return (
    <>
      <DockLayout
        restSec={item.restSec}
        settling={settling}
        action={{
          variant: lifting ? "secondary" : "primary",
          ...(next
            ? { label: "Next exercise", icon: ArrowRight, onPress: () => onShow(next.id) }
            : { label: "Finish", icon: Flag, onPress: () => setFinishing(true) }),
        }}
      >
        <View className="min-h-[112px] justify-center gap-1.5">
          <Text variant="subheading" className="text-center">
            {next ? `You ${skipped ? "skipped" : "finished"} this one` : "That was your last set"}
          </Text>
          <Text tone="muted" className="text-center">
            {[lifting && `Still lifting: ${lifting}`, next && `Next: ${next.exercise.name}`]
              .filter(Boolean)
              .join("\n") || "Good work."}
          </Text>
        </View>
      </DockLayout>
      <FinishSheet open={finishing} onClose={() => setFinishing(false)} />
    </>
  );
}
