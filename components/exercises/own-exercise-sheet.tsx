import { zodResolver } from "@hookform/resolvers/zod";
import type { Exercise, Loading } from "@samebar/core/catalogue/exercise";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { LOADINGS, newExercise } from "@samebar/core/exercises/own-exercise";
import { useController, useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/data/requests";
import { EQUIPMENT_OPTIONS, MUSCLE_OPTIONS } from "./options";

const LOADING_WORDS: Record<Loading, { label: string; hint: string }> = {
  bar: { label: "My bar", hint: "Your bar with its plates. Sets get a plate hint." },
  each: { label: "Each hand", hint: "You log what one hand lifts." },
  single: { label: "In total", hint: "You log the whole weight." },
  bodyweight: { label: "Added", hint: "You log what you add to your bodyweight." },
};

interface OwnExerciseSheetProps {
  /** With an id, the exercise to edit. Without one, what a new one starts from. */
  initial: Partial<Exercise>;
  onClose: () => void;
  onCreated?: (exercise: Exercise) => void;
}

export function OwnExerciseSheet({ initial, onClose, onCreated }: OwnExerciseSheetProps) {
  const { id: exerciseId, name = "", equipment: kind = "machine" } = initial;
  const form = useForm({
    resolver: zodResolver(newExercise),
    defaultValues: { loading: LOADINGS[kind][0], ...initial, name, equipment: kind },
  });
  const { control } = form;
  const muscle = useController({ control, name: "primaryMuscle" });
  const equipment = useController({ control, name: "equipment" }).field;
  const loading = useController({ control, name: "loading" }).field;

  const create = useAction(exercisesApi.create, { onSuccess: (created) => onCreated?.(created) });
  const update = useAction(exercisesApi.update);
  const save = form.handleSubmit((body) => {
    const outcome = { onSuccess: onClose, onError: (error: unknown) => showRefusal(form, error) };
    if (exerciseId) update.mutate({ params: { exerciseId }, body }, outcome);
    else create.mutate({ body }, outcome);
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={exerciseId ? "Edit exercise" : "New exercise"}
      subtitle="Your crew sees it once you put it in a workout. Its name never goes to the AI."
      footer={
        <Button
          label="Save exercise"
          loading={create.isPending || update.isPending}
          onPress={save}
        />
      }
    >
      <FormField control={control} name="name" label="Name" placeholder="Pendulum squat" />
      <ChipGroup
        label="Main muscle"
        options={MUSCLE_OPTIONS}
        value={muscle.field.value}
        onChange={muscle.field.onChange}
        error={muscle.fieldState.error?.message}
      />
      {!exerciseId && (
        <>
          <ChipGroup
            label="Equipment"
            options={EQUIPMENT_OPTIONS}
            value={equipment.value}
            onChange={(chosen) => {
              equipment.onChange(chosen);
              loading.onChange(LOADINGS[chosen][0]);
            }}
          />
          <Segmented
            label="Weight"
            hint={LOADING_WORDS[loading.value].hint}
            options={LOADINGS[equipment.value].map((value) => ({
              value,
              label: LOADING_WORDS[value].label,
            }))}
            value={loading.value}
            onChange={loading.onChange}
          />
        </>
      )}
    </Sheet>
  );
}
