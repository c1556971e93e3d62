import { crewsApi } from "@samebar/core/crews/contract";
import { useLocalSearchParams } from "expo-router";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useRead } from "@/data/requests";
import { CrewChoice } from "./crew-choice";
import { Generator } from "./generator";
import { RepeatSession } from "./repeat-session";

export function GeneratorScreen() {
  const { crewId, repeat } = useLocalSearchParams<{ crewId?: string; repeat?: string }>();
  const crews = useRead(crewsApi.mine);
  const crew = crews.data?.find(({ id }) => (crewId ? id === crewId : crews.data.length === 1));

  if (crew && repeat) return <RepeatSession crewId={crew.id} sessionId={repeat} />;
  if (crew) return <Generator crew={crew} />;
  return (
    <Screen title="Which crew?">
      <Loaded query={crews}>{(mine) => <CrewChoice crews={mine} />}</Loaded>
    </Screen>
  );
}
