import { isRefusal } from "@samebar/core/contract/refusal";
import { countOf } from "@samebar/core/text/count";
import type { Period } from "@samebar/core/time/period";
import { useState } from "react";
import { Card } from "@/components/ui/card";
import { Pager } from "@/components/ui/pager";
import { Text } from "@/components/ui/text";
import { DatesSheet } from "./dates-sheet";
import { MonthOverview } from "./month-overview";
import { useMonth, type Month } from "./use-month";

export function MonthCard({ now, onChoose }: { now: number; onChoose: (dates?: Period) => void }) {
  const month = useMonth(now, now);
  const [choosing, setChoosing] = useState(false);
  const note = whatIsMissing(month);

  return (
    <Card role="group" aria-label="Month" className="gap-1 pt-1.5">
      <Pager {...month.pager} />
      <MonthOverview
        month={month}
        now={now}
        actionLabel="Choose dates"
        onPress={() => setChoosing(true)}
      />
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

function whatIsMissing({ data, error }: Month): string | undefined {
  if (data?.locked) return `Pro unlocks ${countOf(data.locked, "more session")} in this month.`;
  if (data || !error) return undefined;
  return isRefusal(error, "offline")
    ? "This month needs a connection."
    : "Couldn't load this month.";
}
