import { crewsApi } from "@samebar/core/crews/contract";
import type { GymDetail } from "@samebar/core/gyms/contract";
import type { Person } from "@samebar/core/people/person";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useRead } from "@/data/requests";
import { GymMemberSheet } from "./gym-member-sheet";

export function GymMembers({ gym: { members, memberCount, isMine } }: { gym: GymDetail }) {
  const { userId } = useAccount();
  const { data: crews } = useRead(crewsApi.mine);
  const [opened, setOpened] = useState<Person>();
  const crewWith = (person: Person) =>
    crews?.find((crew) => crew.members.some(({ id }) => id === person.id));

  function rowOf(person: Person) {
    const { id, name } = person;
    const row = { title: name, leading: <Avatar name={name} highlighted={id === userId} /> };
    if (id === userId) return <ListRow key={id} {...row} subtitle="You" />;
    const shared = crewWith(person);
    const open = () => setOpened(person);
    if (shared)
      return <ListRow key={id} {...row} subtitle={`With you in ${shared.name}`} onPress={open} />;
    const invite = (
      <Button
        label="Invite"
        aria-label={`Invite ${name}`}
        variant="secondary"
        size="sm"
        onPress={open}
      />
    );
    return <ListRow key={id} {...row} onPress={open} trailing={invite} />;
  }

  return (
    <Card
      title="Who trains here"
      icon={Users}
      action={
        memberCount > 0 && (
          <Text tone="muted" tabular>
            {memberCount}
          </Text>
        )
      }
    >
      {members.length > 0 && <List>{members.map(rowOf)}</List>}
      {members.every(({ id }) => id === userId) && (
        <Text tone="muted">
          {isMine
            ? "You are the first. Members who make this their gym appear here, ready to invite."
            : "No member has chosen this gym yet. Make it yours, and the next one can find you."}
        </Text>
      )}
      {opened && <GymMemberSheet person={opened} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}
