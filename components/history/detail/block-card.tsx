import { MUSCLE_LABELS } from "@samebar/core/catalogue/labels";
import { workingSets, type Block } from "@samebar/core/history/part";
import type { SessionLog } from "@samebar/core/history/session-log";
import { setKey, type LoggedSet } from "@samebar/core/session/set";
import { countOf } from "@samebar/core/text/count";
import { formatVolume } from "@samebar/core/weights/format";
import { volumeKg } from "@samebar/core/weights/load";
import { router } from "expo-router";
import { useState } from "react";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useMe } from "@/data/provider";
import { joinFacts } from "@/lib/facts";
import { CorrectionSheet } from "./correction-sheet";
import { SetRow } from "./set-row";

interface BlockCardProps {
  log: SessionLog;
  block: Block;
  isMine: boolean;
}

export function BlockCard({ log, block: { exercise, sets }, isMine }: BlockCardProps) {
  const { unit } = useMe();
  const [correcting, setCorrecting] = useState<LoggedSet>();
  const volume = volumeKg(sets);
  return (
    <Card role="group" aria-label={exercise.name} className="gap-0 pb-2 pt-1">
      <ListRow
        title={exercise.name}
        subtitle={joinFacts(
          MUSCLE_LABELS[exercise.primaryMuscle],
          countOf(workingSets(sets).length, "set"),
          volume > 0 && formatVolume(volume, unit),
        )}
        className="mb-1 border-b border-line"
        onPress={() => router.navigate(`/exercises/${exercise.id}`)}
      />
      {sets.map((set) => (
        <SetRow
          key={setKey(set)}
          log={log}
          set={set}
          loading={exercise.loading}
          onCorrect={isMine ? () => setCorrecting(set) : undefined}
        />
      ))}
      {correcting && (
        <CorrectionSheet
          sessionId={log.id}
          exercise={exercise}
          set={correcting}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Card>
  );
}
