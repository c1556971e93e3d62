import { accountApi } from "@samebar/core/account/contract";
import { weightAsTyped } from "@samebar/core/weights/format";
import { Button } from "@/components/ui/button";
import { showRefusal } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useMe } from "@/data/provider";
import { useAction } from "@/data/requests";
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
  const save = useAction(accountApi.update, {
    onSuccess: onClose,
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((typed) =>
    save.mutate({ body: wasWeighed ? typed : { ...typed, bodyweightKg: undefined } }),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title="Your profile"
      footer={<Button label="Save" loading={save.isPending} onPress={submit} />}
    >
      <NameField control={form.control} />
      <BodyweightField control={form.control} unit={unit} />
      <TrainingFields control={form.control} />
    </Sheet>
  );
}
