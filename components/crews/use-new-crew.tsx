import { zodResolver } from "@hookform/resolvers/zod";
import { crewNaming, crewsApi } from "@samebar/core/crews/contract";
import { useForm } from "react-hook-form";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { useAction } from "@/data/requests";

/** The form that creates a crew. It stays pending for as long as `onCreated` does. */
export function useNewCrew(onCreated: (crewId: string) => unknown) {
  const form = useForm({ resolver: zodResolver(crewNaming), defaultValues: { name: "" } });
  const { mutate, isPending } = useAction(crewsApi.create, {
    onSuccess: ({ id }) => onCreated(id),
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => isPending || mutate({ body }));

  const nameField = (
    <FormField
      control={form.control}
      name="name"
      label="Crew name"
      placeholder="Tuesday Barbell Club"
      autoFocus
      autoCapitalize="words"
      onSubmitEditing={() => void submit()}
    />
  );
  return { nameField, submit, isPending };
}
