import { isRefusal } from "@samebar/core/contract/refusal";
import { sumOf } from "@samebar/core/history/month";
import { countOf } from "@samebar/core/text/count";
import type { Period } from "@samebar/core/time/period";
import { volumeParts } from "@samebar/core/weights/format";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Pager } from "@/components/ui/pager";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { DatesSheet } from "./dates-sheet";
import { DayTile, MonthGrid } from "./month-grid";
import { useMonth } from "./use-month";

const UNKNOWN = "–";

export function MonthCard({ now, onChoose }: { now: number; onChoose: (dates?: Period) => void }) {
  const { unit } = useMe();
  const month = useMonth(now, now);
  const [choosing, setChoosing] = useState(false);
  const sessions = month.data?.sessions;
  const trainingDays = month.weeks.flat().filter((day) => day?.sessions).length;
  const note = whatIsMissing(month);

  return (
    <Card role="group" aria-label="Month" className="gap-1 pt-1.5">
      <Pager {...month.pager} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <View className="grow basis-[4.75rem] justify-between gap-1.5">
          <Figure
            size="display"
            tone="accent"
            value={sessions?.length ?? UNKNOWN}
            label={sessions?.length === 1 ? "Session" : "Sessions"}
          />
          <Figure
            size="lead"
            value={sessions ? volumeParts(sumOf(sessions, "volumeKg"), unit).figure : UNKNOWN}
            label={`${unit} lifted`}
          />
          <Figure size="lead" value={sessions ? sumOf(sessions, "records") : UNKNOWN} label="PRs" />
        </View>
        <Pressable
          role="button"
          aria-label={`${countOf(trainingDays, "training day")} in ${month.pager.title}. Choose dates`}
          onPress={() => setChoosing(true)}
          className="-mr-0.5 grow-[3] basis-[160px] active:opacity-70"
        >
          <MonthGrid weeks={month.weeks}>{(day) => <DayTile day={day} now={now} />}</MonthGrid>
        </Pressable>
      </View>
      {note ? (
        <Text variant="caption" tone="muted" className="mt-2">
          {note}
        </Text>
      ) : null}
      {choosing && (
        <DatesSheet
          now={now}
          firstShown={month.period.from}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

function whatIsMissing({ data, error }: ReturnType<typeof useMonth>): string | undefined {
  if (data)
    return data.locked > 0
      ? `Pro unlocks ${countOf(data.locked, "more session")} in this month.`
      : undefined;
  if (!error) return undefined;
  return isRefusal(error, "offline")
    ? "This month needs a connection."
    : "Couldn't load this month.";
}
