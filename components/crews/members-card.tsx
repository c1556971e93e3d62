import { MAX_CREW_SIZE, type Crew } from "@samebar/core/crews/contract";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { InviteSheet } from "@/components/invites/invite-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { MemberSheet } from "./member-sheet";

export function MembersCard({ crew }: { crew: Crew }) {
  const { userId } = useAccount();
  const [inviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState<string>();
  const opened = crew.members.find(({ id }) => id === openedId);
  const alone = crew.members.length === 1;

  return (
    <Card
      title="Members"
      icon={Users}
      className="gap-2"
      action={<Text tone="muted" tabular>{`${crew.members.length} of ${MAX_CREW_SIZE}`}</Text>}
    >
      <List>
        {crew.members.map(({ id, name, crewMayLog }) => (
          <ListRow
            key={id}
            title={id === userId ? `${name} (you)` : name}
            subtitle={crewMayLog ? "Crewmates can log their sets" : undefined}
            leading={<Avatar name={name} highlighted={id === userId} />}
            value={id === crew.ownerId && <Badge label="Owner" />}
            onPress={id === userId ? undefined : () => setOpenedId(id)}
          />
        ))}
      </List>
      {alone && (
        <Text tone="muted" className="pb-1">
          It takes two to train live. Invite someone you lift with.
        </Text>
      )}
      {crew.ownerId === userId && crew.members.length < MAX_CREW_SIZE && (
        <Button
          label="Invite"
          icon={UserPlus}
          variant={alone ? "primary" : "secondary"}
          onPress={() => setInviting(true)}
        />
      )}
      <InviteSheet crew={crew} open={inviting} onClose={() => setInviting(false)} />
      {opened && <MemberSheet crew={crew} member={opened} onClose={() => setOpenedId(undefined)} />}
    </Card>
  );
}
