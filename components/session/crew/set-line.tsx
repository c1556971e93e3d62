import type { PlannedSet } from "@samebar/core/session/next-set";
import type { LoggedSet } from "@samebar/core/session/set";
import { setName } from "@samebar/core/session/set-names";
import { findMember, type SessionItem } from "@samebar/core/session/state";
import { countOf } from "@samebar/core/text/count";
import { formatSet } from "@samebar/core/weights/format";
import Pencil from "lucide-react-native/icons/pencil";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { RecordBadge } from "@/components/history/badges";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { cn } from "@/lib/cn";
import { joinFacts } from "@/lib/facts";
import { exerciseOf } from "../labels";
import { useLive } from "../use-live";

interface SetLineProps {
  item: SessionItem;
  set: LoggedSet | PlannedSet;
  isRecord: boolean;
  onOpen?: (set: LoggedSet | PlannedSet) => void;
}

export const SetLine = memo(function SetLine({ item, set, isRecord, onOpen }: SetLineProps) {
  const { unit } = useMe();
  const logged = "doneAt" in set ? set : undefined;
  const helperId = logged?.loggedBy === set.userId ? null : logged?.loggedBy;
  const helper = useLive(
    ({ state }) => helperId && (findMember(state, helperId)?.name ?? "a crewmate"),
  );

  const exercise = exerciseOf(item, set);
  const kg = "doneAt" in set ? set.actualKg : set.weightKg;
  const result =
    kg === null
      ? countOf(set.reps, "rep")
      : formatSet({ ...set, actualKg: kg }, unit, exercise.loading);
  const details = joinFacts(
    exercise.id !== item.exercise.id && exercise.name,
    logged?.rpe ? `RPE ${logged.rpe}` : null,
    helper && `Logged by ${helper}`,
  );
  const spoken = [setName(set), result, !logged && "to come", isRecord && "PR", details];

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      disabled={!onOpen}
      onPress={() => onOpen?.(set)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View
        className={cn(
          "min-h-7 min-w-7 items-center justify-center rounded-full border px-1",
          logged ? "border-success bg-success" : "border-outline bg-success/0",
        )}
      >
        <Text variant="caption" tone={logged ? "page" : "muted"} className="font-bold">
          {set.warmUp ? "W" : set.setNo}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="lead" tone={logged ? "ink" : "muted"} tabular>
          {result}
        </Text>
        {details ? (
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        ) : null}
      </View>
      {isRecord && <RecordBadge />}
      {onOpen && <Icon as={Pencil} size={16} tone="muted" />}
    </Pressable>
  );
});
