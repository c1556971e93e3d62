import type { Loading } from "@samebar/core/catalogue/exercise";
import type { SessionLog } from "@samebar/core/history/session-log";
import { setKey, type LoggedSet } from "@samebar/core/session/set";
import { setName } from "@samebar/core/session/set-names";
import { formatSet } from "@samebar/core/weights/format";
import Pencil from "lucide-react-native/icons/pencil";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { cn } from "@/lib/cn";
import { formatTime } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";
import { RecordBadge } from "../badges";

const LAYOUT = "min-h-11 flex-row items-center gap-3 py-1.5";
const BEATEN = { weight: "weight", e1rm: "estimated 1RM", volume: "volume" };

function notesOn(set: LoggedSet, log: SessionLog): string {
  const beaten = log.myRecords[setKey(set)]?.map(({ kind }) => BEATEN[kind]);
  const heartRate = log.myHeartRates[setKey(set)];
  const logger = log.members.find(({ id }) => id === set.loggedBy)?.name ?? "a crewmate";
  return joinFacts(
    beaten && `Best ${beaten.join(", ")}`,
    set.rpe !== null && `RPE ${set.rpe}`,
    heartRate !== undefined && `${heartRate} bpm`,
    set.loggedBy !== null && set.loggedBy !== set.userId && `Logged by ${logger}`,
  );
}

interface SetRowProps {
  log: SessionLog;
  set: LoggedSet;
  loading: Loading;
  onCorrect?: () => void;
}

export function SetRow({ log, set, loading, onCorrect }: SetRowProps) {
  const lifted = formatSet(set, useMe().unit, loading);
  const time = formatTime(set.doneAt);
  const isRecord = log.recordSets.includes(setKey(set));
  const notes = notesOn(set, log);
  const label = joinFacts(`${setName(set)}: ${lifted}`, time, isRecord && "PR", notes);

  const content = (
    <>
      <View className="min-h-7 min-w-7 items-center justify-center rounded-lg bg-inset px-1.5">
        <Text
          variant="caption"
          tone={set.warmUp ? "warning" : "muted"}
          tabular
          className="font-bold"
        >
          {set.warmUp ? "W" : set.setNo}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" tone={set.warmUp ? "muted" : "ink"} tabular className="shrink">
              {lifted}
            </Text>
            {isRecord && <RecordBadge />}
          </View>
          <Text variant="caption" tone="muted" tabular>
            {time}
          </Text>
        </View>
        {notes ? (
          <Text variant="caption" tone="muted" className="mt-0.5">
            {notes}
          </Text>
        ) : null}
      </View>
    </>
  );

  return onCorrect ? (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint="Corrects or deletes this set"
      onPress={onCorrect}
      className={cn(LAYOUT, "active:opacity-70")}
    >
      {content}
      <Icon as={Pencil} size={15} tone="muted" />
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label} className={LAYOUT}>
      {content}
    </View>
  );
}
