import { zodResolver } from "@hookform/resolvers/zod";
import { crewNaming, crewsApi, type Crew } from "@samebar/core/crews/contract";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useFormAction } from "@/components/ui/use-form-action";

export function RenameSheet({ crew, onClose }: { crew: Crew; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(crewNaming), defaultValues: { name: crew.name } });
  const { submit, isPending } = useFormAction(form, crewsApi.rename, {
    request: (body) => ({ params: { crewId: crew.id }, body }),
    onSuccess: onClose,
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title="Rename crew"
      footer={<Button label="Save" loading={isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Crew name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
