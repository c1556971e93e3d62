import { partOf } from "@samebar/core/history/part";
import type { SessionLog } from "@samebar/core/history/session-log";
import { isOpen } from "@samebar/core/session/state";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useSessionLog } from "@/data/history/use-session-log";
import { useMe } from "@/data/provider";
import { LoadedLog } from "../loaded-log";
import { TotalsCard, useWhenAndWho } from "../totals-card";
import { UnsentNotice } from "../unsent-notice";
import { BlockCard } from "./block-card";
import { LifterChoice } from "./lifter-choice";

export function SessionDetailScreen({ sessionId }: { sessionId: string }) {
  const query = useSessionLog(sessionId);
  const log = query.data;
  return (
    <Screen
      title={log?.title ?? "Session"}
      subtitle={useWhenAndWho(log)}
      back="/history"
      footer={log && query.error?.code !== "upgrade_needed" && <Actions log={log} />}
    >
      <LoadedLog query={query}>{(log) => <Sets log={log} />}</LoadedLog>
    </Screen>
  );
}

function Sets({ log }: { log: SessionLog }) {
  const me = useMe();
  const [chosenId, setChosenId] = useState(me.id);
  const lifter = log.members.find(({ id }) => id === chosenId) ?? me;
  const isMine = lifter.id === me.id;
  const part = partOf(log, lifter.id);
  return (
    <>
      <LifterChoice log={log} chosenId={lifter.id} onChoose={setChosenId} />
      <UnsentNotice sessionId={log.id} />
      <TotalsCard
        log={log}
        part={part}
        label={isMine ? "Your volume" : `${lifter.name}'s volume`}
      />
      {part.blocks.map((block) => (
        <BlockCard key={block.key} log={log} block={block} isMine={isMine} />
      ))}
      {part.blocks.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          tone="muted"
          title="No sets"
          message={`${isMine ? "You have" : `${lifter.name} has`} no sets in this session.`}
        />
      )}
    </>
  );
}

function Actions({ log }: { log: SessionLog }) {
  const { id, crewId } = log;
  if (isOpen(log))
    return (
      <Button
        label="Open the session"
        size="lg"
        onPress={() => router.navigate(`/session/${id}`)}
      />
    );
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Summary"
        size="lg"
        variant="secondary"
        className="grow"
        onPress={() => router.navigate(`/summary/${id}?from=history`)}
      />
      <Button
        label="Repeat"
        icon={Repeat}
        size="lg"
        className="grow"
        onPress={() =>
          router.navigate({
            pathname: "/generate",
            params: { ...(crewId && { crewId }), repeat: id },
          })
        }
      />
    </View>
  );
}
