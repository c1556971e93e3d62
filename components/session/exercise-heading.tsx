import { sessionEvents } from "@samebar/core/session/events";
import { findExercise, findRow } from "@samebar/core/session/focus";
import type { SessionItem } from "@samebar/core/session/state";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { View } from "react-native";
import { ExerciseNote } from "@/components/records/exercise-note";
import { LastPerformance } from "@/components/records/last-performance";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useTitleVariant } from "@/components/ui/screen-header";
import { CompactText, Text } from "@/components/ui/text";
import { SwapSheet } from "@/components/workouts/swap-sheet";
import { useAccount } from "@/data/provider";
import { useSessions } from "@/data/session/hooks";
import { useLive, useSessionId } from "./use-live";

const INFO_BUTTON_PX = 32;

export function ExerciseHeading({ item }: { item: SessionItem }) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const workoutId = useLive(({ state }) => state.workoutId);
  const { userId } = useAccount();
  const targetKg = useLive(({ view }) => findRow(findExercise(view, item.id), userId)?.targetKg);
  const [swapping, setSwapping] = useState<SessionItem | null>(null);
  const { exercise } = item;
  const variant = useTitleVariant(exercise.name, INFO_BUTTON_PX);

  return (
    <View className="-mb-1.5">
      <View className="flex-row items-center">
        <Text level={1} variant={variant} growsLess className="flex-1 font-extrabold">
          {exercise.name}
        </Text>
        <IconButton
          icon={Info}
          label="Cues and past sets"
          tone="muted"
          className="-mr-3"
          onPress={() => router.navigate(`/exercises/${exercise.id}`)}
        />
      </View>
      <CompactText>
        <View className="flex-row flex-wrap items-center gap-x-1">
          <View className="max-w-full grow basis-[9rem]">
            <LastPerformance exercise={exercise} reps={item.reps} targetKg={targetKg ?? null} />
          </View>
          <ExerciseNote exercise={exercise} />
          <Button
            label="Swap"
            icon={ArrowLeftRight}
            variant="link"
            size="sm"
            className="gap-1.5 px-0"
            onPress={() => setSwapping(item)}
          />
        </View>
      </CompactText>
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
