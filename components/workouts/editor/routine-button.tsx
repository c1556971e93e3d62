import { zodResolver } from "@hookform/resolvers/zod";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { workoutTitle } from "@samebar/core/workouts/splits";
import type { Workout } from "@samebar/core/workouts/workout";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { FormField } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { useFormAction } from "@/components/ui/use-form-action";
import { useAction } from "@/data/requests";
import { goBack } from "@/lib/go-back";

/** Saves a draft under a name. For a routine, it renames or deletes. */
export function RoutineButton({ workout }: { workout: Workout }) {
  const [sheet, setSheet] = useState<"name" | "delete" | null>(null);
  const close = () => setSheet(null);
  const remove = useAction(workoutsApi.remove, {
    waitsForTopics: false,
    onError: toast.error,
  });
  const look =
    workout.name === null
      ? { icon: BookmarkPlus, label: "Save as a routine" }
      : { icon: BookmarkCheck, label: "Rename or delete routine", tone: "accent" as const };

  return (
    <>
      <IconButton {...look} variant="secondary" onPress={() => setSheet("name")} />
      {sheet === "name" && (
        <NameSheet workout={workout} onClose={close} onDelete={() => setSheet("delete")} />
      )}
      <ConfirmSheet
        open={sheet === "delete"}
        onClose={close}
        destructive
        title={`Delete ${workoutTitle(workout)}?`}
        message="It goes for the whole crew. Sessions that used it stay in History."
        confirmLabel="Delete"
        loading={remove.isPending}
        onConfirm={() =>
          remove.mutate(
            { params: { workoutId: workout.id } },
            { onSuccess: () => goBack(`/generate?crewId=${workout.crewId}`) },
          )
        }
      />
    </>
  );
}

interface NameSheetProps {
  workout: Workout;
  onClose: () => void;
  onDelete: () => void;
}

function NameSheet({ workout, onClose, onDelete }: NameSheetProps) {
  const [isRoutine] = useState(workout.name !== null);
  const form = useForm({
    resolver: zodResolver(workoutsApi.save.body),
    defaultValues: { name: workoutTitle(workout) },
  });
  const { submit, isPending } = useFormAction(form, workoutsApi.save, {
    request: (body) => ({ params: { workoutId: workout.id }, body }),
    onSuccess() {
      onClose();
      if (!isRoutine) toast.success("Saved to your crew's routines");
    },
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={isRoutine ? "Routine" : "Save as a routine"}
      subtitle="Anyone in the crew can start or edit it. Its weights keep up with your 1RMs."
      footer={<Button label="Save routine" loading={isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {isRoutine && (
        <Button
          label="Delete routine"
          icon={Trash}
          variant="ghost"
          tone="danger"
          size="sm"
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
