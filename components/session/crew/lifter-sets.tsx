import type { PlannedSet } from "@samebar/core/session/next-set";
import { MAX_SETS_PER_EXERCISE, setKey, type LoggedSet } from "@samebar/core/session/set";
import { isPresent, type Adjustment, type SessionItem } from "@samebar/core/session/state";
import type { LifterRow } from "@samebar/core/session/view";
import { warmUpRamp } from "@samebar/core/weights/warm-up";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { useSessions } from "@/data/session/hooks";
import { SetSheet } from "../entry/set-sheet";
import { useRecordSetNos } from "../my-records";
import { useSessionId } from "../use-live";
import { SetLine } from "./set-line";

interface LifterSetsProps {
  item: SessionItem;
  row: LifterRow;
  onSkip?: () => void;
}

/** One member's sets of an exercise, and every way to change them. */
export function LifterSets({ item, row, onSkip }: LifterSetsProps) {
  const [opened, setOpened] = useState<LoggedSet | PlannedSet | null>(null);
  const recordSetNos = useRecordSetNos(row);
  const sets = [...row.warmUps, ...row.sets, ...(isPresent(row) ? row.toCome : [])].sort(
    (a, b) => Number(b.warmUp) - Number(a.warmUp) || a.setNo - b.setNo,
  );

  return (
    <View className="gap-2">
      <View>
        {sets.map((set) => (
          <SetLine
            key={setKey(set)}
            item={item}
            set={set}
            isRecord={!set.warmUp && recordSetNos.includes(set.setNo)}
            onOpen={
              row.mayLog && ("doneAt" in set || set === row.toCome[0]) ? setOpened : undefined
            }
          />
        ))}
      </View>
      {row.mayLog && isPresent(row) && <Adjustments item={item} row={row} onSkip={onSkip} />}
      {opened && <SetSheet item={item} row={row} set={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

function Adjustments({ item, row, onSkip }: LifterSetsProps) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const { extraSets, nextSet, skipped } = row;
  const mayWarmUp =
    !row.warmsUp &&
    !row.sets.some((set) => set.exerciseId === item.exercise.id) &&
    warmUpRamp(nextSet?.weightKg ?? 0, item.exercise.loading, row.rack).length > 0;

  const offer = (label: string, change: Partial<Omit<Adjustment, "editedAt">>) => (
    <Button
      label={label}
      variant="secondary"
      size="sm"
      className="grow px-2.5"
      onPress={() => {
        sessions.adjust(sessionId, { userId: row.userId, itemId: item.id }, change);
        if (change.skipped) onSkip?.();
      }}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {mayWarmUp && offer("Warm up", { warmsUp: true })}
      {nextSet?.warmUp && offer("End warm-up", { warmsUp: false })}
      {!skipped &&
        row.plannedSets < MAX_SETS_PER_EXERCISE &&
        offer("Add set", { extraSets: extraSets + 1 })}
      {extraSets > 0 && nextSet && offer("Remove set", { extraSets: extraSets - 1 })}
      {nextSet && offer("Skip exercise", { skipped: true })}
      {skipped && offer("Do it after all", { skipped: false })}
    </View>
  );
}
