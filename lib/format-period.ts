import { monthAround } from "@samebar/core/history/month";
import type { Period } from "@samebar/core/time/period";
import { getDate } from "date-fns/getDate";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { formatDate, formatMonth, formatShortDate } from "./dates";

/** Whole days: "4 Jan", "4–10 Jan", "29 Mar – 4 Apr" or "January 2027", with the year unless it is this one. */
export function formatPeriod({ from, to }: Period, now: number): string {
  const month = monthAround(from);
  if (from === month.from && to === month.to) return formatMonth(from);

  const last = to - 1;
  const end = isSameYear(last, now) ? formatShortDate(last) : formatDate(last);
  if (isSameDay(from, last)) return end;
  if (isSameMonth(from, last)) return `${getDate(from)}–${end}`;
  return `${isSameYear(from, last) ? formatShortDate(from) : formatDate(from)} – ${end}`;
}
