import type { Friend } from "@samebar/core/referrals/contract";
import Users from "lucide-react-native/icons/users";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/dates";

export function FriendsCard({ friends }: { friends: Friend[] }) {
  return (
    <Card title="Friends" icon={Users}>
      {friends.length === 0 ? (
        <Text tone="muted">No one yet. Friends who sign up with your code appear here.</Text>
      ) : (
        <List className="-my-2">
          {friends.map(({ id, name, joinedAt, upgradedAt, daysEarned }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={
                upgradedAt === null
                  ? `Joined ${formatDate(joinedAt)} · not upgraded yet`
                  : `Upgraded ${formatDate(upgradedAt)}`
              }
              value={daysEarned > 0 && <Badge label={`+${daysEarned} days`} tone="success" />}
            />
          ))}
        </List>
      )}
    </Card>
  );
}
