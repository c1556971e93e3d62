import { zodResolver } from "@hookform/resolvers/zod";
import { barLimit } from "@samebar/core/weights/limits";
import type { Unit } from "@samebar/core/weights/units";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";

interface OtherBarSheetProps {
  unit: Unit;
  onChoose: (barKg: number) => void;
  onClose: () => void;
}

export function OtherBarSheet({ unit, onChoose, onClose }: OtherBarSheetProps) {
  const form = useForm({
    resolver: zodResolver(z.object({ barKg: barLimit.typed(unit) })),
    defaultValues: { barKg: "" },
  });
  const submit = form.handleSubmit(({ barKg }) => {
    onChoose(barKg);
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title="Another bar"
      footer={<Button label="Use this bar" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="barKg"
        label="Weight of the empty bar"
        suffix={unit}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
