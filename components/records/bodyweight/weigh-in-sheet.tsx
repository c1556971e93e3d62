import { zodResolver } from "@hookform/resolvers/zod";
import { recordsApi } from "@samebar/core/records/contract";
import { weightAsTyped } from "@samebar/core/weights/format";
import { bodyweightLimit } from "@samebar/core/weights/limits";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useFormAction } from "@/components/ui/use-form-action";
import { useMe } from "@/data/provider";

export function WeighInSheet({ onClose }: { onClose: () => void }) {
  const { unit, bodyweightKg } = useMe();
  const form = useForm({
    resolver: zodResolver(z.object({ bodyweightKg: bodyweightLimit.typed(unit) })),
    defaultValues: { bodyweightKg: weightAsTyped(bodyweightKg, unit) },
  });
  const { submit, isPending } = useFormAction(form, recordsApi.addWeighIn, {
    request: (body) => ({ body }),
    onSuccess: onClose,
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title="Log a weigh-in"
      footer={<Button label="Save" loading={isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="bodyweightKg"
        label="Bodyweight"
        suffix={unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
