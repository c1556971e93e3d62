import type { CalendarDay } from "@samebar/core/history/month";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { cn } from "@/lib/cn";

const WEEKDAYS = ["M", "T", "W", "T", "F", "S", "S"];
const HEAT_LOOKS = [
  { tile: "bg-inset", text: "font-medium text-muted" },
  { tile: "bg-accent/25", text: "font-bold text-ink" },
  { tile: "bg-accent/55", text: "font-bold text-ink" },
  { tile: "bg-accent", text: "font-bold text-on-accent" },
];

interface MonthGridProps {
  weeks: (CalendarDay | undefined)[][];
  children: (day: CalendarDay) => ReactNode;
}

/** Seven columns leave no room for larger text, so its type keeps its size. */
export function MonthGrid({ weeks, children: drawDay }: MonthGridProps) {
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS.map((letter, weekday) => (
          <Text
            key={weekday}
            allowFontScaling={false}
            className="flex-1 text-center font-semibold text-[12px] text-muted"
          >
            {letter}
          </Text>
        ))}
      </View>
      {weeks.map((days, week) => (
        <View key={week} className="flex-row">
          {days.map((day, weekday) => (
            <View key={weekday} className="flex-1">
              {day && drawDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function DayTile({ day, now, large }: { day: CalendarDay; now: number; large?: boolean }) {
  const look = HEAT_LOOKS[day.heat];
  return (
    <View
      className={cn(
        "items-center justify-center border-[1.5px]",
        large ? "m-1 h-9 rounded-[10px]" : "m-0.5 h-[26px] rounded-[7px]",
        day.startsAt > now ? "bg-inset/0" : look?.tile,
        isSameDay(day.startsAt, now) ? "border-ink" : "border-ink/0",
      )}
    >
      <Text
        allowFontScaling={false}
        className={cn(look?.text, large ? "text-[15px]" : "text-[12px]")}
      >
        {day.date}
      </Text>
    </View>
  );
}
