import { historyApi } from "@samebar/core/history/contract";
import { partOf } from "@samebar/core/history/part";
import type { SessionLog } from "@samebar/core/history/session-log";
import { router } from "expo-router";
import { useDeferredValue } from "react";
import { ProgressionOffers } from "@/components/records/progression-offers";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useSessionLog } from "@/data/history/use-session-log";
import { useMe } from "@/data/provider";
import { useRead } from "@/data/requests";
import { useFollowSession } from "@/data/session/hooks";
import { useSettling } from "@/hooks/use-settling";
import { joinFacts } from "@/lib/facts";
import { goBack } from "@/lib/go-back";
import { LoadedLog } from "../loaded-log";
import { TotalsCard, useWhenAndWho } from "../totals-card";
import { UnsentNotice } from "../unsent-notice";
import { CrewVolume } from "./crew-volume";
import { TopSets, VolumeChange } from "./last-time";
import { MusclesCard } from "./muscles-card";
import { NewRecords } from "./new-records";

interface SummaryScreenProps {
  sessionId: string;
  /** Opened from the session's detail, rather than as the session ends. */
  fromHistory: boolean;
}

export function SummaryScreen({ sessionId, fromHistory }: SummaryScreenProps) {
  useFollowSession(sessionId);
  const query = useSessionLog(sessionId);
  const log = query.data;
  const detail = `/history/${sessionId}` as const;
  const openDetail = () => (fromHistory ? goBack(detail) : router.navigate(detail));
  return (
    <Screen
      title={!fromHistory && log?.status === "ended" ? "Session complete" : "Session summary"}
      subtitle={joinFacts(log?.title, useWhenAndWho(log))}
      back={fromHistory && detail}
      footer={!fromHistory && <DoneButton />}
    >
      <LoadedLog query={query}>{(log) => <Summary log={log} onSeeAll={openDetail} />}</LoadedLog>
    </Screen>
  );
}

/** It takes the place of the last set's Done, and a double tap there must not skip the Summary. */
function DoneButton() {
  const justShown = useSettling(useDeferredValue("shown", "hidden"));
  return (
    <Button label="Done" size="lg" disabled={justShown} onPress={() => router.dismissTo("/")} />
  );
}

function Summary({ log, onSeeAll }: { log: SessionLog; onSeeAll: () => void }) {
  const mine = partOf(log, useMe().id);
  const { data: lastTime } = useRead(historyApi.lastTime, { params: { sessionId: log.id } });
  return (
    <>
      <UnsentNotice sessionId={log.id} />
      <TotalsCard log={log} part={mine} label="Your volume">
        {lastTime?.session && mine.sets > 0 && (
          <VolumeChange volumeKg={mine.volumeKg} last={lastTime.session} />
        )}
      </TotalsCard>
      <CrewVolume log={log} />
      <NewRecords log={log} />
      <ProgressionOffers sessionId={log.id} />
      <MusclesCard blocks={mine.blocks} />
      <TopSets blocks={mine.blocks} earlier={lastTime?.topSets} onSeeAll={onSeeAll} />
    </>
  );
}
