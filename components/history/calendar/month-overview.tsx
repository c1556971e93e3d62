import { sumOf, type CalendarDay } from "@samebar/core/history/month";
import { countOf } from "@samebar/core/text/count";
import { volumeParts } from "@samebar/core/weights/format";
import { isSameDay } from "date-fns/isSameDay";
import { Pressable, Text, View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { useMe } from "@/data/provider";
import { cn } from "@/lib/cn";
import { MonthGrid } from "./month-grid";
import type { Month } from "./use-month";

const UNKNOWN = "–";
const HEAT_LOOKS = [
  { tile: "bg-inset", text: "font-medium text-muted" },
  { tile: "bg-accent/30", text: "font-bold text-ink" },
  { tile: "bg-accent/60", text: "font-bold text-ink" },
  { tile: "bg-accent", text: "font-bold text-on-accent" },
];

interface MonthOverviewProps {
  month: Month;
  now: number;
  /** What a tap on the heatmap does. */
  actionLabel: string;
  onPress: () => void;
}

/** A month's figures beside its heatmap. */
export function MonthOverview({ month, now, actionLabel, onPress }: MonthOverviewProps) {
  const { unit } = useMe();
  const sessions = month.data?.sessions;
  const records = sessions && sumOf(sessions, "records");
  const trainingDays = month.weeks.flat().filter((day) => day?.sessions).length;
  return (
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
        <Figure size="lead" value={records ?? UNKNOWN} label={records === 1 ? "PR" : "PRs"} />
      </View>
      <Pressable
        role="button"
        aria-label={`${countOf(trainingDays, "training day")} in ${month.pager.title}. ${actionLabel}`}
        onPress={onPress}
        className="-mr-0.5 grow-[3] basis-[160px] active:opacity-70"
      >
        <MonthGrid weeks={month.weeks}>
          {(day) => <DayTile day={day} isToday={isSameDay(day.startsAt, now)} />}
        </MonthGrid>
      </Pressable>
    </View>
  );
}

function DayTile({ day, isToday }: { day: CalendarDay; isToday: boolean }) {
  const look = HEAT_LOOKS[day.heat];
  return (
    <View
      className={cn(
        "m-0.5 h-[26px] items-center justify-center rounded-[7px] border-ink",
        look?.tile,
        isToday && "border-[1.5px]",
      )}
    >
      <Text allowFontScaling={false} className={cn("text-[12px]", look?.text)}>
        {day.date}
      </Text>
    </View>
  );
}
