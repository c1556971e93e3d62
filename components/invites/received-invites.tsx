import { invitesApi, type ReceivedInvite } from "@samebar/core/invites/contract";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { BlockSheet } from "@/components/people/block-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Row } from "@/components/ui/row";
import { toast } from "@/components/ui/toast";
import { useAccount } from "@/data/provider";
import { useAction, useRead } from "@/data/requests";
import { InviteStatusBadge } from "./invite-status-badge";

export function ReceivedInvites() {
  const { data: received } = useRead(invitesApi.received);
  return received?.map((invite) => <InviteCard key={invite.id} invite={invite} />);
}

function InviteCard({ invite: { id, from, crewName, status } }: { invite: ReceivedInvite }) {
  const { cache } = useAccount();
  const [blocking, setBlocking] = useState(false);

  function onError(error: Error) {
    toast.error(error);
    // It may have expired while it stood on the screen.
    void cache.refresh(["invites"]);
  }
  const accept = useAction(invitesApi.accept, {
    onError,
    onSuccess: ({ crewId }) => router.navigate(`/crews/${crewId}`),
  });
  const decline = useAction(invitesApi.decline, { onError });
  const request = { params: { inviteId: id } };
  const isOpen = status === "pending";

  return (
    <Card className="gap-1 py-2">
      <ListRow
        title={crewName}
        subtitle={isOpen ? `${from.name} invites you` : `Ask ${from.name} for a new invite`}
        leading={<Avatar name={from.name} />}
        value={!isOpen && <InviteStatusBadge status={status} />}
        trailing={
          isOpen ? (
            <IconButton
              icon={Ban}
              tone="muted"
              label={`Block ${from.name}`}
              onPress={() => setBlocking(true)}
            />
          ) : (
            <IconButton
              icon={X}
              tone="muted"
              label="Dismiss invite"
              onPress={() => decline.mutate(request)}
            />
          )
        }
      />
      {isOpen && (
        <Row className="flex-wrap gap-2 pb-2">
          <Button
            label="Decline"
            variant="ghost"
            tone="muted"
            size="sm"
            className="grow"
            loading={decline.isPending}
            onPress={() => decline.mutate(request)}
          />
          <Button
            label="Accept"
            variant="secondary"
            tone="accent"
            size="sm"
            className="grow"
            loading={accept.isPending}
            onPress={() => accept.mutate(request)}
          />
        </Row>
      )}
      {blocking && <BlockSheet person={from} onClose={() => setBlocking(false)} />}
    </Card>
  );
}
