import { daysBetween, type CalendarDay } from "@samebar/core/history/month";
import type { Period } from "@samebar/core/time/period";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Pager } from "@/components/ui/pager";
import { Sheet } from "@/components/ui/sheet";
import { formatPeriod } from "@/lib/format-period";
import { DayChoice } from "./day-choice";
import { MonthGrid } from "./month-grid";
import { useMonth } from "./use-month";

interface DatesSheetProps {
  now: number;
  current?: Period;
  firstShown?: number;
  onChoose: (dates?: Period) => void;
  onClose: () => void;
}

export function DatesSheet({
  now,
  current,
  firstShown = current?.from ?? now,
  onChoose,
  onClose,
}: DatesSheetProps) {
  const month = useMonth(firstShown, now);
  const [ends, setEnds] = useState(current ? [current.from, current.to - 1] : []);
  const marked = ends.length > 0 ? daysBetween(Math.min(...ends), Math.max(...ends)) : undefined;
  const choice = marked ?? month.period;

  function choose(dates?: Period) {
    onChoose(dates);
    onClose();
  }

  const drawDay = (day: CalendarDay) => (
    <DayChoice
      day={day}
      marked={marked}
      disabled={day.startsAt > now}
      onPress={() => setEnds(ends.length === 1 ? [...ends, day.startsAt] : [day.startsAt])}
    />
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title="Dates"
      subtitle="Tap a day, and another for a range."
      className="gap-2"
      footer={
        <>
          <Button label={`Show ${formatPeriod(choice, now)}`} onPress={() => choose(choice)} />
          {current && <Button label="All dates" variant="ghost" onPress={() => choose()} />}
        </>
      }
    >
      <Pager {...month.pager} />
      {/* As high as six weeks, so that the arrows keep still from month to month. */}
      <View className="-mx-3.5 min-h-[284px]">
        <MonthGrid weeks={month.weeks}>{drawDay}</MonthGrid>
      </View>
    </Sheet>
  );
}
