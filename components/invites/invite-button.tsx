import type { Crew } from "@samebar/core/crews/contract";
import { invitesApi } from "@samebar/core/invites/contract";
import type { Person } from "@samebar/core/people/person";
import Check from "lucide-react-native/icons/check";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";

/** Invites the person to a crew that I own, or says why there is no need. */
export function InviteButton({ crew, person }: { crew: Crew; person: Person }) {
  const params = { crewId: crew.id };
  const { data: sent } = useRead(invitesApi.sent, { params });
  const invite = useAction(invitesApi.invitePerson, { onError: toast.error });

  if (crew.members.some(({ id }) => id === person.id)) return <Badge label="In the crew" />;
  if (sent?.some(({ to, status }) => to?.id === person.id && status === "pending"))
    return <Badge label="Invited" tone="success" icon={Check} />;
  return (
    <Button
      label="Invite"
      aria-label={`Invite ${person.name} to ${crew.name}`}
      variant="secondary"
      size="sm"
      loading={invite.isPending}
      onPress={() => invite.mutate({ params, body: { personId: person.id } })}
    />
  );
}
