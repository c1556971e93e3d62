import { gymsApi } from "@samebar/core/gyms/contract";
import { countOf } from "@samebar/core/text/count";
import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useRead } from "@/data/requests";

export const useMyGym = () => useRead(gymsApi.mine).data?.gym;

export function MyGymCard() {
  const gym = useMyGym();
  if (!gym) return null;
  return (
    <Card className="py-1">
      <ListRow
        title={gym.name}
        subtitle={`My gym · ${countOf(gym.memberCount, "member")}`}
        leading={<IconDisc as={House} tone="success" />}
        onPress={() => router.navigate(`/gyms/${gym.id}`)}
      />
    </Card>
  );
}
