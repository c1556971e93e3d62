import { zodResolver } from "@hookform/resolvers/zod";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import { recordsApi } from "@samebar/core/records/contract";
import { formatEstimate } from "@samebar/core/weights/format";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useLift } from "@/data/records/lifts";
import { useAction } from "@/data/requests";
import { ClaimFields } from "./claim-fields";
import { BLANK_CLAIM, claimsForm } from "./claims-form";

export function OneRepMaxSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const { unit } = useMe();
  const current = useLift(exercise.id)?.oneRepMax;
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({
    resolver: zodResolver(claimsForm([exercise], unit, false)),
    defaultValues: { lifts: [BLANK_CLAIM] },
  });
  const outcomes = { onSuccess: onClose, onError: toast.error };
  const enter = useAction(recordsApi.enterOneRepMaxes, outcomes);
  const remove = useAction(recordsApi.removeOneRepMax, outcomes);
  const submit = form.handleSubmit((body) => enter.mutate({ body }));
  const now = current ? `Your 1RM is ${formatEstimate(current.valueKg, unit)}. ` : "";

  return (
    <Sheet
      open
      onClose={onClose}
      title={exercise.name}
      subtitle={`${now}Enter the most you can lift once, or any recent set for an estimate.`}
      footer={<Button label="Save 1RM" loading={enter.isPending} onPress={submit} />}
    >
      <ClaimFields control={form.control} index={0} exercise={exercise} />
      {current && (
        <Button
          label="Remove 1RM"
          variant="ghost"
          size="sm"
          tone="danger"
          className="-mb-2"
          onPress={() => setIsRemoving(true)}
        />
      )}
      <ConfirmSheet
        open={isRemoving}
        onClose={() => setIsRemoving(false)}
        title="Remove this 1RM?"
        message="Your sets and records stay. Next time you choose the first weight, and the rest follow from it."
        confirmLabel="Remove"
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { exerciseId: exercise.id } })}
      />
    </Sheet>
  );
}
