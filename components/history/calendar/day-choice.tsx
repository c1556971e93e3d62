import { daysBetween, type CalendarDay } from "@samebar/core/history/month";
import { countOf } from "@samebar/core/text/count";
import type { Period } from "@samebar/core/time/period";
import { Pressable, Text, View } from "react-native";
import { cn } from "@/lib/cn";
import { formatDate } from "@/lib/dates";

interface DayChoiceProps {
  day: CalendarDay;
  marked?: Period;
  disabled: boolean;
  onPress: () => void;
}

/** A day of the date picker. A dot marks one with training. */
export function DayChoice({ day, marked, disabled, onPress }: DayChoiceProps) {
  const { from, to } = daysBetween(day.startsAt, day.startsAt);
  const isMarked = marked !== undefined && from >= marked.from && to <= marked.to;
  const [isFirst, isLast] = [from === marked?.from, to === marked?.to];
  return (
    <Pressable
      role="checkbox"
      aria-checked={isMarked}
      aria-label={`${formatDate(from)}, ${countOf(day.sessions, "session")}`}
      disabled={disabled}
      onPress={onPress}
      className={cn("h-11 py-0.5 active:opacity-70", disabled && "opacity-30")}
    >
      <View
        className={cn(
          "flex-1",
          isMarked ? "bg-accent/20" : "bg-accent/0",
          isFirst && "rounded-l-xl",
          isLast && "rounded-r-xl",
        )}
      >
        <View
          className={cn(
            "flex-1 items-center justify-center rounded-xl",
            isFirst || isLast ? "bg-accent" : "bg-accent/0",
          )}
        >
          <Text
            allowFontScaling={false}
            className={cn(
              "font-semibold text-[15px]",
              isFirst || isLast ? "text-on-accent" : "text-ink",
            )}
          >
            {day.date}
          </Text>
          {day.sessions > 0 && (
            <View
              className={cn(
                "absolute bottom-1 h-[5px] w-[5px] rounded-full",
                isFirst || isLast ? "bg-on-accent" : "bg-accent",
              )}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}
