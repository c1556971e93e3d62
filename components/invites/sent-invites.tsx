import { invitesApi, type SentInvite } from "@samebar/core/invites/contract";
import { formatShareCode } from "@samebar/core/text/share-code";
import Send from "lucide-react-native/icons/send";
import Ticket from "lucide-react-native/icons/ticket";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { List, ListRow } from "@/components/ui/list-row";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";
import { formatShortDate } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";
import { InviteStatusBadge } from "./invite-status-badge";

export function SentInvites({ crewId }: { crewId: string }) {
  const { data: sent = [] } = useRead(invitesApi.sent, { params: { crewId } });
  if (sent.length === 0) return null;
  return (
    <Card title="Invites" icon={Send} className="gap-2 pb-2">
      <List>
        {sent.map((invite) => (
          <SentInviteRow key={invite.id} crewId={crewId} invite={invite} />
        ))}
      </List>
    </Card>
  );
}

function SentInviteRow({ crewId, invite }: { crewId: string; invite: SentInvite }) {
  const { id, to, code, status, timesUsed, expiresAt } = invite;
  const revoke = useAction(invitesApi.revoke, { onError: toast.error });
  const title = to?.name ?? formatShareCode(code);
  const isOpen = status === "pending";
  const details = joinFacts(
    !to && `${timesUsed} joined`,
    isOpen && `${to ? "Pending" : "open"} until ${formatShortDate(expiresAt)}`,
  );

  return (
    <ListRow
      title={title}
      subtitle={details}
      leading={to ? <Avatar name={to.name} /> : <IconDisc as={Ticket} />}
      value={!isOpen && <InviteStatusBadge status={status} />}
      trailing={
        isOpen && (
          <Button
            label="Revoke"
            aria-label={`Revoke ${title}`}
            variant="secondary"
            size="sm"
            loading={revoke.isPending}
            onPress={() => revoke.mutate({ params: { crewId, inviteId: id } })}
          />
        )
      }
    />
  );
}
