import { accountApi } from "@samebar/core/account/contract";
import { usualRack } from "@samebar/core/weights/rack";
import type { Unit } from "@samebar/core/weights/units";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { showRefusal } from "@/components/ui/form-field";
import { Screen } from "@/components/ui/screen";
import { useAuth } from "@/data/provider";
import { useAction } from "@/data/requests";
import { ProfileFields, useProfileForm } from "./profile-fields";
import { RackFields, UnitChoice } from "./rack-fields";

export function ProfileSetupScreen() {
  const { signOut } = useAuth();
  const [rack, setRack] = useState(usualRack("kg"));
  const form = useProfileForm(rack.unit, {
    name: "",
    bodyweightKg: "",
    goal: "strength",
    daysPerWeek: 3,
  });
  const setUp = useAction(accountApi.setUp, { onError: (error) => showRefusal(form, error) });
  const submit = form.handleSubmit((typed) => setUp.mutate({ body: { ...typed, ...rack } }));

  function chooseUnit(unit: Unit) {
    if (unit === rack.unit) return;
    setRack(usualRack(unit));
    // Its message names the limits in the other unit.
    form.clearErrors("bodyweightKg");
  }

  return (
    <Screen
      title="Your profile"
      subtitle="Step 1 of 2. You can change all of this later."
      back={false}
      footer={<Button label="Continue" size="lg" loading={setUp.isPending} onPress={submit} />}
    >
      <ProfileFields
        control={form.control}
        unit={rack.unit}
        unitChoice={<UnitChoice value={rack.unit} onChange={chooseUnit} />}
      />
      <RackFields rack={rack} onChange={setRack} />
      <Button label="Use another e-mail address" variant="ghost" tone="muted" onPress={signOut} />
    </Screen>
  );
}
