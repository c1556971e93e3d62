import { daysBetween, type CalendarDay } from "@samebar/core/history/month";
import { countOf } from "@samebar/core/text/count";
import type { Period } from "@samebar/core/time/period";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Pager } from "@/components/ui/pager";
import { Sheet } from "@/components/ui/sheet";
import { cn } from "@/lib/cn";
import { formatDate } from "@/lib/dates";
import { formatPeriod } from "@/lib/format-period";
import { DayTile, MonthGrid } from "./month-grid";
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

  function drawDay(day: CalendarDay) {
    const { from, to } = daysBetween(day.startsAt, day.startsAt);
    const isMarked = marked !== undefined && from >= marked.from && to <= marked.to;
    return (
      <Pressable
        role="checkbox"
        aria-checked={isMarked}
        aria-label={`${formatDate(from)}, ${countOf(day.sessions, "session")}`}
        disabled={from > now}
        onPress={() => setEnds(ends.length === 1 ? [...ends, from] : [from])}
        className={cn(
          "active:opacity-70",
          isMarked ? "bg-ink/20" : "bg-ink/0",
          from === marked?.from && "rounded-l-[14px]",
          to === marked?.to && "rounded-r-[14px]",
          from > now && "opacity-40",
        )}
      >
        <View className="absolute inset-1 rounded-[10px] bg-card" />
        <DayTile day={day} now={now} large />
      </Pressable>
    );
  }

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
