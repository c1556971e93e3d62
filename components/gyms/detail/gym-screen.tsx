import { gymsApi, type GymDetail } from "@samebar/core/gyms/contract";
import { useLocalSearchParams } from "expo-router";
import House from "lucide-react-native/icons/house";
import { Badge } from "@/components/ui/badge";
import { Loaded } from "@/components/ui/loaded";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/data/provider";
import { useRead } from "@/data/requests";
import { GymMap } from "../gym-map";
import { ResultsSkeleton } from "../gym-results";
import { SourceLine } from "../source-line";
import { GymMembers } from "./gym-members";
import { MyGymButton } from "./my-gym-button";
import { RemoveGymButton } from "./remove-gym-button";

const NEIGHBOURHOOD_METERS = 600;

export function GymScreen() {
  const { gymId } = useLocalSearchParams<{ gymId: string }>();
  const { cache } = useAccount();
  // Nothing announces a newcomer to a gym, so each visit asks again.
  const read = useRead(gymsApi.detail, { params: { gymId } }, { staleTime: 0 });
  const gym = read.error?.code === "not_found" ? undefined : read.data;

  return (
    <Screen
      title={gym?.name ?? "Gym"}
      subtitle={gym?.address ?? undefined}
      back="/gyms"
      onRefresh={() => cache.refresh(["gyms"])}
      action={gym?.mayRemove && <RemoveGymButton gym={gym} />}
      footer={gym && <MyGymButton gym={gym} />}
    >
      <Loaded query={read} skeleton={<ResultsSkeleton />}>
        {(loaded) => <GymPage gym={loaded} />}
      </Loaded>
    </Screen>
  );
}

function GymPage({ gym }: { gym: GymDetail }) {
  return (
    <>
      {gym.isMine && <Badge label="My gym" tone="success" icon={House} />}
      <GymMap
        center={gym}
        radiusMeters={NEIGHBOURHOOD_METERS}
        pins={[{ ...gym, title: gym.name, highlighted: gym.isMine }]}
      />
      {gym.approximate && (
        <Notice message="This position is model-written and approximate. Check the address before you go." />
      )}
      <GymMembers gym={gym} />
      <SourceLine credits={[gym.credit]} />
    </>
  );
}
