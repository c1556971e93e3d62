import { weightParts } from "@samebar/core/weights/format";
import { workoutsApi, type Alternative } from "@samebar/core/workouts/contract";
import type { WorkoutItem } from "@samebar/core/workouts/workout";
import Search from "lucide-react-native/icons/search";
import { useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { ExerciseRow } from "@/components/exercises/exercise-row";
import { useChoice, type ApplyExercise } from "@/components/exercises/use-choice";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { Figure } from "@/components/ui/figure";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { useAction, useBackOnline } from "@/data/requests";

interface SwapSheetProps<Item = WorkoutItem> {
  workoutId: string;
  item: Item;
  onClose: () => void;
  onChoose: ApplyExercise;
}

/** The model's alternatives to an item, each with my weight. Closed while `item` is null. */
export function SwapSheet({ item, ...props }: SwapSheetProps<WorkoutItem | null>) {
  return item && <OpenSwapSheet key={item.id} item={item} {...props} />;
}

function OpenSwapSheet({ workoutId, item, onClose, onChoose }: SwapSheetProps) {
  // Held, so that the title doesn't change in the moment between a swap and closing.
  const [{ id: itemId, exercise: replaced }] = useState(item);
  const { mutate, data: alternatives, error } = useAction(workoutsApi.alternatives);
  const ask = useCallback(
    () => mutate({ params: { workoutId, itemId } }),
    [mutate, workoutId, itemId],
  );
  useEffect(ask, [ask]);
  useBackOnline(error, ask);
  const { choose, pendingId } = useChoice(onChoose, onClose);
  const [browsing, setBrowsing] = useState(false);

  return (
    <Sheet
      open
      onClose={onClose}
      title={`Swap ${replaced.name}`}
      subtitle={`Alternatives for the ${replaced.primaryMuscle}, each with your weight. A swap is for everyone.`}
      footer={
        <Button
          label="Browse all exercises"
          icon={Search}
          variant="secondary"
          onPress={() => setBrowsing(true)}
        />
      }
    >
      {error ? (
        <ErrorState error={error} onRetry={ask} className="py-0" />
      ) : !alternatives ? (
        <SkeletonGroup className="gap-2">
          <Skeleton className="h-16 rounded-xl" />
          <Skeleton className="h-16 rounded-xl" />
          <Skeleton className="h-16 rounded-xl" />
        </SkeletonGroup>
      ) : alternatives.length === 0 ? (
        <Notice message="Nothing else trains this muscle with today's equipment." />
      ) : (
        <View role="group" aria-label="Alternatives" className="gap-2">
          {alternatives.map(({ exercise, targetKg }) => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              className="rounded-xl bg-inset px-3 py-1"
              value={
                pendingId === exercise.id ? <Spinner /> : <MyWeight {...{ exercise, targetKg }} />
              }
              disabled={pendingId !== null}
              onPress={() => choose(exercise)}
            />
          ))}
        </View>
      )}
      <ExercisePicker
        open={browsing}
        muscle={replaced.primaryMuscle}
        onClose={() => setBrowsing(false)}
        onPick={(exercise) => onChoose(exercise).then(onClose)}
      />
    </Sheet>
  );
}

function MyWeight({ exercise, targetKg }: Alternative) {
  const { unit } = useMe();
  if (targetKg === null) {
    return (
      <Text variant="caption" tone="muted">
        No 1RM yet
      </Text>
    );
  }
  const { figure, suffix } = weightParts(targetKg, unit, exercise.loading);
  return <Figure value={figure} unit={suffix} size="lead" />;
}
