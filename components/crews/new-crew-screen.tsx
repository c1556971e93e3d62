import { zodResolver } from "@hookform/resolvers/zod";
import { crewNaming, crewsApi, MAX_CREW_SIZE } from "@samebar/core/crews/contract";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/data/requests";

export function NewCrewScreen() {
  const form = useForm({ resolver: zodResolver(crewNaming), defaultValues: { name: "" } });
  const create = useAction(crewsApi.create, {
    onSuccess: ({ id }) => router.replace(`/crews/${id}`),
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => create.isPending || create.mutate({ body }));

  return (
    <Screen
      title="New crew"
      subtitle={`Name it, then invite up to ${MAX_CREW_SIZE - 1} people you lift with.`}
      footer={<Button label="Create crew" size="lg" loading={create.isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Crew name"
        placeholder="Tuesday Barbell Club"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
