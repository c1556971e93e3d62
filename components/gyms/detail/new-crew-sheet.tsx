import { invitesApi } from "@samebar/core/invites/contract";
import type { Person } from "@samebar/core/people/person";
import { useNewCrew } from "@/components/crews/use-new-crew";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { useAction } from "@/data/requests";

export function NewCrewSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const invite = useAction(invitesApi.invitePerson, {
    onSuccess: () => toast.success(`${person.name} is invited`),
    onError: (error) => toast.error(`The crew is there, but the invite failed. ${error.message}`),
  });
  // It closes after a failed invite too, since another try from here would make a second crew.
  const { nameField, submit, isPending } = useNewCrew((crewId) =>
    invite
      .mutateAsync({ params: { crewId }, body: { personId: person.id } })
      .then(onClose, onClose),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title="New crew"
      subtitle={`Name it, and ${person.name} gets the first invite.`}
      footer={<Button label="Create and invite" loading={isPending} onPress={submit} />}
    >
      {nameField}
    </Sheet>
  );
}
