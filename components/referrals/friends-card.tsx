import type { Friend } from "@samebar/core/referrals/contract";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Users from "lucide-react-native/icons/users";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatShortDate } from "@/lib/dates";

function progressOf({ joinedAt, upgradedAt, daysEarned }: Friend): string {
  if (upgradedAt === null) return `Joined ${formatShortDate(joinedAt)} · not upgraded yet`;
  const upgraded = `Upgraded ${formatShortDate(upgradedAt)}`;
  return daysEarned > 0 ? `${upgraded} · +${daysEarned} days` : upgraded;
}

export function FriendsCard({ friends }: { friends: Friend[] }) {
  return (
    <Card title="Friends" icon={Users}>
      {friends.length === 0 ? (
        <Text tone="muted">No one yet. Friends who sign up with your code appear here.</Text>
      ) : (
        <List className="-my-2">
          {friends.map((friend) => (
            <ListRow
              key={friend.id}
              leading={<Avatar name={friend.name} />}
              title={friend.name}
              subtitle={progressOf(friend)}
              trailing={friend.upgradedAt !== null && <Icon as={CircleCheck} tone="success" />}
            />
          ))}
        </List>
      )}
    </Card>
  );
}
