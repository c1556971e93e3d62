import type { CalendarDay } from "@samebar/core/history/month";
import type { ReactNode } from "react";
import { Text, View } from "react-native";

const WEEKDAYS = ["M", "T", "W", "T", "F", "S", "S"];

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
