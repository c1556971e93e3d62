import { accountApi } from "@samebar/core/account/contract";
import { usualRack } from "@samebar/core/weights/rack";
import type { Unit } from "@samebar/core/weights/units";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Target from "lucide-react-native/icons/target";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { ReferralEntry } from "@/components/referrals/referral-entry";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { useFormAction } from "@/components/ui/use-form-action";
import { useAuth } from "@/data/provider";
import { BodyweightField, NameField, TrainingFields, useProfileForm } from "./profile-fields";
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
  const { submit, isPending } = useFormAction(form, accountApi.setUp, {
    request: (typed) => ({ body: { ...typed, ...rack } }),
  });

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
      footer={<Button label="Continue" size="lg" loading={isPending} onPress={submit} />}
    >
      <Card title="About you" icon={UserRound} className="gap-4">
        <NameField control={form.control} />
        <UnitChoice value={rack.unit} onChange={chooseUnit} />
        <BodyweightField control={form.control} unit={rack.unit} />
      </Card>
      <Card title="Training" icon={Target} className="gap-4">
        <TrainingFields control={form.control} />
      </Card>
      <Card title="Bar and plates" icon={Dumbbell} className="gap-4">
        <RackFields rack={rack} onChange={setRack} />
      </Card>
      <ReferralEntry />
      <Button label="Use another e-mail address" variant="ghost" tone="muted" onPress={signOut} />
    </Screen>
  );
}
