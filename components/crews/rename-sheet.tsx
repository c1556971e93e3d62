import { zodResolver } from "@hookform/resolvers/zod";
import { crewNaming, crewsApi, type Crew } from "@samebar/core/crews/contract";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/data/requests";

export function RenameSheet({ crew, onClose }: { crew: Crew; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(crewNaming), defaultValues: { name: crew.name } });
  const rename = useAction(crewsApi.rename, {
    onSuccess: onClose,
    onError: (error) => showRefusal(form, error),
  });
  const submit = form.handleSubmit((body) => rename.mutate({ params: { crewId: crew.id }, body }));

  return (
    <Sheet
      open
      onClose={onClose}
      title="Rename crew"
      footer={<Button label="Save" loading={rename.isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Crew name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
