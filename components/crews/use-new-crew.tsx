import { zodResolver } from "@hookform/resolvers/zod";
import { crewNaming, crewsApi } from "@samebar/core/crews/contract";
import { useForm } from "react-hook-form";
import { FormField } from "@/components/ui/form-field";
import { useFormAction } from "@/components/ui/use-form-action";

/** The form that creates a crew. It stays pending for as long as `onCreated` does. */
export function useNewCrew(onCreated: (crewId: string) => unknown) {
  const form = useForm({ resolver: zodResolver(crewNaming), defaultValues: { name: "" } });
  const { submit, isPending } = useFormAction(form, crewsApi.create, {
    request: (body) => ({ body }),
    onSuccess: ({ id }) => onCreated(id),
  });

  const nameField = (
    <FormField
      control={form.control}
      name="name"
      label="Crew name"
      placeholder="Tuesday Barbell Club"
      autoFocus
      autoCapitalize="words"
      onSubmitEditing={submit}
    />
  );
  return { nameField, submit, isPending };
}
