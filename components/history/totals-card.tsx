import type { Part } from "@samebar/core/history/part";
import { durationOf, type SessionLog } from "@samebar/core/history/session-log";
import { HOUR } from "@samebar/core/time/durations";
import { volumeParts } from "@samebar/core/weights/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { useNow } from "@/hooks/use-now";
import { formatDay, formatDuration, formatTime } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";
import { SessionStatusBadge } from "./badges";

/** "Mon 4 Jan · 18:05 · Iron Circle" */
export function useWhenAndWho(log: SessionLog | undefined): string | undefined {
  const now = useNow(HOUR);
  return log && joinFacts(formatDay(log.startedAt, now), formatTime(log.startedAt), log.crewName);
}

interface TotalsCardProps {
  log: SessionLog;
  part: Part;
  label: string;
  /** Under the volume. */
  children?: ReactNode;
}

export function TotalsCard({ log, part, label, children }: TotalsCardProps) {
  const { unit } = useMe();
  const duration = durationOf(log, log.sets);
  return (
    <Card role="group" aria-label="Totals">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="overline" tone="muted" className="shrink">
            {label}
          </Text>
          <SessionStatusBadge status={log.status} />
        </View>
        <Figure size="display" value={volumeParts(part.volumeKg, unit).figure} unit={unit} />
        {children}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 border-t border-line pr-2 pt-3">
        {duration !== null && (
          <Figure size="subheading" value={formatDuration(duration)} label="Duration" />
        )}
        <Figure size="subheading" value={part.sets} label={part.sets === 1 ? "Set" : "Sets"} />
        <Figure size="subheading" value={part.reps} label={part.reps === 1 ? "Rep" : "Reps"} />
        <Figure
          size="subheading"
          value={part.records.length}
          label={part.records.length === 1 ? "PR" : "PRs"}
          tone={part.records.length > 0 ? "accent" : "ink"}
        />
      </View>
    </Card>
  );
}
