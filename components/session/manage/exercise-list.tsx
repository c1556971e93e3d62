import { sessionEvents } from "@samebar/core/session/events";
import { findExercise, findRow } from "@samebar/core/session/focus";
import { formatWeight } from "@samebar/core/weights/format";
import { usualPrescription } from "@samebar/core/workouts/prescription";
import type { WorkoutItem } from "@samebar/core/workouts/workout";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { ReorderList } from "@/components/workouts/reorder-list";
import { useMe } from "@/data/provider";
import { useSessions } from "@/data/session/hooks";
import { SetTicks } from "../crew/set-ticks";
import { useCommand } from "../use-command";
import { useIsHost, useLive, useSessionId } from "../use-live";

interface ExerciseListProps {
  shownId?: string;
  onShow?: (itemId: string) => void;
}

/** The workout, with my weights. The host reorders it, adds to it and removes from it. */
export function ExerciseList({ shownId, onShow }: ExerciseListProps) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const isHost = useIsHost();
  const items = useLive(({ state }) => state.items);
  const [adding, setAdding] = useState(false);
  const [pruning, setPruning] = useState(false);
  const [removing, setRemoving] = useState<WorkoutItem | null>(null);
  const remove = useCommand(sessionEvents.removeItem);

  return (
    <View className="gap-2">
      <ReorderList
        items={items}
        disabled={!isHost || pruning}
        onReorder={(itemIds) => sessions.send(sessionEvents.reorder, { sessionId, itemIds })}
        renderItem={(item) => (
          <View className="flex-row items-center">
            <ExerciseLine item={item} isShown={item.id === shownId} onShow={onShow} />
            {isHost && pruning && (
              <IconButton
                icon={Trash2}
                tone="danger"
                className="-mr-2"
                label={`Remove ${item.exercise.name}`}
                onPress={() => setRemoving(item)}
              />
            )}
          </View>
        )}
      />
      {isHost && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Add exercise"
            icon={Plus}
            variant="link"
            size="sm"
            className="grow"
            onPress={() => setAdding(true)}
          />
          <Button
            label={pruning ? "Stop removing" : "Remove"}
            icon={Trash2}
            variant="ghost"
            tone="muted"
            size="sm"
            className="grow"
            onPress={() => setPruning(!pruning)}
          />
        </View>
      )}
      <ExercisePicker
        open={adding}
        onClose={() => setAdding(false)}
        onPick={(exercise) =>
          sessions.send(sessionEvents.addItem, {
            sessionId,
            exerciseId: exercise.id,
            prescription: usualPrescription(exercise),
          })
        }
      />
      {removing && (
        <ConfirmSheet
          open
          destructive
          title={`Remove ${removing.exercise.name}?`}
          message="It leaves the workout for everyone."
          confirmLabel="Remove"
          loading={remove.isPending}
          onClose={() => setRemoving(null)}
          onConfirm={() =>
            remove.mutate(
              { sessionId, itemId: removing.id },
              { onSuccess: () => setRemoving(null) },
            )
          }
        />
      )}
    </View>
  );
}

function ExerciseLine({
  item,
  isShown,
  onShow,
}: { item: WorkoutItem; isShown: boolean } & ExerciseListProps) {
  const me = useMe();
  const row = useLive(({ view }) => findRow(findExercise(view, item.id), me.id));
  const kg = row?.toCome.at(-1)?.weightKg ?? row?.targetKg ?? null;
  const load = kg === null ? "no weight yet" : formatWeight(kg, me.unit, item.exercise.loading);
  const content = (
    <View className="min-h-14 flex-1 justify-center gap-0.5 py-2">
      <Text variant="label" tone={isShown ? "accent" : "ink"}>
        {item.exercise.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="caption" tone="muted">
          {row?.skipped ? "Skipped" : `${item.sets} × ${item.reps} · ${load}`}
        </Text>
        {onShow && row && <SetTicks itemId={item.id} userId={row.userId} />}
      </View>
    </View>
  );
  if (!onShow) return content;
  return (
    <Pressable
      role="button"
      onPress={() => onShow(item.id)}
      className="flex-1 flex-row active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
