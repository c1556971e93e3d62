import { zodResolver } from "@hookform/resolvers/zod";
import { codeEntry, invitesApi } from "@samebar/core/invites/contract";
import { Redirect } from "expo-router";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Screen } from "@/components/ui/screen";
import { useFormAction } from "@/components/ui/use-form-action";

export function EnterCodeScreen() {
  const form = useForm({ resolver: zodResolver(codeEntry), defaultValues: { code: "" } });
  const {
    submit,
    isPending,
    data: joined,
  } = useFormAction(form, invitesApi.join, { request: (body) => ({ body }) });

  return (
    <Screen
      title="Join a crew"
      subtitle="Enter the code that the crew's owner gave you."
      footer={<Button label="Join crew" size="lg" loading={isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {joined && <Redirect href={`/crews/${joined.crewId}`} />}
    </Screen>
  );
}
