import { accountApi } from "@samebar/core/account/contract";
import { weightAsTyped } from "@samebar/core/weights/format";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useFormAction } from "@/components/ui/use-form-action";
import { useMe } from "@/data/provider";
import { BodyweightField, NameField, TrainingFields, useProfileForm } from "./profile-fields";

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { name, unit, bodyweightKg, goal, daysPerWeek } = useMe();
  const form = useProfileForm(unit, {
    name,
    goal,
    daysPerWeek,
    bodyweightKg: weightAsTyped(bodyweightKg, unit),
  });
  // A bodyweight that is sent counts as a weigh-in.
  const wasWeighed = form.formState.dirtyFields.bodyweightKg;
  const { submit, isPending } = useFormAction(form, accountApi.update, {
    request: (typed) => ({ body: wasWeighed ? typed : { ...typed, bodyweightKg: undefined } }),
    onSuccess: onClose,
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title="Your profile"
      footer={<Button label="Save" loading={isPending} onPress={submit} />}
    >
      <NameField control={form.control} />
      <BodyweightField control={form.control} unit={unit} />
      <TrainingFields control={form.control} />
    </Sheet>
  );
}
