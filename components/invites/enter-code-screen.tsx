import { zodResolver } from "@hookform/resolvers/zod";
import { codeEntry, invitesApi } from "@samebar/core/invites/contract";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/data/requests";

export function EnterCodeScreen() {
  const form = useForm({ resolver: zodResolver(codeEntry), defaultValues: { code: "" } });
  const join = useAction(invitesApi.join, {
    onSuccess: ({ crewId }) => router.replace(`/crews/${crewId}`),
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => join.mutate({ body }));

  return (
    <Screen
      title="Join a crew"
      subtitle="Enter the code that the crew's owner gave you."
      footer={<Button label="Join crew" size="lg" loading={join.isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
