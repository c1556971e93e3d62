import { countOf } from "@samebar/core/text/count";
import { HOUR, MINUTE, SECOND } from "@samebar/core/time/durations";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** "4 Jan 2027" */
export const formatDate = (at: number): string => format(at, "d MMM yyyy");

/** "4 Jan" */
export const formatShortDate = (at: number): string => format(at, "d MMM");

/** "January 2027" */
export const formatMonth = (at: number): string => format(at, "MMMM yyyy");

/** "18:05" or "6:05 PM", as the phone's region writes it. */
export const formatTime = (at: number): string =>
  new Date(at).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });

/** "Today", "Yesterday", "Mon 4 Jan", or "4 Jan 2026" in another year. */
export function formatDay(at: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return isSameYear(at, now) ? format(at, "EEE d MMM") : formatDate(at);
}

/** "just now", "5 min ago", "3 h ago", "yesterday", "6 days ago", and from a month on the date. */
export function formatAgo(at: number, now: number): string {
  const elapsed = now - at;
  if (elapsed < MINUTE) return "just now";
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return `${Math.floor(elapsed / HOUR)} h ago`;
  if (daysAgo === 1) return "yesterday";
  return daysAgo <= 30 ? `${countOf(daysAgo, "day")} ago` : formatDate(at);
}

/** "48 min", "1 h", "1 h 12 min" */
export function formatDuration(ms: number): string {
  const minutes = Math.max(ms > 0 ? 1 : 0, Math.round(ms / MINUTE));
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "1:30". Rounds up, so that a countdown reads 0:00 only once it is over. */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
