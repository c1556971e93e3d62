import { zodResolver } from "@hookform/resolvers/zod";
import { recordsApi } from "@samebar/core/records/contract";
import { weightAsTyped } from "@samebar/core/weights/format";
import { bodyweightLimit } from "@samebar/core/weights/limits";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "@/components/ui/button";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useMe } from "@/data/provider";
import { useAction } from "@/data/requests";

export function WeighInSheet({ onClose }: { onClose: () => void }) {
  const { unit, bodyweightKg } = useMe();
  const form = useForm({
    resolver: zodResolver(z.object({ bodyweightKg: bodyweightLimit.typed(unit) })),
    defaultValues: { bodyweightKg: weightAsTyped(bodyweightKg, unit) },
  });
  const add = useAction(recordsApi.addWeighIn, {
    onSuccess: onClose,
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => add.mutate({ body }));

  return (
    <Sheet
      open
      onClose={onClose}
      title="Log a weigh-in"
      footer={<Button label="Save" loading={add.isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="bodyweightKg"
        label="Bodyweight"
        suffix={unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
