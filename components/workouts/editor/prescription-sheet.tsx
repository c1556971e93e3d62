import { zodResolver } from "@hookform/resolvers/zod";
import { cuesFor } from "@samebar/core/catalogue/catalogue";
import { workoutsApi } from "@samebar/core/workouts/contract";
import {
  isLiftable,
  madeLiftable,
  percentOf,
  prescriptionAsTyped,
  typedPrescription,
} from "@samebar/core/workouts/prescription";
import type { WorkoutItem } from "@samebar/core/workouts/workout";
import Trash from "lucide-react-native/icons/trash";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/data/requests";

interface PrescriptionSheetProps {
  workoutId: string;
  item: WorkoutItem;
  onClose: () => void;
}

const FIELDS = [
  { name: "sets", label: "Sets", inputMode: "numeric" },
  { name: "reps", label: "Reps", inputMode: "numeric" },
  { name: "pct1rm", label: "Share of 1RM", inputMode: "decimal", suffix: "%" },
  { name: "restSec", label: "Rest", inputMode: "numeric", suffix: "s" },
] as const;

export function PrescriptionSheet({ workoutId, item, onClose }: PrescriptionSheetProps) {
  const form = useForm({
    resolver: zodResolver(typedPrescription),
    defaultValues: prescriptionAsTyped(item),
  });
  const { data: typed } = typedPrescription.safeParse(useWatch({ control: form.control }));

  const params = { workoutId, itemId: item.id };
  const outcome = { onSuccess: onClose, onError: (error: unknown) => showRefusal(form, error) };
  const put = useAction(workoutsApi.putItem, outcome);
  const remove = useAction(workoutsApi.removeItem, outcome);
  const save = form.handleSubmit((values) =>
    put.mutate({ params, body: { ...values, exerciseId: item.exercise.id } }),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={item.exercise.name}
      subtitle={cuesFor(item.exercise.id).join(" ")}
      footer={<Button label="Save changes" loading={put.isPending} onPress={save} />}
    >
      <Row className="flex-wrap items-start">
        {FIELDS.map((field) => (
          <FormField
            key={field.name}
            {...field}
            control={form.control}
            selectTextOnFocus
            className="min-w-[7rem] shrink grow basis-2/5"
          />
        ))}
      </Row>
      {typed && !isLiftable(typed) && (
        <Notice
          tone="warning"
          message={`Few lifters make ${typed.reps} reps above ${percentOf(madeLiftable(typed))}%.`}
        />
      )}
      <Button
        label="Remove from workout"
        icon={Trash}
        variant="ghost"
        tone="danger"
        size="sm"
        loading={remove.isPending}
        onPress={() => remove.mutate({ params })}
      />
    </Sheet>
  );
}
