import { zodResolver } from "@hookform/resolvers/zod";
import { MAIN_LIFTS } from "@samebar/core/catalogue/catalogue";
import { recordsApi } from "@samebar/core/records/contract";
import { formatEstimate } from "@samebar/core/weights/format";
import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import { useForm } from "react-hook-form";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useLift } from "@/data/records/lifts";
import { useAction } from "@/data/requests";
import { ClaimFields } from "./claim-fields";
import { BLANK_CLAIM, claimsForm } from "./claims-form";

const finish = () => router.replace("/");

export function SetupLiftsScreen() {
  const { unit } = useMe();
  const form = useForm({
    resolver: zodResolver(claimsForm(MAIN_LIFTS, unit, true)),
    defaultValues: { lifts: MAIN_LIFTS.map(() => BLANK_CLAIM) },
  });
  const enter = useAction(recordsApi.enterOneRepMaxes, { onSuccess: finish, onError: toast.error });
  const submit = form.handleSubmit((body) =>
    body.lifts.length > 0 ? enter.mutate({ body }) : finish(),
  );

  return (
    <Screen
      title="Your lifts"
      subtitle="Step 2 of 2. Enter your one-rep max (1RM), or any recent set for an estimate. Leave a lift blank to skip it: your first set fills it in."
      back={false}
      footer={<Button label="Continue" size="lg" loading={enter.isPending} onPress={submit} />}
    >
      <Card className="py-1">
        <ListRow
          icon={FileDown}
          title="Import your history"
          subtitle="From Strong, Hevy or FitNotes"
          onPress={() => router.navigate("/import")}
        />
      </Card>
      {MAIN_LIFTS.map((exercise, index) => (
        <Card
          key={exercise.id}
          title={exercise.name}
          action={<AlreadyKnown exerciseId={exercise.id} />}
        >
          <ClaimFields control={form.control} index={index} exercise={exercise} />
        </Card>
      ))}
    </Screen>
  );
}

/** A 1RM that an import has brought. It stays if the lift is left blank. */
function AlreadyKnown({ exerciseId }: { exerciseId: string }) {
  const { unit } = useMe();
  const known = useLift(exerciseId)?.oneRepMax;
  return known && <Badge label={`1RM ${formatEstimate(known.valueKg, unit)}`} tone="success" />;
}
