import type { HistoryEntry } from "@samebar/core/history/contract";
import { durationOf } from "@samebar/core/history/session-log";
import { countOf } from "@samebar/core/text/count";
import { formatSet, volumeParts } from "@samebar/core/weights/format";
import type { Unit } from "@samebar/core/weights/units";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Text } from "@/components/ui/text";
import { formatDay, formatDuration } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";
import { RecordBadge, SessionStatusBadge } from "../badges";

interface SessionCardProps {
  session: HistoryEntry;
  unit: Unit;
  now: number;
}

export const SessionCard = memo(function SessionCard({ session, unit, now }: SessionCardProps) {
  const duration = durationOf(session);
  return (
    <Card
      testID="history-entry"
      className="mb-3 pb-3"
      onPress={() => router.navigate(`/history/${session.id}`)}
    >
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="lead" className="max-w-full grow basis-[7rem]">
            {session.title}
          </Text>
          {session.volumeKg > 0 && (
            <Figure size="lead" value={volumeParts(session.volumeKg, unit).figure} unit={unit} />
          )}
        </View>
        <Text variant="caption" tone="muted" className="mt-0.5">
          {joinFacts(formatDay(session.startedAt, now), session.crewName)}
        </Text>
      </View>
      <View className="gap-1">
        {session.lifts.map((lift, place) => (
          <View key={place} className="flex-row flex-wrap gap-x-3">
            <Text numberOfLines={1} className="max-w-full grow basis-[7rem]">
              {lift.name}
            </Text>
            <Text tone="muted" tabular>
              {lift.sets > 0 ? formatSet(lift, unit, lift.loading) : "Warm-up"}
            </Text>
          </View>
        ))}
      </View>
      <View className="min-h-[35px] flex-row flex-wrap items-center gap-2 border-t border-line pt-3">
        <Text variant="caption" tone="muted" className="max-w-full grow basis-[7rem]">
          {joinFacts(
            countOf(session.exerciseCount, "exercise"),
            countOf(session.sets, "set"),
            duration !== null && formatDuration(duration),
          )}
        </Text>
        <SessionStatusBadge status={session.status} />
        {session.records > 0 && <RecordBadge label={countOf(session.records, "PR")} />}
      </View>
    </Card>
  );
});
