import { crewsApi } from "@samebar/core/crews/contract";
import { CrewList } from "@/components/crews/crew-list";
import { MonthAtAGlance } from "@/components/history/calendar/month-at-a-glance";
import { ReceivedInvites } from "@/components/invites/received-invites";
import { NotificationOffer } from "@/components/notifications/notification-offer";
import { PasskeyOffer } from "@/components/passkeys/passkey-offer";
import { PlanStatus } from "@/components/plans/plan-status";
import { OpenSessions } from "@/components/session/open-sessions";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useAccount, useMe } from "@/data/provider";
import { useRead } from "@/data/requests";
import { StartSessionButton } from "./start-session-button";
import { useIdleCrews } from "./use-idle-crews";

export function HomeScreen() {
  const { cache } = useAccount();
  const [firstName] = useMe().name.split(" ");
  const crews = useRead(crewsApi.mine);
  const idleCrews = useIdleCrews(crews.data ?? []);

  return (
    <Screen
      title={`Hey, ${firstName}`}
      onRefresh={() => cache.refresh()}
      footer={idleCrews.length > 0 ? <StartSessionButton crews={idleCrews} /> : undefined}
    >
      <OpenSessions />
      <ReceivedInvites />
      <PlanStatus />
      <Loaded query={crews}>{(mine) => <CrewList crews={mine} />}</Loaded>
      <MonthAtAGlance />
      {crews.data?.length ? <NotificationOffer otherwise={<PasskeyOffer />} /> : <PasskeyOffer />}
    </Screen>
  );
}
