import type { ListedGym } from "@samebar/core/gyms/contract";
import { formatDistance } from "@samebar/core/gyms/position";
import { countOf } from "@samebar/core/text/count";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import House from "lucide-react-native/icons/house";
import Users from "lucide-react-native/icons/users";
import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { List, ListRow } from "@/components/ui/list-row";
import { useMyGym } from "./my-gym-card";

function subtitleOf({ memberCount, address }: ListedGym): string {
  const members = memberCount === 0 ? "No members yet" : countOf(memberCount, "member");
  return address ? `${address}\n${members}` : members;
}

function discOf({ memberCount }: ListedGym, isMine: boolean) {
  if (isMine) return <IconDisc as={House} tone="success" />;
  return memberCount > 0 ? <IconDisc as={Users} /> : <IconDisc as={Dumbbell} tone="muted" />;
}

export function GymRows({ gyms, onOpen }: { gyms: ListedGym[]; onOpen: (gymId: string) => void }) {
  const myGym = useMyGym();
  return (
    <Card className="py-1">
      <List>
        {gyms.map((gym) => (
          <ListRow
            key={gym.id}
            testID="gym-row"
            title={gym.name}
            subtitle={subtitleOf(gym)}
            leading={discOf(gym, gym.id === myGym?.id)}
            value={`${gym.approximate ? "≈ " : ""}${formatDistance(gym.distanceMeters)}`}
            chevron={false}
            onPress={() => onOpen(gym.id)}
          />
        ))}
      </List>
    </Card>
  );
}
