import { sessionEvents } from "@samebar/core/session/events";
import type { SessionItem } from "@samebar/core/session/state";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState } from "react";
import { View } from "react-native";
import { ExerciseNote } from "@/components/records/exercise-note";
import { LastPerformance } from "@/components/records/last-performance";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SwapSheet } from "@/components/workouts/swap-sheet";
import { useSessions } from "@/data/session/hooks";
import { useLive, useSessionId } from "./use-live";

export function ExerciseHeading({ item }: { item: SessionItem }) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const workoutId = useLive(({ state }) => state.workoutId);
  const [swapping, setSwapping] = useState<SessionItem | null>(null);
  const { exercise } = item;

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text level={1} variant="heading" className="shrink grow basis-[10rem] font-extrabold">
          {exercise.name}
        </Text>
        <Button
          label="Swap"
          icon={ArrowLeftRight}
          variant="link"
          size="sm"
          className="gap-1.5 px-1"
          onPress={() => setSwapping(item)}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <LastPerformance exercise={exercise} reps={item.reps} />
        </View>
        <ExerciseNote exercise={exercise} />
      </View>
      <SwapSheet
        workoutId={workoutId}
        item={swapping}
        onClose={() => setSwapping(null)}
        onChoose={({ id }) =>
          sessions.send(sessionEvents.swap, {
            sessionId,
            itemId: (swapping ?? item).id,
            exerciseId: id,
          })
        }
      />
    </View>
  );
}
