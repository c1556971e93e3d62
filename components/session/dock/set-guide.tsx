import { changeText } from "@samebar/core/one-bar/change";
import type { NextChange } from "@samebar/core/one-bar/next-changes";
import { findExercise } from "@samebar/core/session/focus";
import type { PlannedSet } from "@samebar/core/session/next-set";
import { setPlace } from "@samebar/core/session/set-names";
import type { LifterRow } from "@samebar/core/session/view";
import { formatWeight } from "@samebar/core/weights/format";
import { plateHintText } from "@samebar/core/weights/plates";
import { useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useLift } from "@/data/records/lifts";
import { useServices } from "@/hooks/use-services";
import { AssistChoice } from "../entry/set-fields";
import type { SetDraft } from "../entry/use-set-draft";
import { useLive } from "../use-live";
import { useNextChange } from "../use-next-changes";
import { BarChange, LoadedBar } from "./plates";

interface SetGuideProps {
  row: LifterRow;
  set: PlannedSet;
  draft: SetDraft;
}

function adviceFor({ row, set, draft: { weightKg, loading, unit } }: SetGuideProps): string {
  const plates = weightKg === null ? null : plateHintText(weightKg, loading, row.rack);
  if (plates) return plates;
  if (set.targetKg !== null) return `Target: ${formatWeight(set.targetKg, unit, loading)}`;
  return set.weightKg === null ? "Choose a weight" : "No target yet";
}

/** Without a 1RM, the weight changes by itself after the first set, which needs saying. */
function hasNewTarget({ row, set, draft }: SetGuideProps): boolean {
  const before = row.sets.at(-1);
  if (before?.targetKg !== null || before.exerciseId !== set.exerciseId) return false;
  return set.targetKg !== null && set.targetKg === draft.weightKg;
}

/** Also tells a screen reader each time that it becomes so. */
function useIsMyTurn({ itemId, userId }: PlannedSet): boolean {
  const { device } = useServices();
  const isMyTurn = useLive(
    ({ view }) => view.myItemId === itemId && findExercise(view, itemId)?.nextUpId === userId,
  );
  useEffect(() => {
    if (isMyTurn) device.announce("You're up");
  }, [device, isMyTurn]);
  return isMyTurn;
}

function outcomeOf({ keep, add, after }: NextChange): string {
  const stack = [...keep, ...add].join(" + ");
  return `${stack ? `Makes ${stack} per side` : "No plates"}${after ? `, after ${after}` : ""}`;
}

/** Which set this is and how to load it, following the weight as it is changed. */
export function SetGuide({ row, set, draft }: SetGuideProps) {
  const { weightKg, loading, unit } = draft;
  const change = useNextChange(set, weightKg);
  const isMyTurn = useIsMyTurn(set);
  const isBlank = set.weightKg === null && draft.weightText === "";
  const remark = change
    ? outcomeOf(change)
    : hasNewTarget({ row, set, draft }) && "Your target, worked out from your last set";

  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
      <View className="max-w-full grow basis-[6.5rem]">
        <Text variant="overline" tone="muted">
          {setPlace(set, row)}
          {isMyTurn && <Text tone="accent"> · Your turn</Text>}
        </Text>
        <Text variant={change || loading === "bodyweight" ? "label" : "lead"} tabular>
          {change ? changeText(change, "\nAdd") : adviceFor({ row, set, draft })}
        </Text>
      </View>
      {loading === "bodyweight" && <AssistChoice draft={draft} />}
      {change && <BarChange change={change} unit={unit} />}
      {isBlank && <AsLastTime exerciseId={set.exerciseId} draft={draft} />}
      {!change && !isBlank && loading === "bar" && (
        <LoadedBar kg={weightKg ?? row.rack.barKg} rack={row.rack} />
      )}
      {remark && (
        <Text variant="caption" tone="muted" numberOfLines={2} className="w-full">
          {remark}
        </Text>
      )}
    </View>
  );
}

/** Sets of over 12 reps never give a 1RM, so their weight would be typed anew in every session. */
function AsLastTime({ exerciseId, draft }: { exerciseId: string; draft: SetDraft }) {
  const last = useLift(exerciseId)?.last;
  if (!last) return null;
  return (
    <Button
      label={`${formatWeight(last.actualKg, draft.unit)} again`}
      variant="secondary"
      size="sm"
      onPress={() => draft.chooseWeight(last.actualKg)}
    />
  );
}
