import { accountApi } from "@samebar/core/account/contract";
import { usualRack } from "@samebar/core/weights/rack";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useAction } from "@/data/requests";
import { RackFields, UnitChoice } from "./rack-fields";

export function RackSheet({ onClose }: { onClose: () => void }) {
  const { unit, barKg, minPlateKg } = useMe();
  const saved = { unit, barKg, minPlateKg };
  const [rack, setRack] = useState(saved);
  const save = useAction(accountApi.update, {
    onSuccess: onClose,
    onError: toast.error,
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title="Units, bar and plates"
      footer={
        <Button label="Save" loading={save.isPending} onPress={() => save.mutate({ body: rack })} />
      }
    >
      <UnitChoice
        hint="Your logged weights stay the same, and are shown in this unit."
        value={rack.unit}
        onChange={(chosen) => setRack(chosen === unit ? saved : usualRack(chosen))}
      />
      <RackFields rack={rack} onChange={setRack} />
    </Sheet>
  );
}
