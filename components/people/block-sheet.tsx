import { peopleApi } from "@samebar/core/people/contract";
import type { Person } from "@samebar/core/people/person";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { toast } from "@/components/ui/toast";
import { useAction } from "@/data/requests";

export function BlockSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const block = useAction(peopleApi.block, {
    onSuccess() {
      onClose();
      toast.success(`${person.name} is blocked`, { detail: "You can undo this in Settings." });
    },
    onError: toast.error,
  });
  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={`Block ${person.name}?`}
      message="They can no longer find you, see you at a gym or invite you, and they aren't told. Crews that you share stay as they are."
      confirmLabel="Block"
      destructive
      loading={block.isPending}
      onConfirm={() => block.mutate({ params: { personId: person.id } })}
    />
  );
}
