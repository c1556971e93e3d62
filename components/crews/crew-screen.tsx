import { crewsApi, type Crew } from "@samebar/core/crews/contract";
import { router, useLocalSearchParams } from "expo-router";
import Settings2 from "lucide-react-native/icons/settings-2";
import Sparkles from "lucide-react-native/icons/sparkles";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { SentInvites } from "@/components/invites/sent-invites";
import { Leaderboard } from "@/components/leaderboards/leaderboard";
import { OpenSessions } from "@/components/session/open-sessions";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/data/provider";
import { useRead } from "@/data/requests";
import { CrewSettingsSheet } from "./crew-settings-sheet";
import { MembersCard } from "./members-card";
import { useHasOpenSession } from "./use-has-open-session";

export function CrewScreen() {
  const { crewId } = useLocalSearchParams<{ crewId: string }>();
  const crews = useRead(crewsApi.mine);
  const crew = crews.data?.find(({ id }) => id === crewId);
  if (crew) return <CrewDetail crew={crew} />;

  return (
    <Screen title="Crew">
      <Loaded query={crews}>
        {() => (
          <EmptyState
            icon={Users}
            tone="muted"
            title="You are not in this crew"
            message="Any sessions you trained with it are still in your History."
            action={<Button label="Go to Home" onPress={() => router.dismissTo("/")} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function CrewDetail({ crew }: { crew: Crew }) {
  const { userId, cache } = useAccount();
  const [settingsOpen, setSettingsOpen] = useState(false);
  const hasOpenSession = useHasOpenSession(crew.id);

  return (
    <Screen
      title={crew.name}
      onRefresh={() => cache.refresh()}
      action={
        <IconButton
          icon={Settings2}
          label="Crew settings"
          variant="secondary"
          onPress={() => setSettingsOpen(true)}
        />
      }
      footer={
        <Button
          label="Generate"
          size="lg"
          icon={Sparkles}
          variant={crew.members.length > 1 && !hasOpenSession ? "primary" : "secondary"}
          onPress={() => router.navigate(`/generate?crewId=${crew.id}`)}
        />
      }
    >
      <OpenSessions crewId={crew.id} />
      {crew.members.length > 1 && <Leaderboard crewId={crew.id} />}
      <MembersCard crew={crew} />
      {crew.ownerId === userId && <SentInvites crewId={crew.id} />}
      <CrewSettingsSheet crew={crew} open={settingsOpen} onClose={() => setSettingsOpen(false)} />
    </Screen>
  );
}
