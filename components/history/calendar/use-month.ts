import { historyApi } from "@samebar/core/history/contract";
import { monthAround, weeksOfMonth } from "@samebar/core/history/month";
import { useMemo, useState } from "react";
import { useRead } from "@/data/requests";
import { formatMonth } from "@/lib/dates";

export type Month = ReturnType<typeof useMonth>;

/** A month of my training that can be paged through, beginning with the one around `firstShown`. */
export function useMonth(firstShown: number, now: number) {
  const [monthsLater, setMonthsLater] = useState(0);
  const period = useMemo(() => monthAround(firstShown, monthsLater), [firstShown, monthsLater]);
  const { data, error } = useRead(historyApi.month, { query: period });
  return {
    period,
    data,
    error,
    weeks: useMemo(() => weeksOfMonth(period, data?.sessions ?? []), [period, data]),
    pager: {
      title: formatMonth(period.from),
      step: "month",
      hasLater: period.to <= now,
      onStep: (by: number) => setMonthsLater(monthsLater + by),
    },
  };
}
