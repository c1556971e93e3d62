import type { Exercise } from "@samebar/core/catalogue/exercise";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { FlashList } from "@shopify/flash-list";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";
import { ExerciseRow } from "./exercise-row";
import { OwnExerciseSheet } from "./own-exercise-sheet";

export function OwnExercisesScreen() {
  const own = useRead(exercisesApi.listOwn);
  const [editing, setEditing] = useState<Partial<Exercise> | null>(null);
  const [removing, setRemoving] = useState<Exercise | null>(null);
  const archive = useAction(exercisesApi.archive, {
    onSuccess: () => setRemoving(null),
    onError: toast.error,
  });

  return (
    <Screen
      title="Your exercises"
      back="/settings"
      scroll={false}
      footer={<Button label="New exercise" icon={Plus} size="lg" onPress={() => setEditing({})} />}
    >
      <Loaded query={own}>
        {(exercises) =>
          exercises.length === 0 ? (
            <EmptyState
              icon={Dumbbell}
              title="None of your own yet"
              message="Add a lift or a machine that Samebar lacks. It gets weights and records like any other."
            />
          ) : (
            <FlashList
              data={exercises}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ExerciseRow
                  exercise={item}
                  className="mb-2 rounded-2xl border border-line bg-card py-1 pl-4 pr-1"
                  onPress={() => setEditing(item)}
                  trailing={
                    <IconButton
                      icon={Trash}
                      label={`Remove ${item.name}`}
                      tone="muted"
                      onPress={() => setRemoving(item)}
                    />
                  }
                />
              )}
            />
          )
        }
      </Loaded>
      {editing && <OwnExerciseSheet initial={editing} onClose={() => setEditing(null)} />}
      {removing && (
        <ConfirmSheet
          open
          destructive
          title={`Remove ${removing.name}?`}
          message="It leaves your list. Your sets, records and routines keep it."
          confirmLabel="Remove"
          loading={archive.isPending}
          onConfirm={() => archive.mutate({ params: { exerciseId: removing.id } })}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}
