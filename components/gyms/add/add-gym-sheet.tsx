import { zodResolver } from "@hookform/resolvers/zod";
import type { Area } from "@samebar/core/gyms/area";
import { gymName, gymsApi, type ListedGym } from "@samebar/core/gyms/contract";
import { typedPosition } from "@samebar/core/gyms/position";
import { router } from "expo-router";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useFormAction } from "@/components/ui/use-form-action";
import { GymRows } from "../gym-rows";
import { PositionField } from "./position-field";

const typedGym = z.object({ name: gymName, position: typedPosition });

interface AddGymSheetProps {
  /** Where, and for what name, the member was looking. */
  area: Area;
  name: string;
  onClose: () => void;
}

export function AddGymSheet({ area, name, onClose }: AddGymSheetProps) {
  const form = useForm({ resolver: zodResolver(typedGym), defaultValues: { name, position: "" } });
  const [lookalikes, setLookalikes] = useState<ListedGym[]>([]);
  const { submit, isPending } = useFormAction(form, gymsApi.add, {
    request: (gym) => ({ body: { ...gym, anyway: lookalikes.length > 0 } }),
    onSuccess: (answer) =>
      answer.gymId ? openGym(answer.gymId) : setLookalikes(answer.lookalikes),
  });

  function openGym(gymId: string) {
    onClose();
    router.navigate(`/gyms/${gymId}`);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title="Add a gym"
      subtitle="Every member will see its name and where it is, but not who added it."
      footer={<Button label="Add gym" loading={isPending} onPress={submit} />}
    >
      <FormField control={form.control} name="name" label="Gym name" autoCapitalize="words" />
      <Controller
        control={form.control}
        name="position"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PositionField area={area} value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <ConfirmSheet
        open={lookalikes.length > 0}
        onClose={() => setLookalikes([])}
        title="Is it listed already?"
        message="If you see your gym here, open it, so that everyone who trains there meets on one page."
        confirmLabel="No, add mine"
        cancelLabel="Back"
        loading={isPending}
        onConfirm={submit}
      >
        <GymRows gyms={lookalikes} onOpen={openGym} />
      </ConfirmSheet>
    </Sheet>
  );
}
